import type * as en from "../en/profile";

export const profile: typeof en.profile = {
    setup: {
        skip: "Erst mal überspringen",
        finish: "Zur Prüfung senden",
        waiting:
            "Dein Profil ist auf diesem Handy gespeichert. Wir senden es, sobald du wieder online bist.",
        name: {
            title: "Wie heißt du?",
            description:
                "Dein Vorname steht neben deinem Alter. Lass den Nachnamen weg.",
        },
        photos: {
            title: "Zeig, wer du bist",
            description:
                "Füge bis zu 6 Fotos hinzu. Beginne mit einem, das dein Gesicht gut zeigt.",
        },
        bio: {
            title: "Erzähl etwas über dich",
            description: "Wie sähe ein gutes erstes Date mit dir aus?",
        },
        interests: {
            title: "Was machst du gern?",
            description: "Wähle bis zu 10. So kommt ihr leichter ins Gespräch.",
        },
        visibility: {
            title: "Wer darf dich sehen?",
            description:
                "Niemand sieht dein Profil, bevor wir es geprüft haben und dein Ausweis bestätigt ist. Deine Wahl kannst du jederzeit ändern.",
        },
    },
    edit: {
        title: "Dein Profil",
        about: "Über dich",
        age: "Dein Alter (%{age}) ergibt sich aus deinem Geburtsdatum.",
        save: "Änderungen speichern",
        saved: "Änderungen gespeichert",
        waiting:
            "Deine Änderungen sind auf diesem Handy gespeichert. Wir senden sie, sobald du wieder online bist.",
        reviewTitle: "Zur Prüfung senden?",
        reviewMessage:
            "Wir prüfen jede Änderung an Name, Text oder Interessen. Bis dahin erscheinst du nicht unter Entdecken, und deine Kontakte sehen nur deinen bisherigen Namen. Deine Chats bleiben offen.",
        reviewConfirm: "Speichern und senden",
        keepEditing: "Weiter bearbeiten",
    },
    status: {
        live: {
            title: "Dein Profil ist sichtbar",
            message:
                "Verifizierte Mitglieder in der Nähe finden dich unter Entdecken.",
        },
        connections: {
            title: "Nur deine Kontakte sehen dich",
            message: "Du erscheinst nicht unter Entdecken.",
        },
        hidden: {
            title: "Dein Profil ist verborgen",
            message: "Deine Chats bleiben unter deinem Namen offen.",
        },
        pending: {
            title: "Dein Profil wird geprüft",
            message: "Wir sagen dir Bescheid, sobald wir fertig sind.",
        },
        rejected: {
            title: "Bitte ändere dein Profil",
            message:
                "Bearbeite und speichere es, dann sehen wir es uns noch einmal an.",
        },
        needsPhoto: {
            title: "Dir fehlt ein geprüftes Foto",
            message:
                "Niemand sieht dein Profil, bis eines deiner Fotos freigegeben ist.",
        },
        unverified: {
            title: "Noch sieht dich niemand",
            message:
                "Dein Profil ist freigegeben. Bestätige deinen Ausweis, um sichtbar zu werden.",
        },
        needsLocation: {
            title: "Nur noch ein Schritt",
            message:
                "Andere finden dich, sobald du deine Gegend festgelegt hast.",
        },
        verify: "Ausweis prüfen",
        chooseLocation: "Festlegen",
    },
    contactOperator: "Schreib an %{email}",
    tooLong: "Verwende höchstens %{max} Zeichen.",
    name: {
        label: "Vorname",
    },
    bio: {
        label: "Profiltext",
        placeholder: "Sonntags an der Isar, und für Kuchen ist immer Platz.",
        hint: "Lass zu deiner Sicherheit Adresse, Arbeitsplatz und Kontaktdaten weg.",
    },
    interestPicker: {
        title: "Interessen",
        count: "%{selectedCount} von %{max} ausgewählt",
        limitReached:
            "Du hast %{max} gewählt. Entferne eins, um ein anderes zu wählen.",
        add: "Interessen hinzufügen",
        change: "Interessen ändern",
    },
    photos: {
        title: "Fotos",
        description:
            "Tippe ein Foto an oder halte es zum Verschieben. Änderungen werden sofort gespeichert.",
        privacy: "Wir entfernen Ort und Kameradaten aus jedem Foto.",
        required: "Füge mindestens ein Foto hinzu, um weiterzumachen.",
        add: "Foto hinzufügen",
        position: "Foto %{position} von %{photoCount}",
        main: "Hauptfoto",
        makeMain: "Zum Hauptfoto machen",
        moveEarlier: "Nach vorn",
        moveLater: "Nach hinten",
        moved: "An Position %{position} verschoben",
        remove: "Foto entfernen",
        removeTitle: "Dieses Foto entfernen?",
        removeMessage: "Es wird aus deinem Profil gelöscht.",
        removeLastMessage:
            "Es ist dein einziges freigegebenes Foto. Niemand sieht dein Profil, bis ein anderes freigegeben ist.",
        pickerFailed:
            "Deine Fotos ließen sich nicht öffnen. Bitte versuch es noch einmal.",
        unreadable: {
            one: "Ein Foto ließ sich nicht lesen. Bitte wähle ein anderes.",
            other: "%{count} Fotos ließen sich nicht lesen. Bitte wähle andere.",
        },
        problem: "Foto %{position}: %{problem}",
        states: {
            uploading: {
                label: "Lädt hoch",
                message: "Dieses Foto ist unterwegs.",
            },
            waiting: {
                label: "Wartet",
                message:
                    "Es ist auf diesem Handy gespeichert und wird hochgeladen, sobald du wieder online bist.",
            },
            refused: {
                label: "Fehler",
                message: "Entferne es und wähle ein anderes.",
            },
            pending: {
                label: "In Prüfung",
                message:
                    "Andere Mitglieder sehen es, sobald wir es geprüft haben.",
            },
            approved: {
                label: "Freigegeben",
                message:
                    "Alle, die dein Profil sehen dürfen, sehen dieses Foto.",
            },
            rejected: {
                label: "Abgelehnt",
                message: "Andere Mitglieder sehen dieses Foto nicht.",
            },
        },
    },
    visibility: {
        title: "Wer dich sehen kann",
        notApplied:
            "Noch nicht aktiv. Deine bisherige Wahl gilt, bis du wieder online bist.",
        verified: {
            title: "Alle Verifizierten",
            description:
                "Wer nicht verifiziert ist, sieht nur ein unscharfes Foto, dein Alter und deine Interessen.",
        },
        connections: {
            title: "Nur Isara-Kontakte",
            description:
                "Du erscheinst nicht unter Entdecken und bekommst keine neuen Likes.",
        },
        hidden: {
            title: "Verborgen",
            description:
                "Niemand sieht dein Profil. Deine Chats bleiben offen.",
        },
    },
    interests: {
        hiking: "Wandern",
        cycling: "Radfahren",
        running: "Laufen",
        climbing: "Klettern",
        swimming: "Schwimmen",
        skiing: "Skifahren",
        yoga: "Yoga",
        football: "Fußball",
        dancing: "Tanzen",
        cooking: "Kochen",
        baking: "Backen",
        coffee: "Kaffee",
        wine: "Wein",
        beerGardens: "Biergarten",
        concerts: "Konzerte",
        cinema: "Kino",
        theatre: "Theater",
        art: "Kunst",
        books: "Bücher",
        photography: "Fotografie",
        boardGames: "Brettspiele",
        gaming: "Gaming",
        travel: "Reisen",
        languages: "Sprachen",
        animals: "Tiere",
        plants: "Pflanzen",
        fleaMarkets: "Flohmärkte",
        volunteering: "Ehrenamt",
    },
};

export const profileErrors: typeof en.profileErrors = {
    name_required: "Bitte gib deinen Vornamen ein.",
    stale_review: "Das wurde inzwischen geändert oder schon entschieden.",
    photo_too_large: "Dieses Foto ist größer als 10 MB.",
    photo_too_many_pixels:
        "Dieses Foto hat mehr als 25 Megapixel oder ist an einer Seite zu lang.",
    photo_unsupported_format: "Diese Datei ist kein JPEG- oder PNG-Foto.",
    photo_damaged: "Dieses Foto ist beschädigt und lässt sich nicht lesen.",
    photo_limit_reached: "Du hast schon 6 Fotos.",
    photo_queue_full:
        "Gerade kommen sehr viele Fotos an. Bitte versuch es gleich noch einmal.",
};
