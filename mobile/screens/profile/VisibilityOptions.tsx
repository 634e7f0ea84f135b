import type { ProfileVisibility } from "@/api/generated";
import { ListCard } from "@/components/Card/Card";
import type { IconName } from "@/components/Icon/Icon";
import { ListRow } from "@/components/ListRow/ListRow";
import { useTranslation } from "@/localization/useTranslation";

const options: { visibility: ProfileVisibility; icon: IconName }[] = [
    { visibility: "verified", icon: "verified-user" },
    { visibility: "connections", icon: "people" },
    { visibility: "hidden", icon: "visibility-off" },
];

interface VisibilityOptionsProps {
    value: ProfileVisibility | undefined;
    onChange: (visibility: ProfileVisibility) => void;
}

export function VisibilityOptions({ value, onChange }: VisibilityOptionsProps) {
    const { t } = useTranslation();
    return (
        <ListCard>
            {options.map(({ visibility, icon }) => (
                <ListRow
                    key={visibility}
                    icon={icon}
                    title={t(`profile.visibility.${visibility}.title`)}
                    subtitle={t(`profile.visibility.${visibility}.description`)}
                    selection={{
                        role: "radio",
                        isSelected: visibility === value,
                    }}
                    onPress={() => onChange(visibility)}
                />
            ))}
        </ListCard>
    );
}
