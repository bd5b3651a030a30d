import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { AppText, ContentCard, Icon, SectionHeader } from '../../ui';
import { UnloadedRow } from '../connectivity/UnloadedRow';
import { DeliverableProgress } from './DeliverableProgress';
import { type Deliverable, useDeliverables } from './deliverableQueries';
import { describeProgress, filterByStatus } from './deliverableText';

/** The overview's section, with its header. It opens the Deliverables screen. */
export function DeliverablesSummaryCard({ projectId }: { projectId: string }) {
  const query = useDeliverables(projectId);
  return (
    <>
      <SectionHeader label="Deliverables" />
      {query.data ? (
        <ProgressCard projectId={projectId} deliverables={query.data} />
      ) : (
        <UnloadedRow query={query} subject="deliverables" />
      )}
    </>
  );
}

function ProgressCard({
  projectId,
  deliverables,
}: {
  projectId: string;
  deliverables: Deliverable[];
}) {
  const hasDeliverables = deliverables.length > 0;
  const submittedCount = filterByStatus(deliverables, 'submitted').length;
  const title = hasDeliverables ? describeProgress(deliverables) : 'No deliverables yet';
  const detail = submittedCount > 0 ? ` · ${submittedCount} submitted` : '';

  return (
    <ContentCard
      accessibilityLabel={`Deliverables, ${title}${detail}`}
      onPress={() => router.navigate(`/projects/${projectId}/deliverables`)}
      style={styles.card}
    >
      <View style={styles.row}>
        <AppText
          weight="500"
          color={hasDeliverables ? 'foregroundHigh' : 'foregroundLow'}
          style={styles.title}
        >
          {title}
          <AppText variant="labelMedium" color="foregroundLow">
            {detail}
          </AppText>
        </AppText>
        <Icon icon={ChevronRight} size={16} color="foregroundLow" />
      </View>
      {hasDeliverables && <DeliverableProgress deliverables={deliverables} />}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
