import type { MemberSummary } from "@/api/generated";
import { Chip } from "@/components/Chip/Chip";
import { IconButton } from "@/components/IconButton/IconButton";
import { useMemberActions } from "@/hooks/useMemberActions";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

interface ChatActionsProps {
    chatId: string;
    partner: MemberSummary;
}

export function ChatActions(props: ChatActionsProps) {
    const { locale } = useTranslation();
    const { width, fontScale } = useWindowDimensions();
    // A new key measures the labels again.
    return (
        <ActionRow
            key={`${locale}:${width}:${fontScale}`}
            maxContentWidth={width + spacing.page}
            {...props}
        />
    );
}

/** Report and Block lose their text when it does not fit, so that each stays one tap away. */
function ActionRow({
    chatId,
    partner,
    maxContentWidth,
}: ChatActionsProps & { maxContentWidth: number }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { reportMember, blockMember } = useMemberActions();
    const [isCompact, setIsCompact] = useState(false);
    const SafetyAction = isCompact ? IconButton : Chip;
    const member = { id: partner.id, name: partner.displayName };
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={(contentWidth) =>
                contentWidth > maxContentWidth && setIsCompact(true)
            }
            contentContainerStyle={styles.actions}
        >
            <Chip
                icon="event"
                label={t("chat.composer.planMeetup")}
                onPress={() =>
                    navigation.navigate("MeetupPlanner", {
                        connectionId: chatId,
                    })
                }
            />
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
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    actions: { alignItems: "center", gap: 6, paddingHorizontal: spacing.page },
});
