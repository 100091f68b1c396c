import { writeFile } from "node:fs/promises";
import sharp from "sharp";
import { expect, test } from "./support/app";
import { jpeg, PDF } from "../server/testing/sampleFiles";
import { fileOf, seedAsset } from "./support/samples";

async function log(app, type, values, choices = []) {
  await app.tap("Add entry");
  await app.tap(type);
  for (const choice of choices) await app.pick(choice);
  await app.save(values);
}

test("builds the full record of a car, a boat and an airplane, and finds each by a fragment", async ({
  app,
  owner,
}) => {
  await app.signIn(owner);
  await app.addAsset("Car", {
    Name: "Göttin",
    Make: "Citroën",
    Model: "DS 21",
    Year: "1967",
    "VIN or chassis number": "DX-4468021",
    Valuation: "60000",
    "Valuation date": "06/01/2024",
    "Title number": "00481920",
    Insurer: "Heritage Mutual",
    "Policy number": "HM-2291",
    "Insurance expiry": "01/16/2027",
    "Agreed value": "65000",
    Premium: "640",
  });
  await app.sees("VIN or chassis number", "Not rated", "Jan 16, 2027 · in 10 days");
  await app.open("Title number");
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe("00481920");
  await app.tap("Edit");
  await app.pick("2 Excellent");
  await app.fill({ Valuation: "78500" });
  await app.tap("Save");
  await app.tap("Add a new valuation");
  await app.sees("$78,500", "The valuation is $13,500 above the agreed value");
  await expect(app.role("img", "Chart of 2 valuations")).toBeVisible();
  await app.tap("Add a fact");
  await app.tap("Paint code");
  await app.save({ Value: "AC 144" });
  await app.tap("Tell its story");
  await app.save({ History: "Delivered new to Lyon." });
  await app.open("Logbook");
  await log(app, "History", { "Who or where": "From the second owner", Date: "1998", Price: "9000" }, [
    "Bought",
  ]);
  await log(app, "Service", { "Work done": "New suspension spheres", Cost: "640.50" });
  await log(app, "Valuation", { Amount: "20000", Date: "03/2010", Source: "Price guide" }, ["Month only"]);
  await app.sees(
    "Bought · From the second owner",
    "March 2010",
    "Valued at $60,000",
    "Condition 2 Excellent",
  );
  await app.pick("Value");
  await app.lacks("New suspension spheres");
  await app.tap("Back");
  await app.sees("$78,500", "upkeep $640.50");
  await app.tap("Back");

  await app.addAsset("Boat", {
    Name: "Miss Adeline",
    Make: "Chris-Craft",
    Year: "1938",
    "Hull number": "48213",
    Valuation: "64000",
    "Archive notes": "Plans in the loft",
  });
  await app.sees("Hull number");
  await app.open("Logbook");
  await log(app, "Award", {
    Event: "Lakeside Concours",
    Class: "Pre-war runabouts",
    "Result or score": "Best in class",
  });
  await app.tap("Back");
  await app.sees("Best in class");
  await app.tap("Back");

  await app.tap("Add");
  await app.choose("Type", "Airplane");
  await app.unfold();
  await app.choose("Currency", "GBP");
  await app.save({
    Name: "Cub",
    Make: "Piper",
    Model: "J-3",
    Year: "1946",
    "Tail number": "NC-92455",
    "Registration expiry": "06/30/2029",
    Valuation: "41000",
  });
  await app.sees("Tail number");
  await app.open("Logbook");
  await app.fill({ "Write a note…": "Magneto overhauled by O'Neill" });
  await app.page.reload();
  await app.tap("Add note");
  await expect(app.field("Write a note…")).toHaveValue("");
  await app.goto("/");

  await app.sees("Total value $142,500 + £41,000");
  const cards = app.button(/(Car|Boat|Airplane) · (\d|Not\srated)/);
  const finds = {
    "citroen ds21": "Göttin",
    "4468": "Göttin",
    ac144: "Göttin",
    "$64,000": "Miss Adeline",
    "2029-06": "Cub",
    spheres: "Göttin",
    prewar: "Miss Adeline",
    chriscraft: "Miss Adeline",
    nc92455: "Cub",
    oneill: "Cub",
  };
  for (const [fragment, name] of Object.entries(finds)) {
    await app.role("searchbox", "Search").fill(fragment);
    await expect(cards).toHaveText([new RegExp(`^${name}`)]);
  }
  await app.role("searchbox", "Search").fill("%' or 1=1 --");
  await app.sees("Nothing matches");
  await app.tap("Clear");

  const order = () =>
    cards.evaluateAll((all) =>
      all
        .map((card) => ({ box: card.getBoundingClientRect(), name: /^[A-Z].*/m.exec(card.innerText)[0] }))
        .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
        .map(({ name }) => name),
    );
  for (const [sort, names] of Object.entries({
    Year: ["Miss Adeline", "Cub", "Göttin"],
    Value: ["Göttin", "Miss Adeline", "Cub"],
    "Next due": ["Göttin", "Cub", "Miss Adeline"],
  })) {
    await app.tap(/^Sort by/);
    await app.tap(sort, app.dialog);
    await expect.poll(order).toEqual(names);
  }
  await app.pick("Boats");
  await expect(cards).toHaveCount(1);
});

