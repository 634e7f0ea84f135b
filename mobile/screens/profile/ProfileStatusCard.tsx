import type { OwnProfile } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { Card } from "@/components/Card/Card";
import type { IconName } from "@/components/Icon/Icon";
import { IconTile } from "@/components/IconTile/IconTile";
import { Text } from "@/components/Text/Text";
import { useIsVerified } from "@/hooks/useIsVerified";
import { useTranslation } from "@/localization/useTranslation";
import { formatReason } from "@/screens/moderation/reasons";
import { useAppSelector } from "@/store/hooks";
import { selectSavedProfile } from "@/store/profileSlice";
import { spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { isApproved } from "./photoState";
import { RejectionNote } from "./RejectionNote";

const statusIcons = {
    rejected: "error-outline",
    pending: "hourglass-top",
    needsPhoto: "add-a-photo",
    unverified: "badge",
    hidden: "visibility-off",
    connections: "people",
    live: "verified",
} satisfies Record<string, IconName>;

/** Returns the first thing that keeps the profile out of Discover, or "live". */
function getProfileStatus(
    { reviewStatus, photos, visibility }: OwnProfile,
    isVerified: boolean,
): keyof typeof statusIcons {
    if (reviewStatus !== "approved") {
        return reviewStatus ?? "pending";
    }
    if (!photos.some(isApproved)) {
        return "needsPhoto";
    }
    if (!isVerified) {
        return "unverified";
    }
    return visibility === "verified" ? "live" : visibility;
}

/** Says who sees the profile now. It ignores queued changes, which the server does not yet apply. */
export function ProfileStatusCard() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const profile = useAppSelector(selectSavedProfile);
    const isVerified = useIsVerified();
    if (!profile) {
        return null;
    }
    const status = getProfileStatus(profile, isVerified);
    return (
        <Card>
            <View style={styles.row}>
                <IconTile
                    icon={statusIcons[status]}
                    isDanger={status === "rejected"}
                />
                <View style={styles.text}>
                    <Text variant="bodyStrong">
                        {t(`profile.status.${status}.title`)}
                    </Text>
                    <Text variant="caption" color="textMuted">
                        {t(`profile.status.${status}.message`)}
                    </Text>
                </View>
            </View>
            {profile.rejectionReason && (
                <RejectionNote
                    reason={formatReason(
                        t,
                        "revisionRejectionMessages",
                        profile.rejectionReason,
                    )}
                />
            )}
            {status === "unverified" && (
                <Button
                    isCompact
                    label={t("profile.status.verify")}
                    onPress={() => navigation.navigate("Verification")}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    text: { flex: 1, gap: 2 },
});
