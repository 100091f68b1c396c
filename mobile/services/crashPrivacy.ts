// A crash report says where the code failed and for which user id, and nothing else.
import type { Event } from "@bugsnag/expo";

export function keepOnlyTheFault(event: Event, userId: string | null): void {
  // A message can quote anything that the user typed, and so can a stack line that was parsed out of one.
  for (const error of event.errors) {
    error.errorMessage = "";
    error.stacktrace = error.stacktrace.filter(({ lineNumber }) => lineNumber !== undefined);
  }
  event.setUser(userId ?? undefined);
  event.device = {};
  event.request = {};
  event.context = undefined;
  event.breadcrumbs = [];
  for (const section of Object.keys((event as Event & { _metadata: object })._metadata))
    event.clearMetadata(section);
}
