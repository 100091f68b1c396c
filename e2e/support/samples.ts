import { assetOps, listFor, newId } from "../../core/testing/builders";
import { TODAY } from "./app";

const TITLES = {
  runEngine: "Run engine",
  bilge: "Check bilge and pump",
  annualInspection: "Annual inspection",
  fly: "Fly for an hour",
  startAndWarm: "Start and run",
  dampAndRodents: "Check for damp",
};

/** Adds an asset through the API, with those of its standard activities that the tests name. */
export async function seedAsset(owner, fields, more = {}) {
  const id = newId();
  const templates = listFor(fields.type ?? "car").flatMap((each) =>
    TITLES[each.title] ? [{ ...each, title: TITLES[each.title] }] : [],
  );
  await owner.seed([assetOps(fields, { id, templates, today: TODAY, ...more })]);
  return id;
}

export const fileOf = (name, buffer) => ({
  name,
  buffer,
  mimeType: name.endsWith(".pdf") ? "application/pdf" : name.endsWith(".csv") ? "text/csv" : "image/jpeg",
});
