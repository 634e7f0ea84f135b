import { Icon, type IconName } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import type { MessageKey } from "@/localization/translator";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, fontFamilies, radii, spacing } from "@/theme";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useWindowDimensions, View } from "react-native";
import type { TabParams } from "./routes";

const tabs: Record<keyof TabParams, { icon: IconName; labelKey: MessageKey }> =
    {
        Companion: { icon: "face-3", labelKey: "common.tabs.companion" },
        Discover: { icon: "explore", labelKey: "common.tabs.discover" },
        Chats: { icon: "forum", labelKey: "common.tabs.chats" },
        Venues: { icon: "storefront", labelKey: "common.tabs.venues" },
        Safety: { icon: "shield", labelKey: "common.tabs.safety" },
    };

export function TabBar({
    state,
    descriptors,
    navigation,
    insets,
}: BottomTabBarProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const labelFontSize = useWindowDimensions().width < 360 ? 10 : 11;
    return (
        <View
            role="tablist"
            style={[
                styles.bar,
                { paddingBottom: Math.max(insets.bottom, spacing.sm) },
            ]}
        >
            {state.routes.map((route, index) => {
                const { icon, labelKey } = tabs[route.name as keyof TabParams];
                const isSelected = index === state.index;
                const badgeCount = Number(
                    descriptors[route.key]?.options.tabBarBadge ?? 0,
                );
                return (
                    <Touchable
                        key={route.key}
                        testID={`tab-${route.name}`}
                        role="tab"
                        label={
                            badgeCount > 0
                                ? `${t(labelKey)}, ${t("common.unread", { count: badgeCount })}`
                                : t(labelKey)
                        }
                        aria-selected={isSelected}
                        accessibilityShowsLargeContentViewer
                        accessibilityLargeContentTitle={t(labelKey)}
                        onPress={() => navigation.navigate(route.name)}
                        style={styles.tab}
                    >
                        <View
                            style={[
                                styles.indicator,
                                isSelected && styles.selectedIndicator,
                            ]}
                        >
                            <Icon
                                name={icon}
                                color={isSelected ? "onPrimary" : "textMuted"}
                            />
                            {badgeCount > 0 && (
                                <View style={styles.badge}>
                                    <Text
                                        variant="captionStrong"
                                        color="onPrimary"
                                        allowFontScaling={false}
                                        style={styles.badgeText}
                                    >
                                        {Math.min(badgeCount, 99)}
                                    </Text>
                                </View>
                            )}
                        </View>
                        <Text
                            variant="captionStrong"
                            color={isSelected ? "primary" : "textMuted"}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.1}
                            style={[
                                { fontSize: labelFontSize },
                                !isSelected && styles.unselectedLabel,
                            ]}
                        >
                            {t(labelKey)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: {
        flexDirection: "row",
        paddingTop: spacing.sm,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
        backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: "center", gap: 2 },
    indicator: {
        width: 56,
        height: 32,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    selectedIndicator: { backgroundColor: colors.primary },
    unselectedLabel: { fontFamily: fontFamilies.medium },
    badge: {
        position: "absolute",
        top: -5,
        right: 2,
        minWidth: 20,
        alignItems: "center",
        paddingHorizontal: 3,
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: colors.primary,
    },
    badgeText: { fontSize: 10 },
}));
