import type * as en from "../en/discover";

export const discover: typeof en.discover = {
    like: "Liken",
    pass: "Weiter",
    report: "Melden",
    block: "Blockieren",
    undoPass: "Letztes Profil zurückholen",
    filters: "Filter",
    verifyToLike: "Ausweis prüfen, um zu liken",
    idVerified: "Ausweis geprüft",
    distanceBand: "Unter %{distanceKm} km",
    previewTitle: "%{age} Jahre",
    previewNotice: "Sichtbar nach Ausweisprüfung",
    openProfile: "%{title}, %{distance}. Profil öffnen",
    about: "Über mich",
    interests: "Interessen",
    photo: "Foto %{number} von %{total}",
    previousPhoto: "Vorheriges Foto",
    nextPhoto: "Nächstes Foto",
    decrease: "%{label}: verringern",
    increase: "%{label}: erhöhen",
    notDiscoverable: "Du bist nicht sichtbar.",
    ownProfile: "Profil",
    emptyTitle: "Das waren erst mal alle",
    emptyMessage:
        "Im Umkreis von %{distanceKm}\u00A0km gibt es keine neuen Profile. Schau später wieder vorbei.",
    widenDistance: "Umkreis erweitern",
    changeFilters: "Filter ändern",
    checkAgain: "Noch mal nachsehen",
    unavailableTitle: "Dieses Profil ist nicht verfügbar",
    unavailableMessage: "Du kannst die Person trotzdem melden oder blockieren.",
    goBack: "Zurück",
    failed: {
        like: "Dein Like wurde nicht gesendet. %{reason}",
        pass: "Deine Auswahl wurde nicht gespeichert. %{reason}",
    },
    distance: {
        title: "Entfernung",
        label: "Maximale Entfernung",
        value: "%{distanceKm} km",
        within: "Bis %{distanceKm} km",
        aroundCity: "%{city} · %{distanceKm}\u00A0km",
        apply: "Leute anzeigen",
    },
    origin: {
        title: "Wo sollen wir suchen?",
        privacy:
            "Wir runden deinen Standort auf etwa 1\u00A0km. Andere sehen nur eine grobe Entfernung wie „Unter\u00A05\u00A0km“.",
        useLocation: "Meinen Standort nutzen",
        openSettings: "Standort freigeben",
        chooseCity: "Oder wähle eine Stadt",
        noFix: "Dein Handy findet seinen Standort nicht. Prüf, ob die Ortung eingeschaltet ist.",
    },
    cities: {
        munich: "München",
        augsburg: "Augsburg",
        freising: "Freising",
        ingolstadt: "Ingolstadt",
        landshut: "Landshut",
        nuremberg: "Nürnberg",
        regensburg: "Regensburg",
        rosenheim: "Rosenheim",
    },
    connected: {
        title: "Ihr seid verbunden",
        message: "%{name} mag dich auch.",
        messageUnnamed: "Ihr mögt euch.",
        advice: "Lass dir Zeit und bleib im Isara-Chat, bis du dich sicher fühlst.",
        openChat: "Hallo sagen",
        later: "Vielleicht später",
    },
    preferences: {
        intro: "Filter gelten in beide Richtungen: Du siehst nur, wer passt, und nur diese Leute sehen dich.",
        genderTitle: "Ich bin",
        genderHint:
            "Ohne Angabe sehen dich nur Leute, die „Alle“ gewählt haben.",
        genders: {
            woman: "Eine Frau",
            man: "Ein Mann",
            nonbinary: "Nichtbinär",
            unstated: "Keine Angabe",
        },
        shownTitle: "Zeig mir",
        shown: {
            woman: "Frauen",
            man: "Männer",
            nonbinary: "Nichtbinäre Personen",
            everyone: "Alle",
        },
        ageTitle: "Alter",
        minAge: "Mindestalter",
        maxAge: "Höchstalter",
        consentTitle: "Darf Isara deine Filter speichern?",
        consentBody:
            "Deine Angaben können deine sexuelle Orientierung verraten. Wir nutzen sie nur für „Entdecken“ und zeigen sie nie in deinem Profil. Du kannst deine Einwilligung jederzeit widerrufen.",
        consent: "Einwilligen und speichern",
        withdraw: "Widerrufen und löschen",
        deleted: "Deine Filter wurden gelöscht.",
    },
};

export const discoverErrors: typeof en.discoverErrors = {
    location_required: "Teile zuerst deinen Standort oder wähle eine Stadt.",
    discover_cursor_invalid:
        "Dein Standort hat sich geändert. Bitte lade die Liste neu.",
    preferences_consent_required:
        "Zum Speichern deiner Filter brauchen wir deine Einwilligung.",
    age_range_invalid:
        "Das Mindestalter darf nicht über dem Höchstalter liegen.",
};
