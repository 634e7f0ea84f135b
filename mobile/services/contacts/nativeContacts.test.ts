import { Contact, requestPermissionsAsync } from "expo-contacts";
import { nativeContacts } from "./nativeContacts";

jest.mock("expo-contacts", () => ({
    Contact: { getAllDetails: jest.fn() },
    ContactField: { FULL_NAME: "fullName", PHONES: "phones" },
    requestPermissionsAsync: jest.fn(),
}));

test("lists one entry per number, and skips contacts without one", async () => {
    jest.mocked(Contact.getAllDetails).mockResolvedValue([
        {
            id: "1",
            fullName: "Anna",
            phones: [{ number: "0151 1" }, {}, { number: "089 2" }],
        },
        { id: "2", fullName: "Deniz", phones: [] },
        { id: "3", fullName: null, phones: [{ number: "0170 3" }] },
    ]);

    expect(await nativeContacts.listNumbers()).toEqual([
        { id: "1:0", name: "Anna", phone: "0151 1" },
        { id: "1:2", name: "Anna", phone: "089 2" },
        { id: "3:0", name: "", phone: "0170 3" },
    ]);
});

test("reports 'never ask again' as blocked", async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({
        granted: false,
        canAskAgain: false,
    });

    expect(await nativeContacts.requestPermission()).toBe("blocked");
});
