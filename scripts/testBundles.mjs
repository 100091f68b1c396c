// Builds the iOS and Android bundles, which catches imports that only a browser accepts, and looks through them for
// what Hermes lacks. Node and Chromium have all of it, so no other test would notice.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { findWhatHermesLacks } from "./lib/hermes.mjs";
import { inRoot, run } from "./lib/run.mjs";
import { generateAppFiles, installPackages } from "./lib/setUp.mjs";

const OUTPUT = inRoot(".cache/bundles");
const read = (file) => readFileSync(`${OUTPUT}/${file}`, "utf8");

// Each was read in its library. It is for browsers or Node only, for a function that the app does not call, or guarded.
const HARMLESS_USES = {
  // Its small build leaves out the functions for other formats than xlsx.
  "@e965/xlsx":
    `XLSBRecordEnum WK_ crypto_CreatePasswordVerifier_Method1 rtf_to_workbook set_readable sheet_to_rtf
    parse_wb_bin parse_ws_bin parse_cs_bin parse_sty_bin parse_sst_bin parse_comments_bin parse_cc_bin parse_cc_xml
    parse_xlmeta_bin parse_xlml parse_DataSpaceVersionInfo parse_DataSpaceMap parse_DataSpaceDefinition parse_Primary
    parse_EncryptionInfo write_ws_bin write_comments_bin write_sst_bin write_wb_bin write_sty_bin write_xlmeta_bin
    write_numbers_iwa write_xlscfb write_xlml write_biff_buf`.split(/\s+/),
  "@formatjs/ecma402-abstract": ["Intl.ListFormat"],
  "@react-navigation/native": ["REACT_NAVIGATION_DEVTOOLS"],
  chardet: ["Buffer"],
  expo: ["Worker"],
  "expo-asset": ["Image"],
  fflate: ["Worker", "postMessage"],
  papaparse: ["FileReaderSync"],
  "react-hook-form": ["HTMLElement", "HTMLFormElement"],
  "react-native-mmkv": ["FinalizationRegistry"],
  "react-native-reanimated": [
    "HTMLElement",
    "MutationObserver",
    "document",
    "getComputedStyle",
    "jest",
    "location",
  ],
};
const packageOf = (file) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(file)?.[1];
const isHarmless = ({ name, file }) =>
  HARMLESS_USES[packageOf(file)]?.includes(name) || file.endsWith("polyfill:external-require");

const SAMPLE =
  "crypto.randomUUID(); [].toSorted(); Object.groupBy(); new Map().keys().map(); typeof Worker && Worker";
assert.deepEqual(
  findWhatHermesLacks(SAMPLE, { version: 3, sources: [], mappings: "" }).map(({ name }) => name),
  ["crypto", "toSorted", "Object.groupBy", "Iterator.map"],
);

const platforms = ["--platform", "ios", "--platform", "android"];
await installPackages();
await generateAppFiles();
run(
  "expo",
  ["export", ...platforms, "--no-bytecode", "--no-minify", "--source-maps", "--output-dir", OUTPUT],
  {
    cwd: "mobile",
    env: { API_URL: "https://example.com" },
  },
);

for (const [platform, { bundle }] of Object.entries(JSON.parse(read("metadata.json")).fileMetadata)) {
  const uses = findWhatHermesLacks(read(bundle), JSON.parse(read(`${bundle}.map`)))
    .filter((use) => !isHarmless(use))
    .map(({ name, file }) => `${name} in ${file}`);
  assert(!uses.length, `Hermes lacks what the ${platform} bundle uses:\n${[...new Set(uses)].join("\n")}`);
}
console.log("The iOS and Android bundles use nothing that Hermes is known to lack.");
