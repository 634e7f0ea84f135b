import { Button } from "@/components/Button/Button";
import { Call112Button } from "@/components/Call112Button/Call112Button";
import { StateView } from "@/components/StateView/StateView";
import { useTranslation } from "@/localization/useTranslation";
import { spacing, useColors } from "@/theme";
import type { FallbackProps } from "react-error-boundary";
import { ScrollView } from "react-native";

/** The error boundary's fallback. It uses no navigation, and keeps 112 within reach. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
    const { t } = useTranslation();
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
                <Button
                    label={t("common.retry")}
                    onPress={() => resetErrorBoundary()}
                />
                <Call112Button variant="dangerOutline" />
            </StateView>
        </ScrollView>
    );
}
