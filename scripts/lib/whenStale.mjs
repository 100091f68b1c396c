import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { inRoot } from "./run.mjs";

const NOT_SOURCE = /^(node_modules|dist|android|ios|testing|\..*)$|\.test\.tsx?$/;

function addTo(hash, file) {
  if (!statSync(file).isDirectory())
    return hash.update(path.relative(inRoot(), file)).update(readFileSync(file));
  for (const name of readdirSync(file).sort()) if (!NOT_SOURCE.test(name)) addTo(hash, path.join(file, name));
}

/** Runs `make` unless `output` exists and was made from these very inputs, by this version of Node. */
export async function whenStale(name, inputs, output, make) {
  const hash = createHash("sha256").update(process.versions.modules);
  for (const input of inputs) addTo(hash, inRoot(input));
  const digest = hash.digest("hex");
  const stamp = inRoot(".cache", name);
  if (existsSync(inRoot(output)) && existsSync(stamp) && readFileSync(stamp, "utf8") === digest) return;
  rmSync(stamp, { force: true });
  await make();
  mkdirSync(path.dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}
