import { createContext, use, useEffect, useId, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';

interface BottomBarState {
  /** The mounted screens and sheets, in stacking order. */
  scopeIds: string[];
  bars: { id: string; scopeId: string; height: number }[];
}

const useBottomBarStore = create<BottomBarState>(() => ({ scopeIds: [], bars: [] }));
const ScopeIdContext = createContext('');

function getBarHeight({ bars }: BottomBarState, scopeId: string | undefined): number {
  return Math.max(0, ...bars.filter((bar) => bar.scopeId === scopeId).map((bar) => bar.height));
}

/** Returns the height of the enclosing screen's bottom bar, or 0 without one. */
export function useBottomBarHeight(): number {
  const scopeId = use(ScopeIdContext);
  return useBottomBarStore((state) => getBarHeight(state, scopeId));
}

/** Returns the height of the frontmost screen's or sheet's bottom bar, or 0 without one. */
export function useFrontmostBottomBarHeight(): number {
  return useBottomBarStore((state) => getBarHeight(state, state.scopeIds.at(-1)));
}

/** Groups the bars of one screen or sheet, so that bars of covered screens are ignored. */
export function BottomBarScope({ children }: { children: ReactNode }) {
  const scopeId = useId();
  useEffect(() => {
    useBottomBarStore.setState(({ scopeIds }) => ({ scopeIds: [...scopeIds, scopeId] }));
    return () =>
      useBottomBarStore.setState(({ scopeIds }) => ({
        scopeIds: scopeIds.filter((id) => id !== scopeId),
      }));
  }, [scopeId]);
  return <ScopeIdContext value={scopeId}>{children}</ScopeIdContext>;
}

/** A view that touches the screen's bottom edge. The snackbar and focused inputs stay above it. */
export function BottomBar({ onLayout, ...viewProps }: ViewProps) {
  const id = useId();
  const scopeId = use(ScopeIdContext);
  const [height, setHeight] = useState(0);
  // A hidden tab runs this again when it shows, but its unchanged layout sends no native event.
  useEffect(() => {
    useBottomBarStore.setState(({ bars }) => ({ bars: [...bars, { id, scopeId, height }] }));
    return () =>
      useBottomBarStore.setState(({ bars }) => ({ bars: bars.filter((bar) => bar.id !== id) }));
  }, [height, id, scopeId]);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        setHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
    />
  );
}
