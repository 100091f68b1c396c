// A form as a full screen or as a dialog. A failed save is shown above its button, and all that was typed stays.
import { t } from "@lingui/core/macro";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { FormProvider, useFormState, type FieldValues } from "react-hook-form";
import type { ViewStyle } from "react-native";
import type { Committed } from "../../data/commit";
import type { Draft } from "../../hooks/useDraft";
import { useFilesBeingAdded } from "../../hooks/useFilesBeingAdded";
import { useGoBack } from "../../hooks/useGoBack";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { failureWords } from "../../utils/failureWords";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { FieldScroll, RidesKeyboard } from "../keyboard";
import { BODY_PADDING, Footer, Screen } from "../Screen";
import { Dialog } from "../Dialog";
import { ChosenCurrencyContext, LockedContext, SubmitContext } from "./contexts";
import { DoubtsContext, useFormDoubts, type FormDoubts } from "./useDoubts";

/** What `onSave` returns when the user backs out of its question. The form stays open, and guarded. */
export const KEEP_EDITING = Symbol("keep editing");

export interface FormProps<Typed extends FieldValues, Checked> {
  title: string;
  draft: Draft<Typed, Checked>;
  /** May return where to go next; otherwise the form closes. */
  onSave: (values: Checked) => Promise<void | Committed | (() => void) | typeof KEEP_EDITING>;
  /** The form holds something unsaved besides its fields, such as a photo. */
  hasMoreToLose?: boolean;
  saveLabel?: string;
  /** Saving cannot be taken back. */
  isDestructive?: boolean;
  /** Why this user may only read it. */
  lockedBecause?: string;
  /** What is missing before it can be saved, where no one field is at fault. */
  incompleteBecause?: string;
  children: ReactNode;
}

export interface Submission {
  submit: () => Promise<void>;
  doubts?: FormDoubts["doubts"];
  /** The failure, if any, and the confirm button. */
  controls: ReactElement;
  hasUnsavedText: () => boolean;
}

export function useSubmission<Typed extends FieldValues, Checked>(
  props: FormProps<Typed, Checked>,
): Submission {
  const { draft, onSave, saveLabel = t`Save`, lockedBecause, incompleteBecause, isDestructive } = props;
  const goBack = useGoBack();
  const { isDirty, isSubmitting, isSubmitted, errors } = useFormState({ control: draft.control });
  const [failure, setFailure] = useState<string | null>(null);
  const { doubts, settleDoubts } = useFormDoubts(draft);
  // Saving now would leave out a paper that has been picked and is not ready yet.
  const isAddingFiles = useFilesBeingAdded((left) => left > 0);
  const isUnderway = useRef(false);
  const isSaved = useRef(false);
  // A form that stays open after saving has been emptied, and is guarded again.
  useEffect(() => {
    if (!isDirty && !props.hasMoreToLose) isSaved.current = false;
  });

  const save = draft.handleSubmit(async (values) => {
    setFailure(null);
    try {
      const leave = await onSave(values);
      if (leave === KEEP_EDITING) return;
      isSaved.current = true;
      if (typeof leave === "function") leave();
      else goBack();
    } catch (error) {
      setFailure(failureWords(error));
    }
  });
  // An answer may change a field's text, so saving reads the form again.
  const askThenSave = draft.handleSubmit(async () => {
    if (await settleDoubts()) await save();
  });
  const submit = async (): Promise<void> => {
    // The return key still reaches a field that lies under a question.
    if (isUnderway.current || isAddingFiles) return;
    isUnderway.current = true;
    try {
      await askThenSave();
    } finally {
      isUnderway.current = false;
    }
  };
  // The field at fault may be far up a long form.
  const faults = isSubmitted ? Object.values(errors).filter((error) => error?.type !== "server").length : 0;
  const message = failure ?? (faults ? t`Check the fields marked in red.` : null);
  return {
    submit,
    doubts,
    hasUnsavedText: () => (isDirty || !!props.hasMoreToLose) && !isSaved.current,
    controls: (
      <>
        {message && <Banner tone="danger" icon="alert-circle" message={message} />}
        {!!lockedBecause && <Banner icon="lock-closed" message={lockedBecause} />}
        {!!incompleteBecause && <Banner icon="alert-circle" message={incompleteBecause} />}
        <Button
          label={saveLabel}
          tone={isDestructive ? "danger" : "confirm"}
          isTall
          isBusy={isSubmitting}
          disabled={!!lockedBecause || !!incompleteBecause || isAddingFiles}
          onPress={submit}
        />
      </>
    ),
  };
}

export function Fields<Typed extends FieldValues, Checked>(
  props: Pick<FormProps<Typed, Checked>, "draft" | "children" | "lockedBecause"> &
    Pick<Submission, "submit" | "doubts">,
): ReactElement {
  const chosenCurrency = useState<string | null>(null);
  return (
    <FormProvider {...props.draft}>
      <LockedContext value={!!props.lockedBecause}>
        <SubmitContext value={props.submit}>
          <DoubtsContext value={props.doubts}>
            <ChosenCurrencyContext value={chosenCurrency}>{props.children}</ChosenCurrencyContext>
          </DoubtsContext>
        </SubmitContext>
      </LockedContext>
    </FormProvider>
  );
}

/** A full-screen form's fields, which scroll, over its pinned button. */
export const FormBody = (props: {
  controls: ReactNode;
  padding?: ViewStyle;
  children: ReactNode;
}): ReactElement => (
  <>
    <FieldScroll contentContainerStyle={[BODY_PADDING, props.padding]}>{props.children}</FieldScroll>
    <RidesKeyboard>
      <Footer>{props.controls}</Footer>
    </RidesKeyboard>
  </>
);

export function FormScreen<Typed extends FieldValues, Checked>(
  props: FormProps<Typed, Checked>,
): ReactElement {
  const { submit, doubts, controls, hasUnsavedText } = useSubmission(props);
  useLeaveGuard(hasUnsavedText);
  return (
    <Screen title={props.title}>
      <FormBody controls={controls}>
        <Fields {...props} submit={submit} doubts={doubts} />
      </FormBody>
    </Screen>
  );
}

export function FormDialog<Typed extends FieldValues, Checked>(
  props: FormProps<Typed, Checked>,
): ReactElement {
  const { submit, doubts, controls, hasUnsavedText } = useSubmission(props);
  useLeaveGuard(hasUnsavedText);
  return (
    <Dialog title={props.title} onClose={useGoBack()} footer={<Footer>{controls}</Footer>}>
      <Fields {...props} submit={submit} doubts={doubts} />
    </Dialog>
  );
}
