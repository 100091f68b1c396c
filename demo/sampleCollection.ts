// A small collection for a first look. Every number, firm and event in it is made up.
import { addDays } from "../core/dates/day";
import { IN_ACCOUNT } from "../core/records/ops";
import { assetOps, usd } from "../core/testing/builders";
import { opOf, projectOps } from "../core/testing/projects";
import { drawing } from "./drawings";
import { historyFileOf } from "./historyFile";

const SHARED_POLICY = { policyNo: "SM-2291", renewsIn: 10 };

// Each certificate is its name, its issuer and the days until it expires.
// Each job is its title, its interval in days, the days until it is due, and whether it is critical.
const ASSETS = [
  {
    fields: {
      type: "car",
      name: "Sample fastback",
      year: 1967,
      make: "Ford",
      model: "Mustang",
      keptAt: "North barn",
      condition: 2,
      titleNo: "00417302",
      registrationNo: "67 SAMPLE",
      agreedValue: usd(80_000),
      history: "Three owners from new, and always garaged. It has its original engine and transmission.",
    },
    paint: "#1f5c45",
    values: [52_000, 61_500, 59_000, 78_500],
    ...SHARED_POLICY,
    certificates: [["State inspection", "Sample Garage", 24]],
    jobs: [
      ["Start and run to temperature", 30, 18, true],
      ["Check tire pressures", 30, 5],
      ["Refresh fuel", 180, 96, true],
      ["Change oil and filter", 365, 133],
    ],
  },
  {
    fields: {
      type: "boat",
      name: "Sample runabout",
      year: 1938,
      make: "Chris-Craft",
      model: "Deluxe",
      keptAt: "Boat shed",
      condition: 1,
    },
    paint: "#7a3b1d",
    values: [48_000, 64_000],
    renewsIn: 99,
    certificates: [["Mooring license", "Sample Harbor", 84]],
    jobs: [
      ["Check bilge and pump", 30, -3, true],
      ["Varnish and paint", 365, 80],
      ["Replace impeller", 365, 110],
    ],
  },
  {
    fields: {
      type: "motorcycle",
      name: "Sample twin",
      year: 1972,
      make: "Norton",
      model: "Commando",
      keptAt: "North barn",
      condition: 3,
    },
    paint: "#b3261e",
    values: [11_250],
    ...SHARED_POLICY,
    jobs: [
      ["Start and ride", 30, 2, true],
      ["Clean and oil chain", 90, 41],
    ],
  },
  {
    fields: {
      type: "airplane",
      name: "Sample taildragger",
      year: 1946,
      make: "Piper",
      model: "J-3",
      keptAt: "Hangar",
      condition: 2,
    },
    paint: "#f2c21b",
    values: [46_000],
    renewsIn: 150,
    jobs: [
      ["Fly for an hour", 30, 12, true],
      ["Change oil", 120, 64],
    ],
  },
  {
    fields: {
      type: "tractor",
      name: "Sample tractor",
      year: 1952,
      make: "Ford",
      model: "8N",
      keptAt: "North barn",
      condition: 5,
    },
    paint: "#a9adb0",
    values: [3200],
    ...SHARED_POLICY,
    jobs: [
      ["Start and run", 30, 4, true],
      ["Check battery", 30, 4],
      ["Check antifreeze", 365, 270, true],
    ],
  },
];

function assetWithStory({ fields, values, policyNo, renewsIn, certificates = [], jobs }, index, on) {
  const papers = {
    vin: `SAMPLE-${48213 + index * 977}`,
    insurer: "Sample Mutual",
    policyNo: policyNo ?? `SM-${2291 + index}`,
    insuranceExpiry: on(renewsIn),
    registrationExpiry: fields.registrationNo ? on(237) : null,
  };
  const [asset] = assetOps({
    ...fields,
    ...papers,
    archiveNotes: "Sample data. Nothing in this record is real.",
  });
  return [
    asset,
    ...certificates.map(([name, issuer, expiresIn]) =>
      opOf("certificate", asset, { name, issuer, number: String(70_412 + index), expiry: on(expiresIn) }),
    ),
    ...values.map((value, turn) =>
      opOf("entry", asset, {
        type: "valuation",
        date: on(-60 - 700 * (values.length - 1 - turn)),
        amount: usd(value),
        by: "Sample Appraisals",
      }),
    ),
    ...jobs.map(([title, every, dueIn, critical = false]) =>
      opOf("activity", asset, {
        title,
        critical,
        schedule: { kind: "days", every },
        notifyDaysBefore: 7,
        pausesInLayUp: /^(Start|Fly)/.test(title),
        setDue: { date: on(dueIn), reason: "proposed", on: on(0) },
      }),
    ),
  ];
}

const logbookOf = (car, on) =>
  [
    {
      type: "award",
      date: on(-180),
      title: "County concours",
      awardClass: "Pony cars",
      result: "First in class",
    },
    {
      type: "service",
      date: on(-120),
      title: "Rebuilt carburetor",
      amount: usd(1180),
      readings: [{ value: 81_200, unit: "mi" }],
      note: "New floats and jets.",
    },
    { type: "note", date: on(-12), note: "Slight weep at the rear main seal. Watch it." },
  ].map((fields) => opOf("entry", car, fields));

function enginesOf(boat, on) {
  const meters = ["Port engine", "Starboard engine"].map((name) => opOf("meter", boat, { name, unit: "h" }));
  const readingOn = (days, values) =>
    opOf("entry", boat, {
      type: "reading",
      date: on(days),
      readings: meters.map(({ id }, index) => ({ meterId: id, value: values[index], unit: "h" })),
    });
  const oilChanges = meters.map(({ id }, index) =>
    opOf("activity", boat, {
      title: ["Change oil, port", "Change oil, starboard"][index],
      schedule: { kind: "meter", meter: 100, meterUnit: "h", meterId: id },
      setDue: { date: on(-200), reason: "proposed", on: on(-200) },
    }),
  );
  return [
    ...meters.map((meter) => [meter]),
    [readingOn(-200, [1175, 1190.5]), readingOn(-5, [1270.4, 1265]), ...oilChanges],
  ];
}

function projectOn(tractor, authorId, on) {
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

/** Answers the ops that it stored, first to last. */
export async function fillWithSamples(owner, today) {
  const on = (days) => addDays(today, days);
  const assets = ASSETS.map((sample, index) => assetWithStory(sample, index, on));
  const project = projectOn(assets[4][0], owner.id, on);
  const [car] = assets[0];
  const history = historyFileOf(
    car,
    assets[0].find(({ kind }) => kind === "activity"),
    owner.id,
    today,
  );
  const photo = (parent, category, caption = "") =>
    opOf("attachment", parent, {
      place: "album",
      mediaType: "image/jpeg",
      authorId: owner.id,
      category,
      caption,
    });
  const covers = assets.map(([asset]) => photo(asset, "final"));
  const photos = [
    ...covers.map((op, index) => [op, drawing(ASSETS[index].fields.type, ASSETS[index].paint)]),
    ...history.files,
    [photo(project[0], "before", "Out of the hedge"), drawing("tractor", "#8b5a38", "#d9d4c7")],
  ];
  const changes = [
    ...assets,
    logbookOf(car, on),
    ...enginesOf(assets[1][0], on),
    project,
    history.ops,
    photos.map(([op]) => op),
    assets.map(([asset], index) => ({ ...asset, op: "edit", fields: { coverPhotoId: covers[index].id } })),
  ];
  await owner.seed(changes);
  for (const [{ id }, bytes] of photos) await owner.upload(id, await bytes);
  return changes.flat();
}
