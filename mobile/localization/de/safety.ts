import type * as en from "../en/safety";

export const safety: typeof en.safety = {
    helplines: {
        title: "Hilfetelefone",
        intro: "Kein Anliegen ist zu klein. Tippe auf eine Nummer, um anzurufen.",
        call: "%{name} anrufen, %{phone}",
        open: "Jetzt erreichbar",
        closed: "Gerade geschlossen",
    },
    taxi: {
        title: "Taxi",
        bookTitle: "Hier abholen lassen",
        bookHint:
            "Öffnet den Taxidienst mit deinem aktuellen Standort. Die Fahrt bestätigst du dort.",
        book: "Taxi bestellen",
        offline:
            "Online bestellen geht gerade nicht. Du kannst ein Taxi anrufen.",
        permissionDenied:
            "Zum Bestellen brauchen wir deinen Standort. Du kannst auch anrufen.",
        positionUnavailable:
            "Dein Standort ist gerade nicht zu finden. Versuche es an einem Fenster oder ruf ein Taxi an.",
        callTitle: "Taxi anrufen",
        callHint:
            "Warte drinnen oder bei anderen Menschen und lass dir die Taxinummer sagen.",
        walkTitle: "Lieber zu Fuß?",
    },
    timeline: {
        title: "Verlauf",
        privacy: "Nur du siehst deinen Verlauf.",
        emptyTitle: "Noch keine Einträge",
        emptyMessage:
            "Hier erscheinen deine Treffen, Check-ins, Alarme und Gespräche mit Mona. Nur du siehst sie.",
        meetup: "Treffen",
        meetupCancelled: "Treffen abgesagt",
        checkin: "Gemeinsam eingecheckt",
        alarm: "Alarm",
        testAlarm: "Probealarm",
        timerAlarm: "Sicherheitstimer abgelaufen",
        alarmOpen: "Noch aktiv",
        alarmEnded: "Beendet",
        companion: "Gespräch mit Mona",
        duration: { one: "1\u00a0Minute", other: "%{count}\u00a0Minuten" },
        noTranscript:
            "Isara speichert nur Zeit und Thema eines Gesprächs, nie den Inhalt.",
    },
};

export const safetyErrors: typeof en.safetyErrors = {};
