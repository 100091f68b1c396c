// A field may hold text that is valid but could be a slip. It gives the form its doubt, which asks at saving.
import { createContext, useContext, useEffect, useState } from "react";
import { get, type FieldValues, type Path } from "react-hook-form";
import type { Draft } from "../../hooks/useDraft";

/** Asks about a field's text if it needs to. Resolves to the text to save, or to undefined if the user will correct it. */
export type Doubt = (text: string, label: string) => Promise<string | undefined>;

type DoubtsByField = Map<string, { doubt: Doubt; label: string }>;

export const DoubtsContext = createContext<DoubtsByField | undefined>(undefined);

export function useFieldDoubt(name: string, label: string, doubt?: Doubt): void {
  const doubts = useContext(DoubtsContext);
  useEffect(() => {
    if (doubt) doubts?.set(name, { doubt, label });
  });
  // Apart from the above, so that the questions keep the order of the fields.
  useEffect(() => () => void doubts?.delete(name), [doubts, name]);
}

export interface FormDoubts {
  doubts: DoubtsByField;
  /** Resolves to whether saving may go on. */
  settleDoubts: () => Promise<boolean>;
}

export function useFormDoubts<Typed extends FieldValues, Checked>(draft: Draft<Typed, Checked>): FormDoubts {
  const [doubts] = useState<DoubtsByField>(() => new Map());
  const [keptTexts] = useState(() => new Map<string, string>());

  const settleDoubts = async (): Promise<boolean> => {
    for (const [field, { doubt, label }] of doubts) {
      const name = field as Path<Typed>;
      const text: string = draft.getValues(name);
      const isUntouched = text === get(draft.formState.defaultValues, name);
      if (isUntouched || text === keptTexts.get(name)) continue;

      const answer = await doubt(text, label);
      if (answer === undefined) {
        draft.setFocus(name);
        return false;
      }
      keptTexts.set(name, answer);
      if (answer !== text) draft.setValue(name, answer as Typed[typeof name], { shouldDirty: true });
    }
    return true;
  };
  return { doubts, settleDoubts };
}
