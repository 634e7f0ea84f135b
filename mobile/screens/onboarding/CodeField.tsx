import { Text } from "@/components/Text/Text";
import { createThemedStyles, radii, spacing } from "@/theme";
import { StyleSheet, TextInput, View } from "react-native";

export const codeLength = 6;

interface CodeFieldProps {
    label: string;
    value: string;
    /** Receives at most `codeLength` digits. */
    onChange: (digits: string) => void;
    isInvalid: boolean;
}

/** One input drawn as six cells, so that autofill, paste and screen readers see an ordinary field. */
export function CodeField({
    label,
    value,
    onChange,
    isInvalid,
}: CodeFieldProps) {
    const styles = useStyles();
    return (
        <View>
            <View aria-hidden style={styles.cells}>
                {Array.from({ length: codeLength }, (_, index) => (
                    <View
                        key={index}
                        style={[
                            styles.cell,
                            index === value.length && styles.nextCell,
                            isInvalid && styles.invalidCell,
                        ]}
                    >
                        <Text variant="heading" maxFontSizeMultiplier={1.5}>
                            {value[index]}
                        </Text>
                    </View>
                ))}
            </View>
            <TextInput
                aria-label={label}
                value={value}
                onChangeText={(text) => onChange(extractCode(text, value))}
                autoFocus
                caretHidden
                inputMode="numeric"
                autoComplete="one-time-code"
                style={[StyleSheet.absoluteFill, styles.input]}
            />
        </View>
    );
}

/** A code pasted after digits that were already typed replaces them. */
function extractCode(text: string, previousDigits: string): string {
    const digits = text.replace(/\D/g, "");
    const isAppendedCode =
        digits.startsWith(previousDigits) &&
        digits.length - previousDigits.length >= codeLength;
    return digits
        .slice(isAppendedCode ? previousDigits.length : 0)
        .slice(0, codeLength);
}

const useStyles = createThemedStyles((colors) => ({
    cells: { flexDirection: "row", gap: spacing.sm },
    cell: {
        flex: 1,
        minHeight: 60,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        backgroundColor: colors.surface,
    },
    nextCell: { borderWidth: 2, borderColor: colors.primary },
    invalidCell: { borderColor: colors.dangerText },
    // iOS delivers no touches, and so no paste menu, to a view whose opacity is below 0.01.
    input: { opacity: 0.02, color: colors.surface, fontSize: 1 },
}));
