import { Button } from "@/components/Button/Button";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { SafeWordSteps } from "./SafeWordSteps";

/** Explains the "safe word supported" badge. */
export function SafeWordSheet({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation();
    return (
        <Sheet title={t("venues.safeWord.badge")} onClose={onClose}>
            <Text color="textMuted">{t("venues.safeWord.explanation")}</Text>
            <SafeWordSteps />
            <Button label={t("venues.safeWord.gotIt")} onPress={onClose} />
        </Sheet>
    );
}
