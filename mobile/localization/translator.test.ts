import { execFileSync } from "node:child_process";
import { de } from "./de";
import { en } from "./en";
import { translators } from "./translator";

function listMessages(catalogue, prefix = "") {
    return Object.entries(catalogue).flatMap(([name, value]) =>
        typeof value === "string"
            ? [[prefix + name, value]]
            : listMessages(value, `${prefix}${name}.`),
    );
}

function getPlaceholders(catalogue) {
    return Object.fromEntries(
        listMessages(catalogue).map(([key, message]) => [
            key,
            [...new Set(message.match(/%\{\w+\}/g))].sort(),
        ]),
    );
}

test("both languages use the same placeholders", () => {
    expect(getPlaceholders(de)).toEqual(getPlaceholders(en));
});

test("a value that looks like a placeholder stays text", () => {
    expect(
        translators.en("safety.helplines.call", {
            name: "%{phone} $&",
            phone: "112",
        }),
    ).toBe("Call %{phone} $&, 112");
});

test("every problem code of the server has user text", () => {
    const source = execFileSync(
        "grep",
        ["-rh", "--include=*.go", "apperror.New(", "../backend/internal"],
        { encoding: "utf8" },
    );
    const codes = [
        ...source.matchAll(/apperror\.New\(apperror\.\w+, "(\w+)"/g),
    ].map(([, code]) => code);

    expect(codes).toContain("rate_limited");
    expect(codes.filter((code) => !(code in en.errors))).toEqual([]);
});
