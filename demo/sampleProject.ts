// A restoration under way, for the sample collection. All of it is made up.
import { IN_ACCOUNT } from "../core/records/ops";
import { opOf, projectOps } from "../core/testing/projects";

export function projectOn(tractor, authorId, on) {
  const budgets = {
    "Sheet metal": 900,
    Paint: 1400,
    Engine: 1000,
    Hydraulics: 600,
    Tires: 1100,
    Electrical: 350,
  };
  const [project, ...components] = projectOps(
    tractor.id,
    { name: "Sample rebuild", status: "active", startDate: on(-90) },
    Object.keys(budgets),
  );
  for (const { fields } of components) fields.budgeted = budgets[fields.name] * 100;
  const [metal, , engine, , tires] = components;
  const vendor = opOf("vendor", IN_ACCOUNT, {
    name: "Sample Tractor Supply",
    contactNote: "Trade counter, weekdays",
  });
  const part = (name, { id }, qty, price, status) =>
    opOf("part", project, {
      name,
      vendorId: vendor.id,
      componentId: id,
      qty,
      estUnitPrice: price * 100,
      status,
    });
  const parts = [
    part("Sleeve and piston kit", engine, 1, 980, "ordered"),
    part("Rear tire", tires, 2, 410, "ordered"),
    part("Grille", metal, 1, 145, "needed"),
  ];
  const invoice = opOf("invoice", project, {
    vendorId: vendor.id,
    number: "S-1042",
    date: on(-20),
    tax: 8400,
    shipping: 6600,
  });
  const tasks = [
    ["Split the tractor", "done"],
    ["Fit new sleeves", "doing"],
    ["Strip the hood", "todo"],
  ].map(([title, status], sortOrder) => opOf("task", project, { title, status, sortOrder }));
  return [
    ...[project, ...components, vendor, ...parts, invoice, ...tasks],
    opOf("invoiceLine", project, {
      invoiceId: invoice.id,
      partId: parts[0].id,
      componentId: engine.id,
      amount: 105_000,
    }),
    ...[390, 150, 210].map((minutes, turn) =>
      opOf("timeEntry", project, {
        authorId,
        minutes,
        date: on(-30 + 9 * turn),
        taskId: tasks[Math.min(turn, 1)].id,
      }),
    ),
    opOf("note", project, {
      authorId,
      date: on(-21),
      body: "The block is sound, and the crank is still standard size.",
    }),
  ];
}
