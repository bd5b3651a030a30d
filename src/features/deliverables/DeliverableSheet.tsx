import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';

import { AppText, InlineAlert, ModalSheet, StatusTag } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import type { DeliverableProps } from './deliverableQueries';
import { DeliverableTasks } from './DeliverableTasks';
import { DELIVERABLE_STATUSES, describeDeliverable } from './deliverableText';
import { OutputsSection } from './outputs/OutputsSection';
import { OwnerActions } from './OwnerActions';
import { StatusActions } from './StatusActions';

/** A longer name could be truncated as the sheet's title, so it goes in the scrolling body. */
const MAX_TITLE_LENGTH = 50;

interface DeliverableSheetProps extends DeliverableProps {
  onClose(): void;
}

export function DeliverableSheet({ project, deliverable, onClose }: DeliverableSheetProps) {
  const isOwner = useUserId() === project.ownerId;
  const { id, name, status, sendBackNote, outputs } = deliverable;
  const { label, symbol } = DELIVERABLE_STATUSES[status];
  const isChangeable = !project.archived && status !== 'accepted';
  const isNameLong = name.length > MAX_TITLE_LENGTH;

  return (
    <ModalSheet
      visible
      title={isNameLong ? 'Deliverable' : name}
      onClose={onClose}
      footer={!project.archived && <StatusActions project={project} deliverable={deliverable} />}
    >
      {isNameLong && (
        <AppText selectable variant="bodyLarge" weight="600" style={styles.name}>
          {name}
        </AppText>
      )}
      <View style={styles.status}>
        <StatusTag status={symbol} label={label} />
        {status !== 'accepted' && (
          <AppText variant="labelMedium" color="foregroundLow" style={styles.description}>
            {describeDeliverable(deliverable, project.members)}
          </AppText>
        )}
      </View>
      {!!sendBackNote && (
        <InlineAlert tone="warning" icon={Undo2} title="The owner’s note" message={sendBackNote} />
      )}
      <View>
        <OutputsSection
          isFirst
          project={project}
          parent={{ kind: 'deliverable', id }}
          outputs={outputs}
          canAdd={isChangeable}
          isReadOnly={!isChangeable}
        />
        <DeliverableTasks project={project} deliverable={deliverable} onNavigate={onClose} />
      </View>
      {isOwner && !project.archived && <OwnerActions project={project} deliverable={deliverable} />}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  name: { paddingHorizontal: 4 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  description: { flex: 1 },
});
