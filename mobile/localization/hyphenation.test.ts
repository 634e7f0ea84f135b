import { insertEmailBreaks, insertSoftHyphens } from "./hyphenation";

test.each([
    ["Deine Vertrauenspersonen", "Deine Vertrauens\u00ADpersonen"],
    [
        "Sicherheitstimer, Öffnungszeiten",
        "Sicherheits\u00ADtimer, Öffnungs\u00ADzeiten",
    ],
    ["Vertrauen und Sicherheit", "Vertrauen und Sicherheit"],
])("soft hyphens in %s", (text, expectedText) => {
    expect(insertSoftHyphens(text)).toBe(expectedText);
});

test("an email address can break before the @", () => {
    expect(insertEmailBreaks("an lena@example.org")).toBe(
        "an lena\u200B@example.org",
    );
});
