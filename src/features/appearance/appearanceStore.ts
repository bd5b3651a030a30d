import AsyncStorage from '@react-native-async-storage/async-storage';
import { useColorScheme } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';

import type { ColorScheme } from '../../theme';

// It belongs to the device, so it outlives sign-out.
const APPEARANCE_KEY = 'planloom/appearance';

const appearanceSchema = z.enum(['dark', 'light', 'system']).catch('dark');

export type Appearance = z.infer<typeof appearanceSchema>;

const useAppearanceStore = create<{ appearance: Appearance }>(() => ({ appearance: 'dark' }));

export async function restoreAppearance(): Promise<void> {
  const stored = await AsyncStorage.getItem(APPEARANCE_KEY).catch(() => null);
  useAppearanceStore.setState({ appearance: appearanceSchema.parse(stored) });
}

export function setAppearance(appearance: Appearance): void {
  useAppearanceStore.setState({ appearance });
  void AsyncStorage.setItem(APPEARANCE_KEY, appearance);
}

export function useAppearance(): Appearance {
  return useAppearanceStore((state) => state.appearance);
}

export function useResolvedColorScheme(): ColorScheme {
  const appearance = useAppearance();
  const systemScheme = useColorScheme();
  if (appearance !== 'system') return appearance;
  return systemScheme === 'light' ? 'light' : 'dark';
}
