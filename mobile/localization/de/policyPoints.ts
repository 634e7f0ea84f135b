import type * as en from "../en/policyPoints";

export const policyPoints: typeof en.policyPoints = {
    call112: {
        title: "Im Notfall: 112 anrufen",
        text: "Isara überwacht keine Alarme und verständigt keine Rettungsdienste.",
    },
    alarmLimits: {
        title: "Der Alarm geht an deine Vertrauten",
        text: "Er braucht Internet, und wir können nicht versprechen, dass ihn jemand rechtzeitig sieht.",
    },
    idLimits: {
        title: "Ein Ausweis ist keine Garantie",
        text: "Er bestätigt, wer jemand ist, nicht wie sich die Person verhält. Triff dich an belebten Orten und hör auf dein Gefühl.",
    },
    companionLimits: {
        title: "Mona ist eine KI",
        text: "Sie hört zu und gibt Rat, kann sich aber irren. Hilfe schicken kann sie nicht.",
    },
    beYourself: {
        title: "Sei du selbst",
        text: "Ein Konto pro Person, mit eigenen, aktuellen Fotos und wahren Angaben.",
    },
    adultsOnly: {
        title: "Nur Erwachsene",
        text: "Niemand unter 18, auch nicht auf Fotos. Melde Personen, die jünger wirken.",
    },
    respect: {
        title: "Nein heißt Nein",
        text: "Akzeptiere ein Nein oder Schweigen beim ersten Mal. Nichts Sexuelles ohne klare Zustimmung.",
    },
    noAbuse: {
        title: "Kein Hass, keine Drohungen",
        text: "Dazu zählen Belästigung, Stalking, Druck und jede Abwertung von Menschen.",
    },
    noMoney: {
        title: "Kein Geld, keine Werbung",
        text: "Frag nie nach Geld, mach keine Werbung und biete keine bezahlten Dienste an.",
    },
    discretion: {
        title: "Privates bleibt privat",
        text: "Veröffentliche keine Fotos, Nachrichten oder Aufenthaltsorte anderer.",
    },
    enforcement: {
        title: "Verstöße haben Folgen",
        text: "Unser Team prüft Meldungen, und wer meldet, bleibt anonym. Eine Sperre gilt für die Person, nicht nur für das Konto.",
    },
    privateFields: {
        title: "E-Mail und Geburtsdatum",
        text: "Wir nutzen sie für die Anmeldung und dein Alter. Andere Mitglieder sehen sie nie.",
    },
    location: {
        title: "Nur dein ungefährer Standort",
        text: "Wir runden ihn vor dem Speichern auf etwa 1 km. Nur ein Alarm enthält deine genaue Position, für 30 Tage.",
    },
    idPrivacy: {
        title: "Wir sehen deinen Ausweis nie",
        text: "Ein externer Anbieter prüft ihn. Wir speichern weder Bilder noch deinen vollen Namen.",
    },
    companionPrivacy: {
        title: "Gespräche speichern wir nicht",
        text: "Stimme und Kamera bleiben auf deinem Handy. Was du Mona sagst, geht als Text an die KI. Wir behalten nur Thema und Uhrzeit.",
    },
    friendsPrivacy: {
        title: "Dein Adressbuch bleibt bei dir",
        text: "Wir speichern nur Namen und Nummern der Vertrauenspersonen, die du auswählst.",
    },
    evidence: {
        title: "Beweise bleiben 6 Monate",
        text: "Nach einer Meldung oder dem Ende eines Kontakts bleiben Nachrichten und beide Profile für die Moderation erhalten, auch wenn ein Konto gelöscht wird.",
    },
    dataControl: {
        title: "Du entscheidest",
        text: "In den Einstellungen kannst du jederzeit deine Daten herunterladen oder dein Konto löschen.",
    },
    idDocument: {
        title: "1. Ausweis scannen",
        text: "Personalausweis, Reisepass oder Aufenthaltstitel.",
    },
    idSelfie: {
        title: "2. Kurzes Selfie-Video aufnehmen",
        text: "Es zeigt, dass der Ausweis dir gehört.",
    },
    deletedData: {
        title: "Dein Konto wird gelöscht",
        text: "Dazu gehören Profil, Fotos, Likes, Vertrauenspersonen, Alarme und Verlauf. Deine Chats werden geschlossen und geplante Treffen abgesagt.",
    },
    retainedHashes: {
        title: "Sperren bleiben bestehen",
        text: "Auch Blockierungen und Ablehnungen unter 18 gelten weiter. Dafür behalten wir einen Code, der weder deine Adresse noch deinen Ausweis verrät.",
    },
};
