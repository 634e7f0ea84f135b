export const venues = {
    search: "Search venues",
    clearSearch: "Clear search",
    openNow: "Open now",
    showMap: "Show map",
    showList: "Show list",
    showAll: "Show all venues",
    locationOff: "Allow location to see what's closest.",
    allowLocation: "Allow",
    noMatchTitle: "No venue matches",
    noMatchMessage: "Try another name or turn off a filter.",
    emptyTitle: "No safe venues yet",
    emptyMessage:
        "Partner cafés, bars and restaurants will appear here. Until then, meet somewhere busy that you know.",
    categories: {
        cafe: "Café",
        bar: "Bar",
        restaurant: "Restaurant",
    },
    certified: "Certified safe venue",
    openUntil: "Open until %{time}",
    closedUntil: "Closed until %{time}",
    alwaysOpen: "Open 24 hours",
    closed: "Closed",
    openingHours: "Opening hours",
    weekdays: {
        monday: "Monday",
        tuesday: "Tuesday",
        wednesday: "Wednesday",
        thursday: "Thursday",
        friday: "Friday",
        saturday: "Saturday",
        sunday: "Sunday",
    },
    inactiveMessage:
        "You can't check in here, and its staff may not know a safe word.",
    findAnother: "Find another venue",
    planMeetup: "Plan meetup here",
    checkIn: "Check in",
    verifyToPlan: "Verify ID to meet here",
    safeWord: {
        title: "Safe word",
        badge: "Safe word supported",
        sectionTitle: "If you need help",
        sheetTitle: "How the safe word works",
        explainBadge: "Safe word supported. What does that mean?",
        explanation:
            "Here you can ask for help without anyone noticing. Verified members find the word on the venue's page.",
        gotIt: "Got it",
        rowTitle: "Safe word at this venue",
        namedRowTitle: "Safe word at %{name}",
        show: "Tap to show",
        hide: "Tap to hide",
        verifyToShow: "Verify your ID to see it",
        usage: "Say it to any member of staff. If you're in danger, call 112.",
        unsupported:
            "This venue has no safe word. You can still ask the staff for help at any time.",
        steps: {
            ask: {
                title: "Say it to the staff",
                body: "At the bar, away from your date. You don't have to explain.",
            },
            help: {
                title: "They take you aside",
                body: "They can call a taxi, a friend or 112, and help you leave.",
            },
            privacy: {
                title: "Isara tells nobody",
                body: "Your date can't see that you looked it up or used it.",
            },
        },
    },
};

export const venuesErrors = {
    venue_inactive: "This venue is no longer a partner.",
    venue_code_unreadable:
        "That isn't an Isara check-in code. Scan the code at the bar or type its six digits.",
    venue_code_other_venue:
        "This code is from another venue. Your meetup is somewhere else.",
    venue_code_stale:
        "That code has run out. It changes every minute, so use the one showing now.",
    venue_code_wrong:
        "Those digits don't match. Check the venue's display and try again.",
    safe_word_unsupported:
        "This venue has no safe word. Ask the staff for help directly.",
};
