import { Text } from "@/components/Text/Text";
import { render, screen, within } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";
import { openCompanion } from "../support/companion";

/** Returns the nearest view that holds `element` and lays out its children in a row. */
function findRow(element) {
    const { parent } = element;
    return parent.type === "View" &&
        StyleSheet.flatten(parent.props.style)?.flexDirection === "row"
        ? parent
        : findRow(parent);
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
