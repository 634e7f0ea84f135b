import { Avatar } from "@/components/Avatar/Avatar";
import { Banner } from "@/components/Banner/Banner";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { Section } from "@/components/Section/Section";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useTranslation } from "@/localization/useTranslation";
import { useOwnProfile } from "@/screens/profile/useOwnProfile";
import { TrialBanner } from "@/screens/verification/TrialBanner";
import { selectIsOnline } from "@/store/deviceSelectors";
import { useAppSelector } from "@/store/hooks";
import { sizes } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { QuickTopics } from "./guidance/QuickTopics";
import { MonaHero } from "./MonaHero";
import { ProfileReviewBanner } from "./ProfileReviewBanner";

export function CompanionScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { displayName, photoUrl } = useOwnProfile();
    const isOnline = useAppSelector(selectIsOnline);
    return (
        <Page
            header={
                <Header
                    hasEmergencyButton
                    title={
                        displayName
                            ? t("companion.home.greeting", {
                                  name: displayName,
                              })
                            : t("companion.home.greetingWithoutName")
                    }
                    leading={
                        <Touchable
                            label={t("companion.home.openSettings")}
                            onPress={() => navigation.navigate("Settings")}
                        >
                            <Avatar
                                name={displayName}
                                photoUrl={photoUrl}
                                size={sizes.touchTarget}
                            />
                        </Touchable>
                    }
                />
            }
        >
            <TrialBanner />
            {isOnline ? (
                <ProfileReviewBanner />
            ) : (
                <Banner
                    icon="cloud-off"
                    message={t("companion.home.offline")}
                />
            )}
            <MonaHero />
            <Section title={t("companion.home.quickTopics")}>
                <QuickTopics />
            </Section>
            <Text variant="caption" color="textMuted">
                {t("companion.home.privacy")}
            </Text>
        </Page>
    );
}
