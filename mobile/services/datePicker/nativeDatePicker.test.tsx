import DateTimePicker, {
    DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { nativeDatePicker } from "./nativeDatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: jest.fn(),
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@/components/Sheet/Sheet", () => ({
    Sheet: ({ children }) => children,
}));
jest.mock("@/localization/useTranslation", () => ({
    useTranslation: () => ({ t: (key) => key, locale: "de" }),
}));

const minimumDate = new Date(1907, 0, 1);
const pickedDay = new Date(1965, 3, 3);
const pickedTime = new Date(1965, 3, 3, 19, 30);

const getLibraryProps = () =>
    jest.mocked(
        Platform.OS === "android" ? DateTimePickerAndroid.open : DateTimePicker,
    ).mock.lastCall[0];

/** Opens the picker and confirms the values in turn. Returns the onConfirm mock. */
function pickValues(mode, values) {
    const onConfirm = jest.fn();
    render(
        <nativeDatePicker.Picker
            title="Date"
            mode={mode}
            initialValue={new Date()}
            minimumDate={minimumDate}
            onConfirm={onConfirm}
            onCancel={jest.fn()}
        />,
    );
    values.forEach((value) =>
        act(() => getLibraryProps().onValueChange({}, value)),
    );
    if (Platform.OS === "ios") {
        fireEvent.press(screen.getByRole("button", { name: "common.done" }));
    }
    return onConfirm;
}

test("passes a minimum date before 1970 to the library", () => {
    pickValues("date", []);

    expect(getLibraryProps()).toMatchObject({ mode: "date", minimumDate });
});

test("confirms the picked date", () => {
    expect(pickValues("date", [pickedDay]).mock.calls).toEqual([[pickedDay]]);
});

test("confirms a date with time once, after both are picked", () => {
    expect(pickValues("dateTime", [pickedDay, pickedTime]).mock.calls).toEqual([
        [pickedTime],
    ]);
});
