import type { MeetupState } from "@/api/generated";
import { Badge } from "@/components/Badge/Badge";
import type { IconName } from "@/components/Icon/Icon";
import { useTranslation } from "@/localization/useTranslation";

const stateIcons: Record<MeetupState, IconName> = {
    planned: "event",
    checkedIn: "verified",
    done: "event-available",
    cancelled: "event-busy",
};

export function MeetupStateBadge({ state }: { state: MeetupState }) {
    const { t } = useTranslation();
    return (
        <Badge
            icon={stateIcons[state]}
            tone={state === "cancelled" ? "warning" : "info"}
            label={t(`meetups.state.${state}`)}
        />
    );
}
