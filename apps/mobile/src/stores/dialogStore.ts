import { create } from 'zustand';

import type { IconName } from '../theme/icons';

export interface Confirmation {
  readonly title: string;
  readonly message: string;
  /** The label of the button that goes ahead. */
  readonly verb: string;
  readonly destructive?: boolean;
}

export interface TextQuestion {
  readonly title: string;
  readonly label: string;
  readonly initial?: string;
  readonly placeholder?: string;
  readonly verb: string;
  /** Why an answer cannot be taken, or null when it can. */
  readonly problem?: (answer: string) => string | null;
  readonly keyboard?: 'default' | 'number-pad';
}

export interface MenuAction {
  readonly label: string;
  readonly icon: IconName;
  readonly danger?: boolean;
  run(): unknown;
}

export interface Menu {
  readonly title: string;
  readonly actions: readonly MenuAction[];
}

type Dialog =
  | ({ readonly type: 'confirm'; answer(confirmed: boolean): void } & Confirmation)
  | ({ readonly type: 'text'; answer(text: string): void } & TextQuestion)
  | ({ readonly type: 'menu' } & Menu)
  | { readonly type: 'details'; readonly itemId: string };

interface DialogState {
  /** Kept after it is dismissed, so that it can slide out. */
  readonly latest: Dialog | null;
  readonly visible: boolean;
  /** Tells one dialog from the next. */
  readonly serial: number;
  readonly onDismiss?: () => void;
}

export const useDialogStore = create<DialogState>(() => ({
  latest: null,
  visible: false,
  serial: 0,
}));

export function dismissDialog(): void {
  useDialogStore.getState().onDismiss?.();
  useDialogStore.setState({ visible: false, onDismiss: undefined });
}

/** One dialog shows at a time: a new one cancels the one before. */
function present(latest: Dialog, onDismiss?: () => void): void {
  useDialogStore.getState().onDismiss?.();
  useDialogStore.setState(({ serial }) => ({
    latest,
    visible: true,
    serial: serial + 1,
    onDismiss,
  }));
}

function ask<Answer>(
  dialogFor: (answer: (value: Answer) => void) => Dialog,
  cancelled: Answer,
): Promise<Answer> {
  return new Promise((resolve) => {
    const answer = (value: Answer): void => {
      resolve(value);
      dismissDialog();
    };
    present(dialogFor(answer), () => resolve(cancelled));
  });
}

export function confirm(confirmation: Confirmation): Promise<boolean> {
  return ask<boolean>((answer) => ({ type: 'confirm', ...confirmation, answer }), false);
}

/** Null when cancelled. */
export function askText(question: TextQuestion): Promise<string | null> {
  return ask<string | null>((answer) => ({ type: 'text', ...question, answer }), null);
}

export function showMenu(menu: Menu): void {
  present({ type: 'menu', ...menu });
}

export function showDetails(itemId: string): void {
  present({ type: 'details', itemId });
}
