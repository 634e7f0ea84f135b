import { Button } from "@/components/Button/Button";
import { emergencyNumber, useCallNumber } from "@/hooks/useCallNumber";
import { useTranslation } from "@/localization/useTranslation";

interface Call112ButtonProps {
    variant?: "danger" | "dangerOutline";
    /** Runs before the dialler opens. */
    onPress?: () => void;
}

export function Call112Button({
    variant = "danger",
    onPress,
}: Call112ButtonProps) {
    const { t } = useTranslation();
    const callNumber = useCallNumber();

    function handlePress() {
        onPress?.();
        callNumber(emergencyNumber);
    }

    return (
        <Button
            label={t("common.call112")}
            variant={variant}
            icon="call"
            onPress={handlePress}
        />
    );
}
