import { Icon, type IconName } from "@/components/Icon/Icon";
import { Touchable } from "@/components/Touchable/Touchable";
import { type ColorName, radii, sizes, useColors } from "@/theme";

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    color?: ColorName;
    fill?: ColorName;
    size?: number;
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    color,
    fill,
    size = sizes.touchTarget,
    isDisabled = false,
}: IconButtonProps) {
    const colors = useColors();
    return (
        <Touchable
            label={label}
            onPress={onPress}
            disabled={isDisabled}
            style={{
                width: size,
                height: size,
                alignItems: "center",
                justifyContent: "center",
                borderRadius: radii.pill,
                backgroundColor: fill && colors[fill],
                opacity: isDisabled ? 0.45 : 1,
            }}
        >
            <Icon name={icon} size={24} color={color} />
        </Touchable>
    );
}
