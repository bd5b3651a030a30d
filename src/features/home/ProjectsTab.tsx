import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { refreshQueries } from '../../api/queryClient';
import { spacing } from '../../theme';
import { FloatingButton, ScrollBody } from '../../ui';
import { VerifyEmailPrompt } from '../auth/VerifyEmailPrompt';
import { QueryContent } from '../connectivity/QueryContent';
import { UnfinishedSetupCards } from '../create/UnfinishedSetupCards';
import { useStartProject } from '../create/useStartProject';
import { WorkCounters } from '../myWork/WorkCounters';
import type { WorkGroup } from '../myWork/workGroups';
import { QuotaBadge } from '../premium/QuotaBadge';
import { NoProjectsView } from './NoProjectsView';
import { ProjectList } from './ProjectList';
import { ProjectsSkeleton } from './ProjectsSkeleton';
import { useProjectList } from './useProjectList';

function refreshHome(): Promise<void> {
  return refreshQueries(['user']);
}

export function ProjectsTab({ onOpenWorkGroup }: { onOpenWorkGroup: (group: WorkGroup) => void }) {
  const { data, error } = useProjectList();
  const startProject = useStartProject();
  const hasProjects = !!data?.projects.length;

  const header = (
    <>
      <VerifyEmailPrompt style={styles.notice} />
      {hasProjects && <WorkCounters onOpenGroup={onOpenWorkGroup} />}
      <QuotaBadge />
      <UnfinishedSetupCards style={styles.notice} />
    </>
  );

  return (
    <QueryContent
      query={{ data, error, refetch: refreshHome }}
      subject="your projects"
      skeleton={<ProjectsSkeleton />}
    >
      {({ projects }) =>
        hasProjects ? (
          <>
            <ProjectList projects={projects} header={header} onRefresh={refreshHome} />
            <FloatingButton label="New project" icon={Plus} onPress={startProject} />
          </>
        ) : (
          <ScrollBody onRefresh={refreshHome}>
            {header}
            <NoProjectsView onCreate={startProject} />
          </ScrollBody>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.cardGap } });
