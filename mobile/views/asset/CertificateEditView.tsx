import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { certificateKind, termMonths, USUAL_TERM_MONTHS } from "@restoration/core/assets/certificate";
import { create, edit, inAsset, remove } from "@restoration/core/records/ops";
import { useState, type ReactElement } from "react";
import * as z from "zod";
import { Column } from "../../components/Box";
import { ExpiryField } from "../../components/form/DateField";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormDialog } from "../../components/form/Form";
import { Suggestions } from "../../components/form/Suggestions";
import { IDENTIFIER, TextField, WholeNumberField } from "../../components/form/TextField";
import { Gone, withAssetDetails } from "../../components/withDetails";
import type { Committed } from "../../data/commit";
import { usePapersOf } from "../../hooks/queries/papers";
import { attachFiles } from "../../hooks/useAttach";
import { useCommit, useNewId } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { suggestedCertificates } from "../../utils/certificateSuggestions";
import { fieldLabels } from "../../utils/fieldWords";
import { dayInput, dayText, numberInput, numberText, required, textInput } from "../../utils/inputs";
import { REGION } from "../../utils/locale";
import { useFormPapers } from "../papers/useFormPapers";

const { shape } = certificateKind;
const schema = z.object({
  name: textInput(shape.name),
  expiry: dayInput,
  termMonths: required(numberInput(termMonths)),
  number: textInput(shape.number),
  issuer: textInput(shape.issuer),
});

function CertificateEdit({
  details,
  certificateId,
}: {
  details: AssetDetails;
  certificateId?: string;
}): ReactElement {
  const { asset, certificates } = details;
  const commit = useCommit();
  const newId = useNewId();
  const certificate = certificates.find(({ id }) => id === certificateId);
  const draft = useDraft(schema, {
    name: certificate?.name ?? "",
    expiry: dayText(certificate?.expiry),
    termMonths: numberText(certificate?.termMonths ?? USUAL_TERM_MONTHS),
    number: certificate?.number ?? "",
    issuer: certificate?.issuer ?? "",
  });
  const papers = useFormPapers(usePapersOf(inAsset(asset.id), certificateId));
  const [isTermChosen, setTermChosen] = useState(!!certificate);

  const usualTerms = new Map(suggestedCertificates(asset.type, REGION));
  const unusedNames = [...usualTerms.keys()].filter((name) =>
    certificates.every((each) => each.name !== name),
  );
  const suggestTerm = (name: string): void => {
    if (!isTermChosen) draft.setValue("termMonths", numberText(usualTerms.get(name)));
  };

  const save = (fields: z.output<typeof schema>): Promise<Committed> => {
    const id = certificate?.id ?? newId();
    const parent = inAsset(asset.id);
    return commit(
      (context) => [
        ...(certificate
          ? edit(certificateKind, certificate, fields)
          : [create(certificateKind, id, parent, fields)]),
        ...attachFiles(context, papers.files, { parent, fields: { place: "certificate", holderId: id } }),
      ],
      { files: papers.files },
    );
  };

  if (certificateId && !certificate) return <Gone />;
  const labels = fieldLabels();
  return (
    <FormDialog
      title={certificate ? t`Edit certificate` : t`Add a certificate`}
      draft={draft}
      onSave={save}
      hasMoreToLose={papers.hasUnsaved}
    >
      <Column>
        <TextField name="name" label={labels.name} />
        <Suggestions name="name" options={unusedNames} onChoose={suggestTerm} />
      </Column>
      <ExpiryField name="expiry" label={labels.expiry} hint={t`You are reminded once it has a date`} />
      <WholeNumberField
        name="termMonths"
        label={labels.termMonths}
        hint={t`How long a renewal lasts`}
        onChangeText={() => setTermChosen(true)}
      />
      <TextField name="issuer" label={labels.issuer} autoCapitalize="words" />
      <TextField name="number" label={labels.number} {...IDENTIFIER} />
      {papers.list}
      {certificate && (
        <DeleteButton
          question={t`Delete this certificate?`}
          consequence={t`Its renewals stay in the logbook.`}
          rule={() => [remove(certificate.record)]}
        />
      )}
    </FormDialog>
  );
}

export const CertificateEditView = withAssetDetails(CertificateEdit, { frozen: true });
