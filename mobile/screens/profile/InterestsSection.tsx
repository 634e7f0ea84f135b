import { Badge } from "@/components/Badge/Badge";
import { Button } from "@/components/Button/Button";
import { ChipGroup } from "@/components/Chip/Chip";
import { Section } from "@/components/Section/Section";
import { useTranslation } from "@/localization/useTranslation";
import type { ProfileText } from "@/store/profileChanges";
import { useState } from "react";
import { type Control, useWatch } from "react-hook-form";
import { InterestPicker } from "./InterestPicker";
import { formatInterest, getInterestIcon } from "./interests";

/** Shows the chosen interests, and the whole catalogue on request. */
export function InterestsSection({
    control,
}: {
    control: Control<ProfileText>;
}) {
    const { t } = useTranslation();
    const interests = useWatch({ control, name: "interests" });
    const [isExpanded, setIsExpanded] = useState(false);
    const hasInterests = interests.length > 0;
    return (
        <Section title={t("profile.interestPicker.title")}>
            {isExpanded ? (
                <InterestPicker control={control} />
            ) : (
                <>
                    {hasInterests && (
                        <ChipGroup>
                            {interests.map((interest) => (
                                <Badge
                                    key={interest}
                                    label={formatInterest(t, interest)}
                                    icon={getInterestIcon(interest)}
                                />
                            ))}
                        </ChipGroup>
                    )}
                    <Button
                        variant="secondary"
                        isCompact
                        icon={hasInterests ? "edit" : "add"}
                        label={t(
                            hasInterests
                                ? "profile.interestPicker.change"
                                : "profile.interestPicker.add",
                        )}
                        onPress={() => setIsExpanded(true)}
                    />
                </>
            )}
        </Section>
    );
}
