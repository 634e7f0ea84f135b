import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { ListRow } from "@/components/ListRow/ListRow";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/localization/useTranslation";
import { shareAccountExport } from "@/store/accountThunks";
import { useAppDispatch } from "@/store/hooks";
import { useState } from "react";

export function ExportRow() {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow
                icon="download"
                title={t("account.export.title")}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && <ExportSheet onClose={() => setIsOpen(false)} />}
        </>
    );
}

function ExportSheet({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [exportData, { isLoading, error }] = useAsyncAction(async () => {
        await dispatch(shareAccountExport());
        onClose();
    });
    return (
        <ConfirmSheet
            title={t("account.export.title")}
            message={t("account.export.message")}
            confirmLabel={t("account.export.confirm")}
            isLoading={isLoading}
            error={error}
            onConfirm={exportData}
            onClose={onClose}
        />
    );
}
