import type * as en from "../en/venues";

export const venues: typeof en.venues = {
    search: "Lokale suchen",
    clearSearch: "Suche löschen",
    openNow: "Jetzt offen",
    showMap: "Karte zeigen",
    showList: "Liste zeigen",
    showAll: "Alle Lokale zeigen",
    locationOff: "Mit deinem Standort siehst du Lokale in der Nähe.",
    allowLocation: "Erlauben",
    noMatchTitle: "Kein Lokal gefunden",
    noMatchMessage:
        "Such nach einem anderen Namen oder schalte einen Filter aus.",
    emptyTitle: "Noch keine sicheren Lokale",
    emptyMessage:
        "Hier erscheinen bald unsere Partnerlokale. Triff dich bis dahin an einem belebten Ort, den du kennst.",
    categories: {
        cafe: "Café",
        bar: "Bar",
        restaurant: "Restaurant",
    },
    certified: "Zertifiziertes Lokal",
    openUntil: "Geöffnet bis %{time}",
    closedUntil: "Geschlossen bis %{time}",
    alwaysOpen: "Durchgehend geöffnet",
    closed: "Geschlossen",
    openingHours: "Öffnungszeiten",
    weekdays: {
        monday: "Montag",
        tuesday: "Dienstag",
        wednesday: "Mittwoch",
        thursday: "Donnerstag",
        friday: "Freitag",
        saturday: "Samstag",
        sunday: "Sonntag",
    },
    inactiveMessage:
        "Du kannst hier nicht einchecken, und das Personal kennt vielleicht kein Codewort.",
    findAnother: "Anderes Lokal finden",
    planMeetup: "Hier ein Treffen planen",
    checkIn: "Einchecken",
    verifyToPlan: "Erst Ausweis prüfen",
    safeWord: {
        title: "Codewort",
        badge: "Mit Codewort",
        sectionTitle: "Wenn du Hilfe brauchst",
        sheetTitle: "So funktioniert das Codewort",
        explainBadge: "Mit Codewort. Was heißt das?",
        explanation:
            "Hier kannst du um Hilfe bitten, ohne dass es auffällt. Verifizierte Mitglieder finden das Wort auf der Seite des Lokals.",
        gotIt: "Verstanden",
        rowTitle: "Codewort in diesem Lokal",
        namedRowTitle: "Codewort für %{name}",
        show: "Zum Anzeigen tippen",
        hide: "Zum Verbergen tippen",
        verifyToShow: "Sichtbar nach der Ausweisprüfung",
        usage: "Sag es jemandem vom Personal. Bei Gefahr ruf die 112.",
        unsupported:
            "Dieses Lokal hat kein Codewort. Du kannst das Personal trotzdem jederzeit um Hilfe bitten.",
        steps: {
            ask: {
                title: "Sag es dem Personal",
                body: "An der Theke, abseits von deinem Date. Du musst nichts erklären.",
            },
            help: {
                title: "Man nimmt dich beiseite",
                body: "Das Team kann ein Taxi, eine Vertrauensperson oder die 112 rufen und dich hinausbegleiten.",
            },
            privacy: {
                title: "Isara sagt es niemandem",
                body: "Dein Date sieht nicht, ob du es angesehen oder benutzt hast.",
            },
        },
    },
};

export const venuesErrors: typeof en.venuesErrors = {
    venue_inactive: "Dieses Lokal ist kein Partner mehr.",
    venue_code_unreadable:
        "Das ist kein Check-in-Code von Isara. Scanne den Code an der Theke oder tippe seine sechs Ziffern ein.",
    venue_code_other_venue:
        "Dieser Code gehört zu einem anderen Lokal. Euer Treffen ist woanders.",
    venue_code_stale:
        "Dieser Code ist abgelaufen. Er wechselt jede Minute, nimm also den, der jetzt angezeigt wird.",
    venue_code_wrong:
        "Die Ziffern stimmen nicht. Schau auf die Anzeige im Lokal und versuch es noch einmal.",
    safe_word_unsupported:
        "Dieses Lokal hat kein Codewort. Bitte das Personal direkt um Hilfe.",
};
