import type * as en from "../en/moderation";

export const moderation: typeof en.moderation = {
    unnamedMember: "Mitglied",
    report: "Melden",
    reportMember: "%{name} melden",
    blockMember: "%{name} blockieren",
    blockUnnamed: "Dieses Mitglied blockieren",
    blocked: "%{name} ist blockiert und wird nicht benachrichtigt.",
    blockedUnnamed: "Blockiert. Die Person wird nicht benachrichtigt.",
    reportFailed: "Meldung nicht gesendet",
    blockFailed: "Noch nicht blockiert",
    blockFailedMessage:
        "Bis es klappt, kann die Person dein Profil weiter sehen und dir schreiben.",
    reportSheet: {
        title: "Meldung gesendet",
        message:
            "Unser Team kümmert sich darum. Die Person erfährt nicht, von wem die Meldung kommt. Erzähl uns gern mehr.",
        noteLabel: "Was ist passiert? (optional)",
        noteTooLong: "Bitte schreib höchstens %{count} Zeichen.",
        saved: "Danke. Das Ergebnis findest du in den Einstellungen.",
        discardWarning:
            "Deine Angaben sind noch nicht gesendet. Die Meldung bleibt bestehen.",
        discard: "Verwerfen",
        send: "Angaben senden",
    },
    reportReasons: {
        harassment: "Belästigung",
        fake: "Fake-Profil",
        underage: "Unter 18",
        other: "Etwas anderes",
    },
    ownReports: {
        title: "Deine Meldungen",
        intro: "Niemand erfährt, dass eine Meldung von dir kommt.",
        emptyTitle: "Keine Meldungen",
        emptyMessage:
            "Wenn du jemanden meldest, siehst du hier, was daraus geworden ist.",
        outcomeNotice:
            "Wir haben über deine Meldung entschieden. Siehe Einstellungen › Deine Meldungen.",
        addDetails: "Angaben ergänzen",
        status: {
            open: "In Prüfung",
            actioned: "Wir haben gehandelt",
            dismissed: "Abgeschlossen",
        },
        outcome: {
            open: "Unser Team sieht sich deine Meldung an.",
            actioned:
                "Wir haben dieses Konto gesperrt. Danke für deinen Hinweis.",
            noViolation:
                "Wir haben keinen Verstoß gegen die Community-Regeln gefunden. Du kannst die Person trotzdem blockieren.",
            insufficientEvidence:
                "Die Hinweise haben nicht gereicht. Wenn weitere Meldungen eingehen, berücksichtigen wir deine mit.",
        },
    },
    blockedMembers: {
        title: "Blockierte Mitglieder",
        intro: "Diese Personen können dich weder sehen noch dir schreiben. Sie wurden nicht benachrichtigt.",
        emptyTitle: "Niemand ist blockiert",
        emptyMessage:
            "Du kannst jede Person jederzeit blockieren, im Profil oder in eurem Chat.",
        blockedSince: "Seit %{date}",
        unblock: "Aufheben",
        unblockMember: "Blockierung von %{name} aufheben",
        confirmTitle: "Blockierung von %{name} aufheben?",
        confirmMessage:
            "Ihr könnt euch wieder unter Entdecken sehen. Falls ihr verbunden wart, bleibt euer Chat geschlossen.",
    },
    pastConnections: {
        title: "Frühere Kontakte",
        startedOn: "Vom %{date}",
        endedOn: "Bis %{date}",
        intro: "Einen früheren Kontakt kannst du 6 Monate lang melden. Unser Team kann euren Chat noch lesen, auch wenn das Konto gelöscht wurde.",
        emptyTitle: "Keine früheren Kontakte",
        emptyMessage:
            "Wenn ein Kontakt endet, bleibt er 6 Monate hier, damit du ihn noch melden kannst.",
    },
    banned: {
        title: "Dein Konto ist gesperrt",
        message: "Dein Profil ist verborgen und deine Chats sind geschlossen.",
        reasonTitle: "Grund",
        appealTitle: "Haben wir uns geirrt?",
        appealMessage:
            "Schreib von deiner Anmeldeadresse an %{email}, dann prüfen wir es noch einmal.",
        appeal: "Einspruch einlegen",
        safetyTitle: "Weiter für dich da",
        alarm: "Notfallalarm",
        friends: "Vertrauenspersonen",
        helplines: "Hilfetelefone",
        taxi: "Taxi nach Hause",
        settings: "Konto und Daten",
        settingsHint: "Exportieren, abmelden oder löschen",
    },
    banReasons: {
        harassment: "Belästigung oder Drohungen",
        fake: "Fake-Profil oder falsche Identität",
        underage: "Unter 18",
        scam: "Betrug oder Werbung",
        explicit: "Sexuelle Inhalte oder Gewalt",
        other: "Anderer Verstoß gegen die Community-Regeln",
    },
    photoRejectionReasons: {
        noFace: "Gesicht nicht erkennbar",
        otherPerson: "Zeigt eine andere Person",
        minor: "Zeigt Minderjährige",
        explicit: "Nacktheit, Gewalt oder Hass",
        contactDetails: "Kontaktdaten oder Werbung",
    },
    revisionRejectionReasons: {
        name: "Kein echter Name",
        offensive: "Beleidigend oder sexuell",
        contactDetails: "Kontaktdaten",
        advertising: "Werbung",
    },
    photoRejectionMessages: {
        noFace: "Dein Gesicht ist auf diesem Foto nicht gut zu erkennen.",
        otherPerson: "Dieses Foto scheint eine andere Person zu zeigen.",
        minor: "Dieses Foto zeigt eine minderjährige Person.",
        explicit: "Dieses Foto zeigt Nacktheit, Gewalt oder Hasssymbole.",
        contactDetails: "Dieses Foto enthält Kontaktdaten oder Werbung.",
    },
    revisionRejectionMessages: {
        name: "Bitte verwende deinen echten Vornamen oder deinen üblichen Spitznamen.",
        offensive:
            "Dein Profil enthält beleidigende oder sexuelle Formulierungen.",
        contactDetails:
            "Bitte entferne Telefonnummern, Adressen und Social-Media-Namen.",
        advertising:
            "Dein Profil enthält Werbung oder ein gewerbliches Angebot.",
    },
    unbanReasons: {
        appealUpheld: "Einspruch berechtigt",
        mistake: "Versehentlich gesperrt",
    },
    dismissalReasons: {
        noViolation: "Kein Regelverstoß",
        insufficientEvidence: "Nicht genug Hinweise",
    },
    console: {
        title: "Moderation",
        queues: { reports: "Meldungen", photos: "Fotos", profiles: "Profile" },
        queueLabel: "%{queue}, %{countText} offen",
        emptyTitle: "Alles erledigt",
        emptyMessage: "In dieser Liste wartet nichts.",
        refresh: "Aktualisieren",
        approve: "Freigeben",
        reject: "Ablehnen",
        dismiss: "Abweisen",
        ban: "Sperren",
        approveItem: "Freigeben: %{name}",
        rejectItem: "Ablehnen: %{name}",
        rejectTitle: "Grund der Ablehnung",
        banInstead: "Mitglied sperren",
        banTitle: "%{name} sperren?",
        banConfirm: "%{name} sperren",
        dismissConfirm: "Meldung abweisen",
        banMessage:
            "Das Mitglied sieht den Grund. Alle Kontakte enden, und die Sperre gilt für E-Mail und Ausweis.",
        reasonHint:
            "Tippe zum Ablehnen auf einen Grund. Das Mitglied sieht ihn.",
        dismissTitle: "Grund der Abweisung",
        dismissMessage: "Die meldende Person sieht den Grund.",
        bannedNotice: "%{name} ist gesperrt.",
        dismissedNotice: "Meldung abgewiesen.",
        photoOf: "Foto von %{name}",
        newProfile: "Neues Profil",
        editedProfile: "Änderung",
        before: "Vorher: %{text}",
        noBio: "Kein Profiltext",
        accountDeleted: "Konto gelöscht",
        accountBanned: "Gesperrt",
    },
    detail: {
        title: "Meldung",
        noNote: "Die meldende Person hat nichts ergänzt.",
        profile: "Profil",
        capturedAt: "Stand: %{date}",
        noProfile:
            "Es liegt kein Profil vor. Es wurde nie freigegeben oder vor der Meldung gelöscht.",
        messages: "Nachrichten",
        noMessages: "Die beiden haben sich nicht geschrieben.",
        showEarlier: "Frühere Nachrichten anzeigen",
        reporter: "Meldende Person",
        otherReports: "Weitere Meldungen",
        status: {
            open: "Offen",
            actioned: "Gesperrt",
            dismissed: "Abgewiesen",
        },
    },
    bans: {
        title: "Gesperrte Mitglieder",
        searchLabel: "Nach E-Mail suchen",
        emptyTitle: "Keine Sperren",
        emptyMessage:
            "Nach einem Einspruch kannst du hier eine Sperre aufheben.",
        noMatchTitle: "Keine Sperre zu dieser Adresse",
        searchHint: "Gib die ganze Adresse ein.",
        noMatchMessage:
            "Frag nach der Adresse, mit der sich das Mitglied anmeldet.",
        carriedOver: "Von einem anderen Konto übernommen",
        unban: "Entsperren",
        unbanMember: "%{name} entsperren",
        unbanTitle: "%{name} entsperren?",
        unbanMessage:
            "Das hebt die Sperre für alle Konten dieser Person auf. Beendete Kontakte kommen nicht zurück.",
        unbannedNotice: "%{name} ist nicht mehr gesperrt.",
    },
    audit: {
        title: "Protokoll",
        emptyTitle: "Noch keine Entscheidungen",
        emptyMessage: "Hier steht jede Entscheidung mit Namen und Grund.",
        byModerator: "Von %{name}",
        actions: {
            approvePhoto: "Foto freigegeben",
            rejectPhoto: "Foto abgelehnt",
            approveProfile: "Profil freigegeben",
            rejectProfile: "Profil abgelehnt",
            dismissReport: "Meldung abgewiesen",
            ban: "Gesperrt",
            unban: "Entsperrt",
            grantRole: "In die Moderation aufgenommen",
            revokeRole: "Moderationsrolle entzogen",
        },
    },
};

export const moderationErrors: typeof en.moderationErrors = {
    report_closed:
        "Über diese Meldung haben wir schon entschieden. Du kannst eine neue senden.",
    already_decided: "Darüber hat schon jemand anderes entschieden.",
    own_case:
        "Das betrifft dich selbst, deshalb muss jemand anderes entscheiden.",
};
