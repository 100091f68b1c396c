import { t } from "@lingui/core/macro";
import type { Reader, Section } from "@restoration/core/handover/disclosure";

export const readerLabel = (reader: Reader): string =>
  ({ buyer: t`For a buyer`, insurer: t`For an insurer`, judge: t`For a judge`, heir: t`For an heir` })[
    reader
  ];

export const sectionWords = (section: Section): { label: string; detail?: string } =>
  ({
    identifiers: { label: t`Serial and registration numbers` },
    facts: { label: t`Facts`, detail: t`Those that are not private` },
    owners: { label: t`Owners` },
    history: { label: t`History` },
    awards: { label: t`Awards` },
    restorations: { label: t`Finished restorations` },
    service: { label: t`Service record` },
    certificates: { label: t`Certificates`, detail: t`Their names and dates` },
    papers: { label: t`Papers`, detail: t`Those that are not private` },
    prices: { label: t`Prices and valuations` },
    policy: { label: t`Policy` },
    documentNumbers: { label: t`Title and certificate numbers` },
    keptAt: { label: t`Where it is kept` },
    logbookNotes: { label: t`Logbook notes`, detail: t`Also what you noted on work, awards and history` },
    notes: { label: t`Other notes`, detail: t`Archive notes, private notes and unfinished projects` },
    privateFacts: { label: t`Private facts` },
    privatePapers: { label: t`Private papers` },
  })[section];
