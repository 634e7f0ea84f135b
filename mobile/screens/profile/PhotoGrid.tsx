import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectEditedProfile, selectIsSyncWaiting } from "@/store/profileSlice";
import { movePhoto } from "@/store/profileThunks";
import { spacing } from "@/theme";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { DraggableTile } from "./DraggableTile";
import { EmptyPhotoSlot } from "./EmptyPhotoSlot";
import { computeGridLayout, findDropIndex } from "./photoLayout";
import { PhotoSheet } from "./PhotoSheet";
import { describePhotoProblem, getPhotoState } from "./photoState";
import { PhotoTile } from "./PhotoTile";
import { useDropGuard } from "./useDropGuard";
import { usePhotoUrl } from "./useOwnProfile";
import { usePhotoPicker } from "./usePhotoPicker";

const maxGridWidth = 480;

/** The member's photos. Every change is queued at once. */
export function PhotoGrid() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { photos } = useAppSelector(selectEditedProfile);
    const isSyncWaiting = useAppSelector(selectIsSyncWaiting);
    const getPhotoUrl = usePhotoUrl();
    const picker = usePhotoPicker();
    const [openPhotoId, setOpenPhotoId] = useState<string>();
    const { markDrop, isDropRelease } = useDropGuard();
    const openPhoto = photos.find(({ id }) => id === openPhotoId);
    const width = Math.min(
        useWindowDimensions().width - 2 * spacing.page,
        maxGridWidth,
    );
    const { frames, height } = computeGridLayout(width);

    function handleTilePress(id: string) {
        if (!isDropRelease()) {
            setOpenPhotoId(id);
        }
    }

    return (
        <>
            <View style={{ width, height, alignSelf: "center" }}>
                {frames.map((frame, index) => {
                    const photo = photos[index];
                    return photo ? (
                        <DraggableTile
                            key={photo.id}
                            frame={frame}
                            onDrop={(translationX, translationY) => {
                                markDrop();
                                const dropIndex = findDropIndex(
                                    frames,
                                    frame,
                                    translationX,
                                    translationY,
                                );
                                if (dropIndex >= 0 && dropIndex !== index) {
                                    dispatch(movePhoto(photo.id, dropIndex));
                                }
                            }}
                        >
                            <PhotoTile
                                url={getPhotoUrl(photo)}
                                positionLabel={t("profile.photos.position", {
                                    position: index + 1,
                                    photoCount: photos.length,
                                })}
                                state={getPhotoState(photo, isSyncWaiting)}
                                isMain={index === 0}
                                onPress={() => handleTilePress(photo.id)}
                            />
                        </DraggableTile>
                    ) : (
                        <EmptyPhotoSlot
                            key={index}
                            frame={frame}
                            isNext={index === photos.length}
                            isMain={index === 0}
                            isPicking={picker.isPicking}
                            onPress={picker.pickPhotos}
                        />
                    );
                })}
            </View>
            {picker.errorMessage && (
                <Banner tone="danger" message={picker.errorMessage} />
            )}
            {photos.map((photo, index) => {
                const problem = describePhotoProblem(t, photo);
                return (
                    problem && (
                        <Banner
                            key={photo.id}
                            tone="danger"
                            message={t("profile.photos.problem", {
                                position: index + 1,
                                problem,
                            })}
                        />
                    )
                );
            })}
            {openPhoto && (
                <PhotoSheet
                    photo={openPhoto}
                    photos={photos}
                    onClose={() => setOpenPhotoId(undefined)}
                />
            )}
        </>
    );
}
