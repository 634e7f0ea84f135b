export const safety = {
    helplines: {
        title: "Helplines",
        intro: "No worry is too small. Tap a number to call.",
        call: "Call %{name}, %{phone}",
        open: "Open now",
        closed: "Closed now",
    },
    taxi: {
        title: "Taxi home",
        bookTitle: "Get picked up here",
        bookHint:
            "Opens the taxi service with your current location. You confirm the ride there.",
        book: "Book a taxi",
        offline:
            "Booking online isn't possible right now. You can call a taxi.",
        permissionDenied:
            "Booking needs your location. You can also call a taxi.",
        positionUnavailable:
            "Your location can't be found right now. Try again near a window, or call a taxi.",
        callTitle: "Call a taxi",
        callHint:
            "Wait inside or near other people, and ask for the taxi's number.",
        walkTitle: "Walking instead?",
    },
    timeline: {
        title: "Timeline",
        privacy: "Only you can see your timeline.",
        emptyTitle: "Nothing here yet",
        emptyMessage:
            "Your meetups, check-ins, alarms and talks with Mona will appear here. Only you can see them.",
        meetup: "Meetup",
        meetupCancelled: "Meetup cancelled",
        checkin: "Checked in together",
        alarm: "Alarm",
        testAlarm: "Test alarm",
        timerAlarm: "Safety timer ran out",
        alarmOpen: "Still open",
        alarmEnded: "Ended",
        companion: "Talk with Mona",
        duration: { one: "1\u00a0minute", other: "%{count}\u00a0minutes" },
        noTranscript:
            "Isara keeps only the time and topic of a talk, never what was said.",
    },
};

export const safetyErrors = {};
