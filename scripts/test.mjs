import { run } from "./lib/run.mjs";
import { setUp } from "./lib/setUp.mjs";

await setUp();
run("prettier", ["--check", "--log-level", "warn", "."]);
run("eslint", ["--max-warnings", "0", "."]);
run("knip", ["--no-progress", "--no-config-hints"]);
for (const project of ["core", "server", "mobile"]) run("tsc", ["-p", project]);
run("vitest", ["run"]);
run("jest", [], { cwd: "mobile" });
run("playwright", ["test"]);
