// Looks a vehicle up with the US National Highway Traffic Safety Administration.
import type { Complaint, Vehicle } from "@restoration/core/complaints/contract";
import { parseTypedDay } from "@restoration/core/dates/typedDay";
import { compareText, fold } from "@restoration/core/text/fold";
import * as z from "zod";

const EARLIEST_YEAR = 1949;
// A popular model takes 7 seconds, and a phone waits for 30.
const TIMEOUT_MS = 15_000;
const MOST_NAMES = 8;

const listed = z.object({ make: z.string(), model: z.string().default("") });
const filed = z.object({
  odiNumber: z.number(),
  components: z.string().nullish(),
  summary: z.string().nullish(),
  dateComplaintFiled: z.string().nullish(),
});

/** Whether `name` is `start`, or `start` and more words: "F-150 SUPER CREW" for "f150". */
const startsAs = (name: string, start: string): boolean =>
  name.split(/\s+/).some((_, index, words) => fold(words.slice(0, index + 1).join("")) === fold(start));

export async function fetchComplaints(baseUrl: string, { make, model, year }: Vehicle): Promise<Complaint[]> {
  if (year < EARLIEST_YEAR) return [];
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  async function results<Row>(
    path: string,
    query: Record<string, string>,
    row: z.ZodType<Row>,
  ): Promise<Row[]> {
    const response = await fetch(
      `${baseUrl}${path}?${new URLSearchParams({ ...query, modelYear: String(year) })}`,
      { signal },
    );
    const reply = z.object({ results: z.array(row) }).parse(await response.json());
    // The source answers "no match" with status 400 and an empty list.
    if (!response.ok && response.status !== 400) throw new Error(`The source answered ${response.status}.`);
    return reply.results;
  }

  // It knows a name only as it spells it, and has several spellings of some.
  const makes = (await results("/products/vehicle/makes", { issueType: "c" }, listed)).filter(
    (row) => fold(row.make) === fold(make),
  );
  const lists = await Promise.all(
    makes.map((row) => results("/products/vehicle/models", { make: row.make, issueType: "c" }, listed)),
  );
  const models = [...new Map(lists.flat().map((row) => [`${row.make}/${row.model}`, row])).values()];
  const matches = [
    models.filter((row) => startsAs(row.model, model)),
    models.filter((row) => startsAs(model, row.model)),
    [{ make, model }],
  ].find(({ length }) => length);

  const found = await Promise.all(
    (matches ?? [])
      .slice(0, MOST_NAMES)
      .map((names) => results("/complaints/complaintsByVehicle", names, filed)),
  );
  return [...new Map(found.flat().map((row) => [row.odiNumber, row])).values()]
    .map((row) => ({
      odiNumber: String(row.odiNumber),
      components: row.components ?? "",
      summary: row.summary ?? "",
      dateFiled: parseTypedDay(row.dateComplaintFiled ?? "", ["month", "day", "year"]),
    }))
    .sort((a, b) => compareText(b.dateFiled ?? "", a.dateFiled ?? ""));
}
