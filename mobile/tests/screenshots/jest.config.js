module.exports = {
    ...require("../browser/jest.config"),
    testMatch: ["<rootDir>/tests/screenshots/*.screenshots.ts"],
    globalTeardown: "<rootDir>/tests/screenshots/writeContactSheet.js",
};
