import { describe, expect, test } from "vitest";
import { addEntry } from "../logbook/entryChanges";
import { remove, restore } from "../records/ops";
import { assetOps, Desk, newId, usd } from "../testing/builders";
import { opOf } from "../testing/projects";
import { papersOf, unfiledAmong } from "./paper";
import {
  canJoin,
  correctEntryOf,
  deletePaper,
  filePaper,
  findSameBill,
  joinPapers,
  labelOf,
  movePage,
  rotatePage,
  separatePage,
  setPublic,
} from "./paperChanges";

class Folder extends Desk {
  asset = this.do(() => assetOps())[0];

  /** Adds the files in one change, as a form does. */
  add(fields, ...names) {
    const pageOf = (name) =>
      opOf("attachment", this.asset, {
        mediaType: name.endsWith("pdf") ? "application/pdf" : "image/jpeg",
        authorId: newId(),
        name,
        ...fields,
      });
    return this.do(() => names.map(pageOf));
  }
  log(fields) {
    return this.do((context) => addEntry(context, this.asset.id, { type: "service", ...fields }))[0];
  }
  get papers() {
    return papersOf(this.live);
  }
  get names() {
    return this.papers.map(({ pages }) => pages.map(({ name }) => name).join(" "));
  }
  with(name) {
    return this.papers.find(({ pages }) => pages.some((page) => page.name === name));
  }
  file(name, label) {
    return this.do(() => filePaper(this.with(name), { ...labelOf(this.with(name)), ...label }));
  }
}

describe("papers that were attached before there were pages", () => {
  test("an entry's photos are one private paper in the order of their names, with the entry's title and date", () => {
    const folder = new Folder();
    const bill = folder.log({ title: "Engine rebuild", date: "2019-05-22" });
    folder.add(
      { place: "entry", holderId: bill.id },
      "IMG_1000.jpg",
      "IMG_401.jpg",
      "IMG_400.jpg",
      "quote.pdf",
    );
    expect(folder.names).toEqual(["IMG_400.jpg IMG_401.jpg IMG_1000.jpg", "quote.pdf"]);
    expect(folder.papers[0]).toMatchObject({
      title: "Engine rebuild",
      date: "2019-05-22",
      entryId: bill.id,
      isPublic: false,
      isFiled: true,
    });
    folder.do(() => remove(bill));
    expect(folder.papers).toEqual([]);
  });

  test("each year's policy is a paper of its own, and an album's photo is none", () => {
    const folder = new Folder();
    folder.add({ place: "policy" }, "2025.jpg", "2026.jpg");
    folder.add({ place: "album" }, "cover.jpg");
    expect(folder.papers).toMatchObject([{ type: "policy", date: null }, { type: "policy" }]);
  });

  test("saving one untouched writes nothing", () => {
    const folder = new Folder();
    folder.add({ place: "entry", holderId: folder.log({ title: "Clutch", date: "1974" }).id }, "a.jpg");
    expect(folder.file("a.jpg", {})).toEqual([]);
  });
});

