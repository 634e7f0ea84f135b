import { Button } from "@/components/Button/Button";
import { Icon } from "@/components/Icon/Icon";
import { IconTile } from "@/components/IconTile/IconTile";
import { Page } from "@/components/Page/Page";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { selectMe } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { selectCodeRequest } from "@/store/onboardingSlice";
import { spacing } from "@/theme";
import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { ExpiredSessionBanner } from "./ExpiredSessionBanner";

const codeLifetimeMs = 10 * 60_000;

const features = [
    { icon: "badge", key: "account.welcome.idCheck" },
    { icon: "storefront", key: "account.welcome.venues" },
    { icon: "group", key: "account.welcome.friends" },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
    const { t } = useTranslation();
    const hasExpiredSession = useAppSelector(selectMe) !== null;
    const codeRequest = useAppSelector(selectCodeRequest);

    const resumeSignIn = useEffectEvent(() => {
        if (codeRequest && Date.now() - codeRequest.sentAt < codeLifetimeMs) {
            navigation.navigate("SignInEmail");
            navigation.navigate("SignInCode", { email: codeRequest.email });
        }
    });
    useEffect(() => resumeSignIn(), []);

    return (
        <Page
            palette="brand"
            footer={
                <>
                    <Button
                        label={t("account.welcome.continueWithEmail")}
                        onPress={() => navigation.navigate("SignInEmail")}
                    />
                    <Button
                        variant="secondary"
                        label={t("account.needHelp")}
                        onPress={() => navigation.navigate("HelpNow")}
                    />
                </>
            }
        >
            {hasExpiredSession && (
                <View style={styles.notice}>
                    <ExpiredSessionBanner />
                </View>
            )}
            <View style={styles.content}>
                <IconTile icon="verified-user" size={72} />
                <View style={styles.headline}>
                    <Text variant="display">
                        {t("account.welcome.wordmark")}
                    </Text>
                    <Text variant="lead" maxFontSizeMultiplier={1.5}>
                        {t("account.welcome.tagline")}
                    </Text>
                </View>
                {!hasExpiredSession && (
                    <View style={styles.features}>
                        {features.map(({ icon, key }) => (
                            <View key={key} style={styles.feature}>
                                <Icon name={icon} color="textMuted" />
                                <Text
                                    variant="label"
                                    style={styles.featureLabel}
                                >
                                    {t(key)}
                                </Text>
                            </View>
                        ))}
                    </View>
                )}
            </View>
        </Page>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        justifyContent: "center",
        gap: spacing.xl,
        paddingHorizontal: 10,
        paddingTop: spacing.lg,
    },
    notice: { paddingTop: spacing.md },
    headline: { gap: spacing.xs },
    features: { gap: spacing.lg, marginTop: spacing.sm },
    feature: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    featureLabel: { flex: 1, fontSize: 15 },
});
