import { type DiscoverCity, useSetDiscoverCityMutation } from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { Chip, ChipGroup } from "@/components/Chip/Chip";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Section } from "@/components/Section/Section";
import { useDevicePosition } from "@/hooks/useDevicePosition";
import { useTranslation } from "@/localization/useTranslation";

const cities: DiscoverCity[] = [
    "munich",
    "augsburg",
    "freising",
    "ingolstadt",
    "landshut",
    "nuremberg",
    "regensburg",
    "rosenheim",
];

/** For a phone that gives no position: asks for it, or takes a city instead. */
export function OriginPicker({
    selectedCity,
}: {
    selectedCity?: DiscoverCity;
}) {
    const { t } = useTranslation();
    const { permission, isLocating, requestPosition } = useDevicePosition();
    const [setCity, { error, isLoading, originalArgs }] =
        useSetDiscoverCityMutation();
    const shownCity = isLoading ? originalArgs?.body.city : selectedCity;
    return (
        <>
            {permission === "granted" && (
                <Banner tone="warning" message={t("discover.origin.noFix")} />
            )}
            <Button
                variant={selectedCity ? "tonal" : "primary"}
                icon="near-me"
                label={t(
                    permission === "blocked"
                        ? "discover.origin.openSettings"
                        : "discover.origin.useLocation",
                )}
                isLoading={isLocating}
                onPress={requestPosition}
            />
            <Section title={t("discover.origin.chooseCity")}>
                <ErrorBanner error={error} />
                <ChipGroup>
                    {cities.map((city) => (
                        <Chip
                            key={city}
                            label={t(`discover.cities.${city}`)}
                            selectionRole="radio"
                            isSelected={city === shownCity}
                            onPress={() => setCity({ body: { city } })}
                        />
                    ))}
                </ChipGroup>
            </Section>
        </>
    );
}
