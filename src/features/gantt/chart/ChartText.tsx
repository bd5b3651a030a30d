import { COMPACT_FONT_SCALE_LIMIT } from '../../../theme';
import { AppText, type AppTextProps } from '../../../ui';

/** Text in a cell of the chart, which cannot grow with the system's text size. */
export function ChartText(props: AppTextProps) {
  return (
    <AppText
      variant="labelSmall"
      weight="600"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      {...props}
    />
  );
}
