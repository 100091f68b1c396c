import { entryKind } from "@restoration/core/logbook/entry";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import { projectKind } from "@restoration/core/projects/project";
import { edit } from "@restoration/core/records/ops";
import { assetOps } from "@restoration/core/testing/builders";
import { projectOps } from "@restoration/core/testing/projects";
import { expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { useTestServer } from "../../../server/testing/testServer";
import { Phone } from "../../testing/phone";

const server = useTestServer();
const DAY = 86_400_000;

async function twoPhones() {
  const client = await Client.verified(server);
  const [asset] = assetOps();
  const [project] = projectOps(asset.id, { startDate: "2020-01-01", endDate: "2020-12-01" }, []);
  await client.seed([[asset, project]]);
  const phones = [await Phone.of(client), await Phone.of(client)];
  for (const phone of phones) await phone.sync();
  const editProject = async (phone, patch) => {
    const details = await phone.project(project.id);
    await phone.do(() => edit(projectKind, details.project, patch));
  };
  return { client, phones, assetId: asset.id, editProject };
}

test("a phone queues nothing that the server would refuse by a rule", async () => {
  const { phones, assetId, editProject } = await twoPhones();
  const [phone] = phones;
  const unvalued = phone.do((context) => addEntry(context, assetId, { type: "valuation", date: "2020" }));
  await expect(unvalued).rejects.toThrow("amount: required");
  await expect(editProject(phone, { startDate: "2021-01-01" })).rejects.toThrow("endDate: before_start");
  expect(phone.outbox).toEqual([]);
});

test("a note from a phone a day ahead can be edited here, where its date could not be typed", async () => {
  const { client, phones, assetId } = await twoPhones();
  const [ahead, here] = phones;
  ahead.now = () => Date.now() + DAY;
  await ahead.sync();
  await ahead.do((context) => addEntry(context, assetId, { type: "note", date: context.today, note: "Ran" }));
  for (const phone of phones) await phone.sync();

  const [note] = (await here.details(assetId)).entries;
  await here.do(() => edit(entryKind, note, { date: note.date, note: "Ran well" }));
  await here.sync();
  expect(await client.live("entry")).toMatchObject([{ fields: { date: note.date, note: "Ran well" } }]);
  const typed = here.do((context) =>
    addEntry(context, assetId, { type: "note", date: note.date, note: "Too" }),
  );
  await expect(typed).rejects.toThrow("date: future_date");
});

test("when one phone's start and another's end cross, the later to arrive is kept under Not saved", async () => {
  const { client, phones, editProject } = await twoPhones();
  await editProject(phones[0], { startDate: "2020-09-01" });
  await editProject(phones[1], { endDate: "2020-03-01" });
  await editProject(phones[1], { name: "Respray" });
  for (const phone of phones) await phone.sync();

  expect(await client.live("project")).toMatchObject([
    { fields: { name: "Respray", startDate: "2020-09-01", endDate: "2020-12-01" } },
  ]);
  expect(phones[1].outbox).toMatchObject([
    {
      refusal: { problem: { code: "before_start" } },
      change: { ops: [{ fields: { endDate: "2020-03-01" } }] },
    },
  ]);
});
