DROP TABLE messages, connections;
