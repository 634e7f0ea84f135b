import type * as en from "../en/alarm";

export const alarm: typeof en.alarm = {
    disclaimer: "Isara überwacht keine Alarme und verständigt keinen Notruf.",
    notContacted: "Der Notruf wurde nicht verständigt.",
    signIn: "Anmelden",
    kinds: {
        manual: "Alarm",
        test: "Probealarm",
        timer: "Sicherheitstimer",
    },
    header: {
        open: "Alarm aktiv",
        unsent: "Ungesendet",
    },
    banner: {
        show: "Ansehen",
        unsent: "Dein Alarm wurde noch nicht gesendet.",
        unsendable: "Dein Alarm kann nicht gesendet werden.",
        manual: "Dein Alarm ist noch aktiv.",
        test: "Dein Probealarm ist noch aktiv.",
        timer: "Dein Sicherheitstimer ist abgelaufen.",
        received: "Jemand hat dir einen Alarm gesendet.",
        receivedTest: "Jemand hat dir einen Probealarm gesendet.",
    },
    hold: {
        label: "Alarm senden",
        hint: "Alarmiert deine Vertrauenspersonen. Du hast 5 Sekunden zum Abbrechen.",
        idle: "2 Sekunden\nhalten",
        holding: "Weiter\nhalten",
        recipients: "Sendet deinen Standort an %{names}",
        recipientsWithoutLocation: "Alarmiert %{names}",
        unknownRecipients: "Sendet deinen Standort an deine Vertrauenspersonen",
        noFriends: "Dein Alarm erreicht noch niemanden.",
        addFriend: "Eintragen",
    },
    rows: {
        helplines: "%{count} jetzt erreichbar",
        taxi: "Von deinem Standort",
        timeline: "Treffen, Check-ins, Alarme",
    },
    test: {
        title: "Alarm testen",
        subtitle: "Prüfe, ob er ankommt",
        message:
            "Deine Vertrauenspersonen bekommen eine echte Nachricht mit deinem Standort, deutlich als Test markiert. Sag ihnen am besten vorher Bescheid.",
        confirm: "Probealarm senden",
    },
    signedOut: {
        title: "In Gefahr? Ruf die 112 an",
        message:
            "Der Anruf ist kostenlos und geht auch ohne Guthaben. Wenn du angemeldet bist, kannst du hier auch Vertrauenspersonen alarmieren.",
    },
    countdown: {
        title: "Alarm startet in",
        announcement:
            "Dein Alarm wird in 5 Sekunden gesendet, wenn du nicht abbrichst.",
        recipients: "Geht an %{names}",
        cancel: "Alarm abbrechen",
        sendNow: "Jetzt senden",
    },
    sending: {
        title: "Dein Alarm wird gesendet …",
        message: "Lass Isara geöffnet.",
    },
    queued: {
        title: "Alarm wartet, noch nicht gesendet",
        message:
            "Vielleicht weiß noch niemand Bescheid. Wenn du in Gefahr bist, ruf jetzt die 112 an.",
        keepOpen:
            "Isara versucht es weiter, aber nur, solange die App offen ist. Dein Bildschirm bleibt an.",
        signedOut:
            "Du wurdest abgemeldet. Dein Alarm wird gesendet, sobald du dich anmeldest.",
    },
    unsendable: {
        title: "Alarm kann nicht gesendet werden",
        message:
            "Wenn du in Gefahr bist, ruf jetzt die 112 an und schick selbst eine SMS. Isara kann niemanden alarmieren, weil dein Konto gelöscht wurde.",
        endMessage:
            "Isara löscht dann die Nummern deiner Vertrauenspersonen. Schreib ihnen vorher, wenn nötig.",
    },
    reminder: {
        title: "Alarm nicht gesendet",
        body: "Öffne Isara, um es weiter zu versuchen. Ruf im Notfall die 112 an.",
    },
    status: {
        pending: "Alarm wird verschickt …",
        accepted: "Gesendet, noch keine Antwort",
        acknowledged: {
            one: "%{names} hat deinen Alarm gesehen",
            other: "%{names} haben deinen Alarm gesehen",
        },
        unanswered: "Noch hat niemand bestätigt",
        nobodyAlerted: "Niemand wurde alarmiert",
        unknown: "Dein Alarm ist aktiv",
        unknownMessage: "Wir wissen noch nicht, wer erreicht wurde.",
        noFriends:
            "Dein Alarm ist gespeichert, aber du hast keine Vertrauensperson. Wenn du in Gefahr bist, ruf jetzt die 112 an.",
        started: "Gestartet: %{time}.",
        timerStarted: "Dein Sicherheitstimer ist abgelaufen (%{time}).",
        withLocation: "Standort %{details}.",
        withoutLocation: "Standort nicht verfügbar.",
        keepsUpdating: "Er wird aktualisiert, solange Isara offen ist.",
        outdated: "Keine Verbindung. Die Anzeige kann veraltet sein.",
        signedOut:
            "Du wurdest abgemeldet. Status und Standort werden nicht aktualisiert.",
        repeat: "Neuen Alarm senden",
    },
    delivery: {
        pending: "Noch nicht gesendet, Versuch läuft",
        sms: "SMS gesendet, noch keine Antwort",
        push: "Mitteilung gesendet, noch keine Antwort",
        unconfirmed: "Gesendet, nicht bestätigt",
        failed: "Nicht gesendet",
        cancelled: "Nicht gesendet, vorher beendet",
        acknowledged: "Bestätigt um %{time}",
    },
    location: {
        title: "Letzter bekannter Standort",
        measuredAt: "von %{time}",
        ageMinutes: "vor %{minutes}\u00a0min",
        ageHours: "vor %{hours} Stunden",
        accuracy: "auf %{meters}\u00a0m genau",
        openMap: "Karte öffnen",
        denied: "Ohne deine Erlaubnis enthält ein Alarm keinen Standort.",
        allow: "Erlauben",
    },
    ownText: {
        label: "Selbst SMS senden",
        labelWithoutFriends: "Selbst SMS senden",
        hint: "Geht ohne mobile Daten",
        alarm: "ALARM: Ich brauche Hilfe. Wenn du mich nicht erreichst, ruf die 112 an.",
        test: "TEST, kein Notfall. Ich probiere meinen Alarm aus.",
        location: "Mein Standort (%{time}): %{coordinates}\n%{url}",
        noLocation: "Mein Standort ist nicht verfügbar.",
        failed: "Deine SMS-App ließ sich nicht öffnen. Bitte ruf stattdessen an.",
    },
    end: {
        label: "Alarm beenden",
        title: "Diesen Alarm beenden?",
        message:
            "Dein Standort wird dann nicht mehr geteilt. Wer alarmiert wurde, erfährt, dass der Alarm beendet ist. Sag selbst Bescheid, wie es dir geht.",
        confirm: "Ja, beenden",
        keep: "Aktiv lassen",
        unsentMessage:
            "Isara versucht nicht weiter, ihn zu senden. Falls er doch angekommen ist, wird er beendet, sobald du wieder online bist.",
        unsentConfirm: "Nicht mehr senden",
        unsentKeep: "Weiter versuchen",
        done: "Alarm beendet",
    },
    none: {
        title: "Kein aktiver Alarm",
        message: "Frühere Alarme findest du in deinem Verlauf.",
    },
    detail: {
        open: "Noch aktiv",
        ended: "Beendet: %{time}",
        retention: "%{time}. Wird 30 Tage nach dem Alarm gelöscht.",
        noLocation:
            "Kein Standort gespeichert. Standorte werden nach 30 Tagen gelöscht.",
    },
    alert: {
        titles: {
            manual: "%{name} hat Alarm ausgelöst",
            test: "%{name} hat einen Probealarm gesendet",
            timer: "%{name} hat sich nicht zurückgemeldet",
        },
        summaries: {
            manual: "%{time}.",
            test: "%{time}. Das ist ein Test. Es gibt keinen Notfall.",
            timer: "Geplant: %{time}. Das ist eine automatische Nachricht: Vielleicht ist nur das Handy aus.",
        },
        delayed: "Der Alarm hat uns erst später erreicht.",
        acknowledge: "Ich habe es gesehen",
        acknowledged: "Du hast um %{time} bestätigt, dass du es gesehen hast.",
        location: "Standort %{details}",
        noLocation: "Standort nicht verfügbar. Das Handy hat keinen gesendet.",
        stepsTitle: "Was du tun kannst",
        steps: "Ruf %{name} an oder schreib eine Nachricht. Kommt keine Antwort oder klingt etwas falsch, ruf die 112 an und gib weiter, was hier steht. Bring dich nicht selbst in Gefahr.",
        meetupTitle: "Geplantes Treffen",
        meetupPartner: "%{time}, mit %{name}",
        safeWord: "Das Personal dort kennt das Codewort „%{safeWord}“.",
        endedTitle: "Der Alarm von %{name} wurde beendet",
        endedMessage:
            "Beendet: %{time}. Der Standort wird nicht mehr geteilt. Wir wissen nicht, wie es %{name} geht. Bitte frag selbst nach.",
        signedOut:
            "Melde dich an, um den Alarm zu sehen, oder öffne den Link, den du per SMS bekommst.",
        signedOutTitle: "Jemand hat dich alarmiert",
        expiredTitle: "Dieser Alarm ist abgelaufen",
    },
    friends: {
        title: "Vertrauenspersonen",
        count: "%{friendCount} von %{maxFriendCount}",
        description:
            "Sie bekommen deine Alarme mit deinem Standort. Nur du siehst diese Liste.",
        emptyTitle: "Wer soll es erfahren, wenn du Hilfe brauchst?",
        emptyMessage:
            "Trag bis zu 5 Menschen ein. Sie bekommen deinen Alarm per SMS und brauchen die App nicht.",
        fromContacts: "Aus Kontakten wählen",
        typeNumber: "Nummer eingeben",
        notifications:
            "Erlaube Mitteilungen, damit du erfährst, wenn ein Alarm nicht gesendet wurde oder sich jemand abmeldet.",
        notices: {
            introductionFailed: "SMS an %{name} fehlgeschlagen",
            optedOut: "%{name} hat sich abgemeldet",
            connectionPending: "%{name} möchte sich verbinden",
        },
        failureWarning:
            "Die SMS an %{name} ließ sich nicht senden. Auch deine Alarme kommen vielleicht nicht an.",
        checkNumber: "Nummer prüfen",
        statuses: {
            introductionFailed: "SMS fehlgeschlagen, Nummer prüfen",
            sms: "Bekommt Alarme per SMS",
            connectionPending: "Per SMS, möchte sich verbinden",
            connected: "Bekommt Alarme in der App",
            optedOut: "Abgemeldet, bekommt keine Alarme",
        },
        explanations: {
            introductionFailed:
                "Die SMS an diese Nummer ließ sich nicht senden. Ist sie falsch, entferne %{name} und trag die richtige ein. Stimmt sie, sende den Link noch einmal.",
            sms: "%{name} bekommt deine Alarme per SMS. Mit dem Link aus der ersten SMS kann %{name} 7 Tage lang ein Isara-Konto verbinden.",
            connectionPending:
                "%{name} bekommt deine Alarme per SMS, bis du das Konto bestätigst.",
            connected:
                "%{name} bekommt deine Alarme in der App, und per SMS, wenn nach 30 Sekunden keine Antwort da ist.",
            optedOut:
                "%{name} hat sich abgemeldet und bekommt nichts mehr von dir. Nur %{name} kann das ändern, mit dem Link aus der ersten SMS.",
        },
        resend: "Link noch einmal senden",
        resent: "%{name} bekommt einen neuen Link per SMS.",
        remove: "Entfernen",
        removed: "%{name} bekommt deine Alarme nicht mehr.",
    },
    request: {
        title: "Ist das %{name}?",
        message:
            "Das Konto „%{memberName}“ hat den Link für %{name} benutzt. Frag erst bei %{name} nach: Dieses Konto würde bei einem Alarm deinen Standort sehen.",
        unnamedMessage:
            "Ein Konto ohne Profil hat den Link für %{name} benutzt. Frag erst bei %{name} nach: Dieses Konto würde bei einem Alarm deinen Standort sehen.",
        confirm: "Ja, verbinden",
        decline: "Nicht verbinden",
    },
    addFriend: {
        title: "Person eintragen",
        name: "Name",
        phone: "Handynummer",
        phoneHint:
            "Außerhalb Deutschlands mit Ländervorwahl, zum Beispiel +43.",
        introduction:
            "Die Person bekommt eine erklärende SMS und kann sich jederzeit abmelden. Von Dating steht darin nichts.",
        submit: "Eintragen",
        added: "%{name} ist jetzt deine Vertrauensperson.",
    },
    contacts: {
        title: "Kontakt wählen",
        search: "Kontakte durchsuchen",
        privacy: "Deine Kontakte bleiben auf diesem Handy.",
        emptyTitle: "Kein Kontakt gefunden",
        emptyMessage:
            "Versuch einen anderen Namen oder gib die Nummer selbst ein.",
        denied: {
            title: "Wähle aus deinen Kontakten",
            message:
                "Isara braucht deine Erlaubnis, um sie anzuzeigen. Sie bleiben auf diesem Handy; gespeichert wird nur, wen du einträgst.",
        },
        blocked: {
            title: "Kein Zugriff auf deine Kontakte",
            message:
                "Du kannst ihn in den Einstellungen erlauben oder die Nummer selbst eingeben.",
        },
        failed: {
            title: "Deine Kontakte ließen sich nicht lesen",
            message: "Versuch es noch einmal oder gib die Nummer selbst ein.",
        },
    },
    connect: {
        title: "Alarme auch in der App",
        message:
            "Verbinde dein Konto, damit dich Alarme auch hier erreichen. Wer dir den Link geschickt hat, sieht deinen Profilnamen und muss bestätigen.",
        submit: "Mein Konto verbinden",
        signedOut: "Melde dich an, um dein Konto zu verbinden.",
        expiredTitle: "Du brauchst einen neuen Link",
        requestedTitle: "Fast geschafft",
        requestedMessage:
            "%{name} muss noch bestätigen. Bis dahin bekommst du Alarme per SMS.",
        notifications:
            "Erlaube Mitteilungen, damit dich ein Alarm auch erreicht, wenn Isara geschlossen ist.",
    },
};

export const alarmErrors: typeof en.alarmErrors = {
    phone_invalid: "Bitte gib eine vollständige Handynummer mit Vorwahl ein.",
    phone_not_mobile:
        "Diese Nummer kann keine SMS empfangen. Bitte nimm eine Handynummer.",
    phone_country_unsupported: "In dieses Land kann Isara keine SMS senden.",
    friend_name_required: "Bitte gib einen Namen ein.",
    friend_exists: "Diese Nummer steht schon auf deiner Liste.",
    friend_limit:
        "Du kannst bis zu 5 Vertrauenspersonen haben. Entferne eine, um eine neue einzutragen.",
    friend_opted_out:
        "Diese Person hat sich von deinen Nachrichten abgemeldet.",
    friend_link_expired:
        "Dieser Link ist abgelaufen oder wurde schon benutzt. Lass dir einen neuen schicken.",
    friend_link_own:
        "Diesen Link muss deine Vertrauensperson auf ihrem eigenen Handy öffnen.",
    alarm_ended: "Dieser Alarm ist schon beendet.",
    alert_expired:
        "Er lässt sich nicht mehr anzeigen. Wenn du dir Sorgen machst, ruf die Person an. Ruf im Notfall die 112 an.",
};
