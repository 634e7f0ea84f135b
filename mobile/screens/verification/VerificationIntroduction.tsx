import { StateView } from "@/components/StateView/StateView";
import { useTranslation } from "@/localization/useTranslation";
import { type Point, PointList } from "../settings/PointList";
import { IdCardIllustration } from "./IdCardIllustration";

const points: Point[] = [
    { name: "idDocument", icon: "badge" },
    { name: "idSelfie", icon: "videocam" },
    { name: "idPrivacy", icon: "lock-outline" },
];

export function VerificationIntroduction() {
    const { t } = useTranslation();
    return (
        <>
            <StateView
                illustration={<IdCardIllustration badgeIcon="verified-user" />}
                title={t("account.verification.introductionTitle")}
                message={t("account.verification.introductionMessage")}
            />
            <PointList points={points} />
        </>
    );
}
