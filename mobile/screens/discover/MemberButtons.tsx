import { Button } from "@/components/Button/Button";
import { useMemberActions } from "@/hooks/useMemberActions";
import { useTranslation } from "@/localization/useTranslation";
import type { TargetMember } from "@/store/moderationSlice";
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";
import type { Decision } from "./useDecisions";

interface DecisionButtonsProps {
    onDecide: (decision: Decision) => void;
    /** Locks Like, which then calls this instead. */
    onVerify?: () => void;
}

export function DecisionButtons({ onDecide, onVerify }: DecisionButtonsProps) {
    const { t } = useTranslation();
    return (
        <View style={styles.row}>
            <Button
                variant="secondary"
                icon="close"
                label={t("discover.pass")}
                style={styles.decision}
                onPress={() => onDecide("pass")}
            />
            <Button
                variant={onVerify ? "tonal" : "primary"}
                icon={onVerify ? "lock" : "favorite"}
                label={t("discover.like")}
                accessibilityLabel={t(
                    onVerify ? "discover.verifyToLike" : "discover.like",
                )}
                style={styles.decision}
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
    row: { flexDirection: "row", gap: spacing.md },
    decision: { flex: 1, paddingHorizontal: spacing.sm },
    secondaryRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
    },
});
