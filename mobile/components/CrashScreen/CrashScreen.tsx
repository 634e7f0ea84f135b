import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { Call112Button } from "@/components/Call112Button/Call112Button";
import { StateView } from "@/components/StateView/StateView";
import { useTranslation } from "@/localization/useTranslation";
import { selectHasUnsentAlarm } from "@/store/alarmSlice";
import { useAppSelector } from "@/store/hooks";
import { spacing, useColors } from "@/theme";
import type { FallbackProps } from "react-error-boundary";
import { ScrollView } from "react-native";

/** The error boundary's fallback. It uses no navigation, and keeps 112 within reach. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
    const { t } = useTranslation();
    const hasUnsentAlarm = useAppSelector(selectHasUnsentAlarm);
    return (
        <ScrollView
            style={{ backgroundColor: useColors().background }}
            contentContainerStyle={{ flexGrow: 1, padding: spacing.page }}
        >
            <StateView
                icon="error-outline"
                title={t("common.errorTitle")}
                message={t("common.crashMessage")}
            >
                {hasUnsentAlarm && (
                    <Banner
                        tone="danger"
                        message={t("common.crashUnsentAlarm")}
                    />
                )}
                <Button
                    label={t("common.retry")}
                    onPress={() => resetErrorBoundary()}
                />
                <Call112Button variant="dangerOutline" />
            </StateView>
        </ScrollView>
    );
}
