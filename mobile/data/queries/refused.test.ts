import { addressOf } from "@restoration/core/records/record";
import { everyKind, opOf } from "@restoration/core/testing/projects";
import { expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { useTestServer } from "../../../server/testing/testServer";
import { addPhoto } from "../../testing/attachments";
import { Phone } from "../../testing/phone";
import { readRefusedGroups } from "./refused";

const server = useTestServer();
const editOf = (target, fields) => ({ op: "edit", ...addressOf(target), fields });

async function sharedProject() {
  const [owner, helper] = [await Client.verified(server), await Client.verified(server)];
  const made = everyKind(owner.id);
  await owner.seed([Object.values(made)]);
  await owner.invite(made.project.id, helper);
  const [ownersPhone, helpersPhone] = [await Phone.of(owner), await Phone.of(helper)];
  for (const phone of [helpersPhone, ownersPhone]) await phone.sync();
  return { owner, helper, made, ownersPhone, helpersPhone };
}

async function descriptionsOn(phone) {
  await phone.restart();
  expect(await phone.shown("project")).toEqual([]);
  return (await readRefusedGroups(phone.sql, phone.db)).map(({ descriptions }) => descriptions);
}

test("refused work names what was deleted for good, even if the phone heard of that before the refusal", async () => {
  const { owner, helper, made, ownersPhone: phone } = await sharedProject();
  await owner.purge(made.asset);
  const typed = [
    editOf(made.task, { assigneeId: helper.id }),
    editOf(made.invoiceLine, { partId: made.part.id }),
  ];
  const { api } = phone;
  const pull = async (request) => {
    await phone.do(() => typed.splice(0));
    return api.pull(request);
  };
  await phone.sync({ ...api, pull });
  expect(await descriptionsOn(phone)).toMatchObject([
    {
      [made.asset.id]: { name: "Roadster" },
      [made.project.id]: { name: "Rebuild", currency: "USD" },
      [made.task.id]: { title: "Lift the head" },
      [made.part.id]: { name: "Piston" },
      [helper.id]: { name: helper.email },
    },
  ]);
});

test("a removed contributor's work names the asset and the project that have left their phone", async () => {
  const { owner, helper, made, helpersPhone: phone } = await sharedProject();
  await phone.do(() => opOf("task", made.project, { title: "Order gaskets", assigneeId: owner.id }));
  await owner.dismiss(made.project.id, helper);
  await phone.sync();
  expect(await descriptionsOn(phone)).toMatchObject([
    {
      [made.asset.id]: { name: "Roadster" },
      [made.project.id]: { name: "Rebuild" },
      [owner.id]: { name: owner.email },
    },
  ]);
});

test("a record that is parked a second time does not hide the edits parked in between", async () => {
  const { owner, helper, made, helpersPhone: phone } = await sharedProject();
  const photo = await addPhoto(phone, made.project);
  await phone.do(() => editOf(photo, { caption: "Sent" }));
  for (const caption of ["First", "Second"]) {
    await owner.invite(made.project.id, helper);
    await phone.sync();
    await phone.do(() => ({ ...editOf(photo, { caption }), baseTexts: { caption: "Sent" } }));
    await owner.dismiss(made.project.id, helper);
    await phone.sync();
  }
  const [{ ops }] = await readRefusedGroups(phone.sql, phone.db);
  expect(ops.map(({ fields }) => fields.caption)).toEqual(["First", "Second"]);
});
