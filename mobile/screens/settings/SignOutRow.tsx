import { Button } from "@/components/Button/Button";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { ListRow } from "@/components/ListRow/ListRow";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/localization/useTranslation";
import { useAppDispatch } from "@/store/hooks";
import { clearSession, signOut } from "@/store/sessionThunks";
import { useState } from "react";
import { SafetyGuardSheet } from "./SafetyGuardSheet";

interface SignOutProps {
    scope: "device" | "everywhere";
}

export function SignOutRow({ scope }: SignOutProps) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = () => setIsOpen(false);
    return (
        <>
            <ListRow
                icon={scope === "device" ? "logout" : "devices"}
                title={t(`account.signOut.${scope}.title`)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <SafetyGuardSheet onClose={closeSheet}>
                    <SignOutSheet scope={scope} onClose={closeSheet} />
                </SafetyGuardSheet>
            )}
        </>
    );
}

function SignOutSheet({
    scope,
    onClose,
}: SignOutProps & { onClose: () => void }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [confirmSignOut, { isLoading, error }] = useAsyncAction(() =>
        dispatch(signOut(scope)),
    );
    return (
        <Sheet title={t(`account.signOut.${scope}.title`)} onClose={onClose}>
            <Text color="textMuted">
                {t(`account.signOut.${scope}.message`)}
            </Text>
            <ErrorBanner error={error} />
            <Button
                label={t(
                    error === undefined
                        ? "account.signOut.confirm"
                        : "common.retry",
                )}
                isLoading={isLoading}
                onPress={confirmSignOut}
            />
            {scope === "device" && error !== undefined && (
                <>
                    <Button
                        variant="dangerOutline"
                        label={t("account.signOut.clearDevice")}
                        onPress={() => dispatch(clearSession())}
                    />
                    <Text variant="caption" color="textMuted" isCentered>
                        {t("account.signOut.clearDeviceNote")}
                    </Text>
                </>
            )}
            <Button
                variant="secondary"
                label={t("common.cancel")}
                onPress={onClose}
            />
        </Sheet>
    );
}
