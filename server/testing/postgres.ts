import { randomUUID } from "node:crypto";
import pg from "pg";

/** A new, empty database on the server that TEST_DATABASE_URL names, if it names one. */
export async function freshPostgresUrl() {
  if (!process.env.TEST_DATABASE_URL) return undefined;
  const url = new URL(process.env.TEST_DATABASE_URL);
  const admin = new pg.Client(url.href);
  url.pathname = `test_${randomUUID().replaceAll("-", "")}`;
  await admin.connect();
  await admin.query(`create database ${url.pathname.slice(1)}`);
  await admin.end();
  return url.href;
}
