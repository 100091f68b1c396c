import { assetKind } from "@restoration/core/assets/asset";
import { itemOf } from "@restoration/core/records/kind";
import { kindNamed, KINDS } from "@restoration/core/records/kinds";
import { edit, remove } from "@restoration/core/records/ops";
import { lostTextKind } from "@restoration/core/sync/lostText";
import { addBack } from "@restoration/core/sync/lostTextWrites";
import { assetOps } from "@restoration/core/testing/builders";
import { everyKind } from "@restoration/core/testing/projects";
import { describe, expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { useTestServer } from "../../../server/testing/testServer";
import { Phone } from "../../testing/phone";
import { readLostWords } from "../queries/lostTexts";
import { readRecords } from "../database/records";
import { upgradeTextEdits } from "../database/upgradeTextEdits";

const server = useTestServer();
const textOf = (...paragraphs) => paragraphs.join("\n\n");
const recordOn = async (phone, id) => (await readRecords(phone.sql, [id]))[0];
const lostOn = (phone) => readLostWords(phone.sql, phone.client.id);

async function addBackOn(phone) {
  const [{ target, field, text, sources }] = await lostOn(phone);
  await phone.do(() => [...addBack(target, field, text), ...sources.map(remove)]);
}

/** Two phones with the same records. Each write is later than the last, on whichever phone. */
async function twoPhones(opsFor) {
  const client = await Client.verified(server, "professional");
  const phones = [await Phone.of(client), await Phone.of(client)];
  const ops = await phones[0].do(() => opsFor(client.id));
  const sync = async (order = [0, 1]) => {
    for (const index of [...order, ...order]) await phones[index].sync();
  };
  await sync();
  const write = async (index, id, patch) => {
    await new Promise((later) => setTimeout(later, 3));
    const record = await recordOn(phones[index], id);
    await phones[index].do(() => edit(kindNamed(record.kind), itemOf(kindNamed(record.kind), record), patch));
  };
  return { phones, ops, sync, write };
}

async function history() {
  const { phones, ops, sync, write } = await twoPhones(() =>
    assetOps({ history: textOf("Built", "Sold", "Found") }),
  );
  const { id } = ops[0];
  const expectBoth = async (paragraphs, lost) => {
    for (const phone of phones) {
      expect((await recordOn(phone, id)).fields.history).toBe(textOf(...paragraphs));
      expect((await lostOn(phone)).map(({ text }) => text)).toEqual(lost);
    }
  };
  const save = (index, ...paragraphs) => write(index, id, { history: textOf(...paragraphs) });
  return { phones, id, sync, save, expectBoth };
}

describe.each([
  ["the older syncs first", [0, 1]],
  ["the newer syncs first", [1, 0]],
])("when %s", (_, order) => {
  test("edits to different paragraphs are merged", async () => {
    const { save, sync, expectBoth } = await history();
    await save(0, "Built in 1931", "Sold", "Found");
    await save(1, "Built", "Sold", "Found in a barn");
    await sync(order);
    await expectBoth(["Built in 1931", "Sold", "Found in a barn"], []);
  });

  test("three saves that lose leave only the last one's own words, which can be added back", async () => {
    const { phones, save, sync, expectBoth } = await history();
    for (const sold of ["Sold to", "Sold to a vicar", "Sold to a vicar in Kent"])
      await save(0, "Built in 1931", sold, "Found");
    await save(1, "Built", "Sold at auction", "Found");
    await sync(order);
    await expectBoth(["Built in 1931", "Sold at auction", "Found"], ["Sold to a vicar in Kent"]);

    // Both phones add them back before either hears of the other.
    for (const phone of phones) await addBackOn(phone);
    await sync(order);
    await expectBoth(["Built in 1931", "Sold at auction", "Found", "Sold to a vicar in Kent"], []);
  });

  test("a save that wins in the end leaves no notice of its own earlier saves", async () => {
    const { save, sync, expectBoth } = await history();
    await save(0, "Built", "Sold to", "Found");
    await save(1, "Built", "Sold at auction", "Found");
    await save(0, "Built", "Sold to a vicar", "Found");
    await sync(order);
    await expectBoth(["Built", "Sold to a vicar", "Found"], ["Sold at auction"]);
  });

  test("every kind of long text keeps the older words", async () => {
    const { phones, ops, sync, write } = await twoPhones((userId) =>
      Object.values(everyKind(userId)).filter(({ kind }) => kind !== "lostText"),
    );
    const texts = KINDS.flatMap(({ name, longTexts = [] }) =>
      longTexts.map((field) => ({ field, ...ops.find(({ kind }) => kind === name) })),
    );
    for (const { id, kind, field } of texts) {
      await write(0, id, { [field]: `Older ${kind} ${field}` });
      await write(1, id, { [field]: "Newer" });
    }
    await sync(order);
    const lost = (await lostOn(phones[0])).map(
      ({ text, target, field }) => `${text}: ${target.fields[field]}`,
    );
    expect(lost.sort()).toEqual(texts.map(({ kind, field }) => `Older ${kind} ${field}: Newer`).sort());
    expect(new Set(lostTextKind.references.recordId)).toEqual(new Set(texts.map(({ kind }) => kind)));
  });
});

test("a merge that would be too long keeps the older words apart", async () => {
  const { save, sync, expectBoth } = await history();
  const [built, found] = ["b".repeat(60_000), "f".repeat(60_000)];
  await save(0, built, "Sold", "Found");
  await save(1, "Built", "Sold", found);
  await sync();
  await expectBoth(["Built", "Sold", found], [built]);
});

test("words that were added back, and lose again on their way, are kept again", async () => {
  const { phones, save, sync, expectBoth } = await history();
  await save(0, "Built", "Sold to a vicar", "Found");
  await save(1);
  await sync();
  await addBackOn(phones[0]);
  await save(1, "Unknown");
  await sync([1, 0]);
  await expectBoth(["Unknown"], ["Sold to a vicar"]);
});

test("one phone shows the merge of two editors at once, with no signal", async () => {
  const { phones, id, save } = await history();
  const { asset: opened } = await phones[0].details(id);
  await save(0, "Built in 1931", "Sold", "Found");
  await phones[0].do(() => edit(assetKind, opened, { history: textOf("Built", "Sold", "Found in a barn") }));
  expect((await recordOn(phones[0], id)).fields.history).toBe(
    textOf("Built in 1931", "Sold", "Found in a barn"),
  );
});

test("edits that 0.2.0 left unsent are merged too", async () => {
  const { phones, id, save, sync, expectBoth } = await history();
  let base = (await recordOn(phones[0], id)).created;
  await save(0, "Built in", "Sold", "Found");
  await save(0, "Built in 1931", "Sold", "Found");
  for (const item of phones[0].outbox) {
    const ops = item.change.ops.map(({ baseTexts, ...op }) => ({ ...op, bases: { history: base } }));
    const old = JSON.stringify({ ...item, change: { ...item.change, ops } });
    await phones[0].sql.run("update outbox set item = ? where position = ?", [old, item.position]);
    base = item.change.stamp;
  }
  await upgradeTextEdits(phones[0].sql);
  await phones[0].restart();
  await save(1, "Built", "Sold", "Found in a barn");
  await sync([1, 0]);
  await expectBoth(["Built in 1931", "Sold", "Found in a barn"], []);
});
