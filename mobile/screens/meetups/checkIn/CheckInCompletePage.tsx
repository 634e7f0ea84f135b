import type { Meetup } from "@/api/generated";
import { Badge } from "@/components/Badge/Badge";
import { Button } from "@/components/Button/Button";
import { Header } from "@/components/Header/Header";
import { Icon } from "@/components/Icon/Icon";
import { Page } from "@/components/Page/Page";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { formatTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { useGoBack } from "@/navigation/useGoBack";
import { useServices } from "@/services/ServicesContext";
import { createThemedStyles, radii, spacing } from "@/theme";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown, ZoomIn } from "react-native-reanimated";

const haloSizes = [232, 176];

interface CheckInCompletePageProps {
    meetup?: Meetup;
    completedAt?: string;
}

/** Both members may look at this page together, so it shows nothing private. */
export function CheckInCompletePage({
    meetup,
    completedAt,
}: CheckInCompletePageProps) {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const goBack = useGoBack();
    useEffect(() => haptics.playFeedback("success"), [haptics]);
    const details = [meetup?.place.name, completedAt && formatTime(completedAt)]
        .filter(Boolean)
        .join(" · ");
    return (
        <Page
            palette="brand"
            header={<Header hasEmergencyButton />}
            footer={<Button label={t("common.done")} onPress={goBack} />}
        >
            <View style={styles.content}>
                <SuccessMark />
                <Animated.View
                    entering={FadeInDown.delay(250)}
                    style={styles.text}
                >
                    <Text variant="title" isCentered>
                        {t("meetups.checkIn.completeTitle")}
                    </Text>
                    <Text isCentered>
                        {t("meetups.checkIn.completeMessage")}
                    </Text>
                    <View style={styles.details}>
                        <Badge
                            tone="overlay"
                            icon="storefront"
                            label={details}
                        />
                    </View>
                </Animated.View>
            </View>
        </Page>
    );
}

function SuccessMark() {
    const markStyles = useMarkStyles();
    const hasHalos = !useHasLargeText();
    return (
        <View aria-hidden style={hasHalos && markStyles.container}>
            {hasHalos &&
                haloSizes.map((size) => (
                    <Animated.View
                        key={size}
                        entering={ZoomIn.delay(size).duration(500)}
                        style={[markStyles.halo, { width: size, height: size }]}
                    />
                ))}
            <Animated.View
                entering={ZoomIn.springify()}
                style={markStyles.disc}
            >
                <Icon name="done-all" size={64} color="onPrimary" />
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xl,
    },
    text: { alignItems: "center", gap: spacing.sm },
    details: { marginTop: spacing.sm },
});

const useMarkStyles = createThemedStyles((colors) => ({
    container: {
        width: haloSizes[0],
        height: haloSizes[0],
        alignItems: "center",
        justifyContent: "center",
    },
    halo: {
        position: "absolute",
        borderRadius: radii.pill,
        backgroundColor: colors.primary,
        opacity: 0.1,
    },
    disc: {
        width: 120,
        height: 120,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.pill,
        backgroundColor: colors.primary,
    },
}));
