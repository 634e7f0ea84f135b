import type { CompanionTopic } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import type { IconName } from "@/components/Icon/Icon";
import { useTranslation } from "@/localization/useTranslation";
import type { RootStackParams } from "@/navigation/routes";
import { selectAccountStage } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";
import { StyleSheet, View } from "react-native";
import { type TopicAction, topics } from "./topics";

interface ActionButton {
    icon: IconName;
    isAvailable: boolean;
    onPress: () => void;
}

/** The buttons of a topic whose screens exist in the current account stage. */
export function TopicActions({ topic }: { topic: CompanionTopic }) {
    const { t } = useTranslation();
    const navigation = useNavigation<StackNavigationProp<RootStackParams>>();
    const stage = useAppSelector(selectAccountStage);
    const buttons: Record<TopicAction, ActionButton> = {
        alarm: {
            icon: "notifications-active",
            isAvailable: stage !== "signedOut",
            onPress: () => navigation.navigate("Emergency"),
        },
        taxi: {
            icon: "local-taxi",
            isAvailable: true,
            onPress: () => navigation.navigate("Taxi"),
        },
        trustedFriends: {
            icon: "group",
            isAvailable: stage !== "signedOut",
            onPress: () => navigation.navigate("TrustedFriends"),
        },
        venues: {
            icon: "storefront",
            isAvailable: stage === "active",
            onPress: () => navigation.popTo("Tabs", { screen: "Venues" }),
        },
        talk: {
            icon: "videocam",
            isAvailable: stage === "active",
            onPress: () =>
                navigation.navigate(
                    "Conversation",
                    { isSpoken: true, topic },
                    { pop: true },
                ),
        },
    };
    const actions = topics[topic].actions.filter(
        (action) => buttons[action].isAvailable,
    );
    if (actions.length === 0) {
        return null;
    }
    return (
        <View style={styles.actions}>
            {actions.map((action) => (
                <Button
                    key={action}
                    label={t(`companion.actions.${action}`)}
                    icon={buttons[action].icon}
                    variant={action === "alarm" ? "dangerOutline" : "secondary"}
                    onPress={buttons[action].onPress}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
