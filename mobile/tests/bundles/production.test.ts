import fs from "node:fs";
import path from "node:path";
import { buildDirectory } from "../support/paths";
import runExpo from "../support/runExpo";

const environment = {
    API_URL: "https://api.isara.test",
    GOOGLE_MAPS_IOS_KEY: "key",
    GOOGLE_MAPS_ANDROID_KEY: "key",
};
const outputDirectory = path.join(buildDirectory, "production");

describe("production bundles", () => {
    let fileMetadata;
    const getSize = (relativePath) =>
        fs.statSync(path.join(outputDirectory, relativePath)).size;

    beforeAll(() => {
        runExpo(
            [
                "export",
                "--platform=ios",
                "--platform=android",
                "--source-maps=external",
                "--output-dir",
                outputDirectory,
                "mobile",
            ],
            environment,
        );
        ({ fileMetadata } = JSON.parse(
            fs.readFileSync(
                path.join(outputDirectory, "metadata.json"),
                "utf8",
            ),
        ));
    });

    describe.each(["ios", "android"])("%s", (platform) => {
        test("holds nothing from dev/ or tests/", () => {
            const { sources } = JSON.parse(
                fs.readFileSync(
                    path.join(
                        outputDirectory,
                        `${fileMetadata[platform].bundle}.map`,
                    ),
                    "utf8",
                ),
            );
            const appSources = sources.filter(
                (source) => !source.includes("node_modules"),
            );

            expect(appSources).toContainEqual(
                expect.stringMatching(/App\.tsx$/),
            );
            expect(
                appSources.filter((source) =>
                    /\/(dev|tests)\/|\.test\./.test(source),
                ),
            ).toEqual([]);
        });

        test("is Hermes bytecode of at most 7 MB", () => {
            expect(fileMetadata[platform].bundle).toMatch(/\.hbc$/);
            expect(getSize(fileMetadata[platform].bundle)).toBeLessThanOrEqual(
                7_000_000,
            );
        });

        test("has at most 2.5 MB of assets", () => {
            const assetBytes = fileMetadata[platform].assets.reduce(
                (sum, asset) => sum + getSize(asset.path),
                0,
            );

            expect(assetBytes).toBeLessThanOrEqual(2_500_000);
        });
    });
});

describe("native manifests", () => {
    let manifests;

    beforeAll(() => {
        manifests = JSON.parse(
            runExpo(
                ["config", "mobile", "--type", "introspect", "--json"],
                environment,
            ),
        )._internal.modResults;
    });

    test("Android requests only the permissions in use", () => {
        const permissions = manifests.android.manifest.manifest[
            "uses-permission"
        ]
            .filter(({ $ }) => $["tools:node"] !== "remove")
            .map(({ $ }) =>
                $["android:name"].replace("android.permission.", ""),
            );

        expect(permissions.sort()).toEqual([
            "ACCESS_COARSE_LOCATION",
            "ACCESS_FINE_LOCATION",
            "CAMERA",
            "INTERNET",
            "READ_CONTACTS",
            "RECORD_AUDIO",
            "SCHEDULE_EXACT_ALARM",
            "VIBRATE",
        ]);
    });

    test("iOS describes only the permissions in use", () => {
        const permissions = Object.keys(manifests.ios.infoPlist).flatMap(
            (key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? [],
        );

        // expo-dev-client adds LocalNetwork, and strips it from release builds.
        expect(permissions.sort()).toEqual([
            "Camera",
            "Contacts",
            "LocalNetwork",
            "LocationWhenInUse",
            "Microphone",
            "PhotoLibrary",
            "SpeechRecognition",
        ]);
    });
});
