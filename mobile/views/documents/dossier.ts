// An asset's provenance, with its evidence. It prints all that it is given, so give it only what was disclosed.
import { plural, t } from "@lingui/core/macro";
import { describeAsset } from "@restoration/core/assets/asset";
import { coverOf } from "@restoration/core/assets/assetDetails";
import type { Attachment } from "@restoration/core/attachments/attachment";
import type { Day } from "@restoration/core/dates/day";
import type { DossierContents, NumberedPaper, Restoration } from "@restoration/core/handover/dossierContents";
import type { Entry, EntryType } from "@restoration/core/logbook/entry";
import { ownersOf } from "@restoration/core/logbook/owners";
import { upkeepCost } from "@restoration/core/logbook/timeline";
import { papersByEntry } from "@restoration/core/papers/paper";
import { groupBy } from "@restoration/core/records/groupBy";
import { identityLabels } from "../../utils/assetWords";
import { entryWords, ownerWords } from "../../utils/entryWords";
import { fieldLabels } from "../../utils/fieldWords";
import { dotted, formatDay, formatMoney, formatNumber, formatSpan, formatTotals } from "../../utils/format";
import { categoryLabel } from "../../utils/projectWords";
import { pageCountWords, paperTitle, paperTypeLabel } from "../papers/paperWords";
import { certificateWords, highlightsOf, identityRowsOf, policyRowsOf, yearsOf } from "./dossierFacts";
import { markup, type Html } from "./html";
import { factTable, pageOf, paragraph, plates, quiet, section, type Plate } from "./page";

export interface DossierOptions {
  today: Day;
  /** Undefined for a photo that cannot be had, which is left out. */
  photoUri: (photo: Attachment) => string | undefined;
  /** Where each page of a paper is, if the files go with the dossier. */
  pageHref?: (page: Attachment) => string | undefined;
}

function plateOf(photo: Attachment, { photoUri }: DossierOptions): Plate {
  const stage = photo.category !== "final" && categoryLabel(photo.category);
  const taken = photo.takenAt && formatDay(photo.takenAt.slice(0, 10));
  return { uri: photoUri(photo), caption: dotted(stage, photo.caption, taken) };
}

function titlePage(contents: DossierContents, { photoUri }: DossierOptions): Html {
  const { asset } = contents.details;
  const cover = coverOf(contents.details);
  const coverUri = cover && photoUri(cover);
  const title = asset.make || asset.model ? describeAsset(asset) : asset.name;
  const serial = asset.vin && `${identityLabels(asset.type).vin} ${asset.vin}`;
  const highlights = highlightsOf(contents).map((line) => markup`<li>${line}</li>`);
  return markup`<div class="title-page ${coverUri && "with-cover"}">
    <p class="kicker">${t`Dossier`}</p><h1>${title}</h1>
    <p class="lead">${dotted(title !== asset.name && asset.name, serial)}</p>
    ${coverUri && markup`<img class="cover" alt="" src="${coverUri}">${quiet(cover.caption)}`}
    ${highlights.length > 0 && markup`<ul class="highlights">${highlights}</ul>`}</div>`;
}

function evidenceWords(papers: NumberedPaper[] = []): string {
  const numbers = papers.map(({ number }) => number).join(", ");
  return papers.length > 1 ? t`Papers ${numbers}` : numbers && t`Paper ${numbers}`;
}

function restorationPart(restoration: Restoration, options: DossierOptions): Html {
  const { project, spent, photos, papers } = restoration;
  const [start, end] = [project.startDate, project.endDate].map((day) => (day ? formatDay(day) : ""));
  const hours = restoration.hours > 0 && formatNumber(restoration.hours);
  const facts = dotted(
    formatSpan(start ?? "", end ?? ""),
    hours && t`${hours} hours`,
    spent && formatMoney(spent),
    evidenceWords(papers),
  );
  const figures = photos.map((photo) => plateOf(photo, options));
  const opening = markup`<h3>${project.name}</h3>${quiet(facts)}${plates(figures.slice(0, 2))}`;
  return markup`<div class="together">${opening}</div>${plates(figures.slice(2))}`;
}

function indexRow(paper: NumberedPaper, { pageHref }: DossierOptions): Html {
  const linked = (page: Attachment, words: string | number): Html => {
    const href = pageHref?.(page);
    return href ? markup`<a href="${href}">${words}</a>` : markup`${words}`;
  };
  const [first, ...others] = paper.pages;
  const further = pageHref && others.map((page, index) => markup` · ${linked(page, index + 2)}`);
  const kind = dotted(paper.type && paperTypeLabel(paper.type), pageCountWords(paper));
  return markup`<tr><td class="number">${paper.number}</td><th class="date">${formatDay(paper.date)}</th><td>${linked(first, paperTitle(paper))}${further}</td><th class="amount" style="width: 24%">${kind}</th></tr>`;
}

export function dossierHtml(contents: DossierContents, options: DossierOptions): string {
  const { details, photos, restorations, work, chores, papers } = contents;
  const { asset, entries, certificates } = details;
  const labels = fieldLabels();
  const byEntry = papersByEntry(papers);
  const byHolder = groupBy(papers, ({ pages }) => pages[0].holderId);

  const entryRow = (entry: Entry): Html => {
    const { headline, subline } = entryWords(entry, details.meters);
    const evidence =
      papers.length > 0 && markup`<th class="evidence">${evidenceWords(byEntry.get(entry.id))}</th>`;
    return markup`<tr><th class="date">${formatDay(entry.date)}</th><td>${headline}${quiet(subline)}${quiet(entry.note)}${quiet(entry.privateNote)}</td>${evidence}</tr>`;
  };
  const table = (rows: Html[]): Html | false => rows.length > 0 && markup`<table>${rows}</table>`;
  const entryTable = (type: EntryType): Html | false =>
    table(entries.filter((entry) => entry.type === type).map(entryRow));

  const upkeep = formatTotals(upkeepCost(work));
  const choreRows = chores.map(({ title, ticks }): [string, string] => [
    title,
    dotted(plural(ticks.length, { one: "# time", other: "# times" }), yearsOf(ticks)),
  ]);
  const ownerRows = ownersOf(entries)
    .map(ownerWords)
    .map(({ owner, span }): [string, string] => [span, owner]);
  const certificateRows = certificates.map((certificate): [string, string] => [
    certificate.name,
    dotted(certificateWords(certificate, options.today), evidenceWords(byHolder.get(certificate.id))),
  ]);

  return pageOf(
    asset.name,
    options.today,
    markup`${[
      titlePage(contents, options),
      section(t`Identity`, factTable(identityRowsOf(details))),
      section(t`Owners`, factTable(ownerRows)),
      section(labels.history, paragraph(asset.history), entryTable("history")),
      section(labels.awards, paragraph(asset.awards), entryTable("award")),
      section(t`Restoration`, ...restorations.map((restoration) => restorationPart(restoration, options))),
      section(t`Photographs`, plates(photos.map((photo) => plateOf(photo, options)))),
      section(t`Valuations`, entryTable("valuation")),
      section(t`Insurance`, factTable(policyRowsOf(details))),
      section(t`Certificates`, factTable(certificateRows)),
      section(t`Service record`, table(work.map(entryRow)), paragraph(upkeep && t`In all: ${upkeep}`)),
      section(t`Routine care`, factTable(choreRows)),
      section(t`Notes`, paragraph(asset.archiveNotes), entryTable("note")),
      section(t`Index of papers`, table(papers.map((paper) => indexRow(paper, options)))),
    ]}`,
  );
}
