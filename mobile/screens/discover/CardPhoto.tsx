import type { DiscoverCard } from "@/api/generated";
import { Badge } from "@/components/Badge/Badge";
import { ChipGroup } from "@/components/Chip/Chip";
import { Icon } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { spacing, ThemeScope, useColors } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { PhotoPager } from "./PhotoPager";
import { useIsShortScreen } from "./useIsShortScreen";

export function listCardPhotoUrls({
    profile,
    preview,
}: DiscoverCard): string[] {
    return preview ? [preview.blurredPhotoUrl] : (profile?.photoUrls ?? []);
}

/** The photos of a card, with the caption that opens the full profile. */
export function CardPhoto({ card }: { card: DiscoverCard }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { scrim } = useColors();
    const hasLargeText = useHasLargeText();
    const isShortScreen = useIsShortScreen();
    const { id, profile, preview, distanceBandKm } = card;
    const title = profile
        ? `${profile.displayName}, ${profile.age}`
        : t("discover.previewTitle", { age: preview?.age ?? "" });
    const distance = t("discover.distanceBand", { distanceKm: distanceBandKm });
    const caption = (
        <>
            <View style={styles.titleRow}>
                <Text
                    variant={isShortScreen ? "heading" : "title"}
                    color="onScrim"
                    style={styles.fill}
                >
                    {title}
                </Text>
                {profile && (
                    <Icon name="expand-circle-down" size={28} color="onScrim" />
                )}
            </View>
            <ChipGroup>
                <ThemeScope palette="light">
                    <Badge icon="verified" label={t("discover.idVerified")} />
                </ThemeScope>
                <Text variant="label" color="onScrim">
                    {distance}
                </Text>
            </ChipGroup>
        </>
    );
    return (
        <View style={[styles.photo, hasLargeText && styles.tallPhoto]}>
            <PhotoPager photoUrls={listCardPhotoUrls(card)} />
            {preview && (
                <View style={styles.previewNotice}>
                    <Badge
                        tone="overlay"
                        icon="lock"
                        label={t("discover.previewNotice")}
                    />
                </View>
            )}
            <View style={styles.captionArea}>
                <View style={styles.scrim}>
                    <LinearGradient
                        colors={["transparent", scrim]}
                        style={styles.fade}
                    />
                    <View style={[styles.fill, { backgroundColor: scrim }]} />
                </View>
                {profile ? (
                    <Touchable
                        label={t("discover.openProfile", { title, distance })}
                        style={styles.caption}
                        onPress={() =>
                            navigation.navigate("MemberProfile", {
                                userId: id,
                                card,
                            })
                        }
                    >
                        {caption}
                    </Touchable>
                ) : (
                    <View style={styles.caption}>{caption}</View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    photo: { flexGrow: 1, minHeight: 200, justifyContent: "flex-end" },
    // Keeps the face above a caption in large text.
    tallPhoto: { minHeight: 400 },
    previewNotice: {
        flexGrow: 1,
        alignSelf: "center",
        justifyContent: "center",
        padding: spacing.md,
        paddingBottom: 0,
    },
    captionArea: { paddingTop: 52, pointerEvents: "box-none" },
    scrim: { position: "absolute", inset: 0, pointerEvents: "none" },
    // The gradient ends inside the title, which hides its edge.
    fade: { height: 72 },
    fill: { flex: 1 },
    caption: {
        gap: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingBottom: 14,
    },
    titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
