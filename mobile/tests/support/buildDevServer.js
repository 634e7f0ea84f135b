const { execFileSync } = require("node:child_process");
const { devServerPath, repositoryDirectory } = require("./paths");

/** Compiles before any test starts, so that no test timeout includes the build. */
module.exports = function buildDevServer() {
    execFileSync(
        "go",
        ["-C", "backend", "build", "-o", devServerPath, "./dev"],
        { cwd: repositoryDirectory, stdio: "inherit" },
    );
};
