// The columns of a sheet of assets, as people and other apps name them.
import type { AssetFields, AssetType, Condition } from "../assets/asset";
import { CERTIFICATE } from "./columns";
import { defineLayout, type SheetField } from "./layout";

const TYPE_WORDS: Record<AssetType, string> = {
  car: "auto, automobile, classic car, truck, pickup, van, suv, sedan, saloon, coupe, convertible, roadster, pkw, voiture",
  boat: "wooden boat, yacht, sailboat, motorboat, runabout, launch, dinghy, canoe, vessel, boot, bateau",
  motorcycle: "motorbike, moto, scooter, moped, motorrad",
  airplane: "aeroplane, aircraft, plane, biplane, glider, flugzeug, avion",
  tractor: "farm tractor, traktor, tracteur",
  bicycle: "handmade bicycle, pushbike, tandem, fahrrad, velo",
  other: "misc, miscellaneous",
};

const CONDITION_NAMES: Record<Condition, string> = {
  1: "concours",
  2: "excellent",
  3: "good",
  4: "fair",
  5: "project",
};

export const CONDITION_WORDS = Object.fromEntries(
  Object.entries(CONDITION_NAMES).map(([number, name]) => [
    number,
    `${name}, ${number} ${name}, ${name} ${number}, condition ${number}, no ${number}`,
  ]),
);

export const METER_NAMES = `meter reading, odometer reading, odometer, odo, mileage, miles, kilometres, kilometers, km,
  kilometerstand, km stand, kilometrage`;

export const METER_UNIT_FIELD: SheetField = {
  reads: "word",
  names: "distance unit, dist unit, odometer unit, mileage unit, odo unit",
  words: { mi: "mile", km: "kilometer, kilometre", h: "hr, hour" },
};

const internal = (reads: SheetField["reads"]): SheetField => ({ reads, isInternal: true });

export const ASSET_LAYOUT = defineLayout(
  {
    name: {
      reads: "text",
      standsAlone: true,
      names: "asset name, vehicle name, nickname, asset, vehicle, item, car, boat name, nom",
    },
    type: {
      reads: "word",
      names: "asset type, vehicle type, kind, category, art",
      words: TYPE_WORDS,
      isAsked: true,
    },
    year: {
      reads: "year",
      names: "model year, year built, year of manufacture, built, yr, baujahr, jahr, annee",
    },
    make: {
      reads: "label",
      standsAlone: true,
      names: "manufacturer, marque, brand, maker, marke, hersteller, marca",
    },
    model: {
      reads: "label",
      standsAlone: true,
      names: "model name, model number, model no, modell, modele, modelo",
    },
    vin: {
      reads: "identifier",
      names: `vin or serial, vin serial, vin number, vin no, chassis number, chassis no, chassis, serial number, serial no,
        serial, hull number, hull no, hull id, hin, frame number, frame no, fahrgestellnummer`,
    },
    keptAt: {
      reads: "label",
      names: `location, place, kept, kept in, where, where kept, stored at, stored in, storage, storage location, garage,
        garaged at, hangar, mooring, standort, emplacement`,
    },
    condition: {
      reads: "word",
      names: "condition grade, cond, zustand, etat",
      words: CONDITION_WORDS,
      isOptional: true,
      isAsked: true,
    },
    valuation: {
      reads: "amount",
      names:
        "current value, value, market value, estimated value, est value, appraised value, worth, wert, valeur",
    },
    currency: { reads: "currency", names: "ccy, wahrung, devise" },
    valuationDate: { reads: "pastDay", names: "value date, date valued, valued on, appraisal date" },
    titleNo: { reads: "identifier", names: "title number, title" },
    registrationNo: {
      reads: "identifier",
      withDates: "registrationExpiry",
      names: `registration number, registration, reg number, reg no, reg, license plate, licence plate, number plate,
        plate number, plate, lic, tag, rego, tail number, kennzeichen, immatriculation`,
    },
    registrationExpiry: {
      reads: "day",
      expiryOf: "registration, reg, rego, plate, plates, tag, tags, license plate, licence plate",
    },
    insurer: {
      reads: "label",
      withDates: "insuranceExpiry",
      names: "insurance company, insurance provider, insured with, insurance, ins co, ins, versicherung",
    },
    policyNo: {
      reads: "identifier",
      withDates: "insuranceExpiry",
      names:
        "policy number, insurance policy number, insurance policy, policy, insurance number, insurance no",
    },
    insuranceExpiry: {
      reads: "day",
      names: "insured to",
      expiryOf:
        "insurance, ins, insured, insurance policy, policy, cover, versicherung, versichert, assurance",
    },
    agreedValue: { reads: "amount", names: "insured value, sum insured" },
    premium: { reads: "amount", names: "insurance premium, annual premium" },
    insurerContact: { reads: "label", names: "insurance contact, insurance agent, broker" },
    [CERTIFICATE]: { reads: "day", isRepeated: true },
    meter: { reads: "meter", names: `current mileage, current odometer, ${METER_NAMES}` },
    hours: {
      reads: "meter",
      names: "engine hours, hour meter, hrs, total time, hobbs, tach, betriebsstunden",
    },
    meterUnit: METER_UNIT_FIELD,
    meterDate: { reads: "pastDay", names: "mileage date, odometer date, reading date, read on" },
    purchaseDate: {
      reads: "pastDay",
      names: `date purchased, date of purchase, purchased on, purchased, date bought, bought on, bought, year bought,
        year purchased, date acquired, acquired, acquisition date, owned since, purchase time, kaufdatum, date d'achat`,
    },
    purchasePrice: {
      reads: "amount",
      withDates: "purchaseDate",
      names: `price paid, purchase cost, purchased for, bought for, amount paid, acquisition cost, paid, cost, kaufpreis,
        prix d'achat`,
    },
    history: { reads: "text", names: "provenance, story, description, geschichte" },
    awards: { reads: "text", names: "awards and accreditation, accreditation, trophies" },
    archiveNotes: { reads: "text", names: "notes, note, comments, remarks, notizen" },
    archived: { reads: "flag" },
    valuationCurrency: internal("currency"),
    agreedValueCurrency: internal("currency"),
    premiumCurrency: internal("currency"),
    registrationLead: internal("whole"),
    insuranceLead: internal("whole"),
    registrationNotRenewed: internal("day"),
    insuranceNotRenewed: internal("day"),
    laidUpUntil: internal("day"),
  } satisfies Record<Exclude<keyof AssetFields, "coverPhotoId">, SheetField> & Record<string, SheetField>,
  "uuid, coverPhotoId, firstDatesAsked, row id, HB import ref, import ref",
);
