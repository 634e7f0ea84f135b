import { configure } from "@testing-library/react-native";
import { Platform } from "react-native";
import { installNetwork } from "./network";

jest.mock("@react-native-async-storage/async-storage", () =>
    jest.requireActual(
        "@react-native-async-storage/async-storage/jest/async-storage-mock",
    ),
);
jest.mock(
    "react-native-safe-area-context",
    () =>
        jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
    jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock("@gorhom/bottom-sheet", () => ({
    __esModule: true,
    ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));

// FlashList renders no row until it has measured a viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
    ...jest.requireActual(
        "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// The preset reports version 1000.0, for which React Navigation would use a deprecated API that it avoids on a phone.
Object.assign(Platform.constants.reactNativeVersion, {
    major: 0,
    minor: 86,
    patch: 0,
});

jest.requireActual("react-native-reanimated").setUpTests();
installNetwork();
configure({ asyncUtilTimeout: 20_000 });

// The app answers a real server on real timers, so it updates between a test's steps, outside act().
// Tests wait with findBy and waitFor instead; Testing Library still enables act for the events that it fires.
beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
