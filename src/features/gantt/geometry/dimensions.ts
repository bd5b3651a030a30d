export const NAME_COLUMN_WIDTH = 124;
export const AXIS_HEIGHT = 46;
export const TASK_ROW_HEIGHT = 44;
export const GROUP_ROW_HEIGHT = 26;

export type ScaleName = 'day' | 'week';

/** Points per day. A pinch reaches every value between the two. */
export const DAY_WIDTHS: Record<ScaleName, number> = { day: 22, week: 5.4 };
export const BAR_HEIGHTS: Record<ScaleName, number> = { day: 24, week: 20 };

/** How far a shape may extend past the viewport before it is cut off. */
export const CLIP_MARGIN = 8;

export interface Size {
  width: number;
  height: number;
}
