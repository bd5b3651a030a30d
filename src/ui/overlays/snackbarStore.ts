import { create } from 'zustand';

import type { IconComponent } from '../foundation/Icon';
import type { Tone } from '../foundation/tones';
import type { Action } from '../foundation/types';

export interface SnackbarOptions {
  message: string;
  /** A second, dimmer line. */
  detail?: string;
  tone?: Tone;
  /** Replaces the tone's icon. */
  icon?: IconComponent;
  action?: Action;
}

interface SnackbarState {
  id: number;
  options: SnackbarOptions | null;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ id: 0, options: null }));

/** Shows a short message in place of the current one. Callable from outside React. */
export function showSnackbar(options: SnackbarOptions): void {
  useSnackbarStore.setState(({ id }) => ({ id: id + 1, options }));
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ options: null });
}
