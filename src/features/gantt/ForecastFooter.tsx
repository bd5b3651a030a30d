import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatDate } from '../../lib/calendarDate';
import { formatCount } from '../../lib/format';
import { spacing } from '../../theme';
import {
  BottomBar,
  createStyles,
  Icon,
  PressableButton,
  StatusSymbol,
  TextLink,
  useBottomPadding,
} from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { ForecastTag } from '../forecast/ForecastTag';
import { describeDelayCause } from '../forecast/forecastText';
import { useForecast } from '../forecast/useForecast';
import { canReschedule, openReschedule } from '../reschedule/rescheduleAccess';
import { openTask } from '../tasks/openTask';
import { ChartText } from './chart/ChartText';

interface ForecastFooterProps {
  project: Schemas['ProjectDetail'];
  tasks: readonly Schemas['TaskCard'][];
}

export function ForecastFooter({ project, tasks }: ForecastFooterProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const userId = useUserId();
  const { data: forecast } = useForecast(project.id);
  const openTasks = tasks.filter((task) => task.status !== 'done');
  const criticalTaskIds = new Set(forecast?.criticalTaskIds);
  const criticalCount = openTasks.filter((task) => criticalTaskIds.has(task.id)).length;
  const delayingTask = openTasks.find((task) => task.id === forecast?.delayingTaskId);
  const finishDate = forecast?.finishDate;
  const finishLabel = openTasks.length === 0 ? 'Finished' : 'Forecast finish';

  return (
    <BottomBar style={[styles.footer, { paddingBottom }]}>
      <View style={styles.summary}>
        <View style={styles.lines}>
          <View style={styles.line}>
            <Icon icon={Flag} size={14} />
            <ChartText variant="labelLarge" weight="400" color="foregroundMedium">
              {finishDate ? finishLabel : 'No forecast yet'}
            </ChartText>
            {!!finishDate && <ChartText variant="labelLarge">{formatDate(finishDate)}</ChartText>}
          </View>
          <View style={styles.line}>
            {criticalCount > 0 && (
              <>
                <StatusSymbol status="critical" size={14} />
                <ChartText variant="labelMedium" weight="400" color="foregroundMedium">
                  {`${formatCount(criticalCount, 'critical task')} left`}
                </ChartText>
              </>
            )}
            <ForecastTag daysToSpare={forecast?.daysToSpare ?? null} />
          </View>
        </View>
        {canReschedule(project, tasks, userId) && (
          <PressableButton
            compact
            variant="tonal"
            label="Reschedule"
            onPress={() => openReschedule(project.id)}
          />
        )}
      </View>
      {forecast && delayingTask && (
        <TextLink
          variant="labelMedium"
          numberOfLines={1}
          label={describeDelayCause(delayingTask.title, forecast.isPlannedLate)}
          onPress={() => openTask(project.id, delayingTask.id)}
        />
      )}
    </BottomBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: 12,
    paddingTop: 10,
    paddingHorizontal: spacing.screenMargin,
    borderTopWidth: 1,
    borderColor: colors.strokeDivider,
    backgroundColor: colors.layer1,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  lines: { flex: 1, justifyContent: 'center', gap: 2, minHeight: 36 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
}));
