// Shown when the phone's database cannot be opened.
import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { resumeSession } from "../../data/session";
import { DatabaseInUseError, NewerDatabaseError } from "../../services/database/sqlDriver";
import { TroubleScreen } from "./TroubleScreen";

function causeOf(error: unknown): string {
  if (error instanceof DatabaseInUseError)
    return t`Restoration Tracker is open in another tab. Close that one to use it here.`;
  if (error instanceof NewerDatabaseError)
    return t`Your records were saved by a newer version. Update the app to open them.`;
  const cause = String(error);
  return t`Your records could not be opened. Check that this phone has free storage. (${cause})`;
}

export const UnopenedView = ({ error }: { error: unknown }): ReactElement => (
  <TroubleScreen message={causeOf(error)} action={t`Try again`} onPress={resumeSession} />
);
