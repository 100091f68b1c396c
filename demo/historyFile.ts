// Sixty years of one car's history, with its papers and photos. Every name and number in it is made up.
import { addDays } from "../core/dates/day";
import { newId, usd } from "../core/testing/builders";
import { opOf, projectOps } from "../core/testing/projects";
import { drawing, drawnPage } from "./drawings";

const AGED = "#f1e6cb";

// Each is its date, title, workshop, mileage, cost and the pages of its invoice.
const WORK = [
  ["1968-04-02", "First service", "Sample Motors", 3100, 18, 1],
  ["1974-09", "New clutch", "Sample Motors", 41_900, 146, 1],
  ["1986", "Brakes overhauled", "Sample Garage", 63_400, 410, 0],
  ["1999-03-15", "Recommissioned after storage", "Sample Garage", 70_250, 2340, 2],
  ["2008-06-20", "Radiator recored", "Sample Radiators", 74_800, 620, 1],
  ["2019-05-22", "Engine rebuild", "Sample Engines", 78_020, 9400, 3],
  ["2023-04-11", "Four new tires", "Sample Garage", 79_900, 880, 1],
];

// Each is its date, title, kind and number of pages.
const LOOSE_PAPERS = [
  ["1967", "Build sheet", "certificate", 1],
  ["1967-06-09", "Bill of sale", "invoice", 1],
  ["1967-08", "Letter from the works", "letter", 2],
  ["2023-04-02", "Inspection report", "report", 2],
  ["2023-08", "Letter from the club", "letter", 1],
  ["2021-06", "Judging sheet", "certificate", 1],
  ["2021-03", "Wiring diagram", "manual", 1],
  ["2021-10", "Club magazine feature", "article", 2],
];

const OWNERS = [
  { date: "1967-06-09", event: "bought", title: "New, from Sample Motors", owner: "Sample first owner" },
  { date: "1981", event: "bought", title: "Privately", owner: "Sample second owner" },
  {
    date: "1998",
    event: "bought",
    title: "Estate auction",
    owner: "Sample present owner",
    amount: usd(14_000),
  },
];

/** `chore` is the car's monthly job. Answers the ops, and each file with a promise of its bytes. */
export function historyFileOf(car, chore, authorId, today) {
  const files = [];
  const attach = (parent, fields, bytes) => {
    files.push([opOf("attachment", parent, { mediaType: "image/jpeg", authorId, ...fields }), bytes]);
  };
  const addPaper = (fields, pages) => {
    const paperId = newId();
    for (let sortOrder = 0; sortOrder < pages; sortOrder++) {
      const page = drawnPage(
        sortOrder ? `Page ${sortOrder + 1}` : fields.title,
        fields.date < "1990" ? AGED : undefined,
      );
      attach(car, { place: "filed", isPublic: true, paperId, sortOrder, ...fields }, page);
    }
  };
  const addPhoto = (parent, category, caption, takenAt, picture) =>
    attach(parent, { place: "album", category, caption, takenAt, width: 1200, height: 800 }, picture);

  const work = WORK.map(([date, title, by, value, cost, pages]) => {
    const fields = { type: "service", date, title, by, amount: usd(cost), readings: [{ value, unit: "mi" }] };
    const entry = opOf("entry", car, fields);
    addPaper({ date, title, paperType: "invoice", entryId: entry.id }, pages);
    return entry;
  });
  for (const [date, title, paperType, pages] of LOOSE_PAPERS) addPaper({ date, title, paperType }, pages);
  addPaper({ date: "1998", title: "Certificate of title", paperType: "title", isPublic: false }, 1);
  for (const name of ["scan-1.jpg", "scan-2.jpg"])
    attach(car, { place: "unfiled", name }, drawnPage("Receipt", AGED));

  const ticks = Array.from({ length: 14 }, (_, turn) =>
    opOf("entry", car, {
      type: "service",
      title: chore.fields.title,
      activityIds: [chore.id],
      date: addDays(today, -12 - 30 * turn),
    }),
  );
  const dates = { startDate: "2018-11-05", endDate: "2020-04-18" };
  const [project] = projectOps(car.id, { name: "Body and paint", status: "done", ...dates }, []);
  const hours = Array.from({ length: 40 }, (_, week) =>
    opOf("timeEntry", project, { authorId, minutes: 465, date: addDays(dates.startDate, 7 * week) }),
  );
  addPhoto(project, "before", "As found", "2018-11-05T10:00:00", drawing("car", "#9b6a45", "#d9d4c7"));
  addPhoto(
    project,
    "after",
    "Back in its first color",
    "2020-04-18T16:00:00",
    drawing("car", "#1f5c45", "#e6dfd0"),
  );
  addPhoto(
    car,
    "final",
    "At the county concours",
    "2026-07-12T11:00:00",
    drawing("car", "#1f5c45", "#f3ddc0"),
  );
  addPhoto(car, "final", "On the coast road", "2026-09-03T18:00:00", drawing("car", "#1f5c45", "#dcd8ea"));

  const facts = [
    { label: "Engine number", value: "SAMPLE-289-1107", isPublic: true },
    { label: "Paint code", value: "Y, dark moss green", isPublic: true },
    { label: "Spare key", value: "Behind the bench vice" },
  ].map((fields, sortOrder) => opOf("fact", car, { ...fields, sortOrder }));
  const owners = OWNERS.map((fields) => opOf("entry", car, { type: "history", ...fields }));
  return { ops: [...facts, ...owners, ...work, ...ticks, project, ...hours], files };
}
