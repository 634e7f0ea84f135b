module.exports = {
    rootDir: "../..",
    testMatch: ["<rootDir>/tests/browser/**/*.test.ts"],
    globalSetup: "<rootDir>/tests/browser/support/buildPreview.js",
    transform: {
        "\\.[jt]s$": [
            "babel-jest",
            { caller: { name: "metro", platform: "web", isServer: true } },
        ],
    },
    testTimeout: 240_000,
    maxWorkers: "50%",
};
