import { run } from "./lib/run.mjs";
import { installPackages } from "./lib/setUp.mjs";

await installPackages();
run("tsx", ["scripts/printImport.ts", ...process.argv.slice(2)]);
