import { Card } from "@/components/Card/Card";
import { Icon, type IconName } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { emergencyNumber, useCallNumber } from "@/hooks/useCallNumber";
import { useTranslation } from "@/localization/useTranslation";
import { radii, sizes, spacing, useColors } from "@/theme";
import { StyleSheet, View } from "react-native";

const controlColors = {
    normal: { fill: "primaryContainer", content: "text" },
    highlighted: { fill: "primary", content: "onPrimary" },
    danger: { fill: "danger", content: "onDanger" },
} as const;

interface TalkControlsProps {
    isMuted: boolean;
    onToggleMute: () => void;
    onType: () => void;
    onEnd: () => void;
}

export function TalkControls({
    isMuted,
    onToggleMute,
    onType,
    onEnd,
}: TalkControlsProps) {
    const { t } = useTranslation();
    const callNumber = useCallNumber();
    return (
        <Card style={styles.dock}>
            <Control
                variant="danger"
                label={t("common.call112")}
                caption={t("companion.talk.emergencyCall")}
                onPress={() => callNumber(emergencyNumber)}
            />
            <Control
                icon={isMuted ? "mic-off" : "mic"}
                variant={isMuted ? "highlighted" : "normal"}
                label={t(
                    isMuted ? "companion.talk.unmute" : "companion.talk.mute",
                )}
                onPress={onToggleMute}
            />
            <Control
                icon="keyboard"
                label={t("companion.talk.type")}
                onPress={onType}
            />
            <Control
                icon="call-end"
                variant="highlighted"
                label={t("companion.talk.end")}
                onPress={onEnd}
            />
        </Card>
    );
}

interface ControlProps {
    /** Without an icon, the control shows the emergency number. */
    icon?: IconName;
    label: string;
    caption?: string;
    variant?: keyof typeof controlColors;
    onPress: () => void;
}

function Control({
    icon,
    label,
    caption = label,
    variant = "normal",
    onPress,
}: ControlProps) {
    const { fill, content } = controlColors[variant];
    return (
        <Touchable label={label} onPress={onPress} style={styles.control}>
            <View
                style={[styles.circle, { backgroundColor: useColors()[fill] }]}
            >
                {icon ? (
                    <Icon name={icon} size={26} color={content} />
                ) : (
                    <Text
                        variant="button"
                        color={content}
                        allowFontScaling={false}
                    >
                        {emergencyNumber}
                    </Text>
                )}
            </View>
            <Text
                variant="captionStrong"
                isCentered
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {caption}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    dock: {
        flexDirection: "row",
        gap: 0,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.md,
        borderRadius: radii.hero,
    },
    control: { flex: 1, alignItems: "center", gap: 6 },
    circle: {
        width: sizes.button,
        height: sizes.button,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.pill,
    },
});
