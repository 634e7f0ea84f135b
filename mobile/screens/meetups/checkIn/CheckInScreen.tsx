import { Button } from "@/components/Button/Button";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { StateView } from "@/components/StateView/StateView";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { useGoBack } from "@/navigation/useGoBack";
import { CheckInCompletePage } from "./CheckInCompletePage";
import { ScanView } from "./ScanView";
import { useCheckIn } from "./useCheckIn";
import { WaitingView } from "./WaitingView";

export function CheckInScreen({ route }: ScreenProps<"CheckIn">) {
    const { t } = useTranslation();
    const goBack = useGoBack();
    const flow = useCheckIn(route.params);
    const { phase, meetup } = flow;
    const name = meetup?.partner?.name ?? t("meetups.checkIn.unnamedPartner");
    const title = t(`meetups.checkIn.${phase}Title`, { name });
    useAnnouncement(title);

    if (phase === "complete") {
        return (
            <CheckInCompletePage
                meetup={meetup}
                completedAt={flow.attempt?.completedAt}
            />
        );
    }
    return (
        <Page
            header={
                <Header
                    hasBackButton
                    hasEmergencyButton
                    title={t("meetups.checkIn.title")}
                />
            }
        >
            {phase === "scanning" && (
                <ScanView flow={flow} partnerName={name} />
            )}
            {phase === "waiting" && (
                <WaitingView
                    title={title}
                    placeName={meetup?.place.name}
                    expiresAt={flow.expiresAt}
                    isUpdateFailing={flow.isUpdateFailing}
                />
            )}
            {phase === "expired" && (
                <StateView
                    icon="hourglass-bottom"
                    title={title}
                    message={t("meetups.checkIn.expiredMessage")}
                >
                    <Button
                        icon="qr-code-scanner"
                        label={t("meetups.checkIn.scanAgain")}
                        onPress={flow.resumeScanning}
                    />
                </StateView>
            )}
            {phase === "cancelled" && (
                <StateView
                    icon="event-busy"
                    title={title}
                    message={t("meetups.checkIn.cancelledMessage")}
                >
                    <Button label={t("common.close")} onPress={goBack} />
                </StateView>
            )}
        </Page>
    );
}
