import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { spacing } from '../../theme';
import { InlineAlert } from '../../ui';
import { PastDeadlineAlert } from './PastDeadlineAlert';
import { describeChangedInputs } from './planRules';

interface PlanAlertsProps {
  project: Schemas['ProjectDetail'];
  plan: Schemas['PlanDetail'];
  onCover: (deliverable: Schemas['PlanDeliverable']) => void;
  onShowCoverage: () => void;
}

export function PlanAlerts({ project, plan, onCover, onShowCoverage }: PlanAlertsProps) {
  const uncovered = plan.deliverables.filter(({ isCovered }) => !isCovered);
  const [firstUncovered] = uncovered;
  return (
    <>
      <PastDeadlineAlert project={project} style={styles.alert} />
      {plan.changedInputs.length > 0 && (
        <InlineAlert
          tone="info"
          message={`${describeChangedInputs(plan.changedInputs)} Regenerate to start from the latest.`}
          style={styles.alert}
        />
      )}
      {firstUncovered && uncovered.length === 1 && (
        <InlineAlert
          tone="warning"
          message={`No task covers “${firstUncovered.name}”.`}
          action={{ label: 'Add task', onPress: () => onCover(firstUncovered) }}
          style={styles.alert}
        />
      )}
      {uncovered.length > 1 && (
        <InlineAlert
          tone="warning"
          message={`${formatCount(uncovered.length, 'deliverable')} have no task.`}
          action={{ label: 'Review', onPress: onShowCoverage }}
          style={styles.alert}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  alert: { marginBottom: spacing.cardGap },
});
