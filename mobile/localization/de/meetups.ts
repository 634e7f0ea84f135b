import type * as en from "../en/meetups";

export const meetups: typeof en.meetups = {
    safeVenue: "Sicheres Lokal",
    privateTitle: "Nur für dich sichtbar",
    review: "Prüfen und bestätigen",
    state: {
        planned: "Treffen geplant",
        checkedIn: "Eingecheckt",
        done: "Vorbei",
        cancelled: "Abgesagt",
    },
    card: {
        private: "Nur für dich: %{details}",
        noFriends: "noch niemand hat deinen Plan",
        friendsOutdated: "deine Vertrauenspersonen haben noch den alten Plan",
        friendsPending: "wird an deine Vertrauenspersonen gesendet",
        friendsFailed: {
            one: "1 Person wurde nicht erreicht",
            other: "%{count} Personen wurden nicht erreicht",
        },
        friendsSent: {
            one: "1 Person hat deinen Plan",
            other: "%{count} Personen haben deinen Plan",
        },
        cancellationSent:
            "die Absage wurde an deine Vertrauenspersonen gesendet",
        timer: "Timer bis %{time}",
    },
    delivery: {
        pending: "Wird gesendet …",
        sent: "Plan gesendet",
        outdated: "Hat noch den alten Plan",
        cancellationSent: "Absage gesendet",
        failed: "Nicht gesendet. Bitte sag selbst Bescheid.",
    },
    detail: {
        title: "Treffen",
        titleWith: "Mit %{name}",
        stored: "Aktualisieren hat nicht geklappt. Du siehst den zuletzt gespeicherten Stand.",
        invited:
            "Passt das für dich? Bestätige den Plan und wähle, ob du jemandem Bescheid gibst oder einen Timer stellst.",
        changed:
            "Der Plan wurde geändert. Bis du ihn bestätigst, gilt für Vertrauenspersonen und Alarme der alte: %{time}, %{place}.",
        cancelledUnconfirmed:
            "Bis du die Absage bestätigst, gilt für Vertrauenspersonen und Alarme weiter dein Plan: %{time}, %{place}.",
        checkedIn: "Ihr habt um %{time} gemeinsam eingecheckt.",
        tellFriends: "Jemandem Bescheid geben",
        editFriends: "Empfänger ändern",
        optionsTitle: "Zum Treffen",
        openVenue: "Mehr zu diesem Lokal",
        change: "Zeit oder Ort ändern",
    },
    planner: {
        createTitle: "Treffen planen",
        changeTitle: "Treffen bearbeiten",
        confirmTitle: "Treffen bestätigen",
        createAction: "Treffen speichern",
        changeAction: "Änderungen speichern",
        confirmAction: "Plan bestätigen",
        saved: "Dein Plan ist gespeichert.",
        who: "Mit wem triffst du dich?",
        whoNote: "Danach wählst du die Zeit und wem du Bescheid gibst.",
        noConnectionsTitle: "Noch keine Kontakte",
        noConnectionsMessage:
            "Wenn ihr euch gegenseitig gefallt, könnt ihr hier ein Treffen planen.",
        discover: "Leute in der Nähe ansehen",
        with: "Mit %{name}",
        sharedNote: "Zeit und Ort seht ihr beide.",
        when: "Wann",
        where: "Wo",
        otherPlace: "Woanders",
        chooseVenue: "Lokal auswählen",
        venueBenefit: "Partnerlokale, in denen ihr gemeinsam eincheckt",
        venueRequired: "Wähle ein Lokal oder tippe auf „Woanders“.",
        venueClosed: "Um diese Zeit hat das Lokal normalerweise geschlossen.",
        place: "Ort",
        placePlaceholder: "Name und Adresse",
        placeHint:
            "Wähle für ein erstes Treffen einen öffentlichen, belebten Ort.",
        friendsTitle: "Bescheid geben",
        friendsNote:
            "%{name} sieht nie, wem du Bescheid gibst oder ob du einen Timer stellst.",
        addFriend: "Vertrauensperson hinzufügen",
        includeName: "Den Namen %{name} nennen",
        includeNameNote: "In der Nachricht und in Alarmen",
        preview: "Das lesen deine Vertrauenspersonen",
        previewNeedsPlace: "Wähle einen Ort, um die Nachricht zu sehen.",
        invalid: "Noch nicht gespeichert. Bitte prüfe die markierten Felder.",
        outdated: "Der Plan wurde gerade geändert: %{time}, %{place}.",
        loadLatest: "Anzeigen",
        cancelled: "Dieses Treffen wurde abgesagt.",
    },
    cancel: {
        open: "Treffen absagen",
        ownTitle: "Treffen absagen?",
        ownMessage:
            "Es wird für euch beide abgesagt. Du musst keinen Grund nennen.",
        ownTimer: "Dein Sicherheitstimer wird auch ausgeschaltet.",
        ownAction: "Ja, absagen",
        ownDismiss: "Nicht absagen",
        confirmTitle: "Absage bestätigen",
        confirmMessage:
            "Bestätige nur, wenn ihr euch wirklich nicht trefft. Deine Alarme nennen diesen Plan dann nicht mehr.",
        confirmTimer:
            "Dein Sicherheitstimer läuft weiter, bis du auf „Mir geht's gut“ tippst.",
        confirmAction: "Wir treffen uns nicht",
        confirmDismiss: "Nicht jetzt",
    },
    timer: {
        title: "Sicherheitstimer",
        option: "Vertrauenspersonen alarmieren, wenn ich bis %{time} nicht bestätige",
        summary: "Löst Alarm aus, wenn du dich nicht meldest",
        explanation:
            "Bestätigst du nicht rechtzeitig, bekommen alle deine Vertrauenspersonen eine automatische Nachricht, auch wenn dein Handy aus ist. Niemand bei Isara überwacht das.",
        deadline: "Bestätigen bis",
        reminderHint:
            "Dein Handy erinnert dich 15 Minuten vorher. Der Timer läuft auch, wenn die Erinnerung ausbleibt.",
        confirmBy: "Bestätige bis %{time}",
        armed: "Sonst bekommen deine Vertrauenspersonen eine automatische Nachricht, auch wenn dein Handy aus ist.",
        overdue:
            "Die Zeit ist um. Deine Vertrauenspersonen wurden vielleicht schon alarmiert.",
        okay: "Mir geht's gut",
        extend: "Verlängern",
        confirmed: "Schön, dass es dir gut geht. Der Timer ist aus.",
        armTitle: "Sicherheitstimer stellen",
        extendTitle: "Brauchst du mehr Zeit?",
        armAction: "Timer auf %{time} stellen",
        extendAction: "Bis %{time} verlängern",
        saved: "Dein Timer steht auf %{time}.",
        stillArmed:
            "Nicht bestätigt: Rechne damit, dass deine Vertrauenspersonen um %{time} alarmiert werden.",
        notArmed:
            "Der Timer ist nicht bestätigt. Verlass dich nicht darauf, dass jemand alarmiert wird.",
        firedTitle: "Um %{time} abgelaufen",
        fired: "Für deine Vertrauenspersonen wurde ein Alarm ausgelöst. Wenn es dir gut geht, öffne und beende ihn.",
        openAlert: "Alarm öffnen",
        noFriends: "Du hast keine Vertrauensperson. Niemand würde alarmiert.",
        addFriend: "Hinzufügen",
        noReminder:
            "Mitteilungen sind aus, du wirst nicht erinnert. Der Timer läuft trotzdem.",
        reminderTitle: "Alles okay?",
        reminderBody: "Bitte bestätige oder verlängere vor %{time}.",
    },
    checkIn: {
        title: "Einchecken",
        unnamedPartner: "dein Date",
        scanningTitle: "Scanne den Code vor Ort",
        instruction:
            "Du findest ihn an der Theke. Scannt ihn beide innerhalb von 10 Minuten.",
        partnerWaiting: "Du bist dran, denn %{name} hat schon gescannt.",
        typeCode: "Code eintippen",
        codeLabel: "Sechsstelliger Code",
        codeHint: "Er steht beim QR-Code und wechselt jede Minute.",
        submitCode: "Code senden",
        offline:
            "Keine Verbindung, dein Check-in ist nicht bestätigt. Versuch es mit dem WLAN des Lokals.",
        cameraDeniedTitle: "Die Kamera ist aus",
        cameraDeniedMessage:
            "Erlaube den Zugriff auf die Kamera, um den Code zu scannen. Oder tippe seine sechs Ziffern ein.",
        cameraFailedTitle: "Die Kamera startet nicht",
        cameraFailedMessage:
            "Du kannst stattdessen die sechs Ziffern eintippen.",
        allowCamera: "Kamera erlauben",
        waitingTitle: "Warten auf %{name}",
        waitingMessage: {
            one: "Dein Scan hat geklappt. Der zweite muss innerhalb von 1 Minute folgen.",
            other: "Dein Scan hat geklappt. Der zweite muss innerhalb von %{count} Minuten folgen.",
        },
        waitingOffline:
            "Keine Verbindung. Dein Scan zählt, aber die Anzeige ist nicht aktuell.",
        unknownTitle: "Die 10 Minuten sind um",
        unknownMessage:
            "Ohne Verbindung wissen wir nicht, ob der zweite Scan rechtzeitig kam. Sobald du wieder online bist, siehst du es hier.",
        expiredTitle: "Der Check-in ist abgelaufen",
        expiredMessage:
            "Innerhalb von 10 Minuten kam kein zweiter Scan. Scannt noch einmal, wenn ihr beide da seid.",
        scanAgain: "Noch einmal scannen",
        cancelledTitle: "Das Treffen wurde abgesagt",
        cancelledMessage:
            "Ein Check-in ist nicht mehr möglich. Wenn du dich unwohl fühlst, sprich das Personal an.",
        completeTitle: "Ihr seid beide eingecheckt",
        completeMessage: "Habt eine schöne Zeit.",
    },
    outcome: {
        title: "Wie war's?",
        rowTitle: "Nach dem Date",
        rowSubtitle: "Rückblick, Mona, Melden und Blockieren",
        private: "Dein Date sieht deine Antwort nie.",
        good: "Es war schön",
        neutral: "Es war okay",
        bad: "Ich habe mich unwohl gefühlt",
        followUp: "Beschäftigt dich etwas?",
        reply: {
            good: "Das freut uns",
            neutral: "Danke für deine Antwort",
            bad: "Das tut uns leid. Es ist nicht deine Schuld.",
        },
        support:
            "Diese Antwort ist keine Meldung. Wenn du meldest oder blockierst, wird dein Date nicht benachrichtigt.",
        talk: "Mit Mona sprechen",
        taxi: "Taxi nach Hause",
        helplines: "Hilfetelefone",
        report: "%{name} melden",
        block: "%{name} blockieren",
    },
    shared: {
        header: "Geteilter Plan",
        title: "%{name} hat einen Plan mit dir geteilt",
        partner: "Mit %{name}",
        advice: "Du musst nichts tun. Wenn du dir Sorgen machst, ruf %{name} an. Im Notfall wähle die 112.",
    },
};

