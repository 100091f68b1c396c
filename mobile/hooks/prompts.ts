// Toasts, menus and questions, which any code can raise. The hosts in components/ show them.
import { create } from "zustand";
import type { IconName } from "../constants/icons";
import { failureWords } from "../utils/failureWords";

export interface Action {
  label: string;
  icon?: IconName;
  tone?: "default" | "confirm" | "danger";
  onPress: () => unknown;
}

export interface Toast {
  message: string;
  actions?: Action[];
  isFailure?: boolean;
}

export interface Prompt {
  title: string;
  message?: string;
  /** The address of a photo that it is about. */
  photoUri?: string;
  actions: Action[];
  /** Makes the menu searchable, and offers to create what is typed. */
  create?: (typed: string) => Action;
  cancelLabel?: string;
  onCancel?: () => void;
}

export const usePrompts = create<{ toast: Toast | null; prompt: Prompt | null }>(() => ({
  toast: null,
  prompt: null,
}));

export const showToast = (message: string, actions?: Action[]): void =>
  usePrompts.setState({ toast: { message, actions } });

const showFailure = (error: unknown): void =>
  usePrompts.setState({ toast: { message: failureWords(error), isFailure: true } });

export const showMenu = (
  title: string,
  actions: (Action | false | null | undefined)[],
  message?: string,
): void => usePrompts.setState({ prompt: { title, message, actions: actions.filter((action) => !!action) } });

type Question = Omit<Prompt, "actions" | "onCancel">;

/** Resolves to the value of the option that the user took, or to undefined if they took none. */
export function askToChoose<T>({
  options,
  ...question
}: Question & { options: (Omit<Action, "onPress"> & { value: T })[] }): Promise<T | undefined> {
  // Whoever waits on a question that this one replaces must not wait for ever.
  usePrompts.getState().prompt?.onCancel?.();
  return new Promise((answer) => {
    const actions = options.map(({ value, ...look }) => ({ ...look, onPress: () => answer(value) }));
    usePrompts.setState({ prompt: { ...question, actions, onCancel: () => answer(undefined) } });
  });
}

/** Resolves to whether the user took the action. */
export async function ask({
  action,
  tone = "danger",
  ...question
}: Question & { action: string; tone?: Action["tone"] }): Promise<boolean> {
  return !!(await askToChoose({ ...question, options: [{ label: action, tone, value: true }] }));
}

/** Runs what a tap asked for, and shows its failure. */
export async function attempt(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    showFailure(error);
  }
}
