import { isConnectionError } from "@/api/errors";
import { useDeleteAccountMutation } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { ListCard } from "@/components/Card/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { Header } from "@/components/Header/Header";
import { ListRow } from "@/components/ListRow/ListRow";
import { Page } from "@/components/Page/Page";
import { Section } from "@/components/Section/Section";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { selectAccountStage } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { useState } from "react";
import { ExportRow } from "./ExportRow";
import { type Point, PointList } from "./PointList";
import { SafetyGuardSheet } from "./SafetyGuardSheet";

const points: Point[] = [
    { name: "deletedData", icon: "delete-outline", isDanger: true },
    { name: "evidence", icon: "flag" },
    { name: "retainedHashes", icon: "fingerprint" },
];

export function DeleteAccountScreen({
    navigation,
}: ScreenProps<"DeleteAccount">) {
    const { t } = useTranslation();
    const isActive = useAppSelector(selectAccountStage) === "active";
    const [isConfirming, setIsConfirming] = useState(false);
    const closeSheet = () => setIsConfirming(false);
    return (
        <Page
            header={
                <Header hasBackButton title={t("account.deletion.title")} />
            }
            footer={
                <Button
                    variant="dangerOutline"
                    label={t("account.deletion.start")}
                    onPress={() => setIsConfirming(true)}
                />
            }
        >
            <PointList points={points} />
            <Section title={t("account.deletion.beforeYouGo")}>
                <ListCard>
                    {isActive && (
                        <ListRow
                            icon="visibility-off"
                            title={t("account.deletion.hideInstead")}
                            subtitle={t("account.deletion.hideInsteadNote")}
                            onPress={() => navigation.navigate("Visibility")}
                        />
                    )}
                    <ExportRow />
                </ListCard>
            </Section>
            {isConfirming && (
                <SafetyGuardSheet onClose={closeSheet}>
                    <DeletionSheet onClose={closeSheet} />
                </SafetyGuardSheet>
            )}
        </Page>
    );
}

/** AccountTasks clears the device once the server has reported the deletion. */
function DeletionSheet({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation();
    const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
    return (
        <ConfirmSheet
            isDestructive
            title={t("account.deletion.confirmTitle")}
            message={t("account.deletion.confirmMessage")}
            confirmLabel={t("account.deletion.confirm")}
            // After a connection error the account may already be deleted.
            cancelLabel={t(
                isConnectionError(error)
                    ? "common.close"
                    : "account.deletion.keep",
            )}
            isLoading={isLoading}
            error={error}
            onConfirm={() => void deleteAccount()}
            onClose={onClose}
        />
    );
}
