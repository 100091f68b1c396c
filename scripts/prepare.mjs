// Builds what the package holds, for `npm pack` and for an install from git.
import { build, installPackages } from "./lib/setUp.mjs";

await installPackages();
await build();
