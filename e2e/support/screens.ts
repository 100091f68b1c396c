import { transformSync } from "esbuild";
import { readFileSync } from "node:fs";
import { runInNewContext } from "node:vm";
import { linkingFor } from "../../mobile/app/linking";

/** The table names its views only inside functions, so it runs here without them. */
function readRouteTable() {
  const { code } = transformSync(readFileSync("mobile/app/routes.ts", "utf8"), {
    loader: "ts",
    format: "cjs",
  });
  const module = {};
  runInNewContext(code, { module, require: () => ({}) });
  return module.exports.ROUTES;
}

export const PATHS = linkingFor(readRouteTable()).config.screens;

/** Each screen's name and address, with its parameters filled from `ops`. A new screen joins by itself. */
export function screensOf(ops) {
  const first = (kind) => ops.find((op) => op.kind === kind)?.id;
  const params = {
    ...{
      assetId: first("asset"),
      projectId: first("project"),
      jobId: first("activity"),
      activityId: first("activity"),
    },
    ...{
      pageId: ops.find((op) => op.kind === "attachment" && op.fields.place !== "album")?.id,
      itemId: first("attachment"),
      taskId: first("task"),
      noteId: first("note"),
    },
    ...{ renewal: "insurance", type: "car" },
  };
  const addresses = (screens, base) =>
    Object.entries(screens).flatMap(([name, route]) =>
      route.screens
        ? addresses(route.screens, route.path ? `${base}/${route.path}` : base)
        : [[name, `${base}/${route}`]],
    );
  return addresses(PATHS, "")
    .map(([name, path]) => [name, path.replace(/:(\w+)/g, (_, param) => params[param])])
    .filter(([, path]) => !path.includes("undefined"));
}
