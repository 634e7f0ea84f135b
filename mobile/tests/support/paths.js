const path = require("node:path");

const repositoryDirectory = path.resolve(__dirname, "../../..");
const buildDirectory = path.join(
    repositoryDirectory,
    "node_modules/.cache/isara",
);
const devServerPath = path.join(buildDirectory, "dev-server");
const previewDirectory = path.join(buildDirectory, "preview");

module.exports = {
    repositoryDirectory,
    buildDirectory,
    devServerPath,
    previewDirectory,
};
