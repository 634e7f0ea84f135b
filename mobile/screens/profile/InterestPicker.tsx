import { Chip, ChipGroup } from "@/components/Chip/Chip";
import { Text } from "@/components/Text/Text";
import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import type { ProfileText } from "@/store/profileChanges";
import { type Control, useController } from "react-hook-form";
import { formatInterest, getInterestIcon, interestIcons } from "./interests";
import { maxInterestCount } from "./profileForm";

export function InterestPicker({ control }: { control: Control<ProfileText> }) {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const showToast = useToast();
    const {
        field: { value: selection, onChange },
    } = useController({ control, name: "interests" });

    function toggleInterest(interest: string) {
        const isSelected = selection.includes(interest);
        if (!isSelected && selection.length >= maxInterestCount) {
            haptics.playFeedback("warning");
            showToast(
                t("profile.interestPicker.limitReached", {
                    max: maxInterestCount,
                }),
            );
            return;
        }
        haptics.playFeedback("selection");
        onChange(
            isSelected
                ? selection.filter((selected) => selected !== interest)
                : [...selection, interest],
        );
    }

    return (
        <>
            <Text variant="labelStrong" color="primary">
                {t("profile.interestPicker.count", {
                    selectedCount: selection.length,
                    max: maxInterestCount,
                })}
            </Text>
            <ChipGroup>
                {[
                    ...new Set([...Object.keys(interestIcons), ...selection]),
                ].map((interest) => (
                    <Chip
                        key={interest}
                        label={formatInterest(t, interest)}
                        icon={getInterestIcon(interest)}
                        isSelected={selection.includes(interest)}
                        onPress={() => toggleInterest(interest)}
                    />
                ))}
            </ChipGroup>
        </>
    );
}
