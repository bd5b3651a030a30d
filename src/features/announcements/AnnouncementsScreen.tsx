import { useProject } from '../../api/queries';
import { AppBar, Screen, Skeleton, SkeletonRows, useContentPadding } from '../../ui';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { QueryContent } from '../connectivity/QueryContent';
import { goBack } from '../shell/navigation';
import { AnnouncementList } from './AnnouncementList';
import { useAnnouncements } from './announcementQueries';

export function AnnouncementsScreen({ projectId }: { projectId: string }) {
  const contentPadding = useContentPadding();
  const projectQuery = useProject(projectId);
  const listQuery = useAnnouncements(projectId);
  const project = projectQuery.data;
  const query = {
    data: project && listQuery.data && { project, announcements: listQuery.data },
    error: projectQuery.error ?? listQuery.error,
    refetch: () => Promise.all([projectQuery.refetch(), listQuery.refetch()]),
  };
  const skeleton = (
    <Skeleton accessibilityLabel="Loading announcements" style={contentPadding}>
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );

  return (
    <Screen>
      <AppBar tinted title="Announcements" subtitle={project?.name} onBack={goBack} />
      <OfflineBanner updatedAt={listQuery.dataUpdatedAt} />
      <QueryContent query={query} subject="announcements" skeleton={skeleton}>
        {(data) => <AnnouncementList {...data} query={listQuery} />}
      </QueryContent>
    </Screen>
  );
}
