import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { nativeFileShare } from "./nativeFileShare";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

test("shares the latest contents as a JSON file", async () => {
    await nativeFileShare.shareJsonFile("isara.json", "{}");

    await nativeFileShare.shareJsonFile("isara.json", '{"name":"Ayşe"}');

    expect(shareAsync).toHaveBeenLastCalledWith(
        expect.stringMatching(/\/isara\.json$/),
        { mimeType: "application/json", UTI: "public.json" },
    );
    expect(await getSharedFile().text()).toBe('{"name":"Ayşe"}');
});

test("deletes the shared files, also when there are none", async () => {
    await nativeFileShare.shareJsonFile("isara.json", "{}");

    nativeFileShare.deleteSharedFiles();
    nativeFileShare.deleteSharedFiles();

    expect(getSharedFile().exists).toBe(false);
});
