// Papers chosen inside a form. They are stored with the form's own change, when it is saved.
import { t } from "@lingui/core/macro";
import type { Paper } from "@restoration/core/papers/paper";
import { useState, type ReactElement } from "react";
import { IconButton } from "../../components/Button";
import { Rows } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { showMenu } from "../../hooks/prompts";
import { sourceActions, type NewAttachment } from "../../hooks/useAttach";
import { useNewId } from "../../hooks/useCommit";
import { PaperRow } from "./PaperRow";

export interface FormPapers {
  list: ReactElement;
  hasUnsaved: boolean;
  files: NewAttachment[];
  /** Where they stand, behind the pages that are saved. */
  firstPage: number;
}

export function useFormPapers(savedPapers: Paper[], { isLocked = false } = {}): FormPapers {
  const label = t`Attach a photo or PDF`;
  const newId = useNewId();
  const [chosen, setChosen] = useState<NewAttachment[]>([]);
  const choose = (): void =>
    showMenu(
      label,
      sourceActions((file) => setChosen((others) => [...others, { ...file, id: newId() }]), { papers: true }),
    );
  return {
    hasUnsaved: chosen.length > 0,
    files: chosen,
    firstPage: Math.max(
      0,
      ...savedPapers.flatMap(({ pages }) => pages.map(({ sortOrder }) => sortOrder + 1)),
    ),
    list: (
      <Rows>
        {savedPapers.map((paper) => (
          <PaperRow key={paper.id} paper={paper} isLocked={isLocked} />
        ))}
        {chosen.map((file, index) => (
          <ListRow key={index} label={file.name || t`Photo`} icon="attach">
            <IconButton
              label={t`Remove`}
              icon="close"
              colour="meta"
              onPress={() => setChosen(chosen.filter((other) => other !== file))}
            />
          </ListRow>
        ))}
        {!isLocked && <ListRow label={label} icon="add" colour="link" mark={null} onPress={choose} />}
      </Rows>
    ),
  };
}
