import { getErrorCode } from "@/api/errors";
import { type MemberProfile, useGetMemberQuery } from "@/api/generated";
import { Badge } from "@/components/Badge/Badge";
import { Button } from "@/components/Button/Button";
import { ChipGroup } from "@/components/Chip/Chip";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { Section } from "@/components/Section/Section";
import { StateView } from "@/components/StateView/StateView";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { selectDeck } from "@/store/discoverSlice";
import { useAppSelector } from "@/store/hooks";
import { radii, spacing } from "@/theme";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { InterestBadges } from "./InterestBadges";
import { DecisionButtons, ReportAndBlockButtons } from "./MemberButtons";
import { PhotoPager } from "./PhotoPager";
import { useDecisions } from "./useDecisions";

export function MemberProfileScreen({
    route,
    navigation,
}: ScreenProps<"MemberProfile">) {
    const { userId, card } = route.params;
    const { t } = useTranslation();
    const { sendDecision } = useDecisions();
    const query = useGetMemberQuery({ id: userId });
    const dismissal = useAppSelector(selectDeck).dismissals[userId];
    const isFinished =
        dismissal === "blocked" ||
        (card !== undefined && dismissal === "decided");
    const profile = query.currentData ?? card?.profile;
    const member = { id: userId, name: profile?.displayName };
    const header = <Header hasBackButton hasEmergencyButton />;

    useEffect(() => {
        if (isFinished) {
            navigation.goBack();
        }
    }, [isFinished, navigation]);

    if (getErrorCode(query.error) === "not_found") {
        return (
            <Page header={header}>
                <StateView
                    icon="person-off"
                    title={t("discover.unavailableTitle")}
                    message={t("discover.unavailableMessage")}
                >
                    <Button
                        variant="tonal"
                        label={t("discover.goBack")}
                        onPress={navigation.goBack}
                    />
                    <ReportAndBlockButtons member={member} />
                </StateView>
            </Page>
        );
    }
    return (
        <Page
            header={header}
            footer={
                <View>
                    {card && (
                        <DecisionButtons
                            onDecide={(decision) =>
                                !isFinished && sendDecision(card, decision)
                            }
                        />
                    )}
                    <ReportAndBlockButtons member={member} />
                </View>
            }
        >
            <QueryView
                query={{ ...query, data: profile }}
                skeletonHeights={[400, 60, 100]}
            >
                {(loadedProfile) => (
                    <ProfileDetails
                        profile={loadedProfile}
                        distanceBandKm={card?.distanceBandKm}
                    />
                )}
            </QueryView>
        </Page>
    );
}

interface ProfileDetailsProps {
    profile: MemberProfile;
    distanceBandKm?: number;
}

function ProfileDetails({ profile, distanceBandKm }: ProfileDetailsProps) {
    const { t } = useTranslation();
    const { displayName, age, bio, interests, photoUrls } = profile;
    return (
        <>
            <View style={styles.photos}>
                <PhotoPager photoUrls={photoUrls} isSwipeable />
            </View>
            <View style={styles.heading}>
                <Text variant="title">{`${displayName}, ${age}`}</Text>
                <ChipGroup>
                    <Badge icon="verified" label={t("discover.idVerified")} />
                    {distanceBandKm !== undefined && (
                        <Badge
                            icon="near-me"
                            label={t("discover.distanceBand", {
                                distanceKm: distanceBandKm,
                            })}
                        />
                    )}
                </ChipGroup>
            </View>
            {bio !== "" && <Text>{bio}</Text>}
            {interests.length > 0 && (
                <Section title={t("discover.interests")}>
                    <InterestBadges interests={interests} />
                </Section>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    photos: { aspectRatio: 0.88, borderRadius: radii.hero, overflow: "hidden" },
    heading: { gap: spacing.sm },
});
