// Papers chosen inside a form. They are stored with the form's own change, when it is saved.
import { t } from "@lingui/core/macro";
import type { Attachment } from "@restoration/core/attachments/attachment";
import type { Op } from "@restoration/core/records/ops";
import { useState, type ReactElement } from "react";
import { IconButton } from "../../components/Button";
import { Rows } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { showMenu } from "../../hooks/prompts";
import { sourceActions, useSaveFiles, type Destination } from "../../hooks/useAttach";
import type { PickedFile } from "../../services/files/pickers";
import { PaperRow } from "./PaperRow";

export interface FormPapers {
  list: ReactElement;
  hasUnsaved: boolean;
  commitWith(ops: Op[], destination: Destination): Promise<void>;
}

export function useFormPapers(held: Attachment[], { isLocked = false } = {}): FormPapers {
  const label = t`Attach a photo or PDF`;
  const saveFiles = useSaveFiles();
  const [chosen, setChosen] = useState<PickedFile[]>([]);
  const choose = (): void =>
    showMenu(
      label,
      sourceActions((file) => setChosen((others) => [...others, file]), { papers: true }),
    );
  return {
    hasUnsaved: chosen.length > 0,
    commitWith: (ops, destination) => saveFiles(chosen, destination, ops),
    list: (
      <Rows>
        {held.map((paper) => (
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
