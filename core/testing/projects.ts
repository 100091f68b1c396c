import { addProject } from "../projects/projectChanges";
import { kindNamed } from "../records/kinds";
import { create, IN_ACCOUNT, inAsset } from "../records/ops";
import { assetOps, contextOn, newId, usd } from "./builders";

/** The project's op, then its components'. */
export const projectOps = (assetId, fields = {}, components = ["Engine", "Paint"]) =>
  addProject(
    contextOn(),
    { assetId, projectId: newId() },
    { name: "Rebuild", currency: "USD", ...fields },
    components,
  );

export const opOf = (kind, parent, fields) => create(kindNamed(kind), newId(), parent, fields);

const photo = (authorId, more = {}) => ({ place: "album", mediaType: "image/jpeg", authorId, ...more });

/** One of every kind that a user can write, by a name for each, in an order that the server accepts. Private texts say SECRET. */
export function everyKind(authorId) {
  const [asset, fact, entry] = assetOps(
    { name: "Roadster", vin: "SECRET-VIN", policyNo: "SECRET-POLICY" },
    { facts: [{ label: "Stored at", value: "SECRET barn" }], valuation: { amount: usd(987654), date: null } },
  );
  const parent = inAsset(asset.id);
  const routine = { title: "SECRET job", schedule: { kind: "once" }, notifyDaysBefore: 1 };
  const [project, component] = projectOps(asset.id, {}, ["Engine"]);
  const [otherProject] = projectOps(asset.id, { name: "SECRET project" }, []);
  const vendor = opOf("vendor", IN_ACCOUNT, { name: "Moss", contactNote: "SECRET discount" });
  const certificate = opOf("certificate", parent, { name: "SECRET permit", expiry: "2040-06-30" });
  const assetPhoto = opOf("attachment", parent, photo(authorId, { name: "SECRET.jpg" }));
  const part = opOf("part", project, {
    name: "Piston",
    vendorId: vendor.id,
    componentId: component.id,
    estUnitPrice: 1999,
  });
  const invoice = opOf("invoice", project, { vendorId: vendor.id, date: "2027-01-02", tax: 100 });
  const note = opOf("note", project, { authorId, date: "2020-01-02", body: "Head is cracked" });
  return {
    preferences: create(kindNamed("preferences"), `${authorId}:preferences`, IN_ACCOUNT, { reminderHour: 7 }),
    listItem: opOf("listItem", IN_ACCOUNT, { assetType: "car", ...routine }),
    ...{ asset, fact, entry, vendor, assetPhoto },
    meter: opOf("meter", parent, { name: "SECRET engine", unit: "h", serialNo: "SECRET-1" }),
    activity: opOf("activity", parent, {
      ...routine,
      setDue: { date: "2027-02-01", reason: "chosen", on: "2027-01-01" },
    }),
    paper: opOf("attachment", parent, photo(authorId, { place: "title", name: "SECRET title.jpg" })),
    certificate,
    certificatePaper: opOf(
      "attachment",
      parent,
      photo(authorId, { place: "certificate", holderId: certificate.id }),
    ),
    otherVendor: opOf("vendor", IN_ACCOUNT, { name: "SECRET vendor" }),
    ...{ otherProject, project, component, part, invoice, note },
    otherTask: opOf("task", otherProject, { title: "SECRET task" }),
    task: opOf("task", project, { title: "Lift the head" }),
    timeEntry: opOf("timeEntry", project, { authorId, date: "2020-01-02", minutes: 90 }),
    invoiceLine: opOf("invoiceLine", project, {
      invoiceId: invoice.id,
      partId: part.id,
      componentId: component.id,
      amount: 2150,
    }),
    projectPhoto: opOf("attachment", project, photo(authorId)),
    invoicePaper: opOf("attachment", project, photo(authorId, { place: "invoice", holderId: invoice.id })),
    photoLink: opOf("photoLink", project, { photoId: assetPhoto.id }),
    lostText: opOf("lostText", project, { recordId: note.id, field: "body", text: "Head is fine", authorId }),
  };
}