test("a cover is made upright, small and free of its location, and papers open offline on another phone", async ({
  app,
  newPhone,
  owner,
}) => {
  await seedAsset(owner, { name: "Mustang" });
  await app.signIn(owner);
  await app.open("Mustang");
  const sideways = await jpeg(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await app.tap("Add a cover photo");
  await app.chooseFile("Choose from library", fileOf("cover.jpg", sideways));
  await expect(app.button("Cover photo")).toBeVisible();
  await app.tap("Attach the policy");
  await app.chooseFile("Choose a PDF or file", fileOf("policy 2027.pdf", PDF));
  await app.open("Logbook");
  await app.tap("Add entry");
  await app.tap("Service");
  await app.tap("Attach a photo or PDF");
  await app.chooseFile("Choose from library", fileOf("receipt.jpg", await jpeg(600, 400).toBuffer()));
  await app.sees("receipt.jpg");
  await app.save({ "Work done": "Oil" });
  await app.sees("1 paper");

  await expect
    .poll(async () => (await owner.live("attachment")).filter(({ fields }) => fields.storageKey).length)
    .toBe(3);
  const sizes = {};
  for (const { id, fields } of (await owner.live("attachment")).filter(({ fields }) => fields.width)) {
    const { width, height, exif } = await sharp(
      Buffer.from(await (await owner.request(`/files/${id}`)).arrayBuffer()),
    ).metadata();
    sizes[fields.name] = { width, height, exif };
  }
  expect(sizes).toEqual({
    "cover.jpg": { width: 1536, height: 2048 },
    "receipt.jpg": { width: 600, height: 400 },
  });

  const second = await newPhone();
  await second.signIn(owner);
  await expect
    .poll(() =>
      second.page.evaluate(async (id) => (await (await caches.open(`files-${id}`)).keys()).length, owner.id),
    )
    .toBe(5);
  await second.open("Mustang");
  await second.sees("policy 2027.pdf");
  await second.setOffline(true);
  await second.tap(/^Policy/);
  await second.tap("Paper menu");
  const download = second.page.waitForEvent("download");
  await second.tap("Share");
  expect((await download).suggestedFilename()).toBe("policy 2027.pdf");
});

test("a file over the limit, a renamed non-image and a truncated JPEG each get their own message", async ({
  app,
  owner,
}) => {
  await seedAsset(owner, { name: "Mustang" });
  await app.signIn(owner);
  await app.open("Mustang");
  const photo = await jpeg().toBuffer();
  // By path, since handing the browser so large a buffer is slow.
  const bigFile = test.info().outputPath("big.pdf");
  await writeFile(bigFile, Buffer.concat([PDF, Buffer.alloc(25 * 1024 * 1024)]));
  const files = {
    "larger than 25 MB": bigFile,
    "not a photo or a PDF": fileOf("notes.jpg", Buffer.from("These are only words.")),
    "damaged or was cut short": fileOf("half.jpg", photo.subarray(0, photo.length / 2)),
  };
  for (const [message, file] of Object.entries(files)) {
    await app.tap("Attach the policy");
    await app.chooseFile("Choose a PDF or file", file);
    await app.sees(message);
  }
  expect(await owner.live("attachment")).toEqual([]);
});
