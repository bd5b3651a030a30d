import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatTime } from '../../lib/time';
import { corners } from '../../theme';
import {
  AppText,
  createStyles,
  Icon,
  PressableSurface,
  STATUS_LABELS,
  StatusTag,
  UserAvatar,
} from '../../ui';
import { openComments } from '../comments/openComments';
import { GitHubLogo } from '../github/GitHubLogo';
import { decodeMentions } from '../messages/mentionText';
import { MessageText } from '../messages/MessageText';
import { openTask } from '../tasks/openTask';
import { ActivityBadge } from './ActivityBadge';
import {
  type ActivityDestination,
  describeActivity,
  getShortName,
  isFromGitHub,
} from './activitySentences';

interface ActivityRowProps {
  projectId: string;
  item: Schemas['ActivityItem'];
  isLastOfDay: boolean;
}

function openDestination(projectId: string, targetId: string, destination: ActivityDestination) {
  if ('tab' in destination) router.setParams(destination);
  else if ('screen' in destination) router.navigate(`/projects/${projectId}/${destination.screen}`);
  else if (destination.task === 'comments') openComments(projectId, targetId);
  else openTask(projectId, targetId);
}

export const ActivityRow = memo(function ActivityRow({
  projectId,
  item,
  isLastOfDay,
}: ActivityRowProps) {
  const styles = useStyles();
  const { parts, symbol, destination, detail } = describeActivity(item);
  const { fromStatus, toStatus, note } = item.payload;
  const actorName = isFromGitHub(item) ? 'GitHub' : getShortName(item.actor);
  const caption = [formatTime(item.createdAt), detail].filter(Boolean).join(' · ');
  const quote = item.comment ? decodeMentions(item.comment) : { text: note, mentions: [] };
  const showsMove = fromStatus !== null && toStatus !== null && toStatus !== 'done';
  const label = [
    `${actorName} ${parts.join('')}`,
    showsMove && `from ${STATUS_LABELS[fromStatus]} to ${STATUS_LABELS[toStatus]}`,
    quote.text,
    caption,
  ];

  return (
    <PressableSurface
      accessibilityLabel={label.filter(Boolean).join(', ')}
      onPress={destination && (() => openDestination(projectId, item.targetId, destination))}
      style={styles.row}
    >
      <View style={styles.timeline}>
        <View>
          {isFromGitHub(item) ? (
            <Icon icon={GitHubLogo} size={36} color="foregroundHigh" />
          ) : (
            <UserAvatar user={item.actor} size={36} />
          )}
          <ActivityBadge symbol={symbol} />
        </View>
        {!isLastOfDay && <View style={styles.connector} />}
      </View>
      <View style={styles.content}>
        <AppText color="foregroundMedium" numberOfLines={4}>
          {['', actorName, ' ' + parts[0], ...parts.slice(1)].map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <AppText key={index} color="foregroundHigh" weight="500">
                {part}
              </AppText>
            ),
          )}
        </AppText>
        <AppText variant="labelMedium" color="foregroundLow">
          {caption}
        </AppText>
        {showsMove && (
          <View style={styles.move}>
            <StatusTag status={fromStatus} />
            <Icon icon={ArrowRight} size={13} color="foregroundLow" />
            <StatusTag status={toStatus} />
          </View>
        )}
        {quote.text !== '' && (
          <View style={styles.quote}>
            <MessageText
              content={quote}
              variant="labelLarge"
              color="foregroundMedium"
              numberOfLines={3}
            />
          </View>
        )}
      </View>
    </PressableSurface>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { ...corners.small, flexDirection: 'row', gap: 16, paddingHorizontal: 4, paddingTop: 4 },
  timeline: { alignItems: 'center' },
  connector: { flex: 1, width: 1, marginTop: 6, backgroundColor: colors.strokeEmphasis },
  content: { flex: 1, gap: 1, paddingBottom: 18 },
  move: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, marginTop: 6 },
  quote: {
    ...corners.small,
    marginTop: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    backgroundColor: colors.layer1,
  },
}));
