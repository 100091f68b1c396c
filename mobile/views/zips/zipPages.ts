// The pages by which a zip is read with no app: an index, and a dossier in each asset's folder.
import { plural, t } from "@lingui/core/macro";
import { describeAsset } from "@restoration/core/assets/asset";
import { coverOf } from "@restoration/core/assets/assetDetails";
import type { Attachment } from "@restoration/core/attachments/attachment";
import type { Day } from "@restoration/core/dates/day";
import { dossierContentsOf, type DossierContents } from "@restoration/core/handover/dossierContents";
import { compareNames } from "@restoration/core/text/fold";
import type { AssetFolder } from "@restoration/core/zips/exportPlan";
import { INDEX_PATH } from "@restoration/core/zips/format";
import type { ZipRequest } from "../../data/zips/writeZip";
import { dotted } from "../../utils/format";
import { dossierHtml } from "../documents/dossier";
import { markup, type Html } from "../documents/html";
import { factTable, pageOf, paragraph, quiet, section, type FactRow } from "../documents/page";

interface Chapter extends AssetFolder {
  contents: DossierContents;
}

const hrefOf = (path: string): string => path.split("/").map(encodeURIComponent).join("/");
const link = (path: string, words: string): Html => markup`<a href="${hrefOf(path)}">${words}</a>`;
const dossierPathOf = ({ folder }: AssetFolder): string => `${folder}/dossier.html`;

/** The address of each of an asset's files, from a page in the folder `from`. */
function hrefsIn({ files }: AssetFolder, from: string): (file: Attachment) => string | undefined {
  const hrefs = new Map(
    files.map(({ attachment, path }) => [attachment.id, hrefOf(path.slice(from.length))]),
  );
  return ({ id }) => hrefs.get(id);
}

function dossierPage(chapter: Chapter, today: Day): string {
  const href = hrefsIn(chapter, `${chapter.folder}/`);
  return dossierHtml(chapter.contents, { today, photoUri: href, pageHref: href });
}

function assetRow(chapter: Chapter): Html {
  const { details, papers } = chapter.contents;
  const { asset, entries } = details;
  const cover = coverOf(details);
  const coverUri = cover && hrefsIn(chapter, "")(cover);
  const photos = chapter.files.filter(({ attachment }) => attachment.place === "album");
  const counts = dotted(
    entries.length && plural(entries.length, { one: "# logbook entry", other: "# logbook entries" }),
    papers.length && plural(papers.length, { one: "# paper", other: "# papers" }),
    photos.length && plural(photos.length, { one: "# photo", other: "# photos" }),
    asset.archived && t`Archived`,
  );
  const picture = coverUri && markup`<img class="thumbnail" alt="" loading="lazy" src="${coverUri}">`;
  return markup`<tr><td class="date">${picture}</td><td>${link(dossierPathOf(chapter), asset.name)}${quiet(describeAsset(asset))}${quiet(counts)}</td></tr>`;
}

const folderRows = (): FactRow[] => [
  [
    "files",
    t`A folder for each asset, with its dossier, its photos, and its papers numbered as in the dossier's index.`,
  ],
  [
    "csv",
    markup`${t`Every record as tables for a spreadsheet, such as:`} ${link("csv/asset.csv", t`assets`)}, ${link("csv/entry.csv", t`logbook`)}, ${link("csv/activity.csv", t`jobs`)}.`,
  ],
  ["json", t`The same records, for the app to read.`],
];

interface IndexWords {
  kicker: string;
  title: string;
  introduction: string;
}

function indexPage(words: IndexWords, chapters: Chapter[], missingPaths: string[], today: Day): string {
  return pageOf(
    words.title,
    today,
    markup`<p class="kicker">${words.kicker}</p><h1>${words.title}</h1>${[
      paragraph(words.introduction),
      section(
        plural(chapters.length, { one: "Dossier", other: "Dossiers" }),
        chapters.length > 0 && markup`<table class="dense">${chapters.map(assetRow)}</table>`,
      ),
      section(
        t`In this zip`,
        paragraph(t`Unpack the whole zip first, or these pages cannot find their photos and papers.`),
        factTable(folderRows()),
      ),
      section(t`Files that could not be included`, quiet(missingPaths.join("\n"))),
      section(
        t`To carry on with these records`,
        paragraph(
          t`In the Restoration Tracker app, open Settings, tap “Import a backup or pack”, and choose this zip.`,
        ),
      ),
    ]}`,
  );
}

export const zipPages =
  (words: IndexWords, today: Day): ZipRequest["pagesOf"] =>
  (assets, missing) => {
    const chapters = assets
      .flatMap((asset) => {
        const contents = dossierContentsOf(asset.records);
        return contents ? [{ ...asset, contents }] : [];
      })
      .sort((a, b) => compareNames(a.contents.details.asset.name, b.contents.details.asset.name));
    const missingPaths = missing.map(({ path }) => path);
    return [
      { path: INDEX_PATH, text: () => indexPage(words, chapters, missingPaths, today) },
      ...chapters.map((chapter) => ({
        path: dossierPathOf(chapter),
        text: () => dossierPage(chapter, today),
      })),
    ];
  };
