export const meetups = {
    safeVenue: "Safe venue",
    privateTitle: "Only you see this",
    review: "Review and confirm",
    state: {
        planned: "Meetup planned",
        checkedIn: "Checked in",
        done: "Done",
        cancelled: "Cancelled",
    },
    card: {
        private: "Only you see this: %{details}",
        noFriends: "no friend has your plan yet",
        friendsOutdated: "your friends still have the earlier plan",
        friendsPending: "sending to your friends",
        friendsFailed: {
            one: "1 friend couldn't be reached",
            other: "%{count} friends couldn't be reached",
        },
        friendsSent: {
            one: "1 friend has your plan",
            other: "%{count} friends have your plan",
        },
        cancellationSent: "the cancellation was sent to your friends",
        timer: "timer until %{time}",
    },
    delivery: {
        pending: "Sending…",
        sent: "Plan sent",
        outdated: "Has the earlier plan",
        cancellationSent: "Cancellation sent",
        failed: "Not sent. Please tell them yourself.",
    },
    detail: {
        title: "Meetup",
        titleWith: "With %{name}",
        stored: "This couldn't be refreshed. You're seeing what's saved on your phone.",
        invited:
            "Does this work for you? Confirm it, and choose whether to tell friends or set a timer.",
        changed:
            "The plan has changed. Until you confirm, your friends and alarms keep the earlier one: %{time}, %{place}.",
        cancelledUnconfirmed:
            "Until you confirm the cancellation, your friends and alarms keep your plan: %{time}, %{place}.",
        checkedIn: "You checked in together at %{time}.",
        tellFriends: "Tell a friend",
        editFriends: "Change who's told",
        optionsTitle: "This meetup",
        openVenue: "About this venue",
        change: "Change time or place",
    },
    planner: {
        createTitle: "Plan a meetup",
        changeTitle: "Edit meetup",
        confirmTitle: "Confirm meetup",
        createAction: "Save meetup",
        changeAction: "Save changes",
        confirmAction: "Confirm plan",
        saved: "Your plan is saved.",
        who: "Who are you meeting?",
        whoNote: "Next, you pick a time and who to tell.",
        noConnectionsTitle: "No one to meet yet",
        noConnectionsMessage:
            "When you and someone like each other, you can plan a meetup here.",
        discover: "See who's nearby",
        with: "With %{name}",
        sharedNote: "You both see the time and place.",
        when: "When",
        where: "Where",
        otherPlace: "Elsewhere",
        chooseVenue: "Choose a venue",
        venueBenefit: "Partner cafés and bars where you check in together",
        venueRequired: "Choose a venue, or tap “Elsewhere”.",
        venueClosed: "This venue is usually closed at that time.",
        place: "Place",
        placePlaceholder: "Name and address",
        placeHint: "For a first meetup, pick somewhere public and busy.",
        friendsTitle: "Tell your friends",
        friendsNote: "%{name} never sees who you tell, or your timer.",
        addFriend: "Add a trusted friend",
        includeName: "Include the name %{name}",
        includeNameNote: "In the message and in alarms",
        preview: "Your friends get this message",
        previewNeedsPlace: "Choose a place to see the message.",
        invalid: "Not saved yet. Please check the marked fields.",
        outdated: "The plan just changed: %{time}, %{place}.",
        loadLatest: "Show it",
        cancelled: "This meetup has been cancelled.",
    },
    cancel: {
        open: "Cancel meetup",
        ownTitle: "Cancel this meetup?",
        ownMessage:
            "It's cancelled for both of you. You don't have to give a reason.",
        ownTimer: "Your safety timer is turned off too.",
        ownAction: "Yes, cancel it",
        ownDismiss: "Keep meetup",
        confirmTitle: "Confirm cancellation",
        confirmMessage:
            "Only confirm if you really aren't meeting. Your alarms then no longer mention this plan.",
        confirmTimer:
            "Your safety timer keeps running until you tap “I'm okay”.",
        confirmAction: "We're not meeting",
        confirmDismiss: "Not now",
    },
    timer: {
        title: "Safety timer",
        option: "Alert my friends unless I confirm by %{time}",
        summary: "Alerts your friends unless you confirm",
        explanation:
            "If you don't confirm in time, all your trusted friends get an automatic message, even if your phone is off. Nobody at Isara monitors it.",
        deadline: "Confirm by",
        reminderHint:
            "A reminder is set for 15 minutes before. The timer runs even if it doesn't appear.",
        confirmBy: "Confirm by %{time}",
        armed: "Otherwise your trusted friends get an automatic message, even if your phone is off.",
        overdue:
            "The time has passed, so your trusted friends may already have been alerted.",
        okay: "I'm okay",
        extend: "Extend",
        confirmed: "Glad you're okay. The timer is off.",
        armTitle: "Set a safety timer",
        extendTitle: "Need more time?",
        armAction: "Set timer for %{time}",
        extendAction: "Extend to %{time}",
        saved: "Your timer is set for %{time}.",
        stillArmed:
            "Not confirmed: expect your friends to be alerted at %{time}.",
        notArmed:
            "The timer isn't confirmed, so don't count on your friends being alerted.",
        firedTitle: "Ran out at %{time}",
        fired: "An alert was raised for your trusted friends. If you're okay, open it and end it.",
        openAlert: "Open the alert",
        noFriends: "You have no trusted friends, so nobody would be alerted.",
        addFriend: "Add one",
        noReminder:
            "Notifications are off, so you won't be reminded. The timer still runs.",
        reminderTitle: "Everything okay?",
        reminderBody: "Confirm or extend before %{time}.",
    },
    checkIn: {
        title: "Check in",
        unnamedPartner: "your date",
        scanningTitle: "Scan the venue's code",
        instruction:
            "You'll find it at the bar. You both scan it within 10 minutes.",
        partnerWaiting: "Your turn: %{name} has already scanned.",
        typeCode: "Type the code",
        codeLabel: "Six-digit code",
        codeHint: "It's shown with the QR code and changes every minute.",
        submitCode: "Send code",
        offline:
            "No connection, so your check-in isn't confirmed. Try the venue's Wi-Fi.",
        cameraDeniedTitle: "The camera is off",
        cameraDeniedMessage:
            "Allow the camera to scan the venue's code, or type its six digits instead.",
        cameraFailedTitle: "The camera didn't start",
        cameraFailedMessage: "You can type the code's six digits instead.",
        allowCamera: "Allow camera",
        waitingTitle: "Waiting for %{name}",
        waitingMessage: {
            one: "Your scan worked. The second one must follow within 1 minute.",
            other: "Your scan worked. The second one must follow within %{count} minutes.",
        },
        waitingOffline:
            "No connection. Your scan still counts, but this screen can't update.",
        unknownTitle: "The 10 minutes are up",
        unknownMessage:
            "Without a connection, we can't tell whether the second scan came in time. This updates once you're back online.",
        expiredTitle: "The check-in expired",
        expiredMessage:
            "There was no second scan within 10 minutes. Scan again when you're both here.",
        scanAgain: "Scan again",
        cancelledTitle: "This meetup was cancelled",
        cancelledMessage:
            "There's nothing to check in to. If you feel uneasy, talk to the staff.",
        completeTitle: "You're both checked in",
        completeMessage: "Enjoy your time together.",
    },
    outcome: {
        title: "How did it go?",
        rowTitle: "After the date",
        rowSubtitle: "Say how it went, talk to Mona, report or block",
        private: "Your date never sees your answer.",
        good: "It went well",
        neutral: "It was okay",
        bad: "I felt uncomfortable",
        followUp: "Anything on your mind?",
        reply: {
            good: "Glad to hear it",
            neutral: "Thanks for saying",
            bad: "We're sorry. It's not your fault.",
        },
        support:
            "This answer isn't a report. If you do report or block, your date isn't told.",
        talk: "Talk to Mona",
        taxi: "Taxi home",
        helplines: "Helplines",
        report: "Report %{name}",
        block: "Block %{name}",
    },
    shared: {
        header: "Shared plan",
        title: "%{name} shared a plan with you",
        partner: "With %{name}",
        advice: "You don't need to do anything. If you get worried, call %{name}. In an emergency, call 112.",
    },
};

export const meetupsErrors = {
    meetup_place_required: "Say where you're meeting.",
    meetup_time_past: "That time has passed. Choose a later one.",
    meetup_time_far: "You can plan up to 180 days ahead.",
    meetup_limit:
        "You already have 5 upcoming meetups together. Change or cancel one first.",
    meetup_changed: "The plan has just been changed. Please look at it again.",
    meetup_closed: "This meetup can no longer be changed.",
    meetup_not_started: "You can answer this once the meetup has started.",
    meetup_friend_unavailable:
        "One of these friends no longer gets your messages. Please check your trusted friends.",
    timer_before_start: "Choose a time after the meetup starts.",
    timer_deadline_past:
        "That time has passed. Choose a later one for the timer.",
    timer_deadline_far: "A timer can run for up to 24 hours.",
    timer_fired:
        "The timer had already run out and raised an alert. Open the alert to end it.",
    checkin_no_meetup:
        "You have no meetup planned at this venue. Plan one here first, then you both scan.",
    checkin_no_connection:
        "You check in together with a connection, and you don't have one yet.",
    checkin_rate_limited:
        "Too many wrong codes. Please wait up to 10 minutes and try again.",
};
