// Installs the package into an empty folder, from a tarball or from the given source, and sees it serve.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { inRoot } from "./lib/run.mjs";

const folder = mkdtempSync(path.join(tmpdir(), "tracker-package-"));
process.on("exit", () => rmSync(folder, { recursive: true, force: true }));
// An operator's shell does not have this project's own npm settings.
const env = { ...process.env, npm_config_ignore_scripts: undefined, JOBS: "max" };
const npm = (cwd, ...args) =>
  execFileSync("npm", [...args, "--loglevel=error"], { cwd, env, stdio: "inherit" });

function pack() {
  npm(inRoot(), "pack", "--ignore-scripts=false", "--pack-destination", folder);
  return path.join(folder, readdirSync(folder)[0]);
}

const source = process.argv[2] ?? pack();
writeFileSync(path.join(folder, "package.json"), "{}");
npm(folder, "install", "--no-audit", "--no-fund", source);
for (const name of ["expo", "react", "typescript", "vitest"])
  assert(!existsSync(path.join(folder, "node_modules", name)), name);

const server = spawn(path.join(folder, "node_modules/.bin/restoration-tracker"), ["serve", "--local"], {
  cwd: folder,
  env: { PATH: process.env.PATH, PORT: "0" },
  stdio: ["ignore", "pipe", "inherit"],
});
try {
  const [line] = await once(createInterface(server.stdout), "line");
  const url = line.replace("Ready at ", "");
  assert.deepEqual(await (await fetch(`${url}/api/health`)).json(), { status: "ok" });
  const [, script] = /src="([^"]+index-[^"]+)"/.exec(await (await fetch(url)).text());
  assert((await fetch(url + script)).ok);
  console.log("The installed package serves the API and the app.");
} finally {
  server.kill();
}
