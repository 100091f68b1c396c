import { expect, test } from "./support/app";
import { awkwardRecords } from "./support/awkwardRecords";
import { PATHS } from "./support/screens";

const forEvery = (kind, idParam) => (ops) =>
  ops
    .filter((op) => op.kind === kind)
    .map(({ id, assetId, projectId }) => ({
      ...(projectId ? { projectId } : assetId && { assetId }),
      [idParam]: id,
    }));
const forFirstAsset = ([{ assetId }]) => [{ assetId }];

/** For each screen that edits a record, the parameters that it is opened with. */
const FORMS = {
  AssetEdit: forEvery("asset", "assetId"),
  FactEdit: forEvery("fact", "factId"),
  CertificateEdit: forEvery("certificate", "certificateId"),
  EntryEdit: forEvery("entry", "entryId"),
  PaperEdit: (ops) =>
    ops
      .filter(({ kind, fields }) => kind === "attachment" && fields.place !== "album")
      .map(({ id, assetId }) => ({ assetId, pageId: id })),
  OwnerEdit: () => [{}],
  MeterEdit: (ops) => [...forEvery("meter", "meterId")(ops), { assetId: ops[0].assetId, meterId: "default" }],
  ActivityEdit: forEvery("activity", "activityId"),
  ExpiryEdit: (ops) => [
    ...["insurance", "registration"].map((renewal) => ({ assetId: ops[0].assetId, renewal })),
    ...forEvery("certificate", "certificateId")(ops).map((params) => ({ ...params, renewal: "certificate" })),
  ],
  LayUp: forFirstAsset,
  FirstDates: forFirstAsset,
  ProjectEdit: forEvery("project", "projectId"),
  ComponentEdit: forEvery("component", "componentId"),
  TaskEdit: forEvery("task", "taskId"),
  TimeEdit: forEvery("timeEntry", "entryId"),
  NoteEdit: forEvery("note", "noteId"),
  PartEdit: forEvery("part", "partId"),
  InvoiceEdit: forEvery("invoice", "invoiceId"),
  VendorEdit: forEvery("vendor", "vendorId"),
  TemplateEdit: (ops) => [
    { type: "car", template: "battery" },
    { type: "boat", template: "winterise" },
    ...ops
      .filter(({ kind }) => kind === "listItem")
      .map(({ id, fields }) => ({ type: fields.assetType, template: fields.standardKey ?? id })),
  ],
};

function addressOf(screen, params) {
  const query = new URLSearchParams(params);
  const path = PATHS[screen].replace(/:(\w+)/g, (_, param) => {
    query.delete(param);
    return params[param];
  });
  return `/${path}?${query}`;
}

async function expectNoWritesFrom(app, owner, useForms) {
  const ops = awkwardRecords(owner.id);
  await owner.seed([ops]);
  const before = await owner.pullAll();
  const pushed = new Map();
  app.page.on("request", (request) => {
    if (!request.url().endsWith("/sync/push")) return;
    for (const change of request.postDataJSON().changes) pushed.set(change.id, change.ops);
  });
  await app.rememberSession(owner);
  await app.goto("/");
  await app.sees("Valued in Auckland");

  await useForms(ops);

  // Changes go up in order, so once this one has arrived, any other would have too.
  await app.goto("/vendor");
  await app.save({ Name: "Last" });
  const isLast = ({ fields }) => fields?.name === "Last";
  await expect.poll(async () => (await owner.live("vendor")).some(isLast)).toBe(true);
  expect([...pushed.values()].flat().filter((op) => !isLast(op))).toEqual([]);
  expect(pushed.size).toBe(1);
  expect((await owner.pullAll()).filter((record) => !isLast(record))).toEqual(before);
}

test("every screen that edits a record is tried here", () => {
  const editors = Object.keys(PATHS).filter((screen) => screen.endsWith("Edit"));
  expect(Object.keys(FORMS)).toEqual(expect.arrayContaining(editors));
});

for (const [screen, paramsFor] of Object.entries(FORMS)) {
  test(`${screen}, saved untouched, writes nothing`, ({ app, owner }) =>
    expectNoWritesFrom(app, owner, async (ops) => {
      expect(paramsFor(ops)).not.toEqual([]);
      for (const params of paramsFor(ops)) {
        await app.goto(addressOf(screen, params));
        await app.save();
      }
    }));
}

test("a text, a caption or a budget that is edited in place, saved untouched, writes nothing", ({
  app,
  owner,
}) =>
  expectNoWritesFrom(app, owner, async (ops) => {
    const idOf = (kind) => ops.find((op) => op.kind === kind).id;
    const editors = [
      [`/asset/${idOf("asset")}/info`, /^First line/, 3],
      [`/asset/${idOf("asset")}/photo/${idOf("attachment")}`, /^First line/, 1],
      [`/project/${idOf("project")}/budget`, /Budgeted|Set a budget/, 2],
    ];
    for (const [path, name, count] of editors) {
      await app.goto(path);
      await expect(app.button(name)).toHaveCount(count);
      for (const editor of await app.button(name).all()) {
        await editor.click();
        await app.save();
      }
    }
  }));

test("editing one field of an entry writes that field alone", async ({ app, owner }) => {
  const ops = awkwardRecords(owner.id);
  await owner.seed([ops]);
  const { id, assetId, fields } = ops.find(({ kind }) => kind === "entry");
  await app.rememberSession(owner);
  await app.goto(addressOf("EntryEdit", { assetId, entryId: id }));
  await app.save({ "Done by": "Ann" });
  await expect
    .poll(async () => (await owner.live("entry")).find((entry) => entry.id === id).fields)
    .toEqual({ ...fields, by: "Ann" });
});
