import type { EvidenceProfile } from "@/api/generated";
import { Card } from "@/components/Card/Card";
import { RemoteImage } from "@/components/RemoteImage/RemoteImage";
import { formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, radii, spacing } from "@/theme";
import { View } from "react-native";
import { CaseHeading } from "./CaseHeading";
import { ProfileTextView } from "./ProfileTextView";

export function EvidenceProfileCard({ profile }: { profile: EvidenceProfile }) {
    const { t, locale } = useTranslation();
    const styles = useStyles();
    const name = profile.text.displayName;
    return (
        <Card>
            <CaseHeading
                name={name}
                age={profile.age}
                caption={t("moderation.detail.capturedAt", {
                    date: formatDayAndTime(profile.capturedAt, locale),
                })}
            />
            <View style={styles.photos}>
                {profile.photoUrls.map((url) => (
                    <RemoteImage
                        key={url}
                        url={url}
                        label={t("moderation.console.photoOf", { name })}
                        contentFit="contain"
                        style={styles.photo}
                    />
                ))}
            </View>
            <ProfileTextView text={profile.text} />
        </Card>
    );
}

const useStyles = createThemedStyles((colors) => ({
    photos: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        rowGap: spacing.sm,
    },
    photo: {
        width: "48.5%",
        aspectRatio: 0.8,
        borderRadius: radii.input,
        backgroundColor: colors.primaryContainer,
    },
}));
