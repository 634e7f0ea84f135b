import type { ProfileText } from "@/api/generated";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { InterestBadges } from "@/screens/discover/InterestBadges";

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
            {interests.length > 0 && <InterestBadges interests={interests} />}
        </>
    );
}
