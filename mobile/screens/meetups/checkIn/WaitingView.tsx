import { Badge } from "@/components/Badge/Badge";
import { Banner } from "@/components/Banner/Banner";
import { StateView } from "@/components/StateView/StateView";
import { Text } from "@/components/Text/Text";
import { useNow } from "@/hooks/useNow";
import { useTranslation } from "@/localization/useTranslation";
import { useColors } from "@/theme";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

const scanWindowSeconds = 600;
const ringSize = 208;
const ringWidth = 10;
const ring = {
    cx: ringSize / 2,
    cy: ringSize / 2,
    r: (ringSize - ringWidth) / 2,
    strokeWidth: ringWidth,
    fill: "none",
};
const circumference = 2 * Math.PI * ring.r;

interface WaitingViewProps {
    title: string;
    placeName?: string;
    expiresAt: number;
    isUpdateFailing: boolean;
}

export function WaitingView({
    title,
    placeName,
    expiresAt,
    isUpdateFailing,
}: WaitingViewProps) {
    const { t } = useTranslation();
    const remainingSeconds = Math.min(
        Math.max(Math.floor((expiresAt - useNow(1000)) / 1000), 0),
        scanWindowSeconds,
    );
    if (isUpdateFailing && remainingSeconds === 0) {
        return (
            <StateView
                icon="cloud-off"
                title={t("meetups.checkIn.unknownTitle")}
                message={t("meetups.checkIn.unknownMessage")}
            />
        );
    }
    return (
        <>
            {isUpdateFailing && (
                <Banner
                    tone="warning"
                    icon="cloud-off"
                    message={t("meetups.checkIn.waitingOffline")}
                />
            )}
            <StateView
                icon="hourglass-top"
                illustration={
                    <CountdownRing remainingSeconds={remainingSeconds} />
                }
                title={title}
                message={t("meetups.checkIn.waitingMessage", {
                    count: Math.max(Math.ceil(remainingSeconds / 60), 1),
                })}
            >
                {placeName !== undefined && (
                    <View style={styles.place}>
                        <Badge icon="storefront" label={placeName} />
                    </View>
                )}
            </StateView>
        </>
    );
}

function CountdownRing({ remainingSeconds }: { remainingSeconds: number }) {
    const { divider, primary } = useColors();
    return (
        <View style={styles.countdown}>
            <Svg width={ringSize} height={ringSize} style={styles.ring}>
                <Circle {...ring} stroke={divider} />
                <Circle
                    {...ring}
                    stroke={primary}
                    strokeLinecap="round"
                    strokeDasharray={circumference}
                    strokeDashoffset={
                        circumference *
                        (1 - remainingSeconds / scanWindowSeconds)
                    }
                />
            </Svg>
            <Text
                variant="display"
                allowFontScaling={false}
                style={styles.time}
            >
                {Math.floor(remainingSeconds / 60)}:
                {String(remainingSeconds % 60).padStart(2, "0")}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    countdown: {
        width: ringSize,
        height: ringSize,
        alignItems: "center",
        justifyContent: "center",
    },
    place: { alignSelf: "center" },
    ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
    time: { fontVariant: ["tabular-nums"] },
});
