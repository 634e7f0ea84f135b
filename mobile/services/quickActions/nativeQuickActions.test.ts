import { addListener, setItems } from "expo-quick-actions";
import { nativeQuickActions } from "./nativeQuickActions";

jest.mock("expo-quick-actions", () => ({
    initial: { id: "emergency" },
    setItems: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
}));

test("registers one action with the given title", () => {
    nativeQuickActions.setEmergencyAction("Notfall");

    expect(setItems).toHaveBeenCalledWith([
        expect.objectContaining({ title: "Notfall" }),
    ]);
});

test("reports the action that launched the app, and later ones", () => {
    const listener = jest.fn();

    nativeQuickActions.subscribe(listener);
    jest.mocked(addListener).mock.lastCall[0]({ id: "emergency" });

    expect(listener).toHaveBeenCalledTimes(2);
});
