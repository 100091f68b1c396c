// Looks a vehicle up with the US National Highway Traffic Safety Administration.
import type { Complaint, ComplaintsReply, Vehicle } from "@restoration/core/complaints/contract";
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

type Listed = z.infer<typeof listed>;
type Ask = <Row>(path: string, query: Record<string, string>, row: z.ZodType<Row>) => Promise<Row[]>;

/** All the calls of one look-up share its time. */
function sourceFor(baseUrl: string, year: number): Ask {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  return async (path, query, row) => {
    const response = await fetch(
      `${baseUrl}${path}?${new URLSearchParams({ ...query, modelYear: String(year) })}`,
      { signal },
    );
    const reply = z.object({ results: z.array(row) }).parse(await response.json());
    // The source answers "no match" with status 400 and an empty list.
    if (!response.ok && response.status !== 400) throw new Error(`The source answered ${response.status}.`);
    return reply.results;
  };
}

/** One spelling of each, in order. */
const distinctNames = (names: string[]): string[] =>
  [...new Map(names.map((name) => [fold(name), name])).values()].filter(fold).sort(compareText);

async function modelsOf(ask: Ask, makes: Listed[]): Promise<Listed[]> {
  const lists = await Promise.all(
    makes.map(({ make }) => ask("/products/vehicle/models", { make, issueType: "c" }, listed)),
  );
  return [...new Map(lists.flat().map((row) => [`${row.make}/${row.model}`, row])).values()];
}

function modelsLike(model: string, models: Listed[]): Listed[] {
  const sameOrLonger = models.filter((row) => startsAs(row.model, model));
  return sameOrLonger.length ? sameOrLonger : models.filter((row) => startsAs(model, row.model));
}

/** Newest first. One that is filed under several of the names is given once. */
async function complaintsUnder(ask: Ask, names: Listed[]): Promise<Complaint[]> {
  const hasSeveralModels = distinctNames(names.map(({ model }) => model)).length > 1;
  const lists = await Promise.all(
    names.map(async (name) => ({ ...name, rows: await ask("/complaints/complaintsByVehicle", name, filed) })),
  );
  const complaints = new Map<number, Complaint>();
  for (const { model, rows } of lists) {
    for (const row of rows) {
      const otherModels = complaints.get(row.odiNumber)?.models ?? [];
      complaints.set(row.odiNumber, {
        odiNumber: String(row.odiNumber),
        components: row.components ?? "",
        summary: row.summary ?? "",
        dateFiled: parseTypedDay(row.dateComplaintFiled ?? "", ["month", "day", "year"]),
        models: hasSeveralModels ? distinctNames([...otherModels, model]) : undefined,
      });
    }
  }
  return [...complaints.values()].sort((a, b) => compareText(b.dateFiled ?? "", a.dateFiled ?? ""));
}

export async function fetchComplaints(
  baseUrl: string,
  { make, model, year }: Vehicle,
): Promise<ComplaintsReply> {
  if (year < EARLIEST_YEAR) return { complaints: [] };
  const ask = sourceFor(baseUrl, year);
  // It knows a name only as it spells it, and has several spellings of some.
  const allMakes = await ask("/products/vehicle/makes", { issueType: "c" }, listed);
  const makes = allMakes.filter((row) => fold(row.make) === fold(make));
  const models = await modelsOf(ask, makes);
  const matches = modelsLike(model, models);
  if (matches.length) return { complaints: await complaintsUnder(ask, matches.slice(0, MOST_NAMES)) };

  const complaints = await complaintsUnder(ask, [{ make, model }]);
  const field = makes.length ? "model" : "make";
  const names = distinctNames((makes.length ? models : allMakes).map((row) => row[field]));
  if (complaints.length || !names.length) return { complaints };
  return { complaints, unrecognised: { field, names } };
}
