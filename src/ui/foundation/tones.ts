import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ColorToken } from '../../theme';
import type { IconComponent } from './Icon';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export const TONES: Record<Tone, { color: ColorToken; icon: IconComponent }> = {
  neutral: { color: 'foregroundMedium', icon: Info },
  info: { color: 'selection', icon: Info },
  success: { color: 'statusDone', icon: CircleCheck },
  warning: { color: 'statusWarning', icon: TriangleAlert },
  error: { color: 'statusOverdue', icon: CircleAlert },
};
