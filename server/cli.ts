// The command line.
import path from "node:path";
import { parseArgs } from "node:util";
import { backUp } from "./backup/backUp";
import { restore } from "./backup/restore";
import { serve } from "./serve";
import { OperatorError, readSettings } from "./settings";

const USAGE = `Usage: restoration-tracker serve [--local]
       restoration-tracker backup FOLDER
       restoration-tracker restore FOLDER`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ allowPositionals: true, strict: false });
  const { local, help, ...unknown } = values;
  if (help) return console.log(USAGE);
  const [command, folder, ...extra] = positionals;
  if (Object.keys(unknown).length || extra.length) throw new OperatorError(USAGE);
  const settings = readSettings(process.env, local === true);
  if (command === "serve" && !folder) return serve(settings);
  if (!folder || (command !== "backup" && command !== "restore")) throw new OperatorError(USAGE);
  if (settings.DATABASE_URL) {
    throw new OperatorError(
      `DATABASE_URL: ${command} is for the embedded database. Use PostgreSQL's own tools.`,
    );
  }

  if (command === "restore") {
    const takenAt = await restore(path.resolve(folder), settings.DATA_DIR);
    return console.log(
      `Restored the backup of ${takenAt}. Everyone signs in again, and their phones then send their later changes.`,
    );
  }
  const { copied, missing } = await backUp(settings.DATA_DIR, path.resolve(folder));
  console.log(`Backed up the database and ${copied} files to ${folder}.`);
  if (missing.length)
    throw new OperatorError(
      `The data folder lacks these files, so the backup does too:\n${missing.join("\n")}`,
    );
}

main().catch((error: unknown) => {
  const isFileFault = error instanceof Error && "syscall" in error;
  console.error(error instanceof OperatorError || isFileFault ? error.message : error);
  process.exit(1);
});
