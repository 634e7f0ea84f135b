import type * as en from "../en/common";

export const common: typeof en.common = {
    back: "Zurück",
    cancel: "Abbrechen",
    close: "Schließen",
    continue: "Weiter",
    done: "Fertig",
    save: "Speichern",
    retry: "Erneut versuchen",
    loading: "Wird geladen",
    openSettings: "Einstellungen öffnen",
    today: "Heute",
    yesterday: "Gestern",
    tomorrow: "Morgen",
    and: "und",
    unread: "%{count} ungelesen",
    emergency: "Notfall",
    call112: "112 anrufen",
    callFailed:
        "Der Anruf konnte nicht gestartet werden. Bitte wähle selbst %{phone}.",
    linkFailed: "Keine App auf diesem Handy kann den Link öffnen.",
    errorTitle: "Etwas ist schiefgelaufen",
    offlineTitle: "Keine Verbindung",
    crashMessage:
        "In Isara ist ein Fehler aufgetreten. Deine Daten sind noch da.",
    crashUnsentAlarm:
        "Dein Alarm ist noch nicht gesendet. Isara versucht es weiter, solange die App offen bleibt.",
    discard: {
        title: "Änderungen verwerfen?",
        message: "Deine Eingaben sind noch nicht gespeichert.",
        confirm: "Verwerfen",
        keep: "Weiter bearbeiten",
    },
    tabs: {
        companion: "Mona",
        discover: "Entdecken",
        chats: "Chats",
        venues: "Lokale",
        safety: "Sicherheit",
    },
};

export const commonErrors: typeof en.commonErrors = {
    network:
        "Isara ist nicht erreichbar. Prüfe deine Verbindung und versuche es noch einmal.",
    timeout:
        "Das dauert zu lange. Prüfe deine Verbindung und versuche es noch einmal.",
    internal:
        "Das hat bei uns nicht geklappt. Bitte versuche es gleich noch einmal.",
    unavailable:
        "Isara ist kurz nicht verfügbar. Bitte versuche es gleich noch einmal.",
    invalid_request:
        "Mit deiner Eingabe stimmt etwas nicht. Bitte prüfe sie noch einmal.",
    text_too_long: "Der Text ist zu lang. Bitte kürze ihn.",
    body_too_large: "Das ist zu viel auf einmal. Bitte kürze es.",
    not_found: "Das ist nicht mehr verfügbar.",
    rate_limited:
        "Das war viel auf einmal. Bitte warte etwas und versuche es dann noch einmal.",
    unauthenticated: "Du wurdest abgemeldet. Bitte melde dich wieder an.",
    forbidden: "Darauf hast du keinen Zugriff.",
    banned: "Dein Konto wurde gesperrt.",
    underage: "Isara ist nur für Erwachsene ab 18.",
    onboarding_required: "Bitte schließe zuerst deine Anmeldung ab.",
    trial_expired:
        "Deine 7 Tage zum Umschauen sind vorbei. Bestätige deinen Ausweis, um weiterzumachen.",
    verification_required: "Bestätige dafür zuerst deinen Ausweis.",
};
