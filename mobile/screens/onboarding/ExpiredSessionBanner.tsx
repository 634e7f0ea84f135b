import { Banner } from "@/components/Banner/Banner";
import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { useTranslation } from "@/localization/useTranslation";
import { selectIsAccountDeleted } from "@/store/accountSlice";
import { selectHasUnsentAlarm } from "@/store/alarmSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectHasArmedTimer } from "@/store/meetupsSlice";
import { clearSession } from "@/store/sessionThunks";
import { ThemeScope, useSystemPaletteName } from "@/theme";
import { useState } from "react";

/** An expired session keeps the member's data. She can remove it here, unless an alarm or a timer needs it. */
export function ExpiredSessionBanner() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const systemPalette = useSystemPaletteName();
    const isAccountDeleted = useAppSelector(selectIsAccountDeleted);
    const canClear = useAppSelector(
        (state) => !selectHasUnsentAlarm(state) && !selectHasArmedTimer(state),
    );
    const [isConfirming, setIsConfirming] = useState(false);
    const clearAction = {
        label: t("account.welcome.clearDevice"),
        onPress: () => setIsConfirming(true),
    };
    return (
        <>
            <Banner
                tone="overlay"
                message={t(
                    isAccountDeleted
                        ? "errors.account_deleted"
                        : "account.welcome.sessionExpired",
                )}
                action={canClear ? clearAction : undefined}
            />
            {isConfirming && canClear && (
                <ThemeScope palette={systemPalette}>
                    <ConfirmSheet
                        isDestructive
                        title={t("account.welcome.clearDeviceTitle")}
                        message={t("account.welcome.clearDeviceMessage")}
                        confirmLabel={t("account.welcome.clearDeviceConfirm")}
                        onConfirm={() => void dispatch(clearSession())}
                        onClose={() => setIsConfirming(false)}
                    />
                </ThemeScope>
            )}
        </>
    );
}
