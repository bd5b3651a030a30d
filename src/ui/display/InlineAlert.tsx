import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corners, getTint } from '../../theme';
import { TextLink } from '../controls/TextLink';
import { AppText } from '../foundation/AppText';
import { FirstLineIcon } from '../foundation/FirstLineIcon';
import type { IconComponent } from '../foundation/Icon';
import { useTheme } from '../foundation/ThemeProvider';
import { TONES, type Tone } from '../foundation/tones';
import type { Action } from '../foundation/types';
import { useAnnouncement } from '../foundation/useAnnouncement';

interface InlineAlertProps {
  tone?: Tone;
  /** Replaces the tone's icon. */
  icon?: IconComponent;
  title?: string;
  /** Continues the title's line in regular weight, after a middle dot. */
  titleDetail?: string;
  message?: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function InlineAlert({
  tone = 'neutral',
  icon,
  title,
  titleDetail,
  message,
  action,
  style,
}: InlineAlertProps) {
  const theme = useTheme();
  const { color, icon: toneIcon } = TONES[tone];
  const backgroundColor = tone === 'neutral' ? theme.colors.layer2 : getTint(theme, color);
  useAnnouncement(tone === 'error' ? (title ?? message) : undefined);

  return (
    <View style={[styles.alert, { backgroundColor }, style]}>
      <FirstLineIcon icon={icon ?? toneIcon} size={16} color={color} />
      <View accessible role="alert" style={styles.text}>
        {!!title && (
          <AppText variant="labelLarge" weight="600">
            {title}
            {!!titleDetail && (
              <AppText weight="400" color="foregroundMedium">{` · ${titleDetail}`}</AppText>
            )}
          </AppText>
        )}
        {!!message && (
          <AppText variant={title ? 'labelMedium' : 'labelLarge'} color="foregroundMedium">
            {message}
          </AppText>
        )}
      </View>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    ...corners.extraSmall,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
