import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatDateWithWeekday } from '../../lib/calendarDate';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme';
import { AppText, ContentCard, Divider } from '../../ui';
import { ForecastTag } from '../forecast/ForecastTag';
import { describeShift } from './rescheduleText';

function formatFinish(date: string | null): string {
  return date ? formatDateWithWeekday(date) : 'No date';
}

export function FinishDatesCard({ preview }: { preview: Schemas['ReschedulePreview'] }) {
  const { previousFinishDate, finishDate, daysToSpare, startDate } = preview;
  const shift = describeShift(previousFinishDate, finishDate);
  return (
    <ContentCard style={styles.card}>
      <View style={styles.dates}>
        <View accessible style={styles.finish}>
          <AppText variant="labelMedium" weight="500" color="foregroundLow">
            New finish
          </AppText>
          <AppText
            variant="headlineLarge"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {formatFinish(finishDate)}
          </AppText>
        </View>
        <View accessible style={styles.previous}>
          <AppText variant="labelMedium" weight="500" color="foregroundLow">
            Forecast now
          </AppText>
          <AppText weight="500">{formatFinish(previousFinishDate)}</AppText>
        </View>
      </View>
      <View style={styles.status}>
        <ForecastTag daysToSpare={daysToSpare} />
        {!!previousFinishDate && (
          <AppText variant="labelMedium" color="foregroundMedium">
            {shift ? `${shift} than the forecast` : 'Same as the forecast'}
          </AppText>
        )}
      </View>
      <Divider style={styles.divider} />
      <AppText variant="labelMedium" color="foregroundLow">
        {`Plans unfinished work from ${formatDateWithWeekday(startDate)}, one task at a time for each person. Done tasks don’t move.`}
      </AppText>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.cardGap },
  dates: { flexDirection: 'row', gap: 12 },
  finish: { flex: 1 },
  previous: { alignItems: 'flex-end', gap: 4 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 4 },
  divider: { marginVertical: 12 },
});
