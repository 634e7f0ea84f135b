import { Button } from "@/components/Button/Button";
import { useMemberActions } from "@/hooks/useMemberActions";
import { useTranslation } from "@/localization/useTranslation";
import type { TargetMember } from "@/store/moderationSlice";
import { spacing } from "@/theme";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Decision } from "./useDecisions";

/** In points at the default text size. With less room, the buttons stack. */
const minDecisionWidth = 72;

interface DecisionButtonsProps {
    onDecide: (decision: Decision) => void;
    /** Locks Like, which then calls this instead. */
    onVerify?: () => void;
}

export function DecisionButtons({ onDecide, onVerify }: DecisionButtonsProps) {
    const { t } = useTranslation();
    const { fontScale } = useWindowDimensions();
    const buttonStyle = [
        styles.decision,
        { flexBasis: minDecisionWidth * fontScale },
    ];
    return (
        <View style={styles.row}>
            <Button
                variant="secondary"
                icon="close"
                label={t("discover.pass")}
                style={buttonStyle}
                onPress={() => onDecide("pass")}
            />
            <Button
                variant={onVerify ? "tonal" : "primary"}
                icon={onVerify ? "lock" : "favorite"}
                label={t("discover.like")}
                accessibilityLabel={t(
                    onVerify ? "discover.verifyToLike" : "discover.like",
                )}
                style={buttonStyle}
                onPress={onVerify ?? (() => onDecide("like"))}
            />
        </View>
    );
}

export function ReportAndBlockButtons({ member }: { member: TargetMember }) {
    const { t } = useTranslation();
    const { reportMember, blockMember } = useMemberActions();
    return (
        <View style={styles.secondaryRow}>
            <Button
                variant="muted"
                isCompact
                icon="outlined-flag"
                label={t("discover.report")}
                onPress={() => reportMember(member)}
            />
            <Button
                variant="muted"
                isCompact
                icon="block"
                label={t("discover.block")}
                onPress={() => blockMember(member)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
    decision: { flexGrow: 1, paddingHorizontal: spacing.sm },
    secondaryRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
    },
});
