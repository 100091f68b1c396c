// Keeps one whole version of the browser build, so that it opens with no network. The API never passes through it.
// A newer version is fetched beside it, and takes over once every tab is closed or the only one is reloaded.
// So nothing is ever reloaded under its user, and no page loses the files of its own version.
/* global self */
import { addRoute, createHandlerBoundToURL, precache } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

const TAKE_OVER = "takeOver";

precache(self.APP_FILES);
const keptPage = createHandlerBoundToURL("/index.html");

const isReloadOfOnlyTab = async (request) =>
  request.cache === "no-cache" && (await self.clients.matchAll({ type: "window" })).length <= 1;

async function openPage(options) {
  const newer = self.registration.waiting;
  if (!newer || !(await isReloadOfOnlyTab(options.request))) return keptPage(options);
  // A browser counts a reloading tab as still open, so the newer worker would wait for ever.
  newer.postMessage(TAKE_OVER);
  return new Response("", { headers: { "Content-Type": "text/html", Refresh: "0" } });
}

registerRoute(new NavigationRoute(openPage, { denylist: [/^\/(api|_expo|assets)\//] }));
addRoute();
self.addEventListener("message", ({ data }) => data === TAKE_OVER && self.skipWaiting());
