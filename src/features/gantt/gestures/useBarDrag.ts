import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { hideSnackbar, showSnackbar, triggerHaptic } from '../../../ui';
import {
  type BarHandle,
  findBar,
  findHandle,
  getAutoScrollFactor,
  shiftSpan,
} from '../geometry/barDrag';
import { type DaySpan, isSameSpan } from '../geometry/days';
import { AXIS_HEIGHT, NAME_COLUMN_WIDTH } from '../geometry/dimensions';
import type { Bar } from '../geometry/rows';
import { getDayAt, getSpanExtent } from '../geometry/timeScale';
import type { DateEditor } from '../useDateEditor';
import type { TouchMode } from './useNavigationGestures';
import { readScale, scrollBy, type Viewport } from './useViewport';

const LONG_PRESS_DURATION_MS = 300;
const MIN_DRAG_DISTANCE = 10;
const AUTO_SCROLL_POINTS_PER_MS = 0.35;

/** A dragged bar with the span that it has for now. It stays until the save ends. */
export interface BarDraft extends Bar {
  handle: BarHandle;
  isHeld: boolean;
}

interface DragState {
  bar: Bar;
  /** The fractional day and the position at which the drag started. */
  day: number;
  startX: number;
  x: number;
  hasMoved: boolean;
}

interface BarDragOptions {
  viewport: Viewport;
  touchMode: SharedValue<TouchMode>;
  bars: readonly Bar[];
  editor: DateEditor;
}

function snapDraft(
  draft: SharedValue<BarDraft | null>,
  dragState: DragState,
  viewport: Viewport,
): void {
  'worklet';
  const current = draft.get();
  if (!current) return;
  const dayCount = Math.round(getDayAt(readScale(viewport), dragState.x) - dragState.day);
  const span = shiftSpan(dragState.bar, current.handle, dayCount);
  if (isSameSpan(span, current)) return;
  draft.set({ ...current, ...span });
  scheduleOnRN(triggerHaptic, 'selectionChange');
}

/** The long-press gesture that moves or resizes one of `bars`. React renders only on the drop. */
export function useBarDrag({ viewport, touchMode, bars, editor }: BarDragOptions) {
  const draft = useSharedValue<BarDraft | null>(null);
  const dragState = useSharedValue<DragState | null>(null);
  const editableTaskIds = bars.map(({ taskId }) => taskId).filter(editor.canEdit);
  const { showRefusal } = editor;

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = dragState.get();
    const factor = current?.hasMoved ? getAutoScrollFactor(current.x, viewport.width) : 0;
    if (!current || factor === 0) return;
    scrollBy(viewport, factor * AUTO_SCROLL_POINTS_PER_MS * (timeSincePreviousFrame ?? 0), 0);
    snapDraft(draft, current, viewport);
  }, false);

  function liftBar() {
    triggerHaptic('dragActivation');
    hideSnackbar();
    autoScroll.setActive(true);
  }

  async function dropBar(taskId: string, span: DaySpan | null, hasMoved: boolean) {
    autoScroll.setActive(false);
    if (span) await editor.changeSpan(taskId, span);
    else if (!hasMoved) showSnackbar({ message: 'Drag a bar to move it, or an end to resize it.' });
    const current = draft.get();
    if (current?.taskId === taskId && !current.isHeld) draft.set(null);
  }

  const gesture = Gesture.Pan()
    .withTestId('gantt-drag')
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .maxPointers(1)
    .onStart((event) => {
      const x = event.x - NAME_COLUMN_WIDTH;
      const y = event.y - AXIS_HEIGHT;
      if (x < 0 || y < 0 || touchMode.get() === 'scroll') return;
      const scale = readScale(viewport);
      const bar = findBar(bars, y + viewport.scrollY.get());
      const handle = bar && findHandle(getSpanExtent(scale, bar), x);
      if (!bar || !handle) return;

      touchMode.set('drag');
      if (!editableTaskIds.includes(bar.taskId)) {
        scheduleOnRN(showRefusal, bar.taskId);
        return;
      }
      dragState.set({ bar, day: getDayAt(scale, x), startX: x, x, hasMoved: false });
      draft.set({ ...bar, handle, isHeld: true });
      scheduleOnRN(liftBar);
    })
    .onUpdate((event) => {
      const current = dragState.get();
      if (!current) return;
      const x = event.x - NAME_COLUMN_WIDTH;
      const hasMoved = current.hasMoved || Math.abs(x - current.startX) > MIN_DRAG_DISTANCE;
      const movedState = { ...current, x, hasMoved };
      dragState.set(movedState);
      snapDraft(draft, movedState, viewport);
    })
    .onEnd((_event, isSuccessful) => {
      const finalState = dragState.get();
      const dropped = draft.get();
      if (!finalState || !dropped) return;
      const isChanged = isSuccessful && !isSameSpan(dropped, finalState.bar);
      dragState.set(null);
      draft.set(isChanged ? { ...dropped, isHeld: false } : null);
      scheduleOnRN(dropBar, dropped.taskId, isChanged ? dropped : null, finalState.hasMoved);
    });

  return { gesture, draft };
}
