// A throwaway PostgreSQL on loopback, from Debian's packages.
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

const VERSIONS = "/usr/lib/postgresql";

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await new Promise((closed) => probe.close(closed));
  return port;
}

/** Its URL, or undefined where PostgreSQL is not installed. It is stopped and removed when this process ends. */
export async function startPostgres() {
  const programs = (existsSync(VERSIONS) ? readdirSync(VERSIONS) : [])
    .map((version) => path.join(VERSIONS, version, "bin"))
    .find((folder) => existsSync(path.join(folder, "initdb")));
  if (!programs) return undefined;
  const home = mkdtempSync(path.join(tmpdir(), "tracker-postgres-"));
  const data = path.join(home, "data");
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid() === 0 ? ["runuser", "-u", "postgres", "--"] : [];
  if (asUser.length) chmodSync(home, 0o777);
  const run = (program, ...args) => {
    const [command, ...rest] = [...asUser, path.join(programs, program), "-D", data, ...args];
    execFileSync(command, rest, { cwd: home, stdio: ["ignore", "ignore", "inherit"] });
  };
  const port = await freePort();
  run("initdb", "-A", "trust", "-U", "tracker", "-E", "UTF8", "--no-locale", "--no-sync");
  run(
    "pg_ctl",
    "-w",
    "-l",
    path.join(home, "log"),
    "-o",
    `-h 127.0.0.1 -p ${port} -k ${home} -N 300`,
    "start",
  );
  process.on("exit", () => {
    run("pg_ctl", "-m", "immediate", "stop");
    rmSync(home, { recursive: true, force: true });
  });
  return `postgres://tracker@127.0.0.1:${port}/postgres`;
}
