// Finds where a bundle uses something that a phone's JavaScript engine lacks.
import babel from "@babel/core";
import globals from "globals";
import { SourceMap } from "node:module";

const words = (text) => text.trim().split(/\s+/);

const FROM_HERMES = words("Intl TextEncoder atob btoa HermesInternal");
const FROM_REACT_NATIVE = words(`
  __d __r __DEV__ global window self navigator process console performance alert ErrorUtils
  nativeFabricUIManager nativePerformanceNow
  setTimeout clearTimeout setInterval clearInterval setImmediate clearImmediate queueMicrotask
  requestAnimationFrame cancelAnimationFrame requestIdleCallback cancelIdleCallback
  fetch Headers Request Response XMLHttpRequest FormData WebSocket Blob File FileReader AbortController AbortSignal`);
const FROM_EXPO = words(
  "URL URLSearchParams TextDecoder DOMException structuredClone ReadableStream WritableStream TransformStream",
);
const PRESENT = new Set([
  ...Object.keys(globals.es2021),
  ...FROM_HERMES,
  ...FROM_REACT_NATIVE,
  ...FROM_EXPO,
  "arguments",
]);
for (const name of words("Atomics SharedArrayBuffer FinalizationRegistry")) PRESENT.delete(name);

// Intl.PluralRules and Intl.Locale are missing too, but the app brings its own.
const MISSING_MEMBERS = words(`
  Object.groupBy Map.groupBy Array.fromAsync
  Intl.RelativeTimeFormat Intl.ListFormat Intl.DisplayNames Intl.Segmenter Intl.DurationFormat Intl.supportedValuesOf`);
const MISSING_METHODS = words("toSorted formatToParts");
const ITERATOR_HELPERS = words("map filter flatMap reduce forEach some every find take drop toArray");

const isIterator = (node) =>
  node.type === "CallExpression" &&
  !node.arguments.length &&
  words("keys values entries").includes(node.callee.property?.name);

function missingMemberOf({ object, property, computed }) {
  if (computed) return undefined;
  if (MISSING_METHODS.includes(property.name)) return property.name;
  if (isIterator(object) && ITERATOR_HELPERS.includes(property.name)) return `Iterator.${property.name}`;
  return MISSING_MEMBERS.find((name) => name === `${object.name}.${property.name}`);
}

/** Gives the `name` and source `file` of each use. A file that tests for a name with `typeof` may use it. */
export function findWhatHermesLacks(code, map) {
  const sourceMap = new SourceMap(map);
  const uses = [];
  const tested = new Set();
  const note = (name, { node, parent }) => {
    const file = sourceMap.findEntry(node.loc.start.line - 1, node.loc.start.column).originalSource ?? "";
    if (parent.operator === "typeof") tested.add(`${name} ${file}`);
    else uses.push({ name, file });
  };
  babel.traverse(babel.parseSync(code, { configFile: false, babelrc: false, sourceType: "script" }), {
    ReferencedIdentifier(path) {
      const { name } = path.node;
      if (!PRESENT.has(name) && !path.scope.getBinding(name)) note(name, path);
    },
    "MemberExpression|OptionalMemberExpression"(path) {
      const name = missingMemberOf(path.node);
      if (name) note(name, path);
    },
  });
  return uses.filter(({ name, file }) => !tested.has(`${name} ${file}`));
}
