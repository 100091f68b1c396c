import { run } from "./lib/run.mjs";
import { install } from "./lib/setUp.mjs";

await install();
run("tsx", ["scripts/printImport.ts", ...process.argv.slice(2)]);
