import { Badge } from "@/components/Badge/Badge";
import { ChipGroup } from "@/components/Chip/Chip";
import { useTranslation } from "@/localization/useTranslation";
import { formatInterest, getInterestIcon } from "@/screens/profile/interests";

export function InterestBadges({ interests }: { interests: string[] }) {
    const { t } = useTranslation();
    return (
        <ChipGroup>
            {interests.map((interest) => (
                <Badge
                    key={interest}
                    icon={getInterestIcon(interest)}
                    label={formatInterest(t, interest)}
                />
            ))}
        </ChipGroup>
    );
}
