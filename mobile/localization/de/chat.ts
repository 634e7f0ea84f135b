import type * as en from "../en/chat";

export const chat: typeof en.chat = {
    list: {
        emptyTitle: "Noch keine Kontakte",
        emptyMessage:
            "Sobald ein Like erwidert wird, findest du hier euren Chat.",
        trialMessage:
            "Nach deiner Ausweisprüfung kannst du Profile liken und hier chatten.",
        discover: "Wer ist in der Nähe?",
        newConnections: "Neue Kontakte",
        newConnectionLabel: "%{name}, neuer Kontakt",
        messages: "Nachrichten",
        noMessagesTitle: "Mach den Anfang",
        noMessages:
            "Tippe oben auf einen Kontakt und sag Hallo. Etwas aus dem Profil ist ein guter Einstieg.",
        outdated: "Neue Nachrichten lassen sich gerade nicht laden.",
        reload: "Neu laden",
        ownMessage: "Du: %{text}",
        draft: "Entwurf: %{text}",
        unsent: "Noch nicht gesendet: %{text}",
    },
    thread: {
        openProfile: "%{name}, Ausweis geprüft. Profil öffnen",
        introTitle: "Du bist mit %{name} verbunden",
        introMessage:
            "Eure Ausweise sind geprüft. Lass dir Zeit, behalte deine Adresse für dich und schick nie Geld.",
        ownMessageLabel: "Du, %{time}: %{text}",
        partnerMessageLabel: "%{name}, %{time}: %{text}",
        sending: "Wird gesendet …",
        sent: "Gesendet %{time}",
        waiting: "Noch nicht gesendet. Wir bleiben dran.",
        refused: "Senden fehlgeschlagen.",
        discard: "Löschen",
        offline: "Keine Verbindung. Wir senden, sobald du online bist.",
        offlineShort: "Keine Verbindung.",
        showLatest: "Neueste Nachrichten anzeigen",
        closedTitle: "Dieser Chat ist beendet",
        closedMessage:
            "Ihr könnt euch nicht mehr schreiben. Wenn etwas vorgefallen ist, kannst du es weiterhin melden.",
        backToChats: "Zurück zu den Chats",
        reportClosed: "Person melden",
    },
    composer: {
        label: "Nachricht",
        send: "Senden",
        planMeetup: "Treffen planen",
        report: "Melden",
        block: "Blockieren",
        tooLong: "Zu lang: %{length} von %{limit} Zeichen",
        length: "%{length} von %{limit} Zeichen",
        outboxFull:
            "Zu viele Nachrichten warten noch. Sobald sie gesendet sind, geht es weiter.",
    },
    push: {
        prompt: "Erhalte einen diskreten Hinweis bei neuen Nachrichten.",
        enable: "Aktivieren",
        defaultChannel: "Nachrichten und Neuigkeiten",
        alarmChannel: "Alarme von Vertrauten",
    },
};

export const chatErrors: typeof en.chatErrors = {
    message_empty: "Schreib zuerst etwas.",
    message_id_conflict:
        "Diese Nachricht konnte nicht gesendet werden. Bitte schreib sie noch einmal.",
};
