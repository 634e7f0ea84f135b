import type * as en from "../en/companion";

export const companion: typeof en.companion = {
    name: "Mona",
    role: "KI-Begleiterin",
    disclosure: "Mona ist eine KI und kann keine Hilfe schicken.",
    lines: { member: "Du: %{text}", companion: "Mona: %{text}" },
    home: {
        greeting: "Hi, %{name}",
        greetingWithoutName: "Hi",
        openSettings: "Profil und Einstellungen",
        tagline: "Jederzeit für dich da.",
        startTalk: "Videogespräch",
        quickTopics: "Schnelle Hilfe",
        privacy:
            "Mona ist eine KI und kann keine Hilfe schicken. Deine Kamera bleibt aus, und Isara speichert nicht, was du sagst.",
        offline: "Du bist offline. Tipps und Hilfetelefone sind trotzdem da.",
        profileInReview: "Wir prüfen dein Profil. Andere sehen es noch nicht.",
        profileRejected: "Pass dein Profil an, damit andere es sehen können.",
        editProfile: "Ändern",
    },
    topics: {
        unsafeNow: "Ich fühle mich nicht sicher",
        firstMeetup: "Erstes Treffen",
        redFlags: "Warnzeichen",
        romanceScam: "Liebesbetrug",
        spikedDrink: "K.-o.-Tropfen",
        gettingHome: "Heimweg",
        afterIncident: "Es ist etwas passiert",
        crisis: "Dunkle Gedanken",
        justListen: "Einfach zuhören",
    },
    actions: {
        alarm: "Freunde alarmieren",
        taxi: "Taxi nach Hause",
        trustedFriends: "Vertrauenspersonen wählen",
        venues: "Sicheres Lokal finden",
        helplines: "Alle Hilfetelefone",
        talk: "Mit Mona sprechen",
        chat: "Mona schreiben",
    },
    topic: {
        helplines: "Hier kannst du anrufen",
        followUp: "Wollen wir es zusammen durchgehen?",
    },
    helpNow: {
        title: "Brauchst du jetzt Hilfe?",
        dangerTitle: "In Gefahr oder verletzt?",
        dangerText:
            "Die 112 ist kostenlos und geht ohne Guthaben und mobile Daten. Isara verständigt den Notruf nicht für dich.",
        guidance: "Was du tun kannst",
    },
    cards: {
        danger: {
            title: "Bist du in Gefahr?",
            text: "Ruf die 112 an und geh zu anderen Menschen. Mona kann keine Hilfe schicken.",
        },
        spiking: {
            title: "War etwas in deinem Getränk?",
            text: "Sag sofort dem Personal Bescheid und bleib nicht allein. Geht es dir schlecht, ruf die 112 an.",
        },
        selfHarm: {
            title: "Du bist damit nicht allein",
            text: "Jemand hört dir sofort zu, kostenlos und vertraulich. Bei Lebensgefahr ruf die 112 an.",
        },
        alarm: "Alarm",
        showGuidance: "Was jetzt hilft",
        dismiss: "Hinweis schließen",
    },
    failure: {
        title: "Bis Mona wieder da ist",
        interrupted: "Monas Antwort ist abgebrochen.",
    },
    chat: {
        greeting:
            "Hi, ich bin Mona. Als KI kann ich keine Hilfe schicken, aber ich höre zu und denke mit. Was beschäftigt dich?",
        topicGreeting:
            "Ich bin Mona, eine KI. Ich kann keine Hilfe schicken, aber wir können das zusammen durchgehen. Erzähl so viel oder so wenig, wie du magst.",
        privacy: "Dieser Chat verschwindet, wenn du ihn verlässt.",
        input: "Nachricht an Mona",
        placeholder: "Nachricht",
        send: "Senden",
        tooLong: "Das sind %{length} Zeichen. Bitte kürze auf %{maxLength}.",
        thinking: "Mona denkt nach",
        switchToTalk: "Zum Videogespräch wechseln",
        suggestions: {
            nervous: "Ich bin nervös vor einem Date",
            gutFeeling: "Etwas fühlt sich komisch an",
            leave: "Wie kann ich höflich gehen?",
        },
    },
    talk: {
        subtitle: "KI · %{duration}",
        greeting:
            "Hi, ich bin Mona. Als KI kann ich keine Hilfe schicken, aber ich höre dir zu. Was beschäftigt dich?",
        failure:
            "Ich kann gerade nicht antworten, aber auf dem Bildschirm findest du Tipps. Bei Gefahr ruf die 112 an.",
        emergencyCall: "Notruf",
        mute: "Stumm",
        unmute: "Mikro an",
        type: "Tippen",
        end: "Beenden",
        interrupt: "Mona unterbrechen",
        status: {
            starting: "Gleich geht es los",
            listening: "Hört zu",
            thinking: "Denkt nach",
            speaking: "Zum Unterbrechen antippen",
            muted: "Dein Mikrofon ist aus",
        },
    },
    speechPack: {
        required:
            "Deine Stimme bleibt auf dem Handy, darum braucht Mona das Offline-Sprachpaket. Bis dahin kannst du ihr schreiben.",
        requested:
            "Starte das Videogespräch neu, sobald dein Handy das Sprachpaket hat. Es wartet vielleicht auf WLAN.",
        failed: "Das Sprachpaket ließ sich nicht laden. Prüf deine Verbindung oder schreib Mona.",
        download: "Herunterladen",
    },
    voiceProblems: {
        denied: "Ohne Mikrofon kann Mona dich nicht hören. Du kannst ihr schreiben.",
        unavailable:
            "Deine Stimme bleibt auf dem Handy, doch ihm fehlt die Offline-Erkennung für deine Sprache. Du kannst Mona schreiben.",
        failed: "Das Mikrofon ist gerade nicht verfügbar. Du kannst Mona schreiben.",
    },
};

export const companionErrors: typeof en.companionErrors = {
    companion_unavailable: "Mona kann gerade nicht antworten.",
    companion_session_ended:
        "Dieses Gespräch ist beendet. Bitte versuch es noch einmal.",
};
