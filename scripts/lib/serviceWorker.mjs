// Bundles the service worker with the list of the files that it keeps.
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { inRoot } from "./run.mjs";

export async function writeServiceWorker(web, names) {
  const page = readFileSync(path.join(web, "index.html"));
  // All but the page have their content's hash in their name.
  const hashed = names.filter((name) => /^(_expo|assets)\/.*\.(js|css|wasm|ttf|png)$/.test(name));
  const files = [
    { url: "/index.html", revision: createHash("md5").update(page).digest("hex") },
    ...hashed.map((name) => ({ url: `/${name}`, revision: null })),
  ];
  const esbuild = await import("esbuild");
  await esbuild.build({
    entryPoints: [inRoot("mobile/serviceWorker.mjs")],
    outfile: path.join(web, "serviceWorker.js"),
    bundle: true,
    minify: true,
    define: { "self.APP_FILES": JSON.stringify(files) },
  });
}
