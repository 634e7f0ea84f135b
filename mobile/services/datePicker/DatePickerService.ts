export type DatePickerService = object;
