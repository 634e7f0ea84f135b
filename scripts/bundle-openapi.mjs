// Joins backend/api/areas/*.yaml into backend/api/openapi.yaml.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { parse, stringify } from "yaml";

const apiDirectory = new URL("../backend/api/", import.meta.url);
const areasDirectory = new URL("areas/", apiDirectory);
const problemResponse = { $ref: "#/components/responses/Problem" };

function addEntries(target, entries = {}, fileName) {
    for (const [name, value] of Object.entries(entries)) {
        if (name in target) {
            throw new Error(`${fileName} redefines ${name}`);
        }
        target[name] = value;
    }
}

const paths = {};
const components = {};
for (const fileName of readdirSync(areasDirectory).sort()) {
    const area = parse(readFileSync(new URL(fileName, areasDirectory), "utf8"));
    addEntries(paths, area.paths, fileName);
    for (const [kind, entries] of Object.entries(area.components ?? {})) {
        addEntries((components[kind] ??= {}), entries, fileName);
    }
}
for (const operation of Object.values(paths).flatMap(Object.values)) {
    operation.responses.default = problemResponse;
}

const info = { title: "Isara API", version: "1.0.0" };
writeFileSync(
    new URL("openapi.yaml", apiDirectory),
    "# Code generated from areas/*.yaml by `npm run generate`. DO NOT EDIT.\n" +
        stringify(
            { openapi: "3.0.3", info, paths, components },
            { aliasDuplicateObjects: false, lineWidth: 120 },
        ),
);
