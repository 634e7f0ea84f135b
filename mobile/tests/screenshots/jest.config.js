module.exports = {
    ...require("../browser/jest.config"),
    testMatch: ["<rootDir>/tests/screenshots/*.screenshots.ts"],
    testTimeout: 900_000,
    globalTeardown: "<rootDir>/tests/screenshots/writeContactSheet.js",
};
