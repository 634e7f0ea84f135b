import { Header } from "@/components/Header/Header";
import { IconButton } from "@/components/IconButton/IconButton";
import { Page } from "@/components/Page/Page";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { useState } from "react";
import { PhotoQueue } from "./PhotoQueue";
import { ProfileQueue } from "./ProfileQueue";
import { type QueueName, QueueTabs } from "./QueueTabs";
import { ReportQueue } from "./ReportQueue";

const queueComponents = {
    reports: ReportQueue,
    photos: PhotoQueue,
    profiles: ProfileQueue,
};

export function ModerationScreen({ navigation }: ScreenProps<"Moderation">) {
    const { t } = useTranslation();
    const [selectedQueue, setSelectedQueue] = useState<QueueName>("reports");
    const Queue = queueComponents[selectedQueue];
    const headerActions = (
        <>
            <IconButton
                icon="gavel"
                label={t("moderation.bans.title")}
                onPress={() => navigation.navigate("Bans")}
            />
            <IconButton
                icon="history"
                label={t("moderation.audit.title")}
                onPress={() => navigation.navigate("AuditLog")}
            />
        </>
    );
    return (
        <Page
            isScrollable={false}
            header={
                <Header
                    hasBackButton
                    title={t("moderation.console.title")}
                    trailing={headerActions}
                />
            }
        >
            <QueueTabs
                selectedQueue={selectedQueue}
                onSelect={setSelectedQueue}
            />
            <Queue />
        </Page>
    );
}
