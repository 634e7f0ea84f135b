import { type ColorName, useColors } from "@/theme";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessibility label. */
export function Icon({ name, size = 22, color = "text" }: IconProps) {
    return (
        <MaterialIcons
            name={name}
            size={size}
            color={useColors()[color]}
            aria-hidden
        />
    );
}