describe("filing", () => {
  function threeFiles() {
    const folder = new Folder();
    folder.add({ place: "unfiled" }, "1.jpg", "2.jpg", "3.jpg");
    folder.file("1.jpg", { title: "Works letter", date: "1965-06", paperType: "letter" });
    folder.do(() => joinPapers(folder.with("1.jpg"), [folder.with("2.jpg"), folder.with("3.jpg")]));
    return folder;
  }

  test("a paper keeps its title when its first page is deleted, and the page comes back in its place", () => {
    const folder = threeFiles();
    const [first] = folder.papers[0].pages;
    folder.do(() => remove(first.record));
    expect(folder.papers).toMatchObject([{ title: "Works letter", date: "1965-06", type: "letter" }]);
    folder.do(() => restore(first.record));
    expect(folder.names).toEqual(["1.jpg 2.jpg 3.jpg"]);
    folder.do(() => deletePaper(folder.papers[0]));
    expect(folder.papers).toEqual([]);
  });

  test.each([0, 1, 2])("page %i, separated, is to file again, and the rest stay one paper", (index) => {
    const folder = threeFiles();
    const page = folder.papers[0].pages[index];
    folder.do(() => separatePage(page, newId()));
    expect(unfiledAmong(folder.papers)).toMatchObject([{ title: "", pages: [{ id: page.id }] }]);
    expect(folder.papers[0]).toMatchObject({ title: "Works letter", pages: { length: 2 } });
  });

  test("pages move and turn", () => {
    const folder = threeFiles();
    folder.do(() => movePage(folder.papers[0], 2, 0));
    expect(folder.names).toEqual(["3.jpg 1.jpg 2.jpg"]);
    const turns = [1, 2, 3, 4].map(
      () => folder.do(() => rotatePage(folder.papers[0].pages[0]))[0].fields.rotation,
    );
    expect(turns).toEqual([90, 180, 270, 0]);
  });

  test("a new page is as public as its paper, but one that was private makes the paper private", () => {
    const folder = threeFiles();
    folder.do(() => setPublic(folder.papers[0], true));
    folder.add({ place: "unfiled" }, "4.jpg");
    folder.do(() => joinPapers(folder.with("1.jpg"), [folder.with("4.jpg")]));
    expect(folder.papers).toMatchObject([{ isPublic: true }]);
    folder.add({ place: "title" }, "title.jpg");
    folder.do(() => joinPapers(folder.with("1.jpg"), [folder.with("title.jpg")]));
    expect(folder.papers).toMatchObject([{ isPublic: false }]);
  });

  test("two phones that join two papers each to the other lose no page", () => {
    const folder = new Folder();
    folder.add({ place: "unfiled" }, "1.jpg", "2.jpg");
    const [one, two] = folder.papers;
    folder.do(() => joinPapers(one, [two]));
    folder.do(() => joinPapers(two, [one]));
    expect(folder.papers.flatMap(({ pages }) => pages)).toHaveLength(2);
  });

  test("papers with different holders cannot be joined", () => {
    const folder = new Folder();
    folder.add({ place: "entry", holderId: folder.log({ title: "Clutch", date: "1974" }).id }, "held.jpg");
    folder.add({ place: "unfiled" }, "1.jpg", "2.jpg");
    expect(canJoin([folder.with("1.jpg"), folder.with("2.jpg")])).toBe(true);
    expect(canJoin([folder.with("1.jpg"), folder.with("held.jpg")])).toBe(false);
  });

  test("an invoice and its entry are corrected together, and the invoice outlives the entry", () => {
    const folder = new Folder();
    folder.add({ place: "unfiled" }, "1.jpg");
    const bill = folder.log({ title: "Clutch", date: "1947", amount: usd(14) });
    folder.file("1.jpg", { title: "Clutch", date: "1947", entryId: bill.id });
    const label = { ...labelOf(folder.papers[0]), title: "New clutch", date: "1974" };
    folder.do(() => [
      ...correctEntryOf(folder.papers[0], folder.details.entries[0], label, usd(146)),
      ...filePaper(folder.papers[0], label),
    ]);
    expect(folder.details.entries).toMatchObject([{ title: "New clutch", date: "1974", amount: usd(146) }]);
    folder.do(() => remove(bill));
    expect(folder.papers).toMatchObject([{ title: "New clutch", date: "1974", entryId: null }]);
  });

  test("a bill may be in the logbook already if its cost is the same and its date could be", () => {
    const folder = new Folder();
    folder.log({ title: "Clutch", date: "1974-09-12", amount: usd(146) });
    const finds = (date, cost) => !!findSameBill(folder.details.entries, date, usd(cost));
    expect([finds("1974", 146), finds("1974-09-12", 146), finds("1974-10", 146), finds("1974", 145)]).toEqual(
      [true, true, false, false],
    );
  });
});
