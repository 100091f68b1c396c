// Records that are valid, but that no form would have written: they come from sheets, API clients and other zones.
import { IN_ACCOUNT } from "../../core/records/ops";
import { assetOps } from "../../core/testing/builders";
import { opOf, projectOps } from "../../core/testing/projects";

const DAY_AHEAD = "2027-01-07";
const LINES = "  First line\r\n\r\nSecond line\r\n";
const moneyIn = (currency, hundredths = 123_456) => ({ hundredths, currency });
const eachOf = (kind, parent, list) => list.map((fields) => opOf(kind, parent, fields));

function awkwardAsset(authorId) {
  const [asset] = assetOps({
    ...{ name: " Roadster ", make: "Ford ", model: " T", vin: " 875001", titleNo: "00481920\t", year: 1886 },
    ...{ history: LINES, awards: LINES, archiveNotes: LINES, insurerContact: "Ann\r\nBrown" },
    ...{ agreedValue: moneyIn("GBP"), premium: moneyIn("JPY"), laidUpUntil: "2027-04-01" },
    ...{ insuranceExpiry: "2028-02-29", insuranceLead: 0 },
    ...{ registrationExpiry: "2024-03-31", registrationNotRenewed: "2024-03-31" },
  });
  const due = (date, reason) => ({ date, reason, on: "2026-12-01" });
  const meter = opOf("meter", asset, { name: " Trip ", unit: "km", serialNo: "007\t" });
  const activities = eachOf("activity", asset, [
    {
      title: " Postponed ",
      schedule: { kind: "yearly", on: "10-15" },
      setDue: due("2027-02-01", "postponed"),
    },
    { title: "Leap day", schedule: { kind: "yearly", on: "02-29" }, setDue: due("2027-02-28", "chosen") },
    {
      ...{ title: "Paused", pausesInLayUp: true, notifyDaysBefore: 0 },
      ...{ schedule: { kind: "days", every: 30 }, setDue: due("2026-12-31", "estimated") },
    },
    {
      title: "By meter",
      schedule: { kind: "meter", meter: 100.125, meterId: meter.id, meterUnit: "mi" },
      setDue: due("2027-02-01", "postponed"),
    },
    { title: "Skipped", schedule: { kind: "monthEnd", every: 12 }, setDue: due("2028-12-31", "skipped") },
    {
      title: "Done",
      schedule: { kind: "days", every: 365, meter: 3000.125 },
      setDue: due("2027-12-01", "proposed"),
    },
    { title: "Closed", schedule: { kind: "once" }, setDue: due("2026-12-20", "chosen") },
  ]);
  const activityIds = activities.slice(-2).map(({ id }) => id);
  const entries = eachOf("entry", asset, [
    {
      type: "service",
      date: "2026-12-15",
      title: " Oil ",
      by: "Joe ",
      note: LINES,
      privateNote: LINES,
      readings: [
        { meterId: meter.id, value: 3.125, unit: "mi", replaced: { oldValue: 900.125, newValue: 0 } },
        { value: 81_200.125 },
      ],
      activityIds,
    },
    { type: "service", date: "1998-05", title: "Respray", amount: moneyIn("EUR", 0) },
    { type: "reading", date: DAY_AHEAD, readings: [{ value: 1300.004 }] },
    { type: "valuation", date: null, amount: moneyIn("CHF") },
    { type: "valuation", date: "2019", amount: moneyIn("EUR"), by: " Appraiser" },
    { type: "renewal", date: "2026-03-01", renewal: "insurance", renewedUntil: "2028-02-29" },
    { type: "condition", date: "2020-01-01", condition: 2 },
    { type: "award", date: "1965", title: "Pebble Beach ", awardClass: " A", result: "First\n" },
    { type: "history", date: "1886", event: null },
    { type: "note", date: DAY_AHEAD, note: LINES },
  ]);
  const fact = opOf("fact", asset, { label: "Engine no. ", value: LINES, sortOrder: 7 });
  const certificate = opOf("certificate", asset, {
    name: " MOT ",
    number: "007 ",
    expiry: "2028-02-29",
    termMonths: 1,
  });
  const photo = opOf("attachment", asset, {
    place: "album",
    mediaType: "image/jpeg",
    authorId,
    caption: LINES,
  });
  const papers = eachOf(
    "attachment",
    asset,
    [
      { place: "entry", holderId: entries[0].id },
      { place: "policy" },
      { place: "filed", title: " Bill ", date: "1998", entryId: entries[1].id },
      { place: "filed", date: DAY_AHEAD, paperType: "letter", isPublic: true },
    ].map((fields) => ({ mediaType: "image/jpeg", authorId, ...fields })),
  );
  return [asset, meter, ...activities, ...entries, fact, certificate, photo, ...papers];
}

function awkwardProject(assetId, authorId, vendorId) {
  const fields = { name: " Rebuild", currency: "EUR", startDate: DAY_AHEAD, endDate: DAY_AHEAD };
  const [project, unbudgeted] = projectOps(assetId, fields, ["Paint"]);
  const component = opOf("component", project, { name: "Engine ", budgeted: 100_001, sortOrder: 0.5 });
  const task = opOf("task", project, {
    title: " Lift the head ",
    assigneeId: authorId,
    dueDate: "2020-02-29",
  });
  const part = opOf("part", project, { name: "Piston ", vendorId, componentId: component.id, qty: 1000 });
  const invoice = opOf("invoice", project, { vendorId, number: " 007 ", date: DAY_AHEAD, tax: 1 });
  const lines = eachOf("invoiceLine", project, [
    { invoiceId: invoice.id, componentId: component.id, partId: part.id, amount: 19_999, sortOrder: 5 },
    { invoiceId: invoice.id, componentId: unbudgeted.id, sortOrder: 5 },
    { invoiceId: invoice.id, componentId: component.id, amount: 4950, sortOrder: 9.5 },
  ]);
  const time = opOf("timeEntry", project, { authorId, date: DAY_AHEAD, minutes: 1439, note: LINES });
  const note = opOf("note", project, { authorId, date: DAY_AHEAD, body: LINES });
  return [project, unbudgeted, component, task, part, invoice, ...lines, time, note];
}

export function awkwardRecords(authorId) {
  const asset = awkwardAsset(authorId);
  // Two phones can each add a vendor of one name.
  const vendors = eachOf("vendor", IN_ACCOUNT, [{ name: "Moss" }, { name: "Moss ", contactNote: LINES }]);
  const listItems = eachOf("listItem", IN_ACCOUNT, [
    { assetType: "car", title: " Wax ", schedule: { kind: "yearly", on: "02-29", meter: 1000.125 } },
    { assetType: "car", title: "Oil", schedule: { kind: "days", every: 21 }, standardKey: "oil" },
  ]);
  return [
    ...asset,
    ...assetOps({ name: "Unrated and undated" }, { valuation: { amount: moneyIn("GBP"), date: null } }),
    ...assetOps({ name: "Valued in Auckland" }, { valuation: { amount: moneyIn("NZD"), date: DAY_AHEAD } }),
    ...vendors,
    ...listItems,
    ...awkwardProject(asset[0].id, authorId, vendors[1].id),
  ];
}
