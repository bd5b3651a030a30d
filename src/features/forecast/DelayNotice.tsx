import Flag from 'lucide-react-native/icons/flag';
import type { StyleProp, ViewStyle } from 'react-native';

import { InlineAlert } from '../../ui';
import { describeFinish } from './forecastText';
import { useForecast } from './useForecast';

interface DelayNoticeProps {
  projectId: string;
  taskId: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders only for the task that causes the project's delay. */
export function DelayNotice({ projectId, taskId, style }: DelayNoticeProps) {
  const { data: forecast } = useForecast(projectId);
  if (forecast?.delayingTaskId !== taskId) return null;
  return (
    <InlineAlert
      tone="warning"
      icon={Flag}
      title={
        forecast.isPlannedLate
          ? 'This task is planned past the deadline'
          : 'This task is holding up the project'
      }
      message={`Forecast finish ${describeFinish(forecast)}`}
      style={style}
    />
  );
}
