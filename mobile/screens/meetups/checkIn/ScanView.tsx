import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { StateView } from "@/components/StateView/StateView";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { spacing } from "@/theme";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePermission } from "../usePermission";
import { CodeSheet } from "./CodeSheet";
import { ScanErrorBanner } from "./ScanErrorBanner";
import type { CheckInFlow } from "./useCheckIn";
import { Viewfinder } from "./Viewfinder";

export function ScanView({
    flow,
    partnerName,
}: {
    flow: CheckInFlow;
    partnerName: string;
}) {
    const { t } = useTranslation();
    const { scanner, links, haptics } = useServices();
    const isFocused = useIsFocused();
    const { permission, requestPermission } = usePermission(scanner);
    const [hasCameraFailed, setHasCameraFailed] = useState(false);
    const [isTyping, setIsTyping] = useState(false);
    const { error, meetup } = flow;

    useEffect(() => {
        if (error) {
            haptics.playFeedback("warning");
        }
    }, [error, haptics]);

    function setTyping(isOpen: boolean) {
        flow.resumeScanning();
        setIsTyping(isOpen);
    }

    const typeButton = (
        <Button
            variant="secondary"
            icon="dialpad"
            label={t("meetups.checkIn.typeCode")}
            onPress={() => setTyping(true)}
        />
    );
    const codeSheet = isTyping && (
        <CodeSheet flow={flow} onClose={() => setTyping(false)} />
    );

    if (
        hasCameraFailed ||
        permission === "denied" ||
        permission === "blocked"
    ) {
        const cause = hasCameraFailed ? "cameraFailed" : "cameraDenied";
        return (
            <>
                <StateView
                    icon="no-photography"
                    title={t(`meetups.checkIn.${cause}Title`)}
                    message={t(`meetups.checkIn.${cause}Message`)}
                >
                    {permission === "denied" && (
                        <Button
                            label={t("meetups.checkIn.allowCamera")}
                            onPress={requestPermission}
                        />
                    )}
                    {permission === "blocked" && (
                        <Button
                            label={t("common.openSettings")}
                            onPress={() => void links.openSettings()}
                        />
                    )}
                    {typeButton}
                    {hasCameraFailed && permission === "granted" && (
                        <Button
                            variant="text"
                            label={t("common.retry")}
                            onPress={() => setHasCameraFailed(false)}
                        />
                    )}
                </StateView>
                {codeSheet}
            </>
        );
    }

    function renderStatus() {
        if (error && !isTyping) {
            return <ScanErrorBanner flow={flow} />;
        }
        return flow.attempt?.state === "waiting" ? (
            <Banner
                icon="how-to-reg"
                message={t("meetups.checkIn.partnerWaiting", {
                    name: partnerName,
                })}
            />
        ) : (
            <Text color="textMuted" isCentered>
                {t("meetups.checkIn.instruction")}
            </Text>
        );
    }

    return (
        <>
            <Viewfinder label={meetup?.place.name} isBusy={flow.isSubmitting}>
                {permission === "granted" && isFocused && !isTyping && (
                    <scanner.Camera
                        onScan={flow.submitPayload}
                        onError={() => setHasCameraFailed(true)}
                    />
                )}
            </Viewfinder>
            <View style={styles.status}>
                <Text variant="section" isCentered>
                    {t("meetups.checkIn.scanningTitle")}
                </Text>
                {renderStatus()}
            </View>
            {typeButton}
            {codeSheet}
        </>
    );
}

const styles = StyleSheet.create({ status: { gap: spacing.sm } });
