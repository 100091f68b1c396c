import { run } from "./lib/run.mjs";
import { setUp } from "./lib/setUp.mjs";

await setUp();
run("tsx", ["demo/serve.ts"]);
