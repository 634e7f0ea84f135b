import { Image } from "expo-image";
import { launchImageLibraryAsync } from "expo-image-picker";
import { nativePhotos } from "./nativePhotos";

const mockFileUris = new Set<string>();
const mockResize = jest.fn();
const mockSave = jest.fn();
const mockRender = jest.fn();

jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

jest.mock("expo-image-manipulator", () => ({
    SaveFormat: { JPEG: "jpeg" },
    ImageManipulator: {
        manipulate: () => ({
            renderAsync: mockRender,
            resize: mockResize,
            release: jest.fn(),
        }),
    },
}));

jest.mock("expo-file-system", () => {
    class Entry {
        uri: string;
        constructor(...parts: (string | Entry)[]) {
            this.uri = parts
                .map((part) => (typeof part === "string" ? part : part.uri))
                .join("/");
        }
        get name() {
            return this.uri.split("/").pop();
        }
        get exists() {
            return mockFileUris.has(this.uri);
        }
        create = jest.fn();
        delete = () => mockFileUris.delete(this.uri);
        move = async (directory: Entry) =>
            mockFileUris.add(`${directory.uri}/${this.name}`);
    }
    return { File: Entry, Directory: Entry, Paths: { document: "documents" } };
});

function preparePicker(uris: string[], size = { width: 800, height: 1000 }) {
    uris.forEach((uri) => mockFileUris.add(uri));
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({
        canceled: false,
        assets: uris.map((uri) => ({ uri, width: 0, height: 0 })),
    });
    mockRender.mockResolvedValue({
        ...size,
        saveAsync: mockSave,
        release: jest.fn(),
    });
}

beforeEach(() => {
    mockFileUris.clear();
    mockResize.mockReset().mockReturnThis();
    mockSave
        .mockReset()
        .mockResolvedValue({ uri: "file:///cache/converted.jpg" });
});

test("a HEIC photo is replaced by a JPEG in the documents directory", async () => {
    preparePicker(["file:///cache/original.heic"]);

    expect(await nativePhotos.pickPhotos(6)).toEqual({
        fileNames: ["converted.jpg"],
        unreadableCount: 0,
    });
    expect(mockSave).toHaveBeenCalledWith(
        expect.objectContaining({ format: "jpeg" }),
    );
    expect([...mockFileUris]).toEqual([
        "documents/photo-uploads/converted.jpg",
    ]);
});

test.each([
    [{ width: 6000, height: 8000 }, [[{ height: 1600 }]]],
    [{ width: 8000, height: 6000 }, [[{ width: 1600 }]]],
    [{ width: 1600, height: 900 }, []],
])("a photo of %j is shrunk only past 1600 px", async (size, expectedCalls) => {
    preparePicker(["file:///cache/original.jpg"], size);

    await nativePhotos.pickPhotos(6);

    expect(mockResize.mock.calls).toEqual(expectedCalls);
});

test("an unreadable photo does not discard the others", async () => {
    preparePicker(["file:///cache/damaged.jpg", "file:///cache/original.jpg"]);
    mockRender.mockRejectedValueOnce(new Error("cannot decode"));

    expect(await nativePhotos.pickPhotos(6)).toEqual({
        fileNames: ["converted.jpg"],
        unreadableCount: 1,
    });
});

test("cancelling the picker returns no photo", async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({
        canceled: true,
        assets: null,
    });

    expect(await nativePhotos.pickPhotos(6)).toEqual({
        fileNames: [],
        unreadableCount: 0,
    });
});

test("an original that the picker did not copy is not deleted", async () => {
    preparePicker(["content://documents/original"]);

    await nativePhotos.pickPhotos(6);

    expect(mockFileUris).toContain("content://documents/original");
});

test("the image cache is cleared on disk", async () => {
    await nativePhotos.clearImageCache();

    expect(Image.clearDiskCache).toHaveBeenCalled();
});
