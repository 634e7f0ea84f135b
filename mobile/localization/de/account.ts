import type * as en from "../en/account";
import { policyPoints } from "./policyPoints";

export const account: typeof en.account = {
    chooseDate: "Datum wählen",
    needHelp: "Brauchst du jetzt Hilfe?",
    step: "Schritt %{stepNumber} von %{stepCount}",
    welcome: {
        wordmark: "isara",
        tagline: "Echte Menschen treffen,\nmit mehr Sicherheit.",
        idCheck: "Jedes Match ist ausweisgeprüft",
        venues: "Sichere Lokale in ganz München",
        friends: "Deine Vertrauten auf Knopfdruck",
        continueWithEmail: "Weiter mit E-\u2060Mail",
        sessionExpired: "Du wurdest abgemeldet. Bitte melde dich wieder an.",
        clearDevice: "Meine Daten entfernen",
        clearDeviceTitle: "Daten entfernen?",
        clearDeviceMessage:
            "Damit entfernst du deine Daten von diesem Handy, auch alles, was noch nicht gesendet wurde. Dein Konto bleibt, wie es ist.",
        clearDeviceConfirm: "Daten entfernen",
    },
    email: {
        title: "Deine E-Mail",
        description:
            "Wir schicken dir einen Code zum Anmelden, ganz ohne Passwort.",
        label: "E-Mail-Adresse",
        hint: "Andere Mitglieder sehen sie nie.",
        submit: "Code senden",
        privacyLink: "So schützen wir deine Daten",
    },
    code: {
        title: "Dein Code",
        description:
            "Wir haben sechs Ziffern an %{email} geschickt. Sie gelten 10 Minuten.",
        label: "Sechsstelliger Code",
        resend: "Neuen Code senden",
        resendIn:
            "Noch nichts da? Schau im Spam-Ordner nach oder hol dir in %{remainingSeconds} s einen neuen Code.",
        resent: "Wir haben einen neuen Code geschickt. Der vorherige gilt nicht mehr.",
    },
    dateOfBirth: {
        title: "Wann bist du geboren?",
        description: "So, wie es in deinem Ausweis steht.",
        label: "Geburtsdatum",
        hint: "Andere sehen dein Alter, nie deinen Geburtstag.",
        confirmTitle: "Du bist %{age}. Stimmt das?",
        confirmMessage:
            "Geboren am %{date}. Bitte prüfe das genau, denn du kannst es später nicht ändern.",
        confirm: "Ja, das stimmt",
        change: "Datum ändern",
    },
    disclaimerStep: {
        title: "Bevor du loslegst",
        accept: "Ich stimme zu",
        rulesApply: "Deine Zustimmung gilt auch für sie.",
    },
    underage: {
        title: "Isara ist nur für Erwachsene",
        message:
            "Weil du noch nicht 18 bist, können wir dein Konto nicht freischalten. Das ist endgültig. Wenn dich etwas belastet, bekommst du jederzeit Hilfe.",
    },
    verification: {
        title: "Ausweisprüfung",
        status: {
            none: "Noch nicht geprüft",
            pending: "Ergebnis steht aus",
            verified: "Bestätigt",
            failed: "Nicht bestanden",
        },
        introductionTitle: "Zeig, dass du echt bist",
        introductionMessage:
            "Danach sehen andere dein Profil, und du kannst liken und chatten.",
        start: {
            none: "Prüfung starten",
            pending: "Abgebrochen? Neu starten",
            failed: "Noch einmal versuchen",
        },
        consentTitle: "Deine Einwilligung",
        consentMessage:
            "Ein externer Anbieter verarbeitet deinen Ausweis und ein Selfie-Video, also biometrische Daten, um zu bestätigen, dass beide dieselbe Person zeigen.\n\nIsara erhält nur das Ergebnis, dein Geburtsdatum und eine Kennung, die ein Konto pro Person erlaubt. Du kannst deine Einwilligung widerrufen, indem du uns schreibst oder dein Konto löschst.",
        consent: "Zustimmen und weiter",
        notNow: "Jetzt nicht",
        titles: {
            pending: "Dein Ergebnis steht noch aus",
            verified: "Dein Ausweis ist bestätigt",
            failed: "Die Prüfung hat nicht geklappt",
        },
        messages: {
            pending:
                "Beide Schritte erledigt? Dann musst du nichts weiter tun. Wir geben dir Bescheid.",
            verified:
                "Du kannst jetzt liken und chatten. Sobald dein Profil freigegeben ist, bestimmst du, wer es sieht.",
            rejected:
                "Nimm einen gültigen Ausweis und sorge für gutes Licht. Alle vier Ecken und dein Gesicht müssen zu sehen sein.",
            expired:
                "Innerhalb von zwei Tagen kam kein Ergebnis, vielleicht wurde die Prüfung nicht beendet. Bitte starte sie neu.",
            duplicate:
                "Dieser Ausweis gehört schon zu einem anderen Konto. Melde dich mit dessen E-Mail-Adresse an oder schreib uns, falls es nicht deins ist.",
            mismatch:
                "Dieses Konto wurde schon mit dem Ausweis einer anderen Person geprüft. Nimm den Ausweis derselben Person oder schreib uns.",
            reversed:
                "Der Anbieter hat seine Bestätigung nach erneuter Prüfung zurückgezogen, deshalb sind deine Chats geschlossen. Versuch es noch einmal oder schreib uns.",
        },
        noBrowserTitle: "Der Browser ließ sich nicht öffnen",
        noBrowserMessage:
            "Die Ausweisprüfung läuft im Browser. Sieh nach, ob einer installiert und erlaubt ist.",
        cameraBlocked: "Kein Kamerabild?",
        cameraBlockedNote:
            "Erlaube Kamera und Mikrofon für Isara und deinen Browser in den Einstellungen.",
    },
    settings: {
        title: "Einstellungen",
        yourAccount: "Dein Konto",
        editProfile: "Profil bearbeiten",
        visibility: "Wer dich sehen kann",
        visibilityDescription:
            "Deine Wahl braucht keine Freigabe, und du kannst sie jederzeit ändern.",
        visibilityUnverified:
            "Niemand sieht dein Profil, bis dein Ausweis bestätigt ist. Danach gilt deine Wahl.",
        preferences: "Wen du siehst",
        membersSection: "Andere Mitglieder",
        aboutSection: "Über Isara",
        accountSection: "Konto und Daten",
        routes: {
            BlockedMembers: "Blockierte Mitglieder",
            PastConnections: "Frühere Kontakte",
            OwnReports: "Deine Meldungen",
            Moderation: "Moderation",
        },
        contact: "Schreib uns",
        noMailApp:
            "Keine Mail-App gefunden. Bitte schreib an %{operatorEmail}.",
    },
    language: {
        title: "Sprache",
        description:
            "Gilt auch für deine Mitteilungen und für SMS an deine Vertrauenspersonen.",
        device: "Wie auf dem Handy",
        de: "Deutsch",
        en: "English",
    },
    export: {
        title: "Deine Daten herunterladen",
        message:
            "Du bekommst eine Datei (JSON) mit Konto, Profil, gesendeten Nachrichten, Treffen und Alarmen. Sie ist persönlich, bewahre sie also gut auf. Die Foto-Links darin laufen ab, speichere deine Fotos daher bald.",
        confirm: "Datei erstellen",
    },
    signOut: {
        device: {
            title: "Abmelden",
            message:
                "Deine Daten werden von diesem Handy entfernt, auch alles, was noch nicht gesendet wurde. Der Alarm funktioniert nur, solange du angemeldet bist.",
        },
        everywhere: {
            title: "Überall abmelden",
            message:
                "Damit meldest du alle Handys ab, auch dieses. Das hilft, wenn du ein Handy verloren hast oder jemand Zugriff hat. Falls die Person dein Postfach öffnen kann, ändere zuerst dort dein Passwort.",
        },
        confirm: "Ja, abmelden",
        clearDevice: "Trotzdem abmelden",
        clearDeviceNote:
            "Dieses Handy kann weiter Mitteilungen erhalten, bis du „Überall abmelden“ nutzt.",
    },
    guard: {
        alarmTitle: "Dein Alarm ist noch nicht gesendet",
        alarmMessage:
            "Er ginge verloren, und deine Vertrauenspersonen würden nicht benachrichtigt. Warte, bis er gesendet ist, oder beende ihn zuerst.",
        openAlarm: "Zum Alarm",
        timerTitle: "Dein Sicherheitstimer läuft",
        timerMessage:
            "Bestätige zuerst, dass es dir gut geht. Nach dem Abmelden geht das nicht mehr.",
    },
    deletion: {
        title: "Konto löschen",
        beforeYouGo: "Bevor du gehst",
        hideInstead: "Lieber eine Pause machen",
        hideInsteadNote: "Verbirg dein Profil und behalte deine Chats.",
        start: "Mein Konto löschen",
        confirmTitle: "Endgültig löschen?",
        confirmMessage:
            "Dein Konto wird sofort gelöscht und lässt sich nicht wiederherstellen. Links, die deine Vertrauenspersonen bekommen haben, funktionieren dann nicht mehr.",
        confirm: "Endgültig löschen",
        keep: "Konto behalten",
    },
    rules: {
        title: "Community-Regeln",
        introduction: "Diese Regeln gelten für Profile, Chats und Treffen.",
    },
    disclaimer: {
        title: "Sicherheitshinweis",
        introduction: "Isara macht Treffen sicherer, hat aber Grenzen.",
    },
    privacy: {
        title: "Datenschutz",
        introduction:
            "Keine Werbung, kein Tracking. Hier steht, was wir speichern und wer es sieht.",
    },
    points: policyPoints,
    trial: {
        daysLeft: {
            one: "Noch 1 Tag zum Umsehen",
            other: "Noch %{count} Tage zum Umsehen",
        },
        ended: "Deine Tage zum Umsehen sind vorbei",
        verify: "Ausweis prüfen",
        seeStatus: "Status ansehen",
        lockedTitle: "Weiter geht's mit deinem Ausweis",
        lockedMessage:
            "Deine 7 Tage zum Umsehen sind vorbei. Alle, die du hier triffst, haben bestätigt, wer sie sind.",
        lockedPendingMessage:
            "Hier geht es weiter, sobald dein Ausweis bestätigt ist.",
        safetyStaysOpen:
            "Mona und die Sicherheitsfunktionen bleiben immer offen.",
    },
};

