// Runs the project's tools. Nothing here may import a package, since it also runs before they are installed.
import { spawnSync } from "node:child_process";
import path from "node:path";
import { fileURLToPath } from "node:url";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const inRoot = (...parts) => path.join(ROOT, ...parts);

const ENV = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  PATH: `${inRoot("node_modules", ".bin")}${path.delimiter}${process.env.PATH}`,
};

/** Answers whether the command succeeded. Its output goes to standard error if `isAside`, leaving ours clean. */
export function tryRun(command, args, { cwd = ".", env = {}, isAside = false, isSilent = false } = {}) {
  const { status } = spawnSync(command, args, {
    cwd: inRoot(cwd),
    env: { ...process.env, ...ENV, ...env },
    stdio: isSilent ? "ignore" : ["inherit", isAside ? 2 : "inherit", "inherit"],
    // On Windows, npm and its tools are batch files.
    shell: process.platform === "win32" && command !== process.execPath,
  });
  return status === 0;
}

export function run(command, args, options) {
  if (tryRun(command, args, options)) return;
  console.error(`Failed: ${command} ${args.join(" ")}`);
  process.exit(1);
}
