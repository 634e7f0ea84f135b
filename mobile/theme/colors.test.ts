import { brandGradient, palettes } from "./colors";

/** WCAG 2 relative luminance of "#RRGGBB". */
function computeLuminance(color) {
    const [red, green, blue] = [1, 3, 5].map((offset) => {
        const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
        return channel <= 0.04045
            ? channel / 12.92
            : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
    const luminances = [firstColor, secondColor].map(
        (color) => computeLuminance(color) + 0.05,
    );
    return Math.max(...luminances) / Math.min(...luminances);
}

const textPairs = [
    ...["text", "textMuted", "primary"].flatMap((text) =>
        ["background", "surface", "primaryContainer"].map((fill) => [
            text,
            fill,
        ]),
    ),
    ...["background", "surface", "dangerContainer"].map((fill) => [
        "dangerText",
        fill,
    ]),
    ["onPrimary", "primary"],
    ["onDanger", "danger"],
    ["warningText", "warningContainer"],
];

describe.each(Object.entries(palettes))("%s palette", (_name, colors) => {
    test.each(textPairs)("%s on %s has a contrast of 4.5", (text, fill) => {
        expect(
            computeContrast(colors[text], colors[fill]),
        ).toBeGreaterThanOrEqual(4.5);
    });

    test("an input's border has a contrast of 3", () => {
        expect(
            computeContrast(colors.inputBorder, colors.surface),
        ).toBeGreaterThanOrEqual(3);
    });
});

test.each(brandGradient.slice(0, 2))(
    "muted brand text on gradient stop %s has a contrast of 4.5",
    (stop) => {
        expect(
            computeContrast(palettes.brand.textMuted, stop),
        ).toBeGreaterThanOrEqual(4.5);
    },
);
