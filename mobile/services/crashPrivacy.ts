// A crash report says where the code failed and for which user id, and nothing else.
import type { Event } from "@bugsnag/expo";

export function keepOnlyTheFault(event: Event, userId: string | null): void {
  // A message can quote anything that the user typed, and so can a stack line that was parsed out of one.
  for (const error of event.errors) {
    const { errorMessage, stacktrace } = error;
    error.errorMessage = "";
    error.stacktrace = stacktrace.filter(
      ({ lineNumber, file }) => lineNumber !== undefined && !errorMessage.includes(file),
    );
  }
  event.setUser(userId ?? undefined);
  event.device = {};
  event.request = {};
  event.context = undefined;
  event.breadcrumbs = [];
  for (const section of Object.keys((event as Event & { _metadata: object })._metadata))
    event.clearMetadata(section);
}
