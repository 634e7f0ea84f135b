import type { Venue } from "@/api/generated";
import { Badge } from "@/components/Badge/Badge";
import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { ListCard } from "@/components/Card/Card";
import { ChipGroup } from "@/components/Chip/Chip";
import { ListRow } from "@/components/ListRow/ListRow";
import { Section } from "@/components/Section/Section";
import { Text } from "@/components/Text/Text";
import { useDevicePosition } from "@/hooks/useDevicePosition";
import { useIsVerified } from "@/hooks/useIsVerified";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { computeDistanceKm } from "@/utils/geo";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { MapPreview } from "./MapPreview";
import { OpeningHoursCard } from "./OpeningHoursCard";
import { SafeWordReveal } from "./SafeWordReveal";
import { SafeWordSheet } from "./SafeWordSheet";
import { formatOpenState, formatVenueSummary } from "./venueFormat";

export function VenueDetails({ venue }: { venue: Venue }) {
    const { t, locale } = useTranslation();
    const { position } = useDevicePosition();
    const distanceKm = position && computeDistanceKm(position, venue.location);
    return (
        <>
            <MapPreview
                center={venue.location}
                spanKm={1}
                markers={[venue]}
                selectedMarkerId={venue.id}
                userPosition={position}
            />
            <View style={styles.heading}>
                <Text variant="title">{venue.name}</Text>
                <Text color="textMuted">
                    {formatVenueSummary({ ...venue, distanceKm }, t, locale)}
                </Text>
                <Text selectable>{venue.address}</Text>
            </View>
            {venue.isActive ? (
                <PartnerDetails venue={venue} />
            ) : (
                <InactiveNotice />
            )}
        </>
    );
}

function InactiveNotice() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <>
            <Banner tone="warning" message={t("errors.venue_inactive")} />
            <Text color="textMuted">{t("venues.inactiveMessage")}</Text>
            <Button
                variant="tonal"
                icon="storefront"
                label={t("venues.findAnother")}
                onPress={() =>
                    navigation.navigate(
                        "Tabs",
                        { screen: "Venues" },
                        { pop: true },
                    )
                }
            />
        </>
    );
}

function PartnerDetails({ venue }: { venue: Venue }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isVerified = useIsVerified();
    return (
        <>
            <ChipGroup>
                <Badge icon="verified" label={t("venues.certified")} />
                <Badge
                    icon="schedule"
                    tone={venue.isOpen ? "info" : "warning"}
                    label={formatOpenState(venue, t)}
                />
            </ChipGroup>
            {isVerified && (
                <Button
                    variant="secondary"
                    icon="qr-code-scanner"
                    label={t("venues.checkIn")}
                    onPress={() =>
                        navigation.navigate("CheckIn", { venueId: venue.id })
                    }
                />
            )}
            {venue.safeWordSupported ? (
                <SafeWordSection venueId={venue.id} />
            ) : (
                <Banner message={t("venues.safeWord.unsupported")} />
            )}
            <Section title={t("venues.openingHours")}>
                <OpeningHoursCard periods={venue.openingHours} />
            </Section>
        </>
    );
}

function SafeWordSection({ venueId }: { venueId: string }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isVerified = useIsVerified();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <Section title={t("venues.safeWord.sectionTitle")}>
            <ListCard>
                {isVerified ? (
                    <SafeWordReveal venueId={venueId} />
                ) : (
                    <ListRow
                        icon="storefront"
                        title={t("venues.safeWord.rowTitle")}
                        subtitle={t("venues.safeWord.verifyToShow")}
                        onPress={() => navigation.navigate("Verification")}
                    />
                )}
                <ListRow
                    icon="help-outline"
                    title={t("venues.safeWord.sheetTitle")}
                    onPress={() => setIsSheetOpen(true)}
                />
            </ListCard>
            {isSheetOpen && (
                <SafeWordSheet onClose={() => setIsSheetOpen(false)} />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
