import { setUp } from "./lib/setUp.mjs";

await setUp();
