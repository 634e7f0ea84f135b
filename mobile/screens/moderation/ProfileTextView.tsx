import type { ProfileText } from "@/api/generated";
import { Badge } from "@/components/Badge/Badge";
import { ChipGroup } from "@/components/Chip/Chip";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { formatInterest, getInterestIcon } from "@/screens/profile/interests";

export function ProfileTextView({
    text: { bio, interests },
}: {
    text: ProfileText;
}) {
    const { t } = useTranslation();
    return (
        <>
            <Text color={bio ? "text" : "textMuted"}>
                {bio || t("moderation.console.noBio")}
            </Text>
            {interests.length > 0 && (
                <ChipGroup>
                    {interests.map((interest) => (
                        <Badge
                            key={interest}
                            icon={getInterestIcon(interest)}
                            label={formatInterest(t, interest)}
                        />
                    ))}
                </ChipGroup>
            )}
        </>
    );
}
