const { execFileSync } = require("node:child_process");
const { repositoryDirectory } = require("./paths");

/** Runs the Expo CLI and returns its standard output. */
module.exports = function runExpo(args, environment = {}) {
    return execFileSync("npx", ["expo", ...args], {
        cwd: repositoryDirectory,
        env: {
            ...process.env,
            NODE_ENV: "production",
            EXPO_OFFLINE: "1",
            EXPO_NO_TELEMETRY: "1",
            ...environment,
        },
        encoding: "utf8",
        maxBuffer: 64 * 1024 * 1024,
    });
};
