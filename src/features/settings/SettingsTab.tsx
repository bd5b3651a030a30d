import Eye from 'lucide-react-native/icons/eye';
import { StyleSheet } from 'react-native';

import { useProject } from '../../api/queries';
import { spacing } from '../../theme';
import { GroupedList, InlineAlert, ScrollBody, Skeleton, SkeletonRows } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { QueryContent } from '../connectivity/QueryContent';
import { ExportItem } from '../export/ExportItem';
import { LifecycleSection } from './LifecycleSection';
import { MembersSection } from './MembersSection';
import { ProjectSection } from './ProjectSection';
import { ScheduleSection } from './ScheduleSection';

export function SettingsTab({ projectId }: { projectId: string }) {
  const userId = useUserId();
  const projectQuery = useProject(projectId);
  return (
    <ScrollBody onRefresh={projectQuery.refetch}>
      <QueryContent
        query={projectQuery}
        subject="this project"
        skeleton={
          <Skeleton>
            <SkeletonRows />
          </Skeleton>
        }
      >
        {(project) => {
          const isOwner = project.ownerId === userId;
          const sectionProps = { project, isOwner, canEdit: isOwner && !project.archived };
          return (
            <>
              {!isOwner && (
                <InlineAlert
                  icon={Eye}
                  message="Only the owner can change these settings."
                  style={styles.notice}
                />
              )}
              <ProjectSection {...sectionProps} />
              <ScheduleSection {...sectionProps} />
              <MembersSection {...sectionProps} />
              <GroupedList style={styles.group}>
                <ExportItem projectId={projectId} />
              </GroupedList>
              <LifecycleSection {...sectionProps} />
            </>
          );
        }}
      </QueryContent>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sectionGap },
  group: { marginTop: spacing.sectionGap },
});
