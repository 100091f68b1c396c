import { assetDetailsOf } from "@restoration/core/assets/assetDetails";
import { addDays } from "@restoration/core/dates/day";
import { entryKind } from "@restoration/core/logbook/entry";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import { edit, remove, restore } from "@restoration/core/records/ops";
import { assetOps, randomFrom } from "@restoration/core/testing/builders";
import { opOf } from "@restoration/core/testing/projects";
import { expect, test, vi } from "vitest";
import { Phone } from "../../testing/phone";

const noteOn = (date, assetId) => (context) =>
  addEntry(context, assetId, { type: "note", date, note: "Note" });

async function phoneWithAssets(count) {
  const phone = await Phone.of();
  const ids = [];
  while (ids.length < count) ids.push((await phone.do(() => assetOps()))[0].id);
  return { phone, ids };
}

test("a write neither reads nor remakes the entries that it leaves alone", async () => {
  const { phone, ids } = await phoneWithAssets(1);
  await phone.do(noteOn("2001-01-01", ids[0]));
  await phone.restart();
  const [old] = (await phone.details(ids[0])).entries;
  const reads = vi.spyOn(phone.sql, "all");
  await phone.do(noteOn("2000-01-01", ids[0]));

  expect((await phone.details(ids[0])).entries[1]).toBe(old);
  expect(JSON.stringify(await Promise.all(reads.mock.results.map(({ value }) => value)))).not.toContain(
    old.id,
  );
});

test("a write that fails leaves nothing behind in memory", async () => {
  const { phone, ids } = await phoneWithAssets(1);
  await phone.sql.exec("create trigger full before insert on cards begin select raise(abort, 'Full'); end");
  await expect(phone.do(noteOn("2001-01-01", ids[0]))).rejects.toThrow("Full");
  expect((await phone.details(ids[0])).entries).toEqual([]);
});

test("after any writes, to more assets than are kept, each reads as it does from the disk", async () => {
  const { phone, ids } = await phoneWithAssets(10);
  const random = randomFrom(1);
  const someDay = () => addDays("2001-01-01", random.below(20));
  const removed = [];
  for (let step = 0; step < 150; step++) {
    const id = random.pick(ids);
    const { entries } = await phone.details(id);
    const entry = random.pick(entries);
    const paper = { place: "entry", mediaType: "image/jpeg", authorId: phone.client.id };
    const writes = [
      noteOn(someDay(), id),
      (context) => Array.from({ length: 25 }, () => noteOn(someDay(), id)(context)),
      entry && (() => edit(entryKind, entry, { date: someDay() })),
      entry && (() => opOf("attachment", entry.record, { ...paper, holderId: entry.id })),
      entry && (() => removed.push(entry.record) && remove(entry.record)),
      removed.length && (() => restore(removed.pop())),
    ];
    await phone.do(random.pick(writes.filter(Boolean)));
    const stored = (await phone.shown()).filter(({ assetId }) => assetId === id);
    expect(await phone.details(id)).toEqual(assetDetailsOf(stored));
  }
});
