export const account = {
    chooseDate: "Choose a date",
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

export const accountErrors = {};
