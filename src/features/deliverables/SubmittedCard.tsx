import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ContentCard, GroupedItem, StatusSymbol, TextLink, UserAvatar } from '../../ui';
import { findAssignee } from '../tasks/assignees';
import type { DeliverableProps } from './deliverableQueries';
import { describeDeliverable } from './deliverableText';
import { OutputChip } from './outputs/OutputChip';
import { StatusActions } from './StatusActions';

const MAX_SHOWN_OUTPUT_COUNT = 3;

interface SubmittedCardProps extends DeliverableProps {
  isPrimary: boolean;
  onOpen(): void;
}

export function SubmittedCard({ project, deliverable, isPrimary, onOpen }: SubmittedCardProps) {
  const { name, outputs, submitterId } = deliverable;
  const submitter = findAssignee(project.members, submitterId);

  return (
    <ContentCard style={styles.card}>
      <GroupedItem
        title={name}
        subtitle={describeDeliverable(deliverable, project.members)}
        leading={<StatusSymbol status="review" />}
        trailing={submitter && <UserAvatar user={submitter} size={24} />}
        onPress={onOpen}
      />
      <View style={styles.body}>
        {outputs.slice(-MAX_SHOWN_OUTPUT_COUNT).map((output) => (
          <OutputChip key={output.id} output={output} />
        ))}
        {outputs.length > MAX_SHOWN_OUTPUT_COUNT && (
          <TextLink label={`See all ${outputs.length} outputs`} onPress={onOpen} />
        )}
        {!project.archived && (
          <StatusActions project={project} deliverable={deliverable} isPrimary={isPrimary} />
        )}
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  body: { gap: 10, padding: spacing.cardPadding, paddingTop: 2 },
});
