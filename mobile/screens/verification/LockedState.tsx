import { Button } from "@/components/Button/Button";
import { StateView } from "@/components/StateView/StateView";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { selectMe } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { useNavigation } from "@react-navigation/native";
import { IdCardIllustration } from "./IdCardIllustration";

/** The page content of a tab that is locked after the trial. */
export function LockedState() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isPending = useAppSelector(
        (state) => selectMe(state)?.idStatus === "pending",
    );
    return (
        <StateView
            illustration={
                <IdCardIllustration
                    badgeIcon={isPending ? "hourglass-top" : "lock"}
                />
            }
            title={t("account.trial.lockedTitle")}
            message={t(
                isPending
                    ? "account.trial.lockedPendingMessage"
                    : "account.trial.lockedMessage",
            )}
        >
            <Button
                label={t(
                    isPending
                        ? "account.trial.seeStatus"
                        : "account.trial.verify",
                )}
                onPress={() => navigation.navigate("Verification")}
            />
            <Text variant="caption" color="textMuted" isCentered>
                {t("account.trial.safetyStaysOpen")}
            </Text>
        </StateView>
    );
}
