export const alarm = {
    disclaimer: "Isara does not monitor alarms or contact emergency services.",
    notContacted: "Emergency services have not been contacted.",
    signIn: "Sign in",
    kinds: {
        manual: "Alarm",
        test: "Test alarm",
        timer: "Safety timer",
    },
    header: {
        open: "Alarm open",
        unsent: "Not sent",
    },
    banner: {
        show: "Show",
        unsent: "Your alarm hasn't been sent yet.",
        unsendable: "Your alarm can't be sent.",
        manual: "Your alarm is still open.",
        test: "Your test alarm is still open.",
        timer: "Your safety timer ran out.",
        received: "A friend's alarm is open.",
        receivedTest: "A friend sent you a test alarm.",
    },
    hold: {
        label: "Send alarm",
        hint: "Alerts your trusted friends. You have 5 seconds to cancel.",
        idle: "Hold for\n2 seconds",
        holding: "Keep\nholding",
        recipients: "Sends your location to %{names}",
        recipientsWithoutLocation: "Alerts %{names}",
        unknownRecipients: "Sends your location to your trusted friends",
        noFriends: "You have no trusted friends, so an alarm reaches nobody.",
        addFriend: "Add one",
    },
    rows: {
        helplines: "%{count} open now",
        taxi: "From where you are",
        timeline: "Meetups, check-ins, alarms",
    },
    test: {
        title: "Test your alarm",
        subtitle: "See what your friends get",
        message:
            "Your trusted friends get a real message with your location, clearly marked as a test. It's best to let them know first.",
        confirm: "Send test alarm",
    },
    signedOut: {
        title: "In danger? Call 112",
        message:
            "The call is free and works without credit. Once you're signed in, you can also alert your friends from here.",
    },
    countdown: {
        title: "Sending your alarm\u00a0in",
        announcement: "Your alarm will be sent in 5 seconds unless you cancel.",
        recipients: "To %{names}",
        cancel: "Cancel alarm",
        sendNow: "Send now",
    },
    sending: {
        title: "Sending your alarm…",
        message: "Keep Isara open.",
    },
    queued: {
        title: "Alarm queued, not sent yet",
        message:
            "Your friends may not know yet. If you're in danger, call 112 now.",
        keepOpen:
            "Isara keeps trying, but only while it's open. Your screen stays on.",
        signedOut:
            "You've been signed out. Your alarm is sent as soon as you sign in.",
    },
    unsendable: {
        title: "This alarm can't be sent",
        message:
            "If you're in danger, call 112 now, and text your friends from your phone. Isara can't alert them, because your account has been deleted.",
        endMessage:
            "Your friends' numbers are then removed from Isara. Text them first if you need them.",
    },
    reminder: {
        title: "Alarm not sent",
        body: "Open Isara to keep trying. In an emergency, call 112.",
    },
    status: {
        pending: "Alerting your friends…",
        accepted: "Alert sent, no reply yet",
        acknowledged: {
            one: "%{names} has seen your alert",
            other: "%{names} have seen your alert",
        },
        unanswered: "Nobody has confirmed yet",
        nobodyAlerted: "Nobody was alerted",
        unknown: "Your alarm is open",
        unknownMessage: "We don't know yet who has been reached.",
        noFriends:
            "Your alarm is recorded, but you have no trusted friends. If you're in danger, call 112 now.",
        started: "Started: %{time}.",
        timerStarted: "Your safety timer ran out (%{time}).",
        withLocation: "Location %{details}.",
        withoutLocation: "Location unavailable.",
        keepsUpdating: "It keeps updating while Isara is open.",
        outdated: "No connection. What you see may be out of date.",
        signedOut:
            "You've been signed out, so your status and location aren't updating.",
        repeat: "Send a new alarm",
    },
    delivery: {
        pending: "Not sent yet, still trying",
        sms: "Text sent, no reply yet",
        push: "Notification sent, no reply yet",
        unconfirmed: "Sent, not confirmed",
        failed: "Not sent",
        cancelled: "Not sent, the alarm ended first",
        acknowledged: "Confirmed at %{time}",
    },
    location: {
        title: "Last known location",
        measuredAt: "from %{time}",
        ageMinutes: "%{minutes}\u00a0min ago",
        ageHours: "%{hours} hours ago",
        accuracy: "within %{meters}\u00a0m",
        openMap: "Open map",
        denied: "Isara can't use your location, so alarms go without it.",
        allow: "Allow",
    },
    ownText: {
        label: "Text them from my phone",
        labelWithoutFriends: "Text from my phone",
        hint: "Works without mobile data",
        alarm: "ALARM: I need help. If you can't reach me, call 112.",
        test: "TEST, no emergency. I'm trying out my alarm.",
        location: "My location (%{time}): %{coordinates}\n%{url}",
        noLocation: "My location is unavailable.",
        failed: "Your SMS app couldn't be opened. Please call instead.",
    },
    end: {
        label: "End alarm",
        title: "End this alarm?",
        message:
            "Your location will no longer be shared. Friends who were alerted will be told that the alarm has ended. Let them know yourself how you are.",
        confirm: "Yes, end it",
        keep: "Keep it open",
        unsentMessage:
            "Isara stops trying to send it. If it did get through, it's ended as soon as you're back online.",
        unsentConfirm: "Stop sending",
        unsentKeep: "Keep trying",
        done: "Alarm ended",
    },
    none: {
        title: "No open alarm",
        message: "Your past alarms are in your timeline.",
    },
    detail: {
        open: "Still open",
        ended: "Ended: %{time}",
        retention: "%{time}. Deleted 30 days after the alarm.",
        noLocation:
            "No location is stored. Locations are deleted after 30 days.",
    },
    alert: {
        titles: {
            manual: "%{name} raised an alarm",
            test: "%{name} sent a test alarm",
            timer: "%{name} missed a confirmation",
        },
        summaries: {
            manual: "%{time}.",
            test: "%{time}. This is a test. There is no emergency.",
            timer: "Due: %{time}. This is an automatic message: the phone may just be off.",
        },
        delayed: "The alarm only reached us later.",
        acknowledge: "I've seen this",
        acknowledged: "You confirmed at %{time} that you've seen this.",
        location: "Location %{details}",
        noLocation: "Location unavailable. The phone hasn't sent one.",
        stepsTitle: "What to do",
        steps: "Call or text %{name}. If there's no answer or something sounds wrong, call 112 and give them what you see here. Don't put yourself in danger.",
        meetupTitle: "Planned meetup",
        meetupPartner: "%{time}, with %{name}",
        safeWord: "Staff at this venue know the safe word “%{safeWord}”.",
        endedTitle: "The alarm from %{name} was ended",
        endedMessage:
            "Ended: %{time}. The location is no longer shared. We can't tell how %{name} is, so please get in touch.",
        signedOut:
            "Sign in to see this alert, or use the link that you get by text.",
        signedOutTitle: "A friend sent you an alert",
        expiredTitle: "This alert has expired",
    },
    friends: {
        title: "Trusted friends",
        count: "%{friendCount} of %{maxFriendCount}",
        description:
            "They get your alarms with your location. Only you see this list.",
        emptyTitle: "Who should know if you need help?",
        emptyMessage:
            "Add up to 5 people. They get your alarm by text, and don't need the app.",
        fromContacts: "Choose from contacts",
        typeNumber: "Type a number",
        notifications:
            "Allow notifications, so Isara can tell you if an alarm wasn't sent or a friend opts out.",
        notices: {
            introductionFailed: "The text to %{name} failed",
            optedOut: "%{name} has opted out",
            connectionPending: "%{name} wants to connect",
        },
        failureWarning:
            "The text to %{name} couldn't be sent, so your alarms may not arrive either.",
        checkNumber: "Check the number",
        statuses: {
            introductionFailed: "Text failed, check the number",
            sms: "Gets alarms by text",
            connectionPending: "By text, wants to connect",
            connected: "Gets alarms in the app",
            optedOut: "Opted out, gets no alarms",
        },
        explanations: {
            introductionFailed:
                "The text to this number couldn't be sent. If it's wrong, remove %{name} and add the right one. If it's right, send the link again.",
            sms: "%{name} gets your alarms by text. With the link in the introduction, %{name} can connect an Isara account for 7 days.",
            connectionPending:
                "%{name} gets your alarms by text until you confirm the account.",
            connected:
                "%{name} gets your alarms in the app, and by text if there's no reply within 30 seconds.",
            optedOut:
                "%{name} opted out and gets nothing from you. Only %{name} can undo that, with the link in the introduction.",
        },
        resend: "Send the link again",
        resent: "%{name} gets a new link by text.",
        remove: "Remove from my list",
        removed: "%{name} no longer gets your alarms.",
    },
    request: {
        title: "Is this %{name}?",
        message:
            "The account “%{memberName}” used the link for %{name}. Ask %{name} first: this account would see your location in an alarm.",
        unnamedMessage:
            "An account without a profile used the link for %{name}. Ask %{name} first: this account would see your location in an alarm.",
        confirm: "Yes, connect",
        decline: "Don't connect",
    },
    addFriend: {
        title: "Add a trusted friend",
        name: "Name",
        phone: "Mobile number",
        phoneHint: "Outside Germany, start with the country code, such as +43.",
        introduction:
            "They get one text that explains what this means. It doesn't mention dating, and they can opt out.",
        submit: "Add friend",
        added: "%{name} is now a trusted friend.",
    },
    contacts: {
        title: "Choose a contact",
        search: "Search contacts",
        privacy: "Your contacts stay on this phone.",
        emptyTitle: "No contact found",
        emptyMessage: "Try another name, or type the number yourself.",
        denied: {
            title: "Pick from your contacts",
            message:
                "Isara needs your permission to show them. They stay on this phone; only the person you add is saved.",
        },
        blocked: {
            title: "No access to your contacts",
            message:
                "You can allow it in your settings, or type the number yourself.",
        },
        failed: {
            title: "Your contacts couldn't be read",
            message: "Try again, or type the number yourself.",
        },
    },
    connect: {
        title: "Get your friend's alarms here",
        message:
            "Connect your account to get their alarms in this app too. The person who sent you the link sees the name on your profile, and has to confirm.",
        submit: "Connect my account",
        signedOut: "Sign in to connect your account.",
        expiredTitle: "You need a new link",
        requestedTitle: "Almost done",
        requestedMessage:
            "%{name} still has to confirm. Until then, you get alarms by text.",
        notifications:
            "Allow notifications, so an alarm reaches you while Isara is closed.",
    },
};

export const alarmErrors = {
    phone_invalid:
        "Please enter a complete mobile number, with its dialling code.",
    phone_not_mobile:
        "This number can't receive texts. Please use a mobile number.",
    phone_country_unsupported: "Isara can't send texts to this country.",
    friend_name_required: "Please enter a name.",
    friend_exists: "This number is already on your list.",
    friend_limit:
        "You can have up to 5 trusted friends. Remove one to add another.",
    friend_opted_out: "This person has opted out of your messages.",
    friend_link_expired:
        "This link has expired or was already used. Ask your friend to send it again.",
    friend_link_own:
        "This link is for your friend to open, on their own phone.",
    alarm_ended: "This alarm has already ended.",
    alert_expired:
        "It can no longer be shown. If you're worried about your friend, call them. In an emergency, call 112.",
};
