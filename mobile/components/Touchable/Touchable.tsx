import { pressedOpacity, sizes } from "@/theme";
import {
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from "react-native";

interface TouchableProps extends Omit<PressableProps, "style"> {
    label: string;
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a 44 pt target and a pressed state. */
export function Touchable({
    label,
    role = "button",
    style,
    ...props
}: TouchableProps) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
    pressed: { opacity: pressedOpacity },
});
