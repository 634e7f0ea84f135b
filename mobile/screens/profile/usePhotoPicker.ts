import { useTranslation } from "@/localization/useTranslation";
import { useAppDispatch } from "@/store/hooks";
import { addPhotos } from "@/store/profileThunks";
import { useState } from "react";

export function usePhotoPicker() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [isPicking, setIsPicking] = useState(false);
    const [errorMessage, setErrorMessage] = useState<string>();

    async function pickPhotos() {
        setIsPicking(true);
        setErrorMessage(undefined);
        try {
            const count = await dispatch(addPhotos());
            if (count > 0) {
                setErrorMessage(t("profile.photos.unreadable", { count }));
            }
        } catch {
            setErrorMessage(t("profile.photos.pickerFailed"));
        }
        setIsPicking(false);
    }

    return { pickPhotos, isPicking, errorMessage };
}
