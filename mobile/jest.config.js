const transformedPackages = [
    "(jest-)?react-native",
    "@react-native",
    "@react-navigation",
    "expo",
    "@expo",
    "@gorhom",
    "@shopify/flash-list",
    "@reduxjs",
    "immer",
    "react-redux",
    "react-error-boundary",
    "standard-navigation",
    "make-plural",
];

const createProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: "<rootDir>/tests/support/environment.js",
    globalSetup: "<rootDir>/tests/support/buildDevServer.js",
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    testMatch: ["**/*.test.ts?(x)"],
    testPathIgnorePatterns: [
        "/node_modules/",
        "<rootDir>/tests/(browser|bundles)/",
    ],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transformIgnorePatterns: [
        `/node_modules/(?!(${transformedPackages.join("|")}))`,
        "/node_modules/react-native-reanimated/plugin/",
    ],
});

module.exports = {
    projects: [createProject("ios"), createProject("android")],
    testTimeout: 90_000,
    maxWorkers: "75%",
    workerIdleMemoryLimit: "1500MB",
};
