const fs = require("node:fs");
const path = require("node:path");
const { repositoryDirectory } = require("../support/paths");

/** Writes screenshots/index.html, with one row per state and one image per variant. */
module.exports = function writeContactSheet() {
    const outputDirectory = path.join(repositoryDirectory, "screenshots");
    fs.mkdirSync(outputDirectory, { recursive: true });
    const imagesByState = {};
    for (const fileName of fs
        .readdirSync(outputDirectory)
        .filter((name) => name.endsWith(".png"))) {
        (imagesByState[fileName.split(".")[0]] ??= []).push(
            `<img loading="lazy" height="520" src="${fileName}" alt="${fileName}">`,
        );
    }
    const rows = Object.entries(imagesByState).map(
        ([state, images]) => `<h2>${state}</h2>${images.join(" ")}`,
    );
    fs.writeFileSync(
        path.join(outputDirectory, "index.html"),
        `<!doctype html><title>Isara screens</title><body style="background:#dde6e6;font-family:sans-serif">${rows.join("\n")}`,
    );
};
