import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useProject } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { formatCount, formatNumber } from '../../lib/format';
import { corners, spacing } from '../../theme';
import {
  AppBar,
  GroupedCell,
  GroupedItem,
  GroupedList,
  PressableButton,
  RecyclingList,
  Screen,
  ScrollBody,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  StickyFooter,
  useContentPadding,
} from '../../ui';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { QueryContent } from '../connectivity/QueryContent';
import { requireOnline } from '../connectivity/requireOnline';
import { goBack } from '../shell/navigation';
import { FinishDatesCard } from './FinishDatesCard';
import { RescheduledTaskRow } from './RescheduledTaskRow';
import { RescheduleOptions } from './RescheduleOptions';
import { useRescheduleActions, useReschedulePreview } from './useReschedule';

export function RescheduleScreen({ projectId }: { projectId: string }) {
  const [rebalance, setRebalance] = useState(false);
  const { data: project } = useProject(projectId);
  const query = useReschedulePreview(projectId, rebalance);
  const { applyReschedule, isApplying, undoReschedule, isUndoing } =
    useRescheduleActions(projectId);
  const contentPadding = useContentPadding();
  const members = project?.members ?? [];

  function renderPreview(preview: Schemas['ReschedulePreview']) {
    const { changes } = preview;
    const reassignments = changes.filter(
      ({ before, after }) => before.assigneeId !== after.assigneeId,
    );
    return (
      <>
        <RecyclingList
          data={changes}
          keyExtractor={(change) => change.id}
          renderItem={({ item, index }) => (
            <GroupedCell isFirst={index === 0} isLast={index === changes.length - 1}>
              <RescheduledTaskRow change={item} members={members} />
            </GroupedCell>
          )}
          ListHeaderComponent={
            <>
              <FinishDatesCard preview={preview} />
              <RescheduleOptions
                rebalance={rebalance}
                reassignedCount={
                  rebalance && !query.isPlaceholderData ? reassignments.length : undefined
                }
                undoable={preview.undoable}
                isUndoing={isUndoing}
                onChangeRebalance={requireOnline((value: boolean) => setRebalance(value))}
                onUndo={undoReschedule}
              />
              <SectionHeader
                label="Changes"
                count={
                  changes.length > 0
                    ? `${formatNumber(changes.length)} of ${formatCount(preview.unfinishedTaskCount, 'unfinished task')}`
                    : undefined
                }
              />
            </>
          }
          ListEmptyComponent={
            <GroupedList>
              <GroupedItem
                icon={CalendarCheck}
                iconColor="statusDone"
                title="Nothing to move"
                subtitle={
                  preview.unfinishedTaskCount > 0
                    ? 'Every task already fits its dependencies and its assignee’s time.'
                    : 'This project has no unfinished tasks.'
                }
              />
            </GroupedList>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
        />
        {changes.length > 0 && (
          <StickyFooter>
            <PressableButton
              label={`Reschedule ${formatCount(changes.length, 'task')}`}
              busy={isApplying || query.isPlaceholderData}
              onPress={() => applyReschedule(preview, rebalance)}
            />
          </StickyFooter>
        )}
      </>
    );
  }

  const skeleton = (
    <ScrollBody>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={156} style={corners.large} />
        <SkeletonBlock height={57} style={corners.medium} />
        <SkeletonRows />
      </Skeleton>
    </ScrollBody>
  );

  return (
    <Screen>
      <AppBar title="Reschedule" subtitle={project?.name} onBack={goBack} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} subject="the new dates" skeleton={skeleton}>
        {renderPreview}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.cardGap } });
