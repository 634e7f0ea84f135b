import { Banner } from "@/components/Banner/Banner";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { useState } from "react";
import type { VoiceProblem } from "../talk/useVoiceAccess";

/** Says why the video talk fell back to text, and offers the remedy. */
export function VoiceProblemNote({ problem }: { problem: VoiceProblem }) {
    return problem === "downloadRequired" ? (
        <DownloadNote />
    ) : (
        <SettingsNote problem={problem} />
    );
}

function SettingsNote({
    problem,
}: {
    problem: Exclude<VoiceProblem, "downloadRequired">;
}) {
    const { t } = useTranslation();
    const { links } = useServices();
    const message = t(`companion.voiceProblems.${problem}`);
    useAnnouncement(message);
    return (
        <Banner
            icon="mic-off"
            message={message}
            action={{
                label: t("common.openSettings"),
                onPress: () => void links.openSettings(),
            }}
        />
    );
}

function DownloadNote() {
    const { t, locale } = useTranslation();
    const { speechRecognition } = useServices();
    const [status, setStatus] = useState<"required" | "requested" | "failed">(
        "required",
    );
    const message = t(`companion.speechPack.${status}`);
    useAnnouncement(message);

    function requestDownload() {
        setStatus("requested");
        speechRecognition
            .requestLanguageDownload(locale)
            .catch(() => setStatus("failed"));
    }

    return (
        <Banner
            icon="download"
            tone={status === "failed" ? "warning" : "info"}
            message={message}
            action={
                status === "requested"
                    ? undefined
                    : {
                          label: t("companion.speechPack.download"),
                          onPress: requestDownload,
                      }
            }
        />
    );
}
