import {
    type DiscoverSettings,
    useSetDiscoverDistanceMutation,
} from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { useState } from "react";
import { NumberSlider } from "./NumberSlider";
import { OriginPicker } from "./OriginPicker";

export const maxDistanceKm = 50;

interface DistanceSheetProps {
    settings: DiscoverSettings;
    onClose: () => void;
}

export function DistanceSheet({ settings, onClose }: DistanceSheetProps) {
    const { t } = useTranslation();
    const [distanceKm, setDistanceKm] = useState(settings.distanceKm);
    const [setDistance, { error, isLoading }] =
        useSetDiscoverDistanceMutation();

    async function saveDistance() {
        const result = await setDistance({ body: { distanceKm } });
        if (!result.error) {
            onClose();
        }
    }

    return (
        <Sheet title={t("discover.distance.title")} onClose={onClose}>
            <NumberSlider
                label={t("discover.distance.label")}
                valueLabel={t("discover.distance.value", { distanceKm })}
                value={distanceKm}
                min={1}
                max={maxDistanceKm}
                onChange={setDistanceKm}
            />
            {settings.city ? (
                <OriginPicker selectedCity={settings.city} />
            ) : (
                <Text variant="caption" color="textMuted">
                    {t("discover.origin.privacy")}
                </Text>
            )}
            <ErrorBanner error={error} />
            <Button
                label={t("discover.distance.apply")}
                isLoading={isLoading}
                onPress={saveDistance}
            />
        </Sheet>
    );
}
