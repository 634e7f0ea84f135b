/** The paragraphs of the community rules, the safety notice and the privacy summary. */
export const policyPoints = {
    call112: {
        title: "In an emergency, call 112",
        text: "Isara does not monitor alarms or contact emergency services.",
    },
    alarmLimits: {
        title: "The alarm alerts your friends",
        text: "It needs a connection, and we can't promise that anyone sees it in time.",
    },
    idLimits: {
        title: "An ID check isn't a guarantee",
        text: "It confirms who someone is, not how they'll behave. Meet in public and trust your gut.",
    },
    companionLimits: {
        title: "Mona is an AI",
        text: "She can listen and advise, but she can be wrong and can't send help.",
    },
    beYourself: {
        title: "Be yourself",
        text: "One account per person, with your own recent photos and true details.",
    },
    adultsOnly: {
        title: "Adults only",
        text: "Nobody under 18, in photos either. Report anyone who seems younger.",
    },
    respect: {
        title: "No means no",
        text: "Accept a no, or silence, the first time. Nothing sexual without clear consent.",
    },
    noAbuse: {
        title: "No hate, threats or harassment",
        text: "That includes stalking, pressure and putting people down for who they are.",
    },
    noMoney: {
        title: "No money, no selling",
        text: "Never ask for money, advertise or offer paid services.",
    },
    discretion: {
        title: "Keep private things private",
        text: "Don't publish other people's photos, messages or whereabouts.",
    },
    enforcement: {
        title: "Breaking the rules has consequences",
        text: "Moderators review reports, and reporters stay anonymous. A ban applies to the person, not just the account.",
    },
    privateFields: {
        title: "Email and date of birth",
        text: "We use them for sign-in and your age. Other members never see them.",
    },
    location: {
        title: "Your location stays approximate",
        text: "We round it to about 1 km before storing it. Only an alarm holds your exact position, for 30 days.",
    },
    idPrivacy: {
        title: "We never see your ID",
        text: "An external provider checks it. We store no images and no legal name.",
    },
    companionPrivacy: {
        title: "Talks with Mona aren't stored",
        text: "Your voice and camera stay on your phone. Your words go to the AI as text; we keep only the topic and time.",
    },
    friendsPrivacy: {
        title: "Your address book stays with you",
        text: "We store only the names and numbers of the trusted friends you choose.",
    },
    evidence: {
        title: "Evidence is kept for 6 months",
        text: "After a report or the end of a connection, its messages and both profiles stay available to moderators, even if an account is deleted.",
    },
    dataControl: {
        title: "You're in control",
        text: "Download your data or delete your account at any time in Settings.",
    },
    idDocument: {
        title: "1. Scan your document",
        text: "ID card, passport or residence permit.",
    },
    idSelfie: {
        title: "2. Record a short selfie video",
        text: "It shows that the document is yours.",
    },
    deletedData: {
        title: "Your account is erased",
        text: "That includes your profile, photos, likes, trusted friends, alarms and timeline. Your chats close and planned meetups are cancelled.",
    },
    retainedHashes: {
        title: "Bans and blocks stay in force",
        text: "For those, and for under-18 refusals, we keep a code from which your email or ID can't be read.",
    },
};
