import { Button } from "@/components/Button/Button";
import { Sheet } from "@/components/Sheet/Sheet";
import { TextField } from "@/components/TextField/TextField";
import { useTranslation } from "@/localization/useTranslation";
import type {
    DatePickerProps,
    DatePickerService,
} from "@/services/datePicker/DatePickerService";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useState } from "react";

const patterns = { date: "yyyy-MM-dd", dateTime: "yyyy-MM-dd HH:mm" };
const labels = { date: "YYYY-MM-DD", dateTime: "YYYY-MM-DD HH:MM" };

function TypedDatePicker({
    title,
    mode,
    initialValue,
    minimumDate,
    maximumDate,
    onConfirm,
    onCancel,
}: DatePickerProps) {
    const { t } = useTranslation();
    const [text, setText] = useState(format(initialValue, patterns[mode]));
    const value = parse(text.trim(), patterns[mode], initialValue);
    const isInRange = value >= minimumDate && value <= (maximumDate ?? value);
    return (
        <Sheet title={title} onClose={onCancel}>
            <TextField
                label={labels[mode]}
                value={text}
                onChangeText={setText}
            />
            <Button
                label={t("common.done")}
                isDisabled={!isInRange}
                onPress={() => onConfirm(value)}
            />
        </Sheet>
    );
}

/** A sheet in which the date is typed. */
export class FakeDatePicker implements DatePickerService {
    readonly Picker = TypedDatePicker;
}
