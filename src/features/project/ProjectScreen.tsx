import { router, Stack } from 'expo-router';
import { memo } from 'react';

import { isUnavailableError } from '../../api/apiError';
import { useProject } from '../../api/queries';
import { AppBar, Screen, ViewTabs } from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';
import { OverviewSkeleton } from '../overview/OverviewSkeleton';
import { goBack } from '../shell/navigation';
import { TabPanel } from '../shell/TabPanel';
import { ArchivedNotice } from './ArchivedNotice';
import { ProjectHeader } from './ProjectHeader';
import { PROJECT_TABS } from './projectTabs';
import { TabOfflineBanner } from './TabOfflineBanner';

interface ProjectScreenProps {
  projectId: string;
  /** An unknown value selects the first tab. */
  tab: string | undefined;
}

const ProjectTabPanel = memo(function ProjectTabPanel({
  Content,
  projectId,
  isSelected,
}: Pick<(typeof PROJECT_TABS)[number], 'Content'> & { projectId: string; isSelected: boolean }) {
  return (
    <TabPanel isSelected={isSelected}>
      <Content projectId={projectId} />
    </TabPanel>
  );
});

export function ProjectScreen({ projectId, tab }: ProjectScreenProps) {
  const query = useProject(projectId);
  const selectedTab = PROJECT_TABS.find(({ value }) => value === tab) ?? PROJECT_TABS[0];

  return (
    <Screen>
      {/* From iOS 26 a swipe anywhere goes back, which would compete with the board and the chart. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {isUnavailableError(query.error) ? (
        <AppBar onBack={goBack} />
      ) : (
        <ProjectHeader projectId={projectId}>
          <ViewTabs
            options={PROJECT_TABS}
            value={selectedTab.value}
            onChange={(value) => router.setParams({ tab: value })}
          />
        </ProjectHeader>
      )}
      <QueryContent query={query} subject="this project" skeleton={<OverviewSkeleton />}>
        {(project) => (
          <>
            <TabOfflineBanner projectId={projectId} tab={selectedTab.value} />
            {project.archived && <ArchivedNotice ownerId={project.ownerId} />}
            {PROJECT_TABS.map(({ value, Content }) => (
              <ProjectTabPanel
                key={value}
                Content={Content}
                projectId={projectId}
                isSelected={value === selectedTab.value}
              />
            ))}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
