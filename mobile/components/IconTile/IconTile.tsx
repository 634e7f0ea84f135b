import { Icon, type IconName } from "@/components/Icon/Icon";
import { useColors } from "@/theme";
import { View } from "react-native";

interface IconTileProps {
    icon: IconName;
    size?: number;
    isDanger?: boolean;
}

export function IconTile({ icon, size = 40, isDanger = false }: IconTileProps) {
    const colors = useColors();
    return (
        <View
            style={{
                width: size,
                height: size,
                borderRadius: size * 0.3,
                alignItems: "center",
                justifyContent: "center",
                backgroundColor: isDanger
                    ? colors.dangerContainer
                    : colors.primaryContainer,
            }}
        >
            <Icon
                name={icon}
                size={size * 0.55}
                color={isDanger ? "dangerText" : "primary"}
            />
        </View>
    );
}
