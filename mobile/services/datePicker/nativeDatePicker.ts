import type { DatePickerService } from "./DatePickerService";

export const nativeDatePicker: DatePickerService = {};
