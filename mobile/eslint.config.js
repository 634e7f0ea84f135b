const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

module.exports = defineConfig([
    { ignores: ["api/generated.ts", "**/dist", "**/.expo"] },
    expoConfig,
    {
        files: ["**/*.ts", "**/*.tsx"],
        rules: {
            "@typescript-eslint/no-explicit-any": "error",
            "@typescript-eslint/no-empty-object-type": [
                "error",
                { allowInterfaces: "with-single-extends" },
            ],
        },
    },
    {
        ignores: ["dev/**", "tests/**", "**/*.test.*"],
        rules: {
            "no-restricted-globals": ["error", "__DEV__"],
            "no-restricted-imports": [
                "error",
                {
                    paths: [
                        "@expo/vector-icons",
                        "date-fns",
                        "date-fns/locale",
                    ].map((name) => ({
                        name,
                        message:
                            "Import the single module, which keeps the bundle small.",
                    })),
                    patterns: [
                        {
                            group: ["**/dev/**", "**/tests/**"],
                            message:
                                "Production code must not import dev/ or tests/.",
                        },
                    ],
                },
            ],
        },
    },
    {
        files: ["tests/**", "**/*.test.*", "*.config.js"],
        languageOptions: { globals: { ...globals.jest, ...globals.node } },
        rules: {
            "no-restricted-syntax": [
                "error",
                {
                    selector:
                        "CallExpression[callee.name='waitFor'] MemberExpression[property.name='toBeNull']",
                    message:
                        "Use not.toBeOnTheScreen(): a failing toBeNull() prints the element's React tree, which blocks the app for seconds.",
                },
            ],
        },
    },
]);
