import { Icon } from "@/components/Icon/Icon";
import { RemoteImage } from "@/components/RemoteImage/RemoteImage";
import { Text } from "@/components/Text/Text";
import { useColors } from "@/theme";
import { StyleSheet, View } from "react-native";

interface AvatarProps {
    name?: string;
    photoUrl?: string;
    size?: number;
}

/** Decorative: a photo, or the initial of `name` until the photo loads. */
export function Avatar({ name = "", photoUrl, size = 40 }: AvatarProps) {
    const [initial] = name.trim();
    const backgroundColor = useColors().primaryContainer;
    return (
        <View
            aria-hidden
            style={[
                styles.avatar,
                {
                    width: size,
                    height: size,
                    borderRadius: size / 2,
                    backgroundColor,
                },
            ]}
        >
            {initial ? (
                <Text
                    variant="bodyStrong"
                    color="primary"
                    allowFontScaling={false}
                    style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
                >
                    {initial.toUpperCase()}
                </Text>
            ) : (
                <Icon name="person" size={size * 0.6} color="primary" />
            )}
            {photoUrl !== undefined && (
                <RemoteImage url={photoUrl} style={StyleSheet.absoluteFill} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: {
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
    },
});
