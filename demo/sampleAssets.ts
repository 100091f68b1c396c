// The sample collection's assets, with their jobs, entries and meters. Every number, firm and event is made up.
import { assetOps, usd } from "../core/testing/builders";
import { opOf } from "../core/testing/projects";

const SHARED_POLICY = { policyNo: "SM-2291", renewsIn: 10 };

// Each certificate is its name, its issuer and the days until it expires.
// Each job is its title, its interval in days, the days until it is due, and whether it is critical.
export const ASSETS = [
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

export function assetWithStory({ fields, values, policyNo, renewsIn, certificates = [], jobs }, index, on) {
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

export const logbookOf = (car, on) =>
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

export function enginesOf(boat, on) {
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
