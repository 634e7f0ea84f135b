import type { DiscoverSettings } from "@/api/generated";
import { Chip, ChipGroup } from "@/components/Chip/Chip";
import { IconButton } from "@/components/IconButton/IconButton";
import { useTranslation } from "@/localization/useTranslation";
import { selectDeck } from "@/store/discoverSlice";
import { useAppSelector } from "@/store/hooks";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useDecisions } from "./useDecisions";

/** Below this width, in points at the default text size, a city's name leaves no room for the Filters label. */
const cityAndLabelMinWidth = 375;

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
    const FiltersButton =
        city && width / fontScale < cityAndLabelMinWidth ? IconButton : Chip;
    return (
        <View style={styles.toolbar}>
            <View style={styles.chips}>
                <ChipGroup>
                    <Chip
                        icon={city ? "location-city" : "near-me"}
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
                    <FiltersButton
                        icon={preferences ? "filter-alt" : "tune"}
                        label={t("discover.filters")}
                        onPress={() => navigation.navigate("DiscoverFilters")}
                    />
                </ChipGroup>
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
    toolbar: { flexDirection: "row" },
    chips: { flex: 1 },
});
