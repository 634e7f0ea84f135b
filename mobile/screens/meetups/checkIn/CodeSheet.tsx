import { getErrorMessage, isConnectionError } from "@/api/errors";
import { Button } from "@/components/Button/Button";
import { Sheet, SheetTextInput } from "@/components/Sheet/Sheet";
import { TextField } from "@/components/TextField/TextField";
import { useTranslation } from "@/localization/useTranslation";
import { fontFamilies } from "@/theme";
import { useState } from "react";
import { StyleSheet } from "react-native";
import type { CheckInFlow } from "./useCheckIn";

const codeLength = 6;

/** Takes the digits that the venue displays below its QR code. */
export function CodeSheet({
    flow,
    onClose,
}: {
    flow: CheckInFlow;
    onClose: () => void;
}) {
    const { t } = useTranslation();
    return (
        <Sheet title={t("meetups.checkIn.typeCode")} onClose={onClose}>
            <CodeForm flow={flow} />
        </Sheet>
    );
}

/** Holds the digits inside the sheet's portal, which would otherwise pass them to the input one commit late. */
function CodeForm({ flow }: { flow: CheckInFlow }) {
    const { t } = useTranslation();
    const [digits, setDigits] = useState("");
    const { error } = flow;
    const errorMessage = isConnectionError(error)
        ? t("meetups.checkIn.offline")
        : getErrorMessage(error, t);
    return (
        <>
            <TextField
                InputComponent={SheetTextInput}
                label={t("meetups.checkIn.codeLabel")}
                hint={t("meetups.checkIn.codeHint")}
                error={error ? errorMessage : undefined}
                value={digits}
                onChangeText={(text) =>
                    setDigits(text.replace(/\D/g, "").slice(0, codeLength))
                }
                keyboardType="number-pad"
                autoComplete="off"
                maxFontSizeMultiplier={1.3}
                style={styles.input}
            />
            <Button
                label={t("meetups.checkIn.submitCode")}
                isDisabled={digits.length < codeLength}
                isLoading={flow.isSubmitting}
                onPress={() => flow.submitCode(digits)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    input: {
        fontFamily: fontFamilies.semiBold,
        fontSize: 26,
        letterSpacing: 8,
        textAlign: "center",
    },
});
