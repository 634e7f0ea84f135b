import { api } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { StateView } from "@/components/StateView/StateView";
import { useTranslation } from "@/localization/useTranslation";
import { useAppDispatch } from "@/store/hooks";

export function EmptyQueue() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return (
        <StateView
            icon="task-alt"
            title={t("moderation.console.emptyTitle")}
            message={t("moderation.console.emptyMessage")}
        >
            <Button
                variant="tonal"
                label={t("moderation.console.refresh")}
                onPress={() =>
                    dispatch(
                        api.util.invalidateTags([
                            "QueueCounts",
                            "ReviewQueue",
                            "ReportQueue",
                        ]),
                    )
                }
            />
        </StateView>
    );
}
