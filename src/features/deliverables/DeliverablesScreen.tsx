import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useProject } from '../../api/queries';
import { refreshQueries } from '../../api/queryClient';
import { getProjectPrefix } from '../../api/queryKeys';
import { AppBar, IconButton, ListSkeleton, PlaceholderView, Screen, ScrollBody } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { QueryContent } from '../connectivity/QueryContent';
import { requireOnline } from '../connectivity/requireOnline';
import { ArchivedNotice } from '../project/ArchivedNotice';
import { goBack } from '../shell/navigation';
import { DeliverableGroups } from './DeliverableGroups';
import { DeliverableNameSheet } from './DeliverableNameSheet';
import { useDeliverables } from './deliverableQueries';

export function DeliverablesScreen({ projectId }: { projectId: string }) {
  const userId = useUserId();
  const projectQuery = useProject(projectId);
  const listQuery = useDeliverables(projectId);
  const [isAdding, setIsAdding] = useState(false);
  const project = projectQuery.data;
  const deliverables = listQuery.data;
  const query = {
    data: project && deliverables && { project, deliverables },
    error: listQuery.error ?? projectQuery.error,
    refetch: () => refreshQueries(getProjectPrefix(projectId)),
  };
  const canAdd = query.data?.project.ownerId === userId && !project?.archived;
  const startAdding = requireOnline(() => setIsAdding(true));

  const emptyView = (
    <PlaceholderView
      icon={Package}
      title="No deliverables yet"
      message={
        canAdd
          ? 'Add what this project must hand over.'
          : 'What this project must hand over appears here.'
      }
      action={canAdd ? { label: 'Add deliverable', icon: Plus, onPress: startAdding } : undefined}
    />
  );

  return (
    <Screen>
      <AppBar
        title="Deliverables"
        subtitle={project?.name}
        onBack={goBack}
        actions={
          canAdd && (
            <IconButton icon={Plus} accessibilityLabel="New deliverable" onPress={startAdding} />
          )
        }
      />
      <OfflineBanner updatedAt={listQuery.dataUpdatedAt} />
      {project?.archived && <ArchivedNotice ownerId={project.ownerId} />}
      <QueryContent query={query} subject="deliverables" skeleton={<ListSkeleton />}>
        {(data) => (
          <ScrollBody onRefresh={query.refetch}>
            {data.deliverables.length > 0 ? <DeliverableGroups {...data} /> : emptyView}
          </ScrollBody>
        )}
      </QueryContent>
      {isAdding && (
        <DeliverableNameSheet projectId={projectId} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
