// Runs the server in local mode, with the browser build of the app.
import { pathToFileURL } from "node:url";
import { inRoot } from "./lib/run.mjs";
import { setUp } from "./lib/setUp.mjs";

await setUp();
process.argv.splice(2, 0, "serve", "--local");
await import(pathToFileURL(inRoot("dist/cli.mjs")).href);
