import { useListVenuesQuery, type Venue } from "@/api/generated";
import { ListCard } from "@/components/Card/Card";
import { ListRow } from "@/components/ListRow/ListRow";
import { QueryView } from "@/components/QueryView/QueryView";
import { Text } from "@/components/Text/Text";
import { VenueIllustration } from "@/components/VenueIllustration/VenueIllustration";
import { useDevicePosition } from "@/hooks/useDevicePosition";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { useState } from "react";
import { formatVenueSummary } from "./venueFormat";
import { type ListedVenue, searchVenues } from "./venueSearch";
import { VenueSearchField } from "./VenueSearchField";

interface VenuePickerProps {
    selectedVenueId?: string;
    onSelect: (venue: Venue) => void;
}

/** A searchable radio list of the partner venues, for a Sheet. */
export function VenuePicker({ selectedVenueId, onSelect }: VenuePickerProps) {
    const { t, locale } = useTranslation();
    const query = useListVenuesQuery();
    const { position } = useDevicePosition();
    const hasLargeText = useHasLargeText();
    const [searchText, setSearchText] = useState("");

    function renderRow(venue: ListedVenue) {
        const summary = formatVenueSummary(venue, t, locale);
        return (
            <ListRow
                key={venue.id}
                leading={
                    !hasLargeText && (
                        <VenueIllustration
                            category={venue.category}
                            size={44}
                        />
                    )
                }
                title={venue.name}
                subtitle={
                    venue.safeWordSupported
                        ? `${summary} · ${t("venues.safeWord.title")}`
                        : summary
                }
                selection={{
                    role: "radio",
                    isSelected: venue.id === selectedVenueId,
                }}
                onPress={() => onSelect(venue)}
            />
        );
    }

    return (
        <>
            <VenueSearchField
                value={searchText}
                onChange={setSearchText}
                isInSheet
            />
            <QueryView query={query} skeletonHeights={[64, 64, 64]}>
                {({ items }) => {
                    const venues = searchVenues(
                        items,
                        { searchText },
                        position,
                    );
                    return venues.length > 0 ? (
                        <ListCard>{venues.map(renderRow)}</ListCard>
                    ) : (
                        <Text color="textMuted" isCentered>
                            {t("venues.noMatchTitle")}
                        </Text>
                    );
                }}
            </QueryView>
        </>
    );
}
