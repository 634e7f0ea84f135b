import type * as en from "../en/account";

export const account: typeof en.account = {
    chooseDate: "Datum wählen",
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

export const accountErrors: typeof en.accountErrors = {};
