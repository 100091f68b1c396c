import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**", "bench/**", "demo/**"];

// Imports run one way: a layer may import only those after it, and constants, utils and locales.
const LAYERS = ["app", "views", "components", "hooks", "data", "services", "utils", "constants"];
const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
});
const layersBefore = (layer) => ({
  regex: `^(\\.\\./)+(${LAYERS.slice(0, LAYERS.indexOf(layer)).join("|")}|server)/`,
  message: `Imports run one way: ${LAYERS.join(" > ")}.`,
});

const USE_A_HOOK = "Screens reach the database only through a named hook in hooks/.";
const THE_DATABASE = [
  { regex: "/data/database/|/useWorkspace$|/liveQuery$", message: USE_A_HOOK },
  { regex: "/data/(?!session$|sheets/loadSheetTools$)", allowTypeImports: true, message: USE_A_HOOK },
];

export default typescript.config(
  {
    ignores: [
      "dist",
      "**/dist",
      ".cache",
      "data",
      "test-results",
      "mobile/{android,ios,.expo}",
      "mobile/locales/**/*.js",
      "mobile/assets/icons/*.js",
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  { files: ["mobile/**/*.js", ...TESTS], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["mobile/**/*.{ts,tsx}"],
    ignores: TESTS,
    plugins: { "react-hooks": reactHooks },
    rules: {
      ...reactHooks.configs.recommended.rules,
      "no-restricted-syntax": [
        "error",
        ...["JSXExpressionContainer > Literal[value=type(string)]", "JSXText[value=/\\S|^ +$/]"].map(
          (text) => ({
            selector: `JSXElement[openingElement.name.name!="Text"] > ${text}`,
            message: "A browser allows text outside <Text>, but a phone does not.",
          }),
        ),
      ],
    },
  },
  forbid(["core/**"], {
    regex: "^(node:|react|expo|@lingui)|/(mobile|server)/",
    message: "Core does no I/O and knows neither the app nor the server.",
  }),
  forbid(["server/**"], {
    regex: "/mobile/",
    message: "The server shares code with the app only through core.",
  }),
  LAYERS.slice(1).map((layer) => forbid([`mobile/${layer}/**`], layersBefore(layer))),
  ["views", "components"].map((layer) =>
    forbid([`mobile/${layer}/**`], layersBefore(layer), ...THE_DATABASE),
  ),
  forbid(["mobile/data/database/**"], layersBefore("data"), {
    regex: "^\\.\\./\\w",
    message: "The rest of data/ is built on the database, which imports none of it.",
  }),
);
