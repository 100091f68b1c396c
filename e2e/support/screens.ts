import { LINKING } from "../../mobile/app/linking";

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
      paperId: first("attachment"),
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
  return addresses(LINKING.config.screens, "")
    .map(([name, path]) => [name, path.replace(/:(\w+)/g, (_, param) => params[param])])
    .filter(([, path]) => !path.includes("undefined"));
}
