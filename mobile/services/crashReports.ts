// Unhandled errors go to Bugsnag, if the build has a key for it.
import Bugsnag from "@bugsnag/expo";
import Constants from "expo-constants";
import { keepOnlyTheFault } from "./crashPrivacy";

let userId: string | null = null;

export function startCrashReports(): void {
  const settings = Constants.expoConfig?.extra?.bugsnag as { apiKey?: string } | undefined;
  if (!settings?.apiKey) return;
  Bugsnag.start({
    ...settings,
    apiKey: settings.apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    logger: null,
    onError: (event) => keepOnlyTheFault(event, userId),
  });
}

export function tagReports(id: string | null): void {
  userId = id;
}

export function reportError(error: unknown): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : new Error());
  else console.error(error);
}
