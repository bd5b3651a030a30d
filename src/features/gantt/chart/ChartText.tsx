import { COMPACT_FONT_SCALE_LIMIT } from '../../../theme';
import { AppText, type AppTextProps } from '../../../ui';

/** Text in the chart's cells and footer, which have little room to grow with the text size. */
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