export const accountErrors: typeof en.accountErrors = {
    email_invalid:
        "Das sieht nicht nach einer E-Mail-Adresse aus. Bitte prüfe sie.",
    mail_failed:
        "Wir konnten die E-Mail nicht senden. Prüfe die Adresse und versuch es noch einmal.",
    code_incorrect:
        "Der Code stimmt nicht. Schau in die neueste E-Mail und versuch es noch einmal.",
    code_expired:
        "Der Code ist abgelaufen oder wurde schon benutzt. Bitte hol dir einen neuen.",
    code_attempts_exceeded:
        "Zu viele Fehlversuche. Bitte hol dir einen neuen Code.",
    date_of_birth_invalid:
        "Dieses Geburtsdatum kann nicht stimmen. Bitte prüfe es.",
    disclaimer_required:
        "Bitte stimme dem Sicherheitshinweis zu, um fortzufahren.",
    onboarding_completed: "Du hast dein Geburtsdatum schon bestätigt.",
    already_verified: "Dein Ausweis ist schon bestätigt.",
    id_provider_unavailable:
        "Die Ausweisprüfung ist gerade nicht erreichbar. Bitte versuch es in ein paar Minuten noch einmal.",
    account_deleted: "Dein Konto wurde gelöscht.",
    deletion_timer_armed:
        "Dein Sicherheitstimer läuft noch. Bestätige zuerst, dass es dir gut geht.",
    deletion_alarm_open:
        "Ein Alarm von dir ist noch aktiv. Beende ihn zuerst, damit deine Vertrauenspersonen Bescheid bekommen.",
};
