// What the owner has chosen to hand over of one asset.
import { disclose } from "@restoration/core/handover/disclose";
import { disclosureFor, type Disclosure, type Reader } from "@restoration/core/handover/disclosure";
import type { StoredRecord } from "@restoration/core/records/record";
import { useMemo, useState } from "react";

export interface DisclosureChoice {
  /** The asset's whole record, and the part of it that is chosen. */
  records: StoredRecord[];
  disclosed: StoredRecord[];
  reader: Reader;
  disclosure: Disclosure;
  chooseReader: (reader: Reader) => void;
  change: (patch: Partial<Disclosure>) => void;
}

/** Not remembered: what was shown to the insurer must not go to the next buyer by habit. */
export function useDisclosure(records: StoredRecord[]): DisclosureChoice {
  const [reader, setReader] = useState<Reader>("buyer");
  const [changes, setChanges] = useState<Partial<Disclosure>>({});
  const disclosure = useMemo(
    () => ({ ...disclosureFor(reader, records), ...changes }),
    [reader, records, changes],
  );
  return {
    records,
    disclosed: useMemo(() => disclose(records, disclosure), [records, disclosure]),
    reader,
    disclosure,
    chooseReader: (chosen) => {
      setReader(chosen);
      setChanges({});
    },
    change: (patch) => setChanges({ ...changes, ...patch }),
  };
}
