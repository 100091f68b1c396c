import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { edit, remove } from "../records/ops";
import { Desk, newId } from "../testing/builders";
import { opOf, projectOps } from "../testing/projects";
import { budgetOf, isComponentInUse, isOver, receivedParts, varianceOf, withShares } from "./budget";
import { budgetTemplate } from "./budgetTemplates";
import { componentKind } from "./project";
import { saveInvoice } from "./projectChanges";
import { moveTask } from "./task";
import { sortTime, timedMinutes, totalHours } from "./timeLog";

function deskWithProject() {
  const desk = new Desk();
  const [parent, engine, paint] = desk.do(() => projectOps(newId()));
  const vendorId = newId();
  const invoice = (lines, more = {}, existing?) =>
    desk.do((context) =>
      saveInvoice(
        context,
        desk.project.project,
        {
          id: existing?.id ?? newId(),
          vendorId,
          number: "",
          date: desk.today,
          tax: 0,
          shipping: 0,
          ...more,
          lines: lines.map((line) => ({ partId: null, componentId: engine.id, ...line })),
        },
        existing,
      ),
    );
  const part = (fields) =>
    desk.do(() => opOf("part", parent, { name: "Part", vendorId, componentId: engine.id, ...fields }))[0];
  return { desk, parent, engine, paint, invoice, part };
}

describe("tax and shipping", () => {
  test.each([
    [[1000, 1000, 1000], 100, [1034, 1033, 1033]],
    [[19999, 4950, 1225], 2159 + 1495, [22791, 5641, 1396]],
    [[0, 0], 999, [500, 499]],
  ])("%j with %i come to %j", (amounts, extra, expected) =>
    expect(withShares(amounts, extra)).toEqual(expected),
  );

  test("no cent is lost or made", () => {
    const amount = fc.nat(1e13);
    const total = (values) => values.reduce((sum, value) => sum + value, 0);
    fc.assert(
      fc.property(
        fc.array(amount, { minLength: 1 }),
        amount,
        (amounts, extra) => total(withShares(amounts, extra)) === total(amounts) + extra,
      ),
      { seed: 6 },
    );
  });
});

describe("a budget", () => {
  test("starts from its type's components", () =>
    expect(budgetTemplate("bicycle")).toEqual([
      "tubingAndLugs",
      "paint",
      "wheels",
      "drivetrain",
      "labour",
      "other",
    ]));

  test.each([
    [100_000, false, 0],
    [100_001, true, -1],
  ])("of 1,000 with %i spent is over: %s", (amount, over, variance) => {
    const { desk, invoice } = deskWithProject();
    desk.do(() => edit(componentKind, desk.project.components[0], { budgeted: 100_000 }));
    invoice([{ amount }]);
    const [line] = budgetOf(desk.project).lines;
    expect([isOver(line), varianceOf(line)]).toEqual([over, variance]);
  });

  test("commits a part until an invoice line links it, and again once that invoice is gone", () => {
    const { desk, invoice, part, engine, paint } = deskWithProject();
    const first = part({ qty: 3, estUnitPrice: 1999, status: "ordered" });
    part({ estUnitPrice: 25_000 });
    expect(budgetOf(desk.project).total.committed).toBe(30_997);
    const [made] = invoice([{ partId: first.id, amount: 6100 }]);
    expect([budgetOf(desk.project).total, receivedParts(desk.project).has(first.id)]).toEqual([
      { budgeted: 0, committed: 25_000, actual: 6100 },
      true,
    ]);
    desk.do(() => remove(made));
    expect([budgetOf(desk.project).total.committed, desk.project.parts[0].status]).toEqual([
      30_997,
      "ordered",
    ]);
    expect([engine, paint].map(({ id }) => isComponentInUse(desk.project, id))).toEqual([true, false]);
  });

  test("follows a corrected invoice, and keeps the costs of a component that another phone deleted", () => {
    const { desk, invoice, paint } = deskWithProject();
    invoice([{ amount: 1000 }, { amount: 500 }], { tax: 300 });
    const [existing] = desk.project.invoices;
    invoice(
      [
        { lineId: existing.lines[1].id, amount: 2000 },
        { componentId: paint.id, amount: 1000 },
      ],
      { tax: 300 },
      existing,
    );
    desk.do(() => remove(paint));
    expect(budgetOf(desk.project).lines.map(({ component, actual }) => [component?.name, actual])).toEqual([
      ["Engine", 2200],
      [undefined, 1100],
    ]);
  });
});

describe("time", () => {
  test.each([
    [[9], 0.2],
    [[69], 1.2],
    [[20, 20, 20], 1],
    [[], 0],
  ])("%j minutes are %d hours", (all, hours) =>
    expect(totalHours(all.map((minutes) => ({ minutes })))).toBe(hours),
  );

  test("sorts with ties by date descending, then by creation", () => {
    const { desk, parent } = deskWithProject();
    for (const [note, date, minutes, authorId] of [
      ["A", "05-01", 60, "z"],
      ["B", "05-03", 60, "y"],
      ["C", "05-03", 60, "z"],
      ["D", "05-02", 30, "y"],
    ]) {
      desk.do(() => opOf("timeEntry", parent, { note, date: `2027-${date}`, minutes, authorId }));
    }
    const order = (by, isAscending) =>
      sortTime(desk.project.time, { by, isAscending }, (id) => id)
        .map(({ note }) => note)
        .join("");
    expect([
      order("hours", true),
      order("hours", false),
      order("date", true),
      order("person", false),
    ]).toEqual(["DBCA", "BCAD", "ADBC", "CABD"]);
  });

  test("a timer records at least a minute, and asks after 24 hours", () =>
    expect([5, 24 * 3600, 24 * 3600 + 60].map((seconds) => timedMinutes(0, seconds * 1000))).toEqual([
      1,
      1440,
      null,
    ]));
});

test("a moved task lands where it was dropped, also among tasks with one sort order", () => {
  const place = fc.nat(4);
  const property = fc.property(fc.array(fc.tuple(place, place), { maxLength: 30 }), (moves) => {
    const { desk, parent } = deskWithProject();
    const titles = [..."abcde"];
    for (const title of titles) desk.do(() => opOf("task", parent, { title }));
    for (const [from, to] of moves) {
      desk.do(() => moveTask(desk.project.tasks, from, to));
      titles.splice(to, 0, ...titles.splice(from, 1));
    }
    expect(desk.project.tasks.map(({ title }) => title)).toEqual(titles);
  });
  fc.assert(property, { seed: 6, numRuns: 40 });
});
