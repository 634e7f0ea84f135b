import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { createThemedStyles } from "@/theme";
import { memo } from "react";
import { View } from "react-native";

interface MessageBubbleProps {
    text: string;
    /** Read instead of `text`, and names the author. */
    label: string;
    isOwn: boolean;
    isUnsent?: boolean;
}

export const MessageBubble = memo(function MessageBubble({
    text,
    label,
    isOwn,
    isUnsent = false,
}: MessageBubbleProps) {
    const styles = useStyles();
    const hasLargeText = useHasLargeText();
    return (
        <View
            style={[
                styles.bubble,
                isOwn ? styles.ownBubble : styles.partnerBubble,
                hasLargeText && styles.wideBubble,
                isUnsent && styles.unsentBubble,
            ]}
        >
            <Text
                selectable
                aria-label={label}
                color={isOwn && !isUnsent ? "onPrimary" : "text"}
            >
                {text}
            </Text>
        </View>
    );
});

const bubbleRadius = 20;
const tailRadius = 6;

const useStyles = createThemedStyles((colors) => ({
    bubble: {
        maxWidth: "80%",
        marginTop: 6,
        paddingHorizontal: 14,
        paddingVertical: 9,
        borderWidth: 1,
        borderRadius: bubbleRadius,
    },
    wideBubble: { maxWidth: "94%" },
    partnerBubble: {
        alignSelf: "flex-start",
        borderBottomLeftRadius: tailRadius,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
    },
    ownBubble: {
        alignSelf: "flex-end",
        borderBottomRightRadius: tailRadius,
        borderColor: colors.primary,
        backgroundColor: colors.primary,
    },
    unsentBubble: {
        borderColor: colors.inputBorder,
        backgroundColor: colors.primaryContainer,
    },
}));
