export const companion = {
    name: "Mona",
    role: "AI companion",
    disclosure: "Mona is an AI and can't send help.",
    lines: { member: "You: %{text}", companion: "Mona: %{text}" },
    home: {
        greeting: "Hi, %{name}",
        greetingWithoutName: "Hi",
        openSettings: "Profile and settings",
        tagline: "Here to talk, at any hour.",
        startTalk: "Start video talk",
        quickTopics: "Quick topics",
        privacy:
            "Mona is an AI and can't send help. Your camera stays off, and Isara saves nothing you say.",
        offline: "You're offline. Quick topics and helplines still work.",
        profileInReview:
            "We're reviewing your profile. Others can't see it yet.",
        profileRejected:
            "Your profile needs a change before others can see it.",
        editProfile: "Edit",
    },
    topics: {
        unsafeNow: "I feel unsafe right now",
        firstMeetup: "First meetup",
        redFlags: "Red flags",
        romanceScam: "Romance scams",
        spikedDrink: "Spiked drink",
        gettingHome: "Getting home",
        afterIncident: "Something happened",
        crisis: "Dark thoughts",
        justListen: "Just listen",
    },
    actions: {
        alarm: "Alert my friends",
        taxi: "Taxi home",
        trustedFriends: "Choose trusted friends",
        venues: "Find a safe venue",
        helplines: "All helplines",
        talk: "Talk with Mona",
        chat: "Write to Mona",
    },
    topic: {
        helplines: "People you can call",
        followUp: "Want to go through it together?",
    },
    helpNow: {
        title: "Need help now?",
        dangerTitle: "In danger or hurt?",
        dangerText:
            "112 is free and needs no credit or mobile data. Isara doesn't contact emergency services for you.",
        guidance: "What to do",
    },
    cards: {
        danger: {
            title: "Are you in danger?",
            text: "Call 112 and go where other people are. Mona can't send help.",
        },
        spiking: {
            title: "Could your drink be spiked?",
            text: "Tell the staff now and stay with people you trust. If you feel unwell, call 112.",
        },
        selfHarm: {
            title: "You're not alone with this",
            text: "Someone will listen right now, free and in confidence. If your life is at risk, call 112.",
        },
        alarm: "Alert friends",
        showGuidance: "What to do",
        dismiss: "Close this card",
    },
    failure: {
        title: "Until Mona is back",
        interrupted: "Mona's reply broke off.",
    },
    chat: {
        greeting:
            "Hi, I'm Mona. I'm an AI, so I can't send help, but I can listen and think things through with you. What's on your mind?",
        topicGreeting:
            "I'm Mona, an AI. I can't send help, but we can go through this together. Tell me as much or as little as you like.",
        privacy: "This chat is gone when you leave it.",
        input: "Message to Mona",
        placeholder: "Message",
        send: "Send",
        tooLong: "That's %{length} characters. Please keep it to %{maxLength}.",
        thinking: "Mona is thinking",
        switchToTalk: "Switch to video talk",
        suggestions: {
            nervous: "I'm nervous about a date",
            gutFeeling: "Something feels off",
            leave: "How do I leave politely?",
        },
    },
    talk: {
        subtitle: "AI companion · %{duration}",
        greeting:
            "Hi, I'm Mona. I'm an AI, so I can't send help, but I'm here to listen. What's on your mind?",
        failure:
            "I can't answer right now, but there's guidance on your screen. If you're in danger, call 112.",
        emergencyCall: "Call 112",
        mute: "Mute",
        unmute: "Unmute",
        type: "Type",
        end: "End",
        interrupt: "Interrupt Mona",
        status: {
            starting: "Getting ready",
            listening: "Listening",
            thinking: "Thinking",
            speaking: "Tap Mona to interrupt",
            muted: "Your microphone is off",
        },
    },
    speechPack: {
        required:
            "Your voice stays on this phone, so Mona needs the offline speech pack to hear you. Until then, you can write.",
        requested:
            "Start the video talk again once your phone has the speech pack. It may wait for Wi-Fi.",
        failed: "The speech pack couldn't be downloaded. Check your connection, or write instead.",
        download: "Download",
    },
    voiceProblems: {
        denied: "Mona can't hear you without the microphone. You can write instead.",
        unavailable:
            "This phone can't recognise your language offline, and your voice never leaves it. You can write instead.",
        failed: "The microphone isn't available right now. You can write instead.",
    },
};

export const companionErrors = {
    companion_unavailable: "Mona can't answer right now.",
    companion_session_ended: "This talk has ended. Please try again.",
};
