import type { ComponentType } from "react";

export interface DatePickerProps {
    title: string;
    mode: "date" | "dateTime";
    initialValue: Date;
    /** Required, because Android otherwise blocks years before 1970. */
    minimumDate: Date;
    maximumDate?: Date;
    /** Opens on the year instead of a month's calendar. */
    isYearFirst?: boolean;
    onConfirm: (value: Date) => void;
    onCancel: () => void;
}

export interface DatePickerService {
    /** The platform's picker, open while it is mounted. Both callbacks must unmount it. */
    Picker: ComponentType<DatePickerProps>;
}
