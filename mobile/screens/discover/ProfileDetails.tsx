import type { MemberProfile } from "@/api/generated";
import { Badge } from "@/components/Badge/Badge";
import { Card } from "@/components/Card/Card";
import { ChipGroup } from "@/components/Chip/Chip";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { radii, spacing } from "@/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { InterestBadges } from "./InterestBadges";
import { PhotoPager } from "./PhotoPager";

interface ProfileDetailsProps {
    profile: MemberProfile;
    distanceBandKm?: number;
}

export function ProfileDetails({
    profile,
    distanceBandKm,
}: ProfileDetailsProps) {
    const { t } = useTranslation();
    const { displayName, age, bio, interests, photoUrls } = profile;
    return (
        <>
            <View style={styles.photos}>
                <PhotoPager photoUrls={photoUrls} isSwipeable />
            </View>
            <View style={styles.heading}>
                <Text variant="title">{`${displayName}, ${age}`}</Text>
                <ChipGroup>
                    <Badge icon="verified" label={t("discover.idVerified")} />
                    {distanceBandKm !== undefined && (
                        <Badge
                            icon="near-me"
                            label={t("discover.distanceBand", {
                                distanceKm: distanceBandKm,
                            })}
                        />
                    )}
                </ChipGroup>
            </View>
            {bio !== "" && (
                <DetailCard title={t("discover.about")}>
                    <Text style={styles.bio}>{bio}</Text>
                </DetailCard>
            )}
            {interests.length > 0 && (
                <DetailCard title={t("discover.interests")}>
                    <InterestBadges interests={interests} />
                </DetailCard>
            )}
        </>
    );
}

function DetailCard({
    title,
    children,
}: {
    title: string;
    children: ReactNode;
}) {
    return (
        <Card style={styles.card}>
            <Text role="heading" variant="labelStrong" color="textMuted">
                {title}
            </Text>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    photos: { aspectRatio: 0.88, borderRadius: radii.hero, overflow: "hidden" },
    card: { gap: spacing.sm },
    bio: { fontSize: 17, lineHeight: 25 },
    heading: { gap: spacing.sm },
});
