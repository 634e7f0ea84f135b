import { watchPositionAsync } from "expo-location";
import { nativeLocation } from "./nativeLocation";

jest.mock("expo-location", () => ({
    Accuracy: {},
    watchPositionAsync: jest.fn(async () => null),
}));

test("the watch reports fixes without movement and shows no dialog", () => {
    nativeLocation.watchPosition(jest.fn());

    expect(watchPositionAsync.mock.lastCall[0]).toMatchObject({
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
    });
});
