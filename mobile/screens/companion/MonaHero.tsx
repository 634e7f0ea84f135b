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
const compactPortraitSize = 72;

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
    const portraitSize = Math.min(
        useWindowDimensions().width * 0.6,
        maxPortraitSize,
    );
    return (
        <LinearGradient
            colors={brandGradient}
            locations={[0, 0.6, 1]}
            start={{ x: 0.3, y: 0 }}
            end={{ x: 0.7, y: 1 }}
            style={styles.hero}
        >
            {!hasLargeText && (
                <View style={styles.portrait}>
                    <View style={styles.halo} />
                    <MonaAvatar size={portraitSize} isFramed={false} />
                </View>
            )}
            <View
                style={[
                    styles.introduction,
                    !hasLargeText && {
                        width: "55%",
                        minHeight: portraitSize - spacing.xxl,
                    },
                ]}
            >
                {hasLargeText && <MonaAvatar size={compactPortraitSize} />}
                <Badge label={t("companion.role")} />
                <Text variant="title">{t("companion.name")}</Text>
                <Text style={!hasLargeText && styles.tagline}>
                    {t("companion.home.tagline")}
                </Text>
            </View>
            <View style={hasLargeText ? styles.stackedActions : styles.actions}>
                <Button
                    label={t("companion.home.startTalk")}
                    icon={hasLargeText ? undefined : "videocam"}
                    onPress={() => navigation.navigate("CompanionTalk")}
                    style={styles.talkButton}
                />
                <IconButton
                    label={t("companion.actions.chat")}
                    icon="chat-bubble"
                    fill="primary"
                    color="onPrimary"
                    size={sizes.button}
                    onPress={() => navigation.navigate("CompanionChat")}
                />
            </View>
        </LinearGradient>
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
    introduction: { gap: spacing.sm, padding: spacing.xs },
    tagline: { maxWidth: "72%" },
    actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    stackedActions: { gap: spacing.sm, paddingTop: spacing.sm },
    talkButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
}));
