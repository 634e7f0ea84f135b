import { Button } from "@/components/Button/Button";
import { Card } from "@/components/Card/Card";
import type { IconName } from "@/components/Icon/Icon";
import { IconTile } from "@/components/IconTile/IconTile";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { formatReason } from "@/screens/moderation/reasons";
import { useAppSelector } from "@/store/hooks";
import { selectSavedProfile } from "@/store/profileSlice";
import { spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { RejectionNote } from "./RejectionNote";
import { type ProfileStatus, useProfileStatus } from "./useProfileStatus";

const statusIcons = {
    rejected: "edit",
    pending: "hourglass-top",
    needsPhoto: "add-a-photo",
    unverified: "badge",
    hidden: "visibility-off",
    connections: "people",
    needsLocation: "near-me",
    live: "verified",
} satisfies Record<ProfileStatus, IconName>;

/** Says who sees the profile now. It ignores queued changes, which the server does not yet apply. */
export function ProfileStatusCard() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const profile = useAppSelector(selectSavedProfile);
    const status = useProfileStatus();
    const hasLargeText = useHasLargeText();
    if (!profile || !status) {
        return null;
    }
    return (
        <Card>
            <View style={styles.row}>
                {!hasLargeText && (
                    <IconTile
                        icon={statusIcons[status]}
                        isDanger={status === "rejected"}
                    />
                )}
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
            {status === "needsLocation" && (
                <Button
                    isCompact
                    label={t("profile.status.chooseLocation")}
                    onPress={() =>
                        navigation.navigate(
                            "Tabs",
                            { screen: "Discover" },
                            { pop: true },
                        )
                    }
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    text: { flex: 1, gap: 2 },
});
