import type { TimelineEntry } from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { ListRow } from "@/components/ListRow/ListRow";
import { MonaAvatar } from "@/components/MonaAvatar/MonaAvatar";
import { Sheet } from "@/components/Sheet/Sheet";
import { formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { describeEntry } from "./describeEntry";

interface TalkSheetProps {
    entry: TimelineEntry;
    onClose: () => void;
}

export function TalkSheet({ entry, onClose }: TalkSheetProps) {
    const { t, locale } = useTranslation();
    const { title, details } = describeEntry(entry, t);
    return (
        <Sheet title={title} onClose={onClose}>
            <ListRow
                leading={<MonaAvatar size={56} />}
                title={formatDayAndTime(entry.at, locale)}
                subtitle={details}
            />
            <Banner icon="lock" message={t("safety.timeline.noTranscript")} />
        </Sheet>
    );
}
