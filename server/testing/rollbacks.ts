// Putting a running server's data back as it was, with no word to the server, as a plain pg_restore does.
import { chunksOf } from "@restoration/core/records/chunks";
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

/** Copies every table, and answers the function that rolls the database back to the copy. */
export async function takeSnapshot({ services: { db } }) {
  const names = (await db.introspection.getTables()).map(({ name }) => name);
  const tables = [];
  // Other rows refer to the users.
  for (const name of new Set(["users", ...names]))
    tables.push({ name, rows: await db.selectFrom(name).selectAll().execute() });
  return () =>
    db.transaction().execute(async (trx) => {
      for (const { name } of tables) await trx.deleteFrom(name).execute();
      for (const { name, rows } of tables) {
        for (const chunk of chunksOf(rows, 500)) await trx.insertInto(name).values(chunk).execute();
      }
    });
}

/** The same for the photos and papers on disk. */
export function takeFileSnapshot({ services: { files } }) {
  const copies = readdirSync(files.root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => path.join(parentPath, name))
    .map((file) => ({ file, bytes: readFileSync(file) }));
  return () => {
    for (const name of readdirSync(files.root)) rmSync(path.join(files.root, name), { recursive: true });
    for (const { file, bytes } of copies) {
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(file, bytes);
    }
  };
}
