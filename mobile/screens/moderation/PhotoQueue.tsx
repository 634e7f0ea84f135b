import {
    type PendingPhoto,
    useApprovePhotoMutation,
    useRejectPhotoMutation,
} from "@/api/generated";
import { usePendingPhotosInfiniteQuery } from "@/api/moderationPages";
import { Avatar } from "@/components/Avatar/Avatar";
import { ChipGroup } from "@/components/Chip/Chip";
import { RemoteImage } from "@/components/RemoteImage/RemoteImage";
import { formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, radii } from "@/theme";
import { CaseHeading } from "./CaseHeading";
import { ReviewQueue } from "./ReviewQueue";

const maxComparisonPhotoCount = 2;

export function PhotoQueue() {
    const { t, locale } = useTranslation();
    const styles = useStyles();
    const query = usePendingPhotosInfiniteQuery();
    const [approvePhoto] = useApprovePhotoMutation();
    const [rejectPhoto] = useRejectPhotoMutation();
    const getMemberName = (photo: PendingPhoto) =>
        photo.memberName ?? t("moderation.unnamedMember");
    return (
        <ReviewQueue
            queueName="photos"
            query={query}
            reasonGroup="photoRejectionReasons"
            itemHeight={560}
            getMemberName={getMemberName}
            approveItem={(id) => approvePhoto({ id })}
            rejectItem={(id, reason) => rejectPhoto({ id, body: { reason } })}
            renderContent={(photo) => (
                <>
                    <CaseHeading
                        name={getMemberName(photo)}
                        age={photo.age}
                        caption={formatDayAndTime(photo.submittedAt, locale)}
                        trailing={
                            <ChipGroup>
                                {photo.approvedPhotoUrls
                                    .slice(0, maxComparisonPhotoCount)
                                    .map((url) => (
                                        <Avatar key={url} photoUrl={url} />
                                    ))}
                            </ChipGroup>
                        }
                    />
                    <RemoteImage
                        url={photo.url}
                        label={t("moderation.console.photoOf", {
                            name: getMemberName(photo),
                        })}
                        contentFit="contain"
                        style={styles.photo}
                    />
                </>
            )}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    photo: {
        aspectRatio: 0.8,
        borderRadius: radii.input,
        backgroundColor: colors.primaryContainer,
    },
}));
