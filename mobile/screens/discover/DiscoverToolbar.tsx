import type { DiscoverSettings } from "@/api/generated";
import { Chip } from "@/components/Chip/Chip";
import { IconButton } from "@/components/IconButton/IconButton";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { selectDeck } from "@/store/discoverSlice";
import { useAppSelector } from "@/store/hooks";
import { spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useDecisions } from "./useDecisions";

/** Below these widths, in points at the default text size, the distance leaves no room for the Filters label. */
const filtersLabelMinWidths = { withCity: 375, withoutCity: 340 };

interface DiscoverToolbarProps {
    settings: DiscoverSettings;
    onChangeDistance: () => void;
}

export function DiscoverToolbar({
    settings: { distanceKm, city, preferences },
    onChangeDistance,
}: DiscoverToolbarProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { sendUndo } = useDecisions();
    const { undoableCard } = useAppSelector(selectDeck);
    const { width, fontScale } = useWindowDimensions();
    const hasLargeText = useHasLargeText();
    const originIcon = city ? "location-city" : "near-me";
    const minWidth = filtersLabelMinWidths[city ? "withCity" : "withoutCity"];
    const FiltersButton = width / fontScale < minWidth ? IconButton : Chip;
    return (
        <View style={styles.toolbar}>
            <View style={styles.filters}>
                <View style={styles.distance}>
                    <Chip
                        icon={hasLargeText ? undefined : originIcon}
                        label={
                            city
                                ? t("discover.distance.aroundCity", {
                                      distanceKm,
                                      city: t(`discover.cities.${city}`),
                                  })
                                : t("discover.distance.within", { distanceKm })
                        }
                        onPress={onChangeDistance}
                    />
                </View>
                <FiltersButton
                    icon={preferences ? "filter-alt" : "tune"}
                    label={t("discover.filters")}
                    onPress={() => navigation.navigate("DiscoverFilters")}
                />
            </View>
            <IconButton
                icon="undo"
                color={undoableCard ? "primary" : "textMuted"}
                fill={undoableCard && "primaryContainer"}
                label={t("discover.undoPass")}
                isDisabled={!undoableCard}
                onPress={() => undoableCard && sendUndo(undoableCard)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: "row", alignItems: "center" },
    filters: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
    },
    distance: { flexShrink: 1 },
});
