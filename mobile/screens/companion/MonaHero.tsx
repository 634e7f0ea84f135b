import { Badge } from "@/components/Badge/Badge";
import { Button } from "@/components/Button/Button";
import { IconButton } from "@/components/IconButton/IconButton";
import { MonaAvatar } from "@/components/MonaAvatar/MonaAvatar";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import {
    brandGradient,
    createThemedStyles,
    radii,
    sizes,
    spacing,
    ThemeScope,
} from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { useWindowDimensions, View } from "react-native";

const maxPortraitSize = 280;
const compactPortraitSize = 64;

export function MonaHero() {
    return (
        <ThemeScope palette="brand">
            <HeroContent />
        </ThemeScope>
    );
}

function HeroContent() {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const hasLargeText = useHasLargeText();
    const chatAction = {
        label: t("companion.actions.chat"),
        onPress: () => navigation.navigate("Conversation", { isSpoken: false }),
    };
    return (
        <LinearGradient
            colors={brandGradient}
            locations={[0, 0.6, 1]}
            start={{ x: 0.3, y: 0 }}
            end={{ x: 0.7, y: 1 }}
            style={styles.hero}
        >
            {hasLargeText ? <CompactIntroduction /> : <Introduction />}
            <View
                style={
                    hasLargeText ? styles.stackedActions : styles.splitButton
                }
            >
                <Button
                    label={t("companion.home.startTalk")}
                    icon="videocam"
                    onPress={() =>
                        navigation.navigate("Conversation", { isSpoken: true })
                    }
                    style={styles.talkButton}
                />
                {hasLargeText ? (
                    <Button variant="secondary" {...chatAction} />
                ) : (
                    <View style={styles.chatSegment}>
                        <IconButton
                            icon="chat-bubble"
                            color="onPrimary"
                            {...chatAction}
                        />
                    </View>
                )}
            </View>
        </LinearGradient>
    );
}

function Introduction() {
    const { t } = useTranslation();
    const styles = useStyles();
    const portraitSize = Math.min(
        useWindowDimensions().width * 0.6,
        maxPortraitSize,
    );
    return (
        <>
            <View style={styles.portrait}>
                <View style={styles.halo} />
                <MonaAvatar size={portraitSize} isFramed={false} />
            </View>
            <View
                style={[
                    styles.introduction,
                    { minHeight: portraitSize - spacing.xxl },
                ]}
            >
                <Badge label={t("companion.role")} />
                <Text variant="title">{t("companion.name")}</Text>
                <Text style={styles.tagline}>
                    {t("companion.home.tagline")}
                </Text>
            </View>
        </>
    );
}

function CompactIntroduction() {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <>
            <View style={styles.nameRow}>
                <MonaAvatar size={compactPortraitSize} />
                <Text variant="title">{t("companion.name")}</Text>
            </View>
            <Badge label={t("companion.role")} />
        </>
    );
}

const useStyles = createThemedStyles((colors) => ({
    hero: { padding: spacing.lg, borderRadius: radii.hero, overflow: "hidden" },
    portrait: {
        position: "absolute",
        right: -spacing.xl,
        bottom: sizes.button,
        borderRadius: radii.pill,
        overflow: "hidden",
    },
    halo: {
        position: "absolute",
        inset: 0,
        backgroundColor: colors.text,
        opacity: 0.12,
    },
    introduction: { width: "55%", gap: spacing.sm, padding: spacing.xs },
    nameRow: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingBottom: spacing.sm,
    },
    tagline: { maxWidth: "72%" },
    splitButton: {
        flexDirection: "row",
        alignItems: "center",
        borderRadius: sizes.button / 2,
        backgroundColor: colors.primary,
    },
    chatSegment: {
        paddingLeft: spacing.xs,
        paddingRight: spacing.sm,
        borderLeftWidth: 1,
        borderLeftColor: colors.textMuted,
    },
    stackedActions: { gap: spacing.sm, paddingTop: spacing.md },
    talkButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
}));
