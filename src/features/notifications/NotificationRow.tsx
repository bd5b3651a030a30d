import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatRelativeTime } from '../../lib/time';
import { COMPACT_FONT_SCALE_LIMIT, corners, spacing } from '../../theme';
import { AppText, createStyles, IconSquare, PressableSurface } from '../../ui';
import { NOTIFICATION_KINDS } from './notificationKinds';
import { openNotification } from './openNotification';

/** Shortens each word of over 15 characters, so that a long name leaves room for the event. */
function truncateLongWords(text: string): string {
  return text.replace(/(\S{14})\S{2,}/gu, '$1…');
}

export function NotificationRow({ item }: { item: Schemas['NotificationItem'] }) {
  const styles = useStyles();
  const { title, body, projectName, read } = item;
  const time = formatRelativeTime(item.createdAt);
  const unreadColor = item.type === 'deadline' ? 'statusWarning' : 'selection';

  return (
    <PressableSurface
      accessibilityLabel={[!read && 'Unread', title, body, projectName, time]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openNotification(item)}
      style={styles.row}
    >
      <IconSquare
        icon={NOTIFICATION_KINDS[item.kind].icon}
        color={read ? undefined : unreadColor}
      />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText
            weight={read ? '500' : '600'}
            color={read ? 'foregroundMedium' : 'foregroundHigh'}
            style={styles.title}
          >
            {truncateLongWords(title)}
          </AppText>
          <View style={styles.status}>
            <AppText
              variant="labelMedium"
              color="foregroundLow"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {time}
            </AppText>
            {!read && <View style={styles.unreadDot} />}
          </View>
        </View>
        {!!body && (
          <AppText
            variant="labelLarge"
            color={read ? 'foregroundLow' : 'foregroundMedium'}
            numberOfLines={2}
          >
            {body}
          </AppText>
        )}
        {!!projectName && (
          <AppText variant="labelMedium" color="foregroundLow" numberOfLines={1}>
            {projectName}
          </AppText>
        )}
      </View>
    </PressableSurface>
  );
}

const useStyles = createStyles(({ graphicColors }) => ({
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: spacing.cardPadding,
  },
  text: { flex: 1, gap: 2 },
  // The time moves below a title that it would squeeze.
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 8 },
  title: { flexGrow: 1, flexBasis: 140 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 2 },
  unreadDot: { ...corners.full, width: 8, height: 8, backgroundColor: graphicColors.selection },
}));
