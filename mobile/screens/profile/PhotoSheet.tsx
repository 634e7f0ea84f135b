import { ListCard } from "@/components/Card/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { ListRow } from "@/components/ListRow/ListRow";
import { RemoteImage } from "@/components/RemoteImage/RemoteImage";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { isUpload, type ProfilePhoto } from "@/store/profileChanges";
import { selectIsSyncWaiting } from "@/store/profileSlice";
import { deletePhoto, movePhoto } from "@/store/profileThunks";
import { radii, spacing } from "@/theme";
import { useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { describePhotoProblem, getPhotoState, isApproved } from "./photoState";
import { RejectionNote } from "./RejectionNote";
import { usePhotoUrl } from "./useOwnProfile";

interface PhotoSheetProps {
    photo: ProfilePhoto;
    photos: ProfilePhoto[];
    onClose: () => void;
}

/** A photo's status and actions. It is also the way to reorder without dragging. */
export function PhotoSheet({ photo, photos, onClose }: PhotoSheetProps) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [isConfirming, setIsConfirming] = useState(false);
    const index = photos.indexOf(photo);
    const isMovable = !describePhotoProblem(t, photo);

    function moveToIndex(targetIndex: number) {
        dispatch(movePhoto(photo.id, targetIndex));
        AccessibilityInfo.announceForAccessibility(
            t("profile.photos.moved", { position: targetIndex + 1 }),
        );
        onClose();
    }

    function removePhoto() {
        dispatch(deletePhoto(photo.id));
        onClose();
    }

    if (isConfirming) {
        const isLastApproved = photos.filter(isApproved).length === 1;
        return (
            <ConfirmSheet
                title={t("profile.photos.removeTitle")}
                message={t(
                    isLastApproved
                        ? "profile.photos.removeLastMessage"
                        : "profile.photos.removeMessage",
                )}
                confirmLabel={t("profile.photos.remove")}
                isDestructive
                onConfirm={removePhoto}
                onClose={onClose}
            />
        );
    }
    return (
        <Sheet
            title={t("profile.photos.position", {
                position: index + 1,
                photoCount: photos.length,
            })}
            onClose={onClose}
        >
            <PhotoStatus photo={photo} />
            <ListCard>
                {isMovable && index > 0 && (
                    <ListRow
                        icon="star"
                        title={t("profile.photos.makeMain")}
                        onPress={() => moveToIndex(0)}
                    />
                )}
                {isMovable && index > 1 && (
                    <ListRow
                        icon="arrow-back"
                        title={t("profile.photos.moveEarlier")}
                        onPress={() => moveToIndex(index - 1)}
                    />
                )}
                {isMovable && index < photos.length - 1 && (
                    <ListRow
                        icon="arrow-forward"
                        title={t("profile.photos.moveLater")}
                        onPress={() => moveToIndex(index + 1)}
                    />
                )}
                <ListRow
                    icon="delete-outline"
                    isDanger
                    title={t("profile.photos.remove")}
                    onPress={
                        isApproved(photo)
                            ? () => setIsConfirming(true)
                            : removePhoto
                    }
                />
            </ListCard>
        </Sheet>
    );
}

function PhotoStatus({ photo }: { photo: ProfilePhoto }) {
    const { t } = useTranslation();
    const getPhotoUrl = usePhotoUrl();
    const state = getPhotoState(photo, useAppSelector(selectIsSyncWaiting));
    const problem = describePhotoProblem(t, photo);
    return (
        <>
            <View style={styles.status}>
                <RemoteImage
                    url={getPhotoUrl(photo)}
                    style={styles.thumbnail}
                />
                <View style={styles.statusText}>
                    <Text variant="bodyStrong">
                        {t(`profile.photos.states.${state}.label`)}
                    </Text>
                    {problem && isUpload(photo) && (
                        <Text variant="label" color="dangerText">
                            {problem}
                        </Text>
                    )}
                    <Text variant="caption" color="textMuted">
                        {t(`profile.photos.states.${state}.message`)}
                    </Text>
                </View>
            </View>
            {problem && !isUpload(photo) && <RejectionNote reason={problem} />}
        </>
    );
}

const styles = StyleSheet.create({
    status: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
    thumbnail: { width: 72, height: 90, borderRadius: radii.input },
    statusText: { flex: 1, gap: spacing.xs },
});
