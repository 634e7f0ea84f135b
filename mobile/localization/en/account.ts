import { policyPoints } from "./policyPoints";

export const account = {
    chooseDate: "Choose a date",
    needHelp: "Need help now?",
    step: "Step %{stepNumber} of %{stepCount}",
    welcome: {
        wordmark: "isara",
        tagline: "Meet real people,\nmore safely.",
        idCheck: "Every match has passed an ID check",
        venues: "Safe venues across Munich",
        friends: "Your friends, one press away",
        continueWithEmail: "Continue with email",
        sessionExpired: "You've been signed out. Please sign in again.",
        clearDevice: "Remove my data",
        clearDeviceTitle: "Remove your data?",
        clearDeviceMessage:
            "This removes your data from this phone, including anything not yet sent. Your account stays as it is.",
        clearDeviceConfirm: "Remove data",
    },
    email: {
        title: "What's your email?",
        description:
            "New here or coming back: we'll send you a code to sign in. No password needed.",
        label: "Email address",
        hint: "Other members never see it.",
        submit: "Send code",
        privacyLink: "How we handle your data",
    },
    code: {
        title: "Enter your code",
        description:
            "We sent six digits to %{email}. They're valid for 10 minutes.",
        label: "Six-digit code",
        resend: "Send a new code",
        resendIn:
            "Nothing yet? Check your spam folder, or get a new code in %{remainingSeconds} s.",
        resent: "We sent a new code. The previous one no longer works.",
    },
    dateOfBirth: {
        title: "When were you born?",
        description: "Enter the date as it appears on your ID.",
        label: "Date of birth",
        hint: "Others see your age, never your birthday.",
        confirmTitle: "You're %{age}. Is that right?",
        confirmMessage:
            "Born on %{date}. Please check carefully, because you can't change this later.",
        confirm: "Yes, that's right",
        change: "Change date",
    },
    disclaimerStep: {
        title: "Before you start",
        accept: "I understand and agree",
        rulesApply: "You also agree to these.",
    },
    underage: {
        title: "Isara is for adults only",
        message:
            "You need to be 18 or older, so we can't let this account in. This decision is final. If something is worrying you, you can always get help.",
    },
    verification: {
        title: "ID check",
        status: {
            none: "Not verified yet",
            pending: "Waiting for the result",
            verified: "Verified",
            failed: "Not passed",
        },
        introductionTitle: "Show that you're you",
        introductionMessage:
            "Once you're verified, others can see your profile, and you can like and chat.",
        start: {
            none: "Start ID check",
            pending: "Didn't finish? Start again",
            failed: "Try again",
        },
        consentTitle: "Your consent",
        consentMessage:
            "An external provider will process your ID document and a selfie video, which is biometric data, to confirm that they show the same person.\n\nIsara receives only the result, your date of birth and an identifier that allows one account per person. You can withdraw your consent by writing to us or deleting your account.",
        consent: "Agree and continue",
        notNow: "Not now",
        titles: {
            pending: "Waiting for your result",
            verified: "You're verified",
            failed: "We couldn't verify you",
        },
        messages: {
            pending:
                "If you've finished both steps, there's nothing more to do. You can leave this screen, and we'll let you know.",
            verified:
                "You can now like and chat. Once your profile is approved, you decide who sees it.",
            rejected:
                "Try again with a valid document, all four corners in view, in good light and with your face uncovered.",
            expired:
                "No result arrived within two days, perhaps because the check wasn't finished. Please start again.",
            duplicate:
                "This ID already belongs to another account. Sign in with that account's email, or write to us if it isn't yours.",
            mismatch:
                "This account was checked with another person's ID before. Use the same person's ID, or write to us.",
            reversed:
                "The provider withdrew its approval after a second look, so your chats have closed. You can try again or write to us.",
        },
        noBrowserTitle: "The browser didn't open",
        noBrowserMessage:
            "The ID check needs a web browser. Make sure that one is installed and allowed.",
        cameraBlocked: "Camera not starting?",
        cameraBlockedNote:
            "Allow camera and microphone for Isara and your browser in Settings.",
    },
    settings: {
        title: "Settings",
        yourAccount: "Your account",
        editProfile: "Edit profile",
        visibility: "Who can see you",
        visibilityDescription:
            "Your choice needs no review, and you can change it at any time.",
        visibilityUnverified:
            "Nobody sees your profile until your ID is verified. After that, your choice applies.",
        preferences: "Who you see",
        membersSection: "Other members",
        aboutSection: "About Isara",
        accountSection: "Account and data",
        routes: {
            BlockedMembers: "Blocked members",
            PastConnections: "Past connections",
            OwnReports: "Your reports",
            Moderation: "Moderation",
        },
        contact: "Contact us",
        noMailApp: "No mail app was found. Please write to %{operatorEmail}.",
    },
    language: {
        title: "Language",
        description:
            "Also used for your notifications and for texts to your trusted friends.",
        device: "Same as my phone",
        de: "Deutsch",
        en: "English",
    },
    export: {
        title: "Download your data",
        message:
            "You get one file (JSON) with your account, profile, sent messages, meetups and alarms. It's personal, so keep it somewhere only you can open. Its photo links expire, so save your photos soon.",
        confirm: "Create file",
    },
    signOut: {
        device: {
            title: "Sign out",
            message:
                "Your data is removed from this phone, including anything not yet sent. The alarm works only while you're signed in.",
        },
        everywhere: {
            title: "Sign out everywhere",
            message:
                "This signs out every phone, including this one. Use it if you lost a phone or someone else has access. If they can read your email, change that password first.",
        },
        confirm: "Yes, sign out",
        clearDevice: "Clear this phone anyway",
        clearDeviceNote:
            "This phone may keep getting notifications until you use “Sign out everywhere”.",
    },
    guard: {
        alarmTitle: "Your alarm hasn't been sent yet",
        alarmMessage:
            "It would be lost, and your friends wouldn't be alerted. Wait until it's sent, or end it first.",
        openAlarm: "Go to alarm",
        timerTitle: "Your safety timer is running",
        timerMessage:
            "Confirm that you're okay first. You can't do that once you're signed out.",
    },
    deletion: {
        title: "Delete account",
        beforeYouGo: "Before you go",
        hideInstead: "Take a break instead",
        hideInsteadNote: "Hide your profile and keep your chats.",
        start: "Delete my account",
        confirmTitle: "Delete for good?",
        confirmMessage:
            "Your account is deleted right away and can't be restored. Links that your friends received stop working.",
        confirm: "Delete for good",
        keep: "Keep my account",
    },
    rules: {
        title: "Community rules",
        introduction: "These apply to profiles, chats and meetups alike.",
    },
    disclaimer: {
        title: "Safety notice",
        introduction:
            "Isara helps you meet more safely. Please know its limits.",
    },
    privacy: {
        title: "Privacy",
        introduction:
            "No ads and no tracking. This is what we store, and who can see it.",
    },
    points: policyPoints,
    trial: {
        daysLeft: {
            one: "1 day left to look around",
            other: "%{count} days left to look around",
        },
        ended: "Your days to look around are over",
        verify: "Verify ID",
        seeStatus: "See ID status",
        lockedTitle: "Verify your ID to continue",
        lockedMessage:
            "Your 7 days to look around are over. Everyone you meet here has confirmed who they are.",
        lockedPendingMessage:
            "This opens again as soon as your ID check has passed.",
        safetyStaysOpen: "Mona and the safety tools always stay open.",
    },
};

export const accountErrors = {
    email_invalid: "That doesn't look like an email address.",
    mail_failed: "We couldn't send the email. Check the address and try again.",
    code_incorrect:
        "That code isn't right. Check the latest email and try again.",
    code_expired:
        "That code has expired or was already used. Please get a new one.",
    code_attempts_exceeded: "Too many wrong tries. Please get a new code.",
    date_of_birth_invalid:
        "That date of birth can't be right. Please check it.",
    disclaimer_required: "Please accept the safety notice to continue.",
    onboarding_completed: "You've already confirmed your date of birth.",
    already_verified: "Your ID is already verified.",
    id_provider_unavailable:
        "The ID check can't be reached right now. Please try again in a few minutes.",
    account_deleted: "Your account has been deleted.",
    deletion_timer_armed:
        "Your safety timer is still running. Confirm that you're okay first.",
    deletion_alarm_open:
        "An alarm of yours is still active. End it first, so that your friends are told.",
};
