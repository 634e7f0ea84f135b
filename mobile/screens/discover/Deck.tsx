import type { DiscoverSettings } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { ErrorState } from "@/components/ErrorState/ErrorState";
import { CoupleIllustration } from "@/components/Portrait/CoupleIllustration";
import { RemoteImage } from "@/components/RemoteImage/RemoteImage";
import { StateView } from "@/components/StateView/StateView";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/localization/useTranslation";
import { radii } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { listCardPhotoUrls } from "./CardPhoto";
import { CardSkeleton } from "./CardSkeleton";
import { maxDistanceKm } from "./DistanceSheet";
import { MemberCard, waitingCardScale } from "./MemberCard";
import { useDeck } from "./useDeck";

interface DeckProps {
    settings: DiscoverSettings;
    onChangeDistance: () => void;
}

export function Deck({ settings, onChangeDistance }: DeckProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { topCard, topCardKey, nextCard, isLoading, error, refetch } =
        useDeck();
    useAnnouncement(topCard?.profile?.displayName);

    if (topCard) {
        const [nextPhotoUrl] = nextCard ? listCardPhotoUrls(nextCard) : [];
        return (
            <View style={styles.deck}>
                {nextPhotoUrl !== undefined && (
                    <RemoteImage
                        url={nextPhotoUrl}
                        style={styles.waitingCard}
                    />
                )}
                <MemberCard key={topCardKey} card={topCard} />
            </View>
        );
    }
    if (isLoading) {
        return <CardSkeleton />;
    }
    if (error) {
        return <ErrorState error={error} onRetry={refetch} />;
    }
    return (
        <StateView
            illustration={<CoupleIllustration />}
            title={t("discover.emptyTitle")}
            message={t("discover.emptyMessage", {
                distanceKm: settings.distanceKm,
            })}
        >
            {settings.distanceKm < maxDistanceKm && (
                <Button
                    label={t("discover.widenDistance")}
                    onPress={onChangeDistance}
                />
            )}
            {settings.preferences && (
                <Button
                    variant="tonal"
                    label={t("discover.changeFilters")}
                    onPress={() => navigation.navigate("DiscoverFilters")}
                />
            )}
            <Button
                variant="text"
                icon="refresh"
                label={t("discover.checkAgain")}
                onPress={refetch}
            />
        </StateView>
    );
}

const styles = StyleSheet.create({
    deck: { flexGrow: 1 },
    waitingCard: {
        position: "absolute",
        inset: 0,
        borderRadius: radii.hero,
        transform: [{ scale: waitingCardScale }],
    },
});
