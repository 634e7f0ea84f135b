import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import {
    createThemedStyles,
    fontFamilies,
    radii,
    sizes,
    spacing,
    useColors,
} from "@/theme";
import { countCharacters } from "@/utils/countCharacters";
import { type ComponentType, type Ref } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

interface TextFieldProps extends TextInputProps {
    label: string;
    hint?: string;
    error?: string;
    /** Shows a counter. Longer text stays in the field, for the form to refuse. */
    maxCharacterCount?: number;
    /** Pass SheetTextInput inside a Sheet, so that the sheet rises with the keyboard. */
    InputComponent?: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
    ref?: Ref<TextInput>;
}

export function TextField({
    label,
    hint,
    error,
    maxCharacterCount,
    InputComponent = TextInput,
    style,
    ...props
}: TextFieldProps) {
    const styles = useStyles();
    const colors = useColors();
    const characterCount = countCharacters(props.value ?? "");
    const note = error ?? hint;
    useAnnouncement(error);
    return (
        <View style={styles.field}>
            <View style={styles.labelRow}>
                <Text variant="labelStrong" style={styles.label}>
                    {label}
                </Text>
                {maxCharacterCount !== undefined && (
                    <Text
                        variant="caption"
                        color={
                            characterCount > maxCharacterCount
                                ? "dangerText"
                                : "textMuted"
                        }
                    >
                        {characterCount}/{maxCharacterCount}
                    </Text>
                )}
            </View>
            <InputComponent
                aria-label={label}
                maxFontSizeMultiplier={2}
                placeholderTextColor={colors.textMuted}
                cursorColor={colors.primary}
                style={[
                    styles.input,
                    props.multiline && styles.multiline,
                    error !== undefined && styles.invalid,
                    style,
                ]}
                {...props}
            />
            {note !== undefined && (
                <Text
                    variant="caption"
                    color={error === undefined ? "textMuted" : "dangerText"}
                >
                    {note}
                </Text>
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    field: { gap: 6 },
    labelRow: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
    label: { flex: 1 },
    input: {
        minHeight: sizes.button,
        paddingHorizontal: 14,
        paddingVertical: spacing.md,
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        backgroundColor: colors.surface,
        color: colors.text,
        fontFamily: fontFamilies.regular,
        fontSize: 16,
    },
    multiline: { minHeight: 112, textAlignVertical: "top" },
    invalid: { borderColor: colors.dangerText },
}));
