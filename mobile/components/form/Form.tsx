// A form as a full screen or as a sheet. A failed save is shown above its button, and all that was typed stays.
import { t } from "@lingui/core/macro";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { FormProvider, useFormState, type FieldValues } from "react-hook-form";
import type { Draft } from "../../hooks/useDraft";
import { useGoBack } from "../../hooks/useGoBack";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { failureWords } from "../../utils/failureWords";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { FieldScroll, RidesKeyboard } from "../keyboard";
import { BODY_PADDING, Footer, Screen } from "../Screen";
import { Sheet } from "../Sheet";
import { SubmitContext } from "./SubmitContext";

export interface FormProps<Typed extends FieldValues, Checked> {
  title: string;
  draft: Draft<Typed, Checked>;
  /** May return where to go next; otherwise the form closes. */
  onSave: (values: Checked) => Promise<void | (() => void)>;
  /** The form holds something unsaved besides its fields, such as a photo. */
  hasMoreToLose?: boolean;
  saveLabel?: string;
  children: ReactNode;
}

export interface Submission {
  submit: () => Promise<void>;
  /** The failure, if any, and the confirm button. */
  controls: ReactElement;
  hasUnsavedText: () => boolean;
}

export function useSubmission<Typed extends FieldValues, Checked>(
  props: FormProps<Typed, Checked>,
): Submission {
  const { draft, onSave, saveLabel = t`Save` } = props;
  const goBack = useGoBack();
  const { isDirty, isSubmitting, isSubmitted, errors } = useFormState({ control: draft.control });
  const [failure, setFailure] = useState<string | null>(null);
  const isSaved = useRef(false);

  const submit = draft.handleSubmit(async (values) => {
    setFailure(null);
    try {
      const leave = await onSave(values);
      isSaved.current = true;
      (leave ?? goBack)();
    } catch (error) {
      setFailure(failureWords(error));
    }
  });
  // The field at fault may be far up a long form.
  const faults = isSubmitted ? Object.values(errors).filter((error) => error?.type !== "server").length : 0;
  const message = failure ?? (faults ? t`Check the fields marked in red.` : null);
  return {
    submit,
    hasUnsavedText: () => (isDirty || !!props.hasMoreToLose) && !isSaved.current,
    controls: (
      <>
        {message && <Banner tone="danger" icon="alert-circle" message={message} />}
        <Button label={saveLabel} tone="confirm" isTall isBusy={isSubmitting} onPress={submit} />
      </>
    ),
  };
}

export function Fields<Typed extends FieldValues, Checked>(
  props: Pick<FormProps<Typed, Checked>, "draft" | "children"> & Pick<Submission, "submit">,
): ReactElement {
  return (
    <FormProvider {...props.draft}>
      <SubmitContext value={props.submit}>{props.children}</SubmitContext>
    </FormProvider>
  );
}

export function FormScreen<Typed extends FieldValues, Checked>(
  props: FormProps<Typed, Checked>,
): ReactElement {
  const { submit, controls, hasUnsavedText } = useSubmission(props);
  useLeaveGuard(hasUnsavedText);
  return (
    <Screen title={props.title}>
      <FieldScroll contentContainerStyle={BODY_PADDING}>
        <Fields {...props} submit={submit} />
      </FieldScroll>
      <RidesKeyboard>
        <Footer>{controls}</Footer>
      </RidesKeyboard>
    </Screen>
  );
}

export function FormSheet<Typed extends FieldValues, Checked>(
  props: FormProps<Typed, Checked>,
): ReactElement {
  const { submit, controls, hasUnsavedText } = useSubmission(props);
  useLeaveGuard(hasUnsavedText);
  return (
    <Sheet title={props.title} onClose={useGoBack()} footer={<Footer>{controls}</Footer>}>
      <Fields {...props} submit={submit} />
    </Sheet>
  );
}
