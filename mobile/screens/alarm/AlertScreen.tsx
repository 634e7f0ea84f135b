import { getErrorCode } from "@/api/errors";
import { useGetAlertQuery } from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { QueryView } from "@/components/QueryView/QueryView";
import { StateView } from "@/components/StateView/StateView";
import { formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { selectIsSignedIn } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { useIsFocused } from "@react-navigation/native";
import { AlarmHeader } from "./AlarmHeader";
import { AlarmPage } from "./AlarmPage";
import { OpenAlertView } from "./OpenAlertView";
import { SignInBanner } from "./SignInBanner";

const pollingIntervalMs = 5000;

/** A friend's alarm, for a member who is her connected trusted friend. */
export function AlertScreen({ route, navigation }: ScreenProps<"Alert">) {
    const { t } = useTranslation();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const query = useGetAlertQuery(
        { id: route.params.alertId },
        {
            skip: !isSignedIn,
            pollingInterval: useIsFocused() ? pollingIntervalMs : 0,
            skipPollingIfUnfocused: true,
        },
    );
    const isExpired = ["alert_expired", "not_found"].includes(
        getErrorCode(query.error),
    );
    return (
        <AlarmPage
            header={<AlarmHeader kind={query.data?.kind} />}
            disclaimer={t("alarm.notContacted")}
        >
            {!isSignedIn && query.data && (
                <SignInBanner message={t("alarm.alert.signedOut")} />
            )}
            {!isSignedIn && !query.data && (
                <StateView
                    icon="notifications-active"
                    title={t("alarm.alert.signedOutTitle")}
                    message={t("alarm.alert.signedOut")}
                >
                    <Button
                        label={t("alarm.signIn")}
                        onPress={() => navigation.navigate("Welcome")}
                    />
                </StateView>
            )}
            {isExpired && (
                <StateView
                    icon="link-off"
                    title={t("alarm.alert.expiredTitle")}
                    message={t("errors.alert_expired")}
                />
            )}
            {!isExpired && (isSignedIn || query.data) && (
                <QueryView query={query} skeletonHeights={[88, 52, 168]}>
                    {(alert) =>
                        alert.resolvedAt ? (
                            <EndedAlertView
                                name={alert.senderName}
                                resolvedAt={alert.resolvedAt}
                            />
                        ) : (
                            <>
                                {query.error && isSignedIn && (
                                    <Banner
                                        tone="warning"
                                        icon="cloud-off"
                                        message={t("alarm.status.outdated")}
                                    />
                                )}
                                <OpenAlertView alert={alert} />
                            </>
                        )
                    }
                </QueryView>
            )}
        </AlarmPage>
    );
}

function EndedAlertView({
    name,
    resolvedAt,
}: {
    name: string;
    resolvedAt: string;
}) {
    const { t, locale } = useTranslation();
    return (
        <StateView
            icon="notifications-off"
            title={t("alarm.alert.endedTitle", { name })}
            message={t("alarm.alert.endedMessage", {
                name,
                time: formatDayAndTime(resolvedAt, locale),
            })}
        />
    );
}
