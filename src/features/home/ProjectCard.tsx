import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatCount, formatNumber } from '../../lib/format';
import { type ColorToken, spacing } from '../../theme';
import { AppText, AvatarStack, ContentCard, Icon, type IconComponent, ProgressBar } from '../../ui';
import { describeDelayCause, describeFinish } from '../forecast/forecastText';

type ProjectListItem = Schemas['ProjectListItem'];

const ROLE_LABELS = { owner: 'Owner', member: 'Member' };

function describeTasks({ taskCount, doneTaskCount }: ProjectListItem): string {
  if (taskCount === 0) return 'No tasks yet';
  return `${formatNumber(doneTaskCount)} of ${formatCount(taskCount, 'task')}`;
}

function Detail({ icon, text, color }: { icon: IconComponent; text: string; color: ColorToken }) {
  return (
    <View style={styles.detail}>
      <Icon icon={icon} size={13} color={color} />
      <AppText variant="labelMedium" color={color} style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
}

export const ProjectCard = memo(function ProjectCard({ project }: { project: ProjectListItem }) {
  const { name, progress, overdueTaskCount, delayingTaskTitle, isPlannedLate } = project;
  const subtitle = `${ROLE_LABELS[project.role]} · ${describeTasks(project)}`;
  const finishText = describeFinish(project);
  const overdueText = overdueTaskCount > 0 && `${formatNumber(overdueTaskCount)} overdue`;
  const isLate = (project.daysToSpare ?? 0) < 0;
  const delayText =
    isLate && delayingTaskTitle !== null && describeDelayCause(delayingTaskTitle, isPlannedLate);
  const labelParts = [
    name,
    subtitle,
    `${progress}% done`,
    finishText && `finish ${finishText}`,
    delayText,
    overdueText,
    formatCount(project.memberCount, 'member'),
  ];

  return (
    <ContentCard
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/projects/${project.id}`)}
      style={styles.card}
    >
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText variant="bodyLarge" weight="600" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="labelMedium" color="foregroundLow">
            {subtitle}
          </AppText>
        </View>
        <AppText variant="titleLarge">
          {progress}
          <AppText variant="labelSmall" color="foregroundMedium">
            %
          </AppText>
        </AppText>
      </View>
      <ProgressBar
        progress={progress / 100}
        color={project.archived ? 'foregroundLow' : 'statusDone'}
        accessibilityLabel="Progress"
      />
      <View style={styles.footer}>
        <View style={styles.details}>
          {finishText && (
            <Detail
              icon={Flag}
              text={finishText}
              color={isLate ? 'statusOverdue' : 'foregroundMedium'}
            />
          )}
          {overdueText && <Detail icon={TriangleAlert} text={overdueText} color="statusOverdue" />}
        </View>
        <AvatarStack users={project.firstMembers} totalCount={project.memberCount} />
      </View>
      {delayText && (
        <AppText
          variant="labelMedium"
          color="foregroundMedium"
          numberOfLines={2}
          style={styles.delay}
        >
          {delayText}
        </AppText>
      )}
    </ContentCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: 9, paddingTop: 12, paddingBottom: 10, marginBottom: spacing.cardGap },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  titles: { flex: 1, gap: 1, paddingTop: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  delay: { marginTop: -6 },
  detailText: { flexShrink: 1 },
});
