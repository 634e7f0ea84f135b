const path = require("node:path");

const repositoryDirectory = path.resolve(__dirname, "../../..");
const buildDirectory = path.join(
    repositoryDirectory,
    "node_modules/.cache/isara",
);

module.exports = {
    repositoryDirectory,
    buildDirectory,
    devServerPath: path.join(buildDirectory, "dev-server"),
    previewDirectory: path.join(buildDirectory, "preview"),
};
