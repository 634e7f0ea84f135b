import bundledHelplines from "@/api/helplines.generated.json";
import { companionGuidance as de } from "@/localization/de/companionGuidance";
import { companionGuidance as en } from "@/localization/en/companionGuidance";
import { topics } from "./topics";

test("every helpline of a topic is bundled with the app", () => {
    const helplineIds = Object.values(topics).flatMap(
        (topic) => topic.helplineIds,
    );

    expect(bundledHelplines.map(({ id }) => id)).toEqual(
        expect.arrayContaining(helplineIds),
    );
});

test("German and English guidance have the same number of steps", () => {
    const countSteps = (catalogue) =>
        Object.entries(catalogue).map(([topic, { steps }]) => [
            topic,
            steps.length,
        ]);

    expect(countSteps(de)).toEqual(countSteps(en));
});

test("guidance names no phone number but 112", () => {
    expect(new Set(JSON.stringify([de, en]).match(/\d{3,}/g))).toEqual(
        new Set(["112"]),
    );
});
