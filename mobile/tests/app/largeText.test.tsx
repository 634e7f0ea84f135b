import { FooterContent } from "@/components/Page/FooterContent";
import { Text } from "@/components/Text/Text";
import { render, screen, within } from "@testing-library/react-native";
import { Dimensions, ScrollView, StyleSheet } from "react-native";
import { openCompanion } from "../support/companion";

/** Returns the nearest view that holds `element` and lays out its children in a row. */
function findRow(element) {
    const { parent } = element;
    return parent.type === "View" &&
        StyleSheet.flatten(parent.props.style)?.flexDirection === "row"
        ? parent
        : findRow(parent);
}

function setLargeText() {
    Dimensions.set({
        window: { width: 320, height: 568, scale: 2, fontScale: 2 },
    });
}

test.each([
    { fontScale: 1, expectedCount: 1 },
    { fontScale: 2, expectedCount: 0 },
])(
    "at text scale $fontScale, $expectedCount title shares the row of Emergency",
    async ({ fontScale, expectedCount }) => {
        Dimensions.set({
            window: { width: 320, height: 568, scale: 2, fontScale },
        });

        await openCompanion("Write to Mona");

        await screen.findByRole("heading", { name: "Mona" });
        const row = findRow(screen.getByRole("button", { name: "Emergency" }));
        expect(within(row).queryAllByText("Mona")).toHaveLength(expectedCount);
    },
);

test.each([
    { fontScale: 1, expectedText: "Vertrauensperson" },
    { fontScale: 2, expectedText: "Vertrauens\u00ADperson" },
])(
    "at text scale $fontScale, a long word renders as $expectedText",
    async ({ fontScale, expectedText }) => {
        Dimensions.set({
            window: { width: 320, height: 568, scale: 2, fontScale },
        });

        render(<Text>Vertrauensperson</Text>);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
);

test("a screen reader gets a hyphenated text without its soft hyphens", () => {
    setLargeText();

    render(<Text>Vertrauensperson</Text>);

    expect(screen.getByLabelText("Vertrauensperson")).toBeOnTheScreen();
});

test("selectable text gets no break characters", () => {
    setLargeText();

    render(<Text selectable>vertrauensperson@example.org</Text>);

    expect(screen.getByText("vertrauensperson@example.org")).toBeOnTheScreen();
});

test.each([
    ["title", "heading"],
    ["heading", "section"],
    ["section", "body"],
] as const)("at text scale 2, %s is larger than %s", (...variants) => {
    const [largerSize, smallerSize] = variants.map((variant) => {
        render(<Text variant={variant}>Text</Text>);
        const { style, maxFontSizeMultiplier } = screen.getByText("Text").props;
        return StyleSheet.flatten(style).fontSize * maxFontSizeMultiplier;
    });

    expect(largerSize).toBeGreaterThan(smallerSize);
});

test("at text scale 2, a footer's button stays outside the scroll view of its notice", () => {
    setLargeText();

    render(
        <FooterContent isPageScrollable notice={<Text>Error</Text>}>
            <Text>Save</Text>
        </FooterContent>,
    );

    const scrollView = within(screen.UNSAFE_getByType(ScrollView));
    expect(scrollView.getByText("Error")).toBeOnTheScreen();
    expect(scrollView.queryByText("Save")).toBeNull();
});
