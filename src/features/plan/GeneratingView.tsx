import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import {
  AppText,
  PlanIllustration,
  PressableButton,
  ScrollBody,
  Skeleton,
  SkeletonRows,
  StickyFooter,
  useAnnouncement,
} from '../../ui';

const TITLE = 'Generating tasks…';

interface GeneratingViewProps {
  project: Schemas['ProjectDetail'];
  isCanceling: boolean;
  onCancel: () => void;
}

export function GeneratingView({ project, isCanceling, onCancel }: GeneratingViewProps) {
  useAnnouncement(TITLE);
  const deliverableCount = project.summary.deliverables.length;
  const work = deliverableCount > 0 ? formatCount(deliverableCount, 'deliverable') : 'the work';
  return (
    <>
      <ScrollBody>
        <View style={styles.heading}>
          <PlanIllustration />
          <AppText role="heading" variant="headlineSmall" align="center" style={styles.title}>
            {TITLE}
          </AppText>
          <AppText color="foregroundMedium" align="center">
            {`Matching ${work} to ${formatCount(project.members.length, 'person', 'people')}.`}
          </AppText>
        </View>
        <Skeleton>
          <SkeletonRows />
        </Skeleton>
      </ScrollBody>
      <StickyFooter hasDivider={false}>
        <PressableButton variant="tonal" label="Cancel" busy={isCanceling} onPress={onCancel} />
      </StickyFooter>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 4, paddingTop: 40, paddingBottom: 24 },
  title: { marginTop: 40 },
});
