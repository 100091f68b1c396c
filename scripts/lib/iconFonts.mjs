// Cuts the icon fonts down to the glyphs that the app names. Whole, they are 800 KB that every start must load.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { inRoot } from "./run.mjs";

const require = createRequire(import.meta.url);
const OUTPUT = "mobile/assets/icons";

const sourceFilesIn = (folder) =>
  readdirSync(inRoot(folder), { recursive: true })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => `${folder}/${name}`);

/** Any quoted word may be an icon's name. One that is not costs only a spare glyph. */
function quotedWordsIn(files) {
  const source = files.map((file) => readFileSync(inRoot(file), "utf8")).join("\n");
  return new Set(source.match(/(?<=")[a-z0-9-]+(?=")/g));
}

async function writeFont(name, { font, glyphMap, files }) {
  const words = quotedWordsIn(files);
  const used = Object.entries(require(glyphMap)).filter(([icon]) => words.has(icon));
  const glyphs = Object.fromEntries(used.map(([icon, code]) => [icon, String.fromCodePoint(code)]));
  const subsetFont = require("subset-font");
  const subset = await subsetFont(readFileSync(require.resolve(font)), Object.values(glyphs).join(""));
  writeFileSync(inRoot(OUTPUT, `${name}.ttf`), subset);
  return glyphs;
}

export async function writeIconFonts(sourceFolders) {
  const GLYPHS = await writeFont("Icons", {
    font: "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf",
    glyphMap: "@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json",
    files: sourceFolders.flatMap(sourceFilesIn),
  });
  const TYPE_GLYPHS = await writeFont("TypeIcons", {
    font: "@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf",
    glyphMap: "@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json",
    files: ["mobile/components/Icon.tsx"],
  });
  writeFileSync(inRoot(OUTPUT, "glyphs.js"), `module.exports = ${JSON.stringify({ GLYPHS, TYPE_GLYPHS })};`);
}
