import { Button } from "@/components/Button/Button";
import { Sheet } from "@/components/Sheet/Sheet";
import { useTranslation } from "@/localization/useTranslation";
import { usePaletteName } from "@/theme";
import DateTimePicker, {
    DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import type { DatePickerProps, DatePickerService } from "./DatePickerService";

function IosPicker({
    title,
    mode,
    initialValue,
    minimumDate,
    maximumDate,
    onConfirm,
    onCancel,
}: DatePickerProps) {
    const { t, locale } = useTranslation();
    const palette = usePaletteName();
    const [value, setValue] = useState(initialValue);
    return (
        <Sheet title={title} onClose={onCancel} isContentDraggable={false}>
            <DateTimePicker
                display="spinner"
                mode={mode === "date" ? "date" : "datetime"}
                value={value}
                minimumDate={minimumDate}
                maximumDate={maximumDate}
                locale={locale === "de" ? "de-DE" : "en-GB"}
                themeVariant={palette === "light" ? "light" : "dark"}
                onValueChange={(_event, date) => setValue(date)}
                style={styles.wheels}
            />
            <Button label={t("common.done")} onPress={() => onConfirm(value)} />
        </Sheet>
    );
}

/** Android has no combined dialog, so the time dialog follows the date dialog. */
function AndroidPicker({
    mode,
    initialValue,
    minimumDate,
    maximumDate,
    isYearFirst,
    onConfirm,
    onCancel,
}: DatePickerProps) {
    const openTimeDialog = (date: Date) =>
        DateTimePickerAndroid.open({
            mode: "time",
            is24Hour: true,
            value: date,
            onValueChange: (_event, dateTime) => onConfirm(dateTime),
            onDismiss: onCancel,
            onError: onCancel,
        });
    const openDateDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode: "date",
            value: initialValue,
            minimumDate,
            maximumDate,
            startOnYearSelection: isYearFirst,
            onValueChange: (_event, date) =>
                mode === "date" ? onConfirm(date) : openTimeDialog(date),
            onDismiss: onCancel,
            onError: onCancel,
        }),
    );
    useEffect(() => openDateDialog(), []);
    return null;
}

export const nativeDatePicker: DatePickerService = {
    Picker: Platform.OS === "android" ? AndroidPicker : IosPicker,
};

const styles = StyleSheet.create({ wheels: { alignSelf: "center" } });
