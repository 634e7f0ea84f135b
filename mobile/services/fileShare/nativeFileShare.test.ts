import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { nativeFileShare } from "./nativeFileShare";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

const fileRetentionMs = 10 * 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("shares the latest contents as a JSON file", async () => {
    await nativeFileShare.shareJsonFile("isara.json", "{}");

    await nativeFileShare.shareJsonFile("isara.json", '{"name":"Ayşe"}');

    expect(shareAsync).toHaveBeenLastCalledWith(
        expect.stringMatching(/\/isara\.json$/),
        { mimeType: "application/json", UTI: "public.json" },
    );
    expect(await getSharedFile().text()).toBe('{"name":"Ayşe"}');
});

test("the file stays readable for 10 minutes after the sheet closes", async () => {
    await nativeFileShare.shareJsonFile("isara.json", "{}");
    jest.advanceTimersByTime(fileRetentionMs - 1);
    expect(getSharedFile().exists).toBe(true);

    jest.advanceTimersByTime(1);

    expect(getSharedFile().exists).toBe(false);
});

test("the file is deleted when the sheet fails to open", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error("no activity"));

    await expect(
        nativeFileShare.shareJsonFile("isara.json", "{}"),
    ).rejects.toThrow("no activity");

    jest.advanceTimersByTime(fileRetentionMs);
    expect(getSharedFile().exists).toBe(false);
});

test("a new file replaces one with another name", async () => {
    await nativeFileShare.shareJsonFile("first.json", "{}");
    const firstFile = getSharedFile();

    await nativeFileShare.shareJsonFile("second.json", "{}");

    expect(firstFile.exists).toBe(false);
});

test("the timer of an earlier file does not delete a later one", async () => {
    await nativeFileShare.shareJsonFile("isara.json", "{}");
    jest.advanceTimersByTime(fileRetentionMs - 1);

    await nativeFileShare.shareJsonFile("isara.json", "{}");

    jest.advanceTimersByTime(1);
    expect(getSharedFile().exists).toBe(true);
});

test("deletes the shared files, also when there are none", async () => {
    await nativeFileShare.shareJsonFile("isara.json", "{}");

    nativeFileShare.deleteSharedFiles();
    nativeFileShare.deleteSharedFiles();

    expect(getSharedFile().exists).toBe(false);
});
