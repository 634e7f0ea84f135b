import { getErrorCode } from "@/api/errors";
import { useGetMemberQuery } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { StateView } from "@/components/StateView/StateView";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { selectDeck } from "@/store/discoverSlice";
import { useAppSelector } from "@/store/hooks";
import { useEffect } from "react";
import { View } from "react-native";
import { DecisionButtons, ReportAndBlockButtons } from "./MemberButtons";
import { ProfileDetails } from "./ProfileDetails";
import { useDecisions } from "./useDecisions";

export function MemberProfileScreen({
    route,
    navigation,
}: ScreenProps<"MemberProfile">) {
    const { userId, card } = route.params;
    const { t } = useTranslation();
    const hasLargeText = useHasLargeText();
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
                    {!hasLargeText && <ReportAndBlockButtons member={member} />}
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
            {hasLargeText && <ReportAndBlockButtons member={member} />}
        </Page>
    );
}
