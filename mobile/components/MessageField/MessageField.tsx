import { IconButton } from "@/components/IconButton/IconButton";
import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { createThemedStyles, fontFamilies, spacing, useColors } from "@/theme";
import type { ComponentProps } from "react";
import {
    TextInput,
    type TextInputProps,
    useWindowDimensions,
    View,
} from "react-native";

const inputHeight = 48;
const lineHeight = 20;
const maxFontScale = 2;

interface MessageFieldProps extends TextInputProps {
    label: string;
    note?: string;
    /** Shows `note` as an error. */
    isRefused: boolean;
    button: Pick<
        ComponentProps<typeof IconButton>,
        "icon" | "label" | "isDisabled" | "onPress"
    >;
}

export function useSingleLineHeight(): number {
    const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
    return inputHeight + lineHeight * (fontScale - 1);
}

/** The growing input of a chat, with its round button. */
export function MessageField({
    label,
    note,
    isRefused,
    button,
    ...props
}: MessageFieldProps) {
    const styles = useStyles();
    const colors = useColors();
    // The emptied field returns to one line, whatever height the platform last measured.
    const singleLineHeight = useSingleLineHeight();
    useAnnouncement(isRefused ? note : undefined);
    return (
        <View style={styles.field}>
            {note !== undefined && (
                <Text
                    variant="caption"
                    color={isRefused ? "dangerText" : "textMuted"}
                >
                    {note}
                </Text>
            )}
            <View style={styles.row}>
                <TextInput
                    multiline
                    aria-label={label}
                    placeholder={label}
                    placeholderTextColor={colors.textMuted}
                    cursorColor={colors.primary}
                    maxFontSizeMultiplier={maxFontScale}
                    style={[
                        styles.input,
                        props.value === "" && { height: singleLineHeight },
                        isRefused && styles.invalidInput,
                    ]}
                    {...props}
                />
                <IconButton
                    color="onPrimary"
                    fill="primary"
                    size={inputHeight}
                    {...button}
                />
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    field: { gap: spacing.xs },
    row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
    input: {
        flex: 1,
        minHeight: inputHeight,
        maxHeight: 132,
        paddingHorizontal: spacing.lg,
        paddingTop: 13,
        paddingBottom: 13,
        borderWidth: 1,
        borderRadius: inputHeight / 2,
        borderColor: colors.inputBorder,
        backgroundColor: colors.surface,
        color: colors.text,
        fontFamily: fontFamilies.regular,
        fontSize: 16,
    },
    invalidInput: { borderColor: colors.dangerText },
}));
