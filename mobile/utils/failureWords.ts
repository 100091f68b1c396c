// What to tell the user when something they asked for has failed.
import { t } from "@lingui/core/macro";
import type { FieldProblem } from "@restoration/core/records/problem";
import { ACCOUNT_SCOPE } from "@restoration/core/sync/contract";
import { fieldLabel } from "./fieldWords";
import { problemWords } from "./problemWords";

export const fieldProblemWords = (problem: FieldProblem): string =>
  `${fieldLabel(problem.field)}: ${problemWords(problem)}`;

/** For the codes of the server and of the phone's own services. */
function codeWords(code: string): string | undefined {
  const words: Record<string, string> = {
    unreachable: t`The server cannot be reached. Check your connection and try again.`,
    server_down: t`The server is not working just now. Your work is safe on this phone.`,
    too_large: t`The server does not take anything so large. Ask whoever runs it.`,
    wrong_password: t`The e-mail or the password is not right.`,
    email_taken: t`There is already an account with this e-mail. Sign in instead.`,
    email_in_use: t`Another account has this e-mail.`,
    wrong_code: t`That code is not right.`,
    code_expired: t`That code has expired. Ask for a new one.`,
    resend_too_soon: t`Wait 30 seconds between codes.`,
    too_many_tries: t`Too many tries. Wait a while and try again.`,
    signed_out: t`Sign in again.`,
    mail_unavailable: t`The server cannot send mail just now. Try again shortly.`,
    address_refused: t`The mail server refused that address. Check its spelling, or use another.`,
    disk_full: t`The server's disk is full. Ask whoever runs it to make room. Your work is safe on this phone.`,
    storage_limit: t`Your account's storage is full. Delete photos or papers, empty Recently deleted, or upgrade from Free. New files are safe on this phone.`,
    database_unavailable: t`The server cannot reach its database. Your work is safe on this phone.`,
    server_error: t`Something went wrong on the server. Try again shortly.`,
    app_outdated: t`Update this app to sync again. Your work is safe on this phone.`,
    server_outdated: t`The server needs an update before this app can sync. Your work is safe on this phone.`,
    complaints_unavailable: t`The source, NHTSA, did not answer.`,
    simulated_purchase: t`This server takes no simulated purchases.`,
    store_unavailable: t`The store cannot confirm the purchase just now. Try Restore purchases later.`,
    purchase_unknown: t`The store knows no such purchase. Nothing has changed.`,
    purchase_pending: t`The purchase is waiting for approval. Your plan changes once it is paid.`,
    purchase_taken: t`That purchase belongs to another account. Nothing has changed.`,
    second_trial: t`This account has had its free trial. Cancel this one in the store, or use Restore purchases once it is paid.`,
    file_too_large: t`That file is larger than 25 MB.`,
    too_many_pixels: t`That photo has more than 50 million pixels.`,
    unsupported_file: t`That file is not a photo or a PDF, whatever its name says.`,
    damaged_file: t`That file is damaged or was cut short.`,
    photo_limit: t`An album holds at most 500 photos.`,
    changed_meanwhile: t`Another phone has just changed it, so it was kept. Look at it again.`,
    own_email: t`That is your own address.`,
    no_project: t`The server does not have this project. Look under Settings, Not saved.`,
    sheet_too_large: t`That file is larger than 10 MB. Split it, and import each part.`,
    too_many_rows: t`That sheet has more than 20,000 rows. Split it, and import each part.`,
    too_many_columns: t`That sheet has more than 1,000 columns. Remove some, and try again.`,
    not_a_sheet: t`That file is not CSV, TSV or xlsx. Save it as one of those.`,
    no_rows: t`That file has no rows below a header.`,
    zip_damaged: t`That file is damaged, was cut short, has a password, or is not a zip. Nothing was changed. Copy or download it again.`,
    zip_foreign: t`That zip is not an export or a pack from Restoration Tracker. Nothing was changed.`,
    zip_newer: t`That zip was made by a newer version of the app. Nothing was changed. Update this app, and try again.`,
    zip_too_large: t`That zip holds a file that is too large to be from this app. Nothing was changed.`,
    zip_incomplete: t`That zip lacks some of its photos or papers. Nothing was changed. If the export came in parts, choose them all together.`,
    zip_several: t`Those are different exports. Nothing was changed. Import one at a time.`,
    zip_no_room: t`This phone has no room to unpack that zip. Nothing was changed. Free some space, and try again.`,
    project_paused: t`The server was restored, and a shared project waits for its owner's phone to sync.`,
    initial_sync_pending: t`This phone has not fetched all your records yet. Connect, and try again.`,
    not_uploaded: t`This file has not been uploaded yet from the phone that added it.`,
  };
  return words[code];
}

export function uploadFaultWords({ fault, scope }: { fault: string | null; scope: string }): string {
  if (fault === "storage_limit" && scope !== ACCOUNT_SCOPE)
    return t`The project owner's storage is full. Ask them to make room. Your photos are safe on this phone.`;
  return codeWords(fault ?? "") ?? t`The server did not take the file. It is safe on this phone.`;
}

export function failureWords(error: unknown): string {
  const { code, problem, message } = (error ?? {}) as {
    code?: string;
    problem?: FieldProblem;
    message?: string;
  };
  if (problem) return fieldProblemWords(problem);
  const cause = message ?? String(error);
  return (
    codeWords(code ?? "") ??
    t`That did not work, and nothing was changed. The phone's storage may be full. (${cause})`
  );
}
