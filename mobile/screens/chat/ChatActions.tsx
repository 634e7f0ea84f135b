import type { MemberSummary } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { Chip } from "@/components/Chip/Chip";
import type { IconName } from "@/components/Icon/Icon";
import { IconButton } from "@/components/IconButton/IconButton";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useMemberActions } from "@/hooks/useMemberActions";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";

/** Below this width, in points at the default text size, the three German labels do not fit in a row. */
const allLabelsMinWidth = 350;

interface ChatActionsProps {
    chatId: string;
    partner: MemberSummary;
}

/** Labels give way to icons as the row narrows, so that each action stays one tap away. */
export function ChatActions({ chatId, partner }: ChatActionsProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { reportMember, blockMember } = useMemberActions();
    const { width, fontScale } = useWindowDimensions();
    const PlanAction = useHasLargeText() ? IconButton : Chip;
    const SafetyAction =
        width / fontScale < allLabelsMinWidth
            ? MutedIconAction
            : MutedTextAction;
    const member = { id: partner.id, name: partner.displayName };
    return (
        <View style={styles.row}>
            <SafetyAction
                icon="outlined-flag"
                label={t("chat.composer.report")}
                onPress={() => reportMember(member)}
            />
            <SafetyAction
                icon="block"
                label={t("chat.composer.block")}
                onPress={() => blockMember(member)}
            />
            {/* Last, so that a tap which misses Send does not block. */}
            <View style={styles.plan}>
                <PlanAction
                    icon="event"
                    label={t("chat.composer.planMeetup")}
                    onPress={() =>
                        navigation.navigate("MeetupPlanner", {
                            connectionId: chatId,
                        })
                    }
                />
            </View>
        </View>
    );
}

interface SafetyActionProps {
    icon: IconName;
    label: string;
    onPress: () => void;
}

function MutedIconAction(props: SafetyActionProps) {
    return <IconButton color="textMuted" {...props} />;
}

function MutedTextAction({ label, onPress }: SafetyActionProps) {
    return (
        <Button
            isCompact
            variant="muted"
            label={label}
            style={styles.textAction}
            onPress={onPress}
        />
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: spacing.md,
        paddingRight: spacing.page,
    },
    plan: { flex: 1, alignItems: "flex-end" },
    textAction: { paddingHorizontal: spacing.sm },
});
