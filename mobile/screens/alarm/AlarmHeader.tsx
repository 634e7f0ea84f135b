import type { AlarmKind } from "@/api/generated";
import { Badge } from "@/components/Badge/Badge";
import { Header } from "@/components/Header/Header";
import { useTranslation } from "@/localization/useTranslation";

/** Labels a test or timer alarm, so that it is not taken for a manual one. */
export function AlarmHeader({ kind = "manual" }: { kind?: AlarmKind }) {
    const { t } = useTranslation();
    return (
        <Header
            hasBackButton
            leading={
                kind !== "manual" && (
                    <Badge tone="warning" label={t(`alarm.kinds.${kind}`)} />
                )
            }
        />
    );
}
