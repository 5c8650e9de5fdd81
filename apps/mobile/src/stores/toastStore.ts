import { create } from 'zustand';

import { reasonFor } from '@foxleaf/core/refusal';

interface Toast {
  readonly message: string;
  readonly tone: 'info' | 'success' | 'error';
}

interface ToastState {
  /** Kept after it is dismissed, so that it can fade out. */
  readonly latest: Toast | null;
  readonly visible: boolean;
}

export const useToastStore = create<ToastState>(() => ({ latest: null, visible: false }));

export function toast(message: string, tone: Toast['tone'] = 'info'): void {
  useToastStore.setState({ latest: { message, tone }, visible: true });
}

export function dismissToast(): void {
  useToastStore.setState({ visible: false });
}

/** Runs a task for the user. If it fails they are told why, and the result is undefined. */
export async function attempt<Result>(
  task: () => Promise<Result>,
  fallbackMessage: string,
): Promise<Result | undefined> {
  try {
    return await task();
  } catch (error) {
    toast(reasonFor(error, fallbackMessage), 'error');
    return undefined;
  }
}
