DROP VIEW open_chats;
DROP TABLE chat_participants, messages, connections;
DROP FUNCTION sync_chat_participants;
