import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useReducer,
  type Dispatch,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { motion } from '../../theme';
import { hideSnackbar } from './snackbarStore';

interface SheetEntry {
  id: string;
  element: ReactNode;
  isScreenFocused: boolean;
  isClosing: boolean;
}

type StackAction =
  ({ type: 'render' } & Omit<SheetEntry, 'isClosing'>) | { type: 'close' | 'remove'; id: string };

function reduceStack(entries: SheetEntry[], action: StackAction): SheetEntry[] {
  const { id } = action;
  switch (action.type) {
    case 'render': {
      const { element, isScreenFocused } = action;
      const updated = { id, element, isScreenFocused, isClosing: false };
      return entries.some((entry) => entry.id === id)
        ? entries.map((entry) => (entry.id === id ? updated : entry))
        : [...entries, updated];
    }
    case 'close':
      return entries.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry));
    case 'remove':
      return entries.filter((entry) => entry.id !== id);
  }
}

const DispatchContext = createContext<Dispatch<StackAction> | null>(null);

/** True while the enclosing sheet plays its exit animation. */
export const IsSheetClosingContext = createContext(false);

/** False while another screen covers the enclosing one, whose sheets then hide but stay mounted. */
export const IsScreenFocusedContext = createContext(true);

/** Draws open sheets over `children`, and exposes only the frontmost layer to screen readers. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [entries, dispatch] = useReducer(reduceStack, []);
  const frontmostEntry = entries
    .filter((entry) => entry.isScreenFocused && !entry.isClosing)
    .at(-1);

  return (
    <DispatchContext value={dispatch}>
      <View collapsable={false} aria-hidden={!!frontmostEntry} style={styles.content}>
        {children}
      </View>
      {entries.map((entry) => (
        <SheetLayer key={entry.id} {...entry} isFrontmost={entry === frontmostEntry} />
      ))}
    </DispatchContext>
  );
}

function useStackDispatch(): Dispatch<StackAction> {
  const dispatch = use(DispatchContext);
  if (!dispatch) throw new Error('A sheet must be rendered inside UiProvider.');
  return dispatch;
}

function SheetLayer({
  id,
  element,
  isScreenFocused,
  isClosing,
  isFrontmost,
}: SheetEntry & { isFrontmost: boolean }) {
  const dispatch = useStackDispatch();
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => dispatch({ type: 'remove', id }), motion.sheetExit.duration);
    return () => clearTimeout(timer);
  }, [dispatch, id, isClosing]);

  return (
    <View
      collapsable={false}
      aria-hidden={!isFrontmost}
      style={[StyleSheet.absoluteFill, !isScreenFocused && styles.hidden]}
    >
      <IsScreenFocusedContext value={isScreenFocused}>
        <IsSheetClosingContext value={isClosing}>{element}</IsSheetClosingContext>
      </IsScreenFocusedContext>
      {isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/**
 * Renders `children` in the host. After this component unmounts, the host keeps the last children
 * for the exit animation, under a view that absorbs touches.
 */
export function SheetPortal({ children }: { children: ReactNode }) {
  const id = useId();
  const dispatch = useStackDispatch();
  const isScreenFocused = use(IsScreenFocusedContext);
  useLayoutEffect(
    () => dispatch({ type: 'render', id, element: children, isScreenFocused }),
    [children, dispatch, id, isScreenFocused],
  );
  useLayoutEffect(() => () => dispatch({ type: 'close', id }), [dispatch, id]);
  useLayoutEffect(() => {
    if (!isScreenFocused) return;
    // Both would cover the sheet.
    Keyboard.dismiss();
    hideSnackbar();
    return () => Keyboard.dismiss();
  }, [isScreenFocused]);
  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would reset the layout that the sheet's position depends on.
  hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
});
