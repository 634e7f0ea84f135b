const buildDevServer = require("../../support/buildDevServer");
const { previewDirectory } = require("../../support/paths");
const runExpo = require("../../support/runExpo");

module.exports = function buildPreview() {
    buildDevServer();
    // Set REUSE_PREVIEW=1 when only a test or the server has changed.
    if (!process.env.REUSE_PREVIEW) {
        runExpo([
            "export",
            "--platform=web",
            "--no-minify",
            "--output-dir",
            previewDirectory,
            "mobile/dev/browser",
        ]);
    }
};
