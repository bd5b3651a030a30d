import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText, GroupedItem, GroupedList, SectionHeader, StatusSymbol } from '../../ui';
import { DeliverableProgress } from './DeliverableProgress';
import type { Deliverable } from './deliverableQueries';
import { DeliverableSheet } from './DeliverableSheet';
import {
  compareDueDates,
  DELIVERABLE_STATUSES,
  describeDeliverable,
  describeProgress,
  filterByStatus,
} from './deliverableText';
import { SubmittedCard } from './SubmittedCard';

interface DeliverableGroupsProps {
  project: Schemas['ProjectDetail'];
  deliverables: readonly Deliverable[];
}

export function DeliverableGroups({ project, deliverables }: DeliverableGroupsProps) {
  const [openId, setOpenId] = useState<string>();
  const openDeliverable = deliverables.find(({ id }) => id === openId);
  const submitted = filterByStatus(deliverables, 'submitted');

  function renderGroup(status: 'pending' | 'accepted') {
    const group = filterByStatus(deliverables, status).sort(compareDueDates);
    const { label, symbol } = DELIVERABLE_STATUSES[status];
    if (group.length === 0) return null;
    return (
      <>
        <SectionHeader label={label} count={group.length} />
        <GroupedList>
          {group.map((deliverable) => (
            <GroupedItem
              key={deliverable.id}
              title={deliverable.name}
              subtitle={describeDeliverable(deliverable, project.members)}
              leading={<StatusSymbol status={symbol} />}
              chevron
              onPress={() => setOpenId(deliverable.id)}
            />
          ))}
        </GroupedList>
      </>
    );
  }

  return (
    <>
      <View style={styles.progress}>
        <AppText role="heading" variant="headlineSmall">
          {describeProgress(deliverables)}
        </AppText>
        <DeliverableProgress deliverables={deliverables} />
      </View>
      {submitted.length > 0 && <SectionHeader label="Submitted" count={submitted.length} />}
      <View style={styles.cards}>
        {submitted.map((deliverable, index) => (
          <SubmittedCard
            key={deliverable.id}
            project={project}
            deliverable={deliverable}
            isPrimary={index === 0}
            onOpen={() => setOpenId(deliverable.id)}
          />
        ))}
      </View>
      {renderGroup('pending')}
      {renderGroup('accepted')}
      {openDeliverable && (
        <DeliverableSheet
          project={project}
          deliverable={openDeliverable}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 10, paddingHorizontal: 4 },
  cards: { gap: 8 },
});
