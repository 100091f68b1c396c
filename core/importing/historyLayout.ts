// The columns of a sheet of service history, as people and other apps name them.
import { CONDITION_WORDS, METER_NAMES, METER_UNIT_FIELD } from "./assetLayout";
import { defineLayout } from "./layout";

export const HISTORY_LAYOUT = defineLayout(
  {
    date: {
      reads: "pastDay",
      names: "service date, date of service, date done, done on, completed, when, datum, data",
    },
    day: { reads: "label", names: "tag", unless: "date" },
    month: { reads: "label", names: "monat", unless: "date" },
    year: { reads: "label", names: "jahr", unless: "date" },
    title: {
      reads: "text",
      names: `work done, description, work, work performed, sub types, service, services, expenses, cost title,
        record desc, desc, job, task, repair, item, summary, what, cost type, arbeit, kostenart`,
    },
    amount: {
      reads: "amount",
      names: `total cost, total price, total amount, invoice total, total, cost, price, amount paid, paid, kosten,
        betrag, gesamtpreis`,
    },
    currency: { reads: "currency", names: "amount currency, ccy, wahrung" },
    meter: { reads: "meter", names: `${METER_NAMES}, engine hours, hobbs, tach` },
    meterUnit: METER_UNIT_FIELD,
    by: {
      reads: "label",
      names: `done by, performed by, garage, shop, workshop, mechanic, vendor, service center, service centre,
        service center name, place name, werkstatt`,
    },
    note: { reads: "text", names: "notes, comments, remarks, details, notizen, bemerkung" },
    asset: {
      reads: "text",
      names: "vehicle, vehicle name, asset name, car, boat, bike, aircraft, vehicle id, fahrzeug",
    },
    type: { reads: "text", isInternal: true },
    readings: { reads: "text", isInternal: true },
    renewal: { reads: "text", isInternal: true },
    renewedUntil: { reads: "day", isInternal: true },
    expiryBefore: { reads: "day", isInternal: true },
    issuerBefore: { reads: "text", isInternal: true },
    numberBefore: { reads: "text", isInternal: true },
    awardClass: { reads: "text", isInternal: true },
    result: { reads: "text", isInternal: true },
    privateNote: { reads: "text", isInternal: true },
    owner: { reads: "text", isInternal: true },
    event: { reads: "text", isInternal: true },
    condition: { reads: "word", words: CONDITION_WORDS, isInternal: true },
    conditionBefore: { reads: "word", words: CONDITION_WORDS, isInternal: true },
  },
  "uuid, row id, activityId, activityIds, certificateId, defectActivityId, writtenOn",
);
