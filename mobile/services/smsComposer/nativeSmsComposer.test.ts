import { sendSMSAsync } from "expo-sms";
import { nativeSmsComposer } from "./nativeSmsComposer";

jest.mock("expo-sms", () => ({ sendSMSAsync: jest.fn() }));

test("opens one draft for all numbers", async () => {
    await nativeSmsComposer.openDraft(["+491", "+492"], "Help");

    expect(sendSMSAsync).toHaveBeenCalledWith(["+491", "+492"], "Help");
});

test("rejects on a device without an SMS app", async () => {
    jest.mocked(sendSMSAsync).mockRejectedValue(new Error("unavailable"));

    await expect(nativeSmsComposer.openDraft([], "Help")).rejects.toThrow();
});
