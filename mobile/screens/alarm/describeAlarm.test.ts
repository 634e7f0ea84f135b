import { translators } from "@/localization/translator";
import { subDays } from "date-fns/subDays";
import { describeLocation, summarizeAlarm } from "./describeAlarm";

const names = ["Anna", "Deniz"];

test.each([
    [[], false, "Nobody was alerted", true],
    [["failed", "failed"], false, "Nobody was alerted", true],
    [["pending", "failed"], false, "Alerting your friends…", false],
    [["pending", "pending"], true, "Nobody has confirmed yet", true],
    [["accepted", "failed"], false, "Alert sent, no reply yet", false],
    [["accepted", "accepted"], true, "Nobody has confirmed yet", true],
    [["failed", "acknowledged"], false, "Deniz has seen your alert", false],
    [
        ["acknowledged", "acknowledged"],
        false,
        "Anna and Deniz have seen your alert",
        false,
    ],
])(
    "%j with isUnanswered %s reads %j",
    (statuses, isUnanswered, title, isUrgent) => {
        const recipients = statuses.map((status, index) => ({
            name: names[index],
            status,
        }));

        expect(
            summarizeAlarm(
                { recipients, isUnanswered },
                { t: translators.en, locale: "en" },
            ),
        ).toEqual({ title, isUrgent });
    },
);

test("a position from the day before names its day", () => {
    const location = {
        measuredAt: subDays(Date.now(), 1).toISOString(),
        ageSeconds: 24 * 3600,
    };

    expect(
        describeLocation(location, { t: translators.en, locale: "en" }),
    ).toMatch(/^from Yesterday, \d\d:\d\d, 24 hours ago$/);
});
