import { join } from 'node:path';
import { z } from 'zod';

import { SCREENSHOTS_DIRECTORY } from './paths';

const HEIGHTS_BY_WIDTH = { '320': 693, '390': 844, '430': 932 };

const { SCREEN_WIDTH, SCREEN_THEME, SCREEN_FONT_SCALE } = z
  .object({
    SCREEN_WIDTH: z.enum(['320', '390', '430']).default('390'),
    SCREEN_THEME: z.enum(['dark', 'light']).default('dark'),
    SCREEN_FONT_SCALE: z.coerce.number().min(1).max(3).default(1),
  })
  .parse(process.env);

const scaleSuffix = SCREEN_FONT_SCALE === 1 ? '' : `-${SCREEN_FONT_SCALE}x`;

/** The phone size, theme and text size that this run of the screenshots renders. */
export const variant = {
  viewport: { width: Number(SCREEN_WIDTH), height: HEIGHTS_BY_WIDTH[SCREEN_WIDTH] },
  theme: SCREEN_THEME,
  fontScale: SCREEN_FONT_SCALE,
  outputDirectory: join(SCREENSHOTS_DIRECTORY, `${SCREEN_WIDTH}-${SCREEN_THEME}${scaleSuffix}`),
};
