import type { MemberSummary } from "@/api/generated";
import { Avatar } from "@/components/Avatar/Avatar";
import { Icon } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";

/** Below this width, in points at the default text size, the avatar would leave no room for the name. */
const avatarMinWidth = 360;

/** The partner in the chat's header. The server sends a photo exactly when the profile may be opened. */
export function PartnerLink({ partner }: { partner: MemberSummary }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { width, fontScale } = useWindowDimensions();
    const content = (
        <>
            {width / fontScale >= avatarMinWidth && (
                <Avatar
                    name={partner.displayName}
                    photoUrl={partner.photoUrl}
                />
            )}
            <Text
                variant="section"
                maxFontSizeMultiplier={1.5}
                numberOfLines={1}
                style={styles.name}
            >
                {partner.displayName}
            </Text>
            <Icon name="verified" size={17} color="primary" />
        </>
    );
    if (partner.photoUrl === undefined) {
        return <View style={styles.link}>{content}</View>;
    }
    return (
        <Touchable
            label={t("chat.thread.openProfile", { name: partner.displayName })}
            onPress={() =>
                navigation.navigate("MemberProfile", { userId: partner.id })
            }
            style={styles.link}
        >
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: {
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        paddingRight: spacing.xs,
    },
    name: { flexShrink: 1 },
});