export const meetupsErrors: typeof en.meetupsErrors = {
    meetup_place_required: "Gib an, wo ihr euch trefft.",
    meetup_time_past: "Dieser Zeitpunkt ist vorbei. Wähle einen späteren.",
    meetup_time_far: "Du kannst bis zu 180 Tage im Voraus planen.",
    meetup_limit:
        "Ihr habt schon 5 Treffen geplant. Ändere zuerst eines oder sag es ab.",
    meetup_changed:
        "Der Plan wurde gerade geändert. Bitte sieh ihn dir noch einmal an.",
    meetup_closed: "Dieses Treffen lässt sich nicht mehr ändern.",
    meetup_not_started:
        "Das kannst du beantworten, sobald das Treffen begonnen hat.",
    meetup_friend_unavailable:
        "Eine dieser Personen bekommt deine Nachrichten nicht mehr. Bitte prüfe deine Vertrauenspersonen.",
    timer_before_start: "Wähle eine Zeit nach dem Beginn des Treffens.",
    timer_deadline_past:
        "Diese Zeit ist vorbei. Wähle für den Timer eine spätere.",
    timer_deadline_far: "Ein Timer kann bis zu 24 Stunden laufen.",
    timer_fired:
        "Der Timer war schon abgelaufen und hat einen Alarm ausgelöst. Öffne den Alarm, um ihn zu beenden.",
    checkin_no_meetup:
        "Du hast hier kein Treffen geplant. Plane zuerst eines in diesem Lokal, dann scannt ihr beide.",
    checkin_no_connection:
        "Du checkst gemeinsam mit einem Kontakt ein, hast aber noch keinen.",
    checkin_rate_limited:
        "Zu viele falsche Codes. Bitte warte bis zu 10 Minuten und versuch es dann noch einmal.",
};
