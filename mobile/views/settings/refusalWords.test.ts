import "../../locales/activate";
import { KINDS } from "@restoration/core/records/kinds";
import { remove } from "@restoration/core/records/ops";
import { addressOf } from "@restoration/core/records/record";
import { refusedWorkOf } from "@restoration/core/sync/refusedWork";
import { assetOps, listFor, newId, usd } from "@restoration/core/testing/builders";
import { everyKind, opOf } from "@restoration/core/testing/projects";
import { fieldLabels } from "../../utils/fieldWords";
import { WORDING_BY_KIND } from "./fieldWording";
import { fieldLines, opHeading, refusedWorkText } from "./refusalWords";

const userId = newId();
const made = everyKind(userId);
const known = { [userId]: { isUser: true } };
const { descriptions } = refusedWorkOf({ code: "deleted" }, Object.values(made), known);
const editOf = (target, fields) => ({ op: "edit", ...addressOf(target), fields });
const wordsOf = (op) => [opHeading(op, descriptions), ...fieldLines(op, descriptions)].join(" | ");

test.each(KINDS)("every field of $name has its wording, or is marked as not typed", ({ name, shape }) => {
  const wording = WORDING_BY_KIND[name]({ labels: fieldLabels(), fields: {} });
  expect(Object.keys(wording).sort()).toEqual(Object.keys(shape).sort());
});

test("a new record of any kind shows something, and no id, code or stored date", () => {
  // Nothing was typed about that photo.
  const { projectPhoto, ...typed } = made;
  for (const op of Object.values(typed)) {
    expect(fieldLines(op, descriptions)).not.toEqual([]);
    expect(wordsOf(op)).not.toMatch(/[\da-f]{4}-[\da-f]{2}|[{"]|undefined|object|No longer known/);
  }
});

test.each(
  [
    [made.part, "Rebuild · Part | Name: Piston | Vendor: Moss | Component: Engine | Estimated price: $19.99"],
    [made.invoice, "Rebuild · Invoice | Vendor: Moss | Date: Jan 2, 2027 | Tax: $1"],
    [
      made.invoiceLine,
      "Rebuild · Invoice line | Invoice: Jan 2, 2027 | Part: Piston | Component: Engine | Amount: $21.50",
    ],
    [made.timeEntry, "Rebuild · Time | Time: 1 hour 30 minutes | Date: Jan 2, 2020"],
    [
      opOf("entry", made.asset, {
        type: "service",
        date: "2020-05",
        title: "Clutch",
        amount: usd(250),
        readings: [{ value: 81200, unit: "mi" }],
      }),
      "Service | Work done: Clutch | Date: May 2020 | Cost: $250 | Meter reading: 81,200 mi",
    ],
    [editOf(made.entry, { by: "Hagerty" }), "Valuation changed | Source: Hagerty"],
    [
      editOf(made.asset, { archived: false, condition: 2, year: 1931, make: "" }),
      "Asset changed · Roadster | Make: (cleared) | Year: 1931 | Condition: 2 Excellent | Archived: No",
    ],
    [editOf(made.component, { budgeted: 25_000 }), "Rebuild · Component changed · Engine | Budgeted: $250"],
    [editOf(made.task, { assigneeId: userId }), "Rebuild · Task changed · Lift the head | Assignee: You"],
    [remove(made.note), "Rebuild · Note deleted · Head is cracked · Jan 2, 2020"],
    [
      editOf(made.asset, { insuranceExpiry: "soon", colour: "green" }),
      'Asset changed · Roadster | Insurance expiry: "soon" | colour: "green"',
    ],
  ].map(([op, words]) => [words, op]),
)("%s", (words, op) => expect(wordsOf(op)).toBe(words));

test("the copied text names the asset, and has each new record as it was last edited", () => {
  const ops = [made.fact, editOf(made.fact, { value: "Hangar 2" })];
  expect(refusedWorkText(refusedWorkOf({ code: "deleted" }, ops, descriptions))).toBe(
    "Roadster\nWhat you were working on has been deleted for good.\n\nFact\nLabel: Stored at\nValue: Hangar 2",
  );
});

test("a refused asset's standard activities come after all that its owner typed", () => {
  const [asset, ...activities] = assetOps({}, { templates: listFor("car") });
  const note = opOf("entry", asset, { type: "note", date: "2020", note: "Runs" });
  const { ops } = refusedWorkOf({ code: "asset_limit" }, [asset, ...activities, note], {});
  expect(ops).toEqual([asset, note, ...activities]);
});
