module.exports = {
    rootDir: "../..",
    testMatch: ["<rootDir>/tests/bundles/*.test.ts"],
    transform: require("../browser/jest.config").transform,
    testTimeout: 900_000,
};
