import { remove } from "@restoration/core/records/ops";
import { assetOps } from "@restoration/core/testing/builders";
import { everyKind, opOf } from "@restoration/core/testing/projects";
import { strFromU8 } from "fflate";
import { expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { jpeg } from "../../../server/testing/sampleFiles";
import { useTestServer } from "../../../server/testing/testServer";
import { Phone } from "../../testing/phone";
import { exportOf } from "../../testing/zips";
import { readAlbum, readAlbumSummaries } from "../queries/albums";
import { readProjectCards } from "../queries/projects";

const server = useTestServer();

async function ownerWithEverything() {
  const owner = await Client.verified(server, "professional");
  const records = everyKind(owner.id);
  await owner.seed([Object.values(records)]);
  const bytes = await jpeg(60, 40).toBuffer();
  for (const { id, kind } of Object.values(records)) if (kind === "attachment") await owner.upload(id, bytes);
  return { owner, records };
}

const contentsOf = ({ sql: { db } }) =>
  JSON.stringify(
    db
      .prepare("select name from sqlite_master where type = 'table'")
      .all()
      .map(({ name }) => db.prepare(`select * from ${name}`).all()),
  );

test("a contributor's replies and database hold only the project, and after removal none of it", async () => {
  const { owner, records } = await ownerWithEverything();
  const { project, assetPhoto } = records;
  const guest = await Phone.of(await Client.verified(server));
  await owner.invite(project.id, { email: "secret-invitee@example.com" });
  await owner.invite(project.id, guest.client);
  let replies = "";
  const heard = (call) => async (request) => {
    const reply = await guest.api[call](request);
    replies += JSON.stringify(reply);
    return reply;
  };
  const sync = () => guest.sync({ push: heard("push"), pull: heard("pull") });
  await sync();
  await guest.do(({ userId, today }) =>
    opOf("timeEntry", project, { authorId: userId, date: today, minutes: 30 }),
  );
  // A refused push must not answer with the record either.
  expect(
    await guest.client.push([guest.client.changeOf([{ ...records.asset, op: "edit" }])], project.id),
  ).toMatchObject({ records: [] });
  await sync();

  expect(replies + contentsOf(guest)).not.toMatch(/secret|98765400/i);
  expect(await readProjectCards(guest.sql, null)).toMatchObject([
    { assetName: "Roadster", isShared: true, actual: 2250, hours: 2 },
  ]);
  expect((await guest.project(project.id)).outside.vendorNames).toEqual({ [records.vendor.id]: "Moss" });
  const link = (await readAlbum(guest.sql, project)).find(({ isLink }) => isLink);
  await guest.attachmentFiles.fetch(link.photo, "full");
  await guest.attachmentFiles.sweep();
  expect(await guest.files.listIds()).toEqual([assetPhoto.id]);

  expect(JSON.parse(strFromU8((await exportOf(guest)).zip["json/timeEntry.json"]))).toHaveLength(2);

  await owner.dismiss(project.id, guest.client);
  await sync();
  await guest.attachmentFiles.sweep();
  expect(contentsOf(guest)).not.toMatch(new RegExp(`${project.id}|Rebuild|Roadster`));
  expect(await guest.files.listIds()).toEqual([]);
  expect(await owner.live("timeEntry")).toHaveLength(2);
});

test("an export holds all of a project", async () => {
  const { owner, records } = await ownerWithEverything();
  await owner.invite(records.project.id, { email: "helper@example.com" });
  const phone = await Phone.of(owner);
  await phone.sync();
  const { zip, missing } = await exportOf(phone);
  for (const { id, kind } of await phone.shown()) {
    for (const format of ["csv", "json"]) expect(strFromU8(zip[`${format}/${kind}.${format}`])).toContain(id);
  }
  expect(strFromU8(zip["csv/part.csv"])).toMatch(
    /Roadster,Rebuild,Piston,Moss \(.*\),Engine \(.*\),1,19\.99,needed/,
  );
  expect(strFromU8(zip["csv/timeEntry.csv"])).toContain(`${owner.email} (${owner.id})`);
  expect([
    missing,
    Object.keys(zip)
      .filter((path) => /Rebuild|Moss/.test(path))
      .sort(),
  ]).toEqual([
    [],
    ["files/Roadster/papers/1 2027-01-02 Moss.jpg", "files/Roadster/projects/Rebuild/final.jpg"],
  ]);
});

test("an asset deleted with no signal takes its projects, albums and links out of view at once", async () => {
  const { owner, records } = await ownerWithEverything();
  const phone = await Phone.of(owner);
  await phone.sync();
  const [keeper] = await phone.do(() => assetOps({ name: "Keeper" }));
  await phone.do(() => opOf("photoLink", keeper, { photoId: records.projectPhoto.id }));
  const shown = async () => [
    await readAlbum(phone.sql, keeper),
    await readProjectCards(phone.sql, null),
    await readAlbumSummaries(phone.sql),
  ];
  expect((await shown()).map(({ length }) => length)).toEqual([1, 2, 2]);
  await phone.do(() => remove(records.asset));
  expect(await shown()).toEqual([[], [], []]);
});
