import { Icon } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { formatDate, formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import type { DatePickerProps } from "@/services/datePicker/DatePickerService";
import { useServices } from "@/services/ServicesContext";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";
import { useState } from "react";
import { View } from "react-native";

interface DateFieldProps extends Pick<
    DatePickerProps,
    "mode" | "minimumDate" | "maximumDate" | "isYearFirst"
> {
    label: string;
    value: Date | undefined;
    onChange: (value: Date) => void;
    /** Where the picker opens while the field is empty. Defaults to `minimumDate`. */
    initialPickerValue?: Date;
    hint?: string;
    error?: string;
}

/** Opens the platform's picker. Android's time dialog ignores the bounds, so a form must validate a "dateTime" value. */
export function DateField({
    label,
    value,
    onChange,
    initialPickerValue,
    hint,
    error,
    ...pickerProps
}: DateFieldProps) {
    const { t, locale } = useTranslation();
    const styles = useStyles();
    const { Picker } = useServices().datePicker;
    const [isOpen, setIsOpen] = useState(false);
    const formatValue =
        pickerProps.mode === "date" ? formatDate : formatDayAndTime;
    const valueText = value
        ? formatValue(value, locale)
        : t("account.chooseDate");
    const note = error ?? hint;
    useAnnouncement(error);

    function handleConfirm(pickedValue: Date) {
        setIsOpen(false);
        onChange(pickedValue);
    }

    return (
        <View style={styles.field}>
            <Text variant="labelStrong">{label}</Text>
            <Touchable
                label={`${label}, ${valueText}`}
                onPress={() => setIsOpen(true)}
                style={[styles.input, error !== undefined && styles.invalid]}
            >
                <Text color={value ? "text" : "textMuted"} style={styles.value}>
                    {valueText}
                </Text>
                <Icon name="calendar-today" size={20} color="primary" />
            </Touchable>
            {note !== undefined && (
                <Text
                    variant="caption"
                    color={error === undefined ? "textMuted" : "dangerText"}
                >
                    {note}
                </Text>
            )}
            {isOpen && (
                <Picker
                    {...pickerProps}
                    title={label}
                    initialValue={
                        value ?? initialPickerValue ?? pickerProps.minimumDate
                    }
                    onConfirm={handleConfirm}
                    onCancel={() => setIsOpen(false)}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    field: { gap: 6 },
    input: {
        minHeight: sizes.button,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: 14,
        paddingVertical: spacing.md,
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.dangerText },
    value: { flex: 1, fontSize: 16 },
}));
