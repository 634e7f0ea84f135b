export const chat = {
    list: {
        emptyTitle: "No connections yet",
        emptyMessage:
            "When you and someone like each other, your chat opens here.",
        trialMessage:
            "Once your ID is verified, you can like people and chat with them here.",
        discover: "See who's nearby",
        newConnections: "New connections",
        newConnectionLabel: "%{name}, new connection",
        messages: "Messages",
        noMessagesTitle: "Make the first move",
        noMessages:
            "Tap someone above to say hello. Something from their profile is a good start.",
        outdated: "We can't load new messages right now.",
        reload: "Reload",
        ownMessage: "You: %{text}",
        draft: "Draft: %{text}",
        unsent: "Not sent yet: %{text}",
    },
    thread: {
        openProfile: "%{name}, ID verified. Open profile",
        introTitle: "You and %{name} are connected",
        introMessage:
            "You've both passed the ID check. Take your time, and keep your address and money to yourself.",
        ownMessageLabel: "You, %{time}: %{text}",
        partnerMessageLabel: "%{name}, %{time}: %{text}",
        sending: "Sending…",
        sent: "Sent %{time}",
        waiting: "Not sent yet. We'll keep trying.",
        refused: "This message couldn't be sent.",
        discard: "Delete",
        offline: "No connection. Messages are sent when you're back online.",
        offlineShort: "No connection.",
        showLatest: "Show latest messages",
        closedTitle: "This chat has ended",
        closedMessage:
            "You can't write to each other any more. If something happened, you can still report it to us.",
        backToChats: "Back to chats",
        reportClosed: "Report someone",
    },
    composer: {
        label: "Message",
        send: "Send",
        planMeetup: "Plan meetup",
        report: "Report",
        block: "Block",
        tooLong: "Too long to send: %{length} of %{limit} characters",
        length: "%{length} of %{limit} characters",
        outboxFull:
            "Too many messages are waiting. You can send again once they're through.",
    },
    push: {
        prompt: "Get a discreet notification when someone writes.",
        enable: "Turn on",
        defaultChannel: "Messages and updates",
        alarmChannel: "Alerts from friends",
    },
};

export const chatErrors = {
    message_empty: "Write something first.",
    message_id_conflict:
        "This message couldn't be sent. Please write it again.",
};
