import { t } from "@lingui/core/macro";
import { papersOf, type Paper } from "@restoration/core/papers/paper";
import { useMemo, type ReactElement } from "react";
import { FormDialog } from "../../components/form/Form";
import { Gone, withWholeAsset } from "../../components/withDetails";
import type { WholeAsset } from "../../hooks/queries/assets";
import { PaperFields } from "./PaperFields";
import { usePaperForm } from "./usePaperForm";

function PaperDialog({ details, paper }: { details: WholeAsset; paper: Paper }): ReactElement {
  const form = usePaperForm(details, paper);
  return (
    <FormDialog title={t`Paper`} draft={form.draft} onSave={form.save}>
      <PaperFields form={form} builtIn={details.asset.year} isNew={!paper.isFiled} />
    </FormDialog>
  );
}

function PaperEdit({ details, pageId }: { details: WholeAsset; pageId: string }): ReactElement {
  const paper = useMemo(
    () => papersOf(details.records).find(({ pages }) => pages.some(({ id }) => id === pageId)),
    [details, pageId],
  );
  return paper ? <PaperDialog details={details} paper={paper} /> : <Gone />;
}

export const PaperEditView = withWholeAsset(PaperEdit, { frozen: true });
