// The built server in a process of its own, as users run it.
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { codeIn } from "./codeIn";

const CLI = path.join(__dirname, "../../dist/cli.mjs");
export const scratchFolder = () => mkdtempSync(path.join(tmpdir(), "tracker-"));

export const runCommand = (args, env) =>
  new Promise((ended) =>
    execFile(process.execPath, [CLI, ...args], { env }, (error, stdout, stderr) =>
      ended({ code: error?.code ?? 0, output: stdout + stderr }),
    ),
  );

const clockShiftedBy = (ms) =>
  `--import=data:text/javascript,const { now } = Date; Date.now = () => now() + ${ms};`;

/** `wrapper` is a command that ends by running the rest of its arguments. `startsAt` sets the server's clock. */
export async function startServerProcess(
  env = {},
  { args = ["serve", "--local"], wrapper = [], startsAt = "", cli = CLI } = {},
) {
  const dataDir = env.DATA_DIR ?? scratchFolder();
  const skew = startsAt ? Date.parse(startsAt) - Date.now() : 0;
  const clock = skew ? [clockShiftedBy(skew)] : [];
  const [command, ...rest] = [...wrapper, process.execPath, ...clock, cli, ...args];
  const child = spawn(command, rest, {
    env: { PATH: process.env.PATH, PORT: "0", DATA_DIR: dataDir, ...env },
  });
  const exited = once(child, "exit");
  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    const listen = (chunk) => {
      output += chunk;
      const ready = /Ready at (\S+)/.exec(output);
      if (ready) resolve(ready[1]);
    };
    child.stdout.on("data", listen);
    child.stderr.on("data", listen);
    exited.then(() => reject(new Error(output)));
  });
  const mailsTo = (email) => output.split("\nMail to ").filter((mail) => mail.startsWith(`${email}:`));

  return {
    url,
    dataDir,
    pid: child.pid,
    now: () => Date.now() + skew,
    output: () => output,
    mailsTo,
    /** The code in the newest mail, once more than `seen` have been printed. */
    async codeFor(email, seen = 0) {
      for (let waits = 0; waits < 500 && mailsTo(email).length <= seen; waits++)
        await new Promise((next) => setTimeout(next, 20));
      return codeIn(mailsTo(email).at(-1));
    },
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      const [code] = await exited;
      if (!env.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
      return code;
    },
  };
}
