import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Screen, ViewTabs } from '../../ui';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { useQueuedMovesMessage } from '../moves/ProjectOfflineBanner';
import { MyWorkTab } from '../myWork/MyWorkTab';
import { myWorkQueryOptions } from '../myWork/useMyWork';
import type { WorkGroup } from '../myWork/workGroups';
import { TabPanel } from '../shell/TabPanel';
import { HomeBar } from './HomeBar';
import { useProjectPrefetch } from './projectPrefetch';
import { ProjectsTab } from './ProjectsTab';
import { useProjectList } from './useProjectList';

const TABS = [
  { value: 'projects', label: 'Projects' },
  { value: 'work', label: 'My work' },
] as const;

export function HomeScreen() {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('projects');
  // A new key remounts My work, which then starts at the group.
  const [workTarget, setWorkTarget] = useState<{ key: number; group?: WorkGroup }>({ key: 0 });
  const projectsQuery = useProjectList();
  const workQuery = useQuery(myWorkQueryOptions);
  const { dataUpdatedAt } = tab === 'work' ? workQuery : projectsQuery;
  const queuedMovesMessage = useQueuedMovesMessage();
  useProjectPrefetch(projectsQuery.data?.projects);

  function openWorkGroup(group: WorkGroup) {
    setWorkTarget({ key: workTarget.key + 1, group });
    setTab('work');
  }

  return (
    <Screen>
      <HomeBar>
        <ViewTabs options={TABS} value={tab} onChange={setTab} />
      </HomeBar>
      <OfflineBanner updatedAt={dataUpdatedAt} message={queuedMovesMessage} />
      <TabPanel isSelected={tab === 'projects'}>
        <ProjectsTab onOpenWorkGroup={openWorkGroup} />
      </TabPanel>
      <TabPanel isSelected={tab === 'work'}>
        <MyWorkTab key={workTarget.key} initialGroup={workTarget.group} />
      </TabPanel>
    </Screen>
  );
}
