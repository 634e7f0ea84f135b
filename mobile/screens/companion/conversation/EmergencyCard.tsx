import { Button } from "@/components/Button/Button";
import { Call112Button } from "@/components/Call112Button/Call112Button";
import { Card } from "@/components/Card/Card";
import { IconButton } from "@/components/IconButton/IconButton";
import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCallNumber } from "@/hooks/useCallNumber";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { useHelplines } from "@/screens/safety/useHelplines";
import {
    createThemedStyles,
    spacing,
    ThemeScope,
    useSystemPaletteName,
} from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Keyboard, View } from "react-native";
import type { EmergencyKind } from "../detection/emergencyRules";
import { topicByEmergencyKind, topics } from "../guidance/topics";

interface EmergencyCardProps {
    kind: EmergencyKind;
    onDismiss: () => void;
}

/** Keeps the system's palette on the brand gradient, where it must stand out. */
export function EmergencyCard(props: EmergencyCardProps) {
    return (
        <ThemeScope palette={useSystemPaletteName()}>
            <CardContent {...props} />
        </ThemeScope>
    );
}

function CardContent({ kind, onDismiss }: EmergencyCardProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const title = t(`companion.cards.${kind}.title`);
    const text = t(`companion.cards.${kind}.text`);
    useAnnouncement(`${title} ${text}`);
    useEffect(() => Keyboard.dismiss(), [kind]);
    // At large text sizes the explanation would push the call button out of view.
    const isCallFirst = useHasLargeText();
    const callButton =
        kind === "selfHarm" ? <CrisisLineButton /> : <Call112Button />;
    return (
        <Card style={styles.card}>
            <View style={styles.titleRow}>
                <Text variant="section" style={styles.title}>
                    {title}
                </Text>
                <IconButton
                    icon="close"
                    color="textMuted"
                    label={t("companion.cards.dismiss")}
                    onPress={onDismiss}
                />
            </View>
            {isCallFirst && callButton}
            <Text variant="label" color="textMuted">
                {text}
            </Text>
            {!isCallFirst && callButton}
            <View style={styles.links}>
                {kind !== "selfHarm" && (
                    <Button
                        variant="dangerOutline"
                        isCompact
                        label={t("companion.cards.alarm")}
                        onPress={() => navigation.navigate("Emergency")}
                        style={styles.link}
                    />
                )}
                <Button
                    variant="secondary"
                    isCompact
                    label={t("companion.cards.showGuidance")}
                    onPress={() =>
                        navigation.navigate("CompanionTopic", {
                            topic: topicByEmergencyKind[kind],
                        })
                    }
                    style={styles.link}
                />
            </View>
        </Card>
    );
}

function CrisisLineButton() {
    const { t } = useTranslation();
    const callNumber = useCallNumber();
    const helpline = useHelplines().find(({ id }) =>
        topics.crisis.helplineIds.includes(id),
    );
    if (!helpline) {
        return <Call112Button />;
    }
    return (
        <Button
            icon="call"
            label={helpline.name}
            accessibilityLabel={t("safety.helplines.call", {
                name: helpline.name,
                phone: helpline.phone,
            })}
            onPress={() => callNumber(helpline.phone)}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: { gap: spacing.sm, borderWidth: 1.5, borderColor: colors.dangerText },
    titleRow: {
        flexDirection: "row",
        alignItems: "center",
        marginVertical: -spacing.sm,
        marginRight: -spacing.sm,
    },
    title: { flex: 1, paddingVertical: spacing.sm },
    links: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    link: { flexGrow: 1 },
}));
