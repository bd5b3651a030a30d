import { router } from 'expo-router';

import type { Schemas } from '../../api/types';
import { GroupedItem } from '../../ui';
import { GitHubLogo } from './GitHubLogo';
import { getRepositoryName } from './githubText';

export function GitHubSettingsRow({ project }: { project: Schemas['ProjectDetail'] }) {
  const repositoryName = project.repoUrl ? getRepositoryName(project.repoUrl) : 'Not set up';
  return (
    <GroupedItem
      icon={GitHubLogo}
      title="GitHub"
      value={project.githubUnlinked ? 'Disconnected' : repositoryName}
      valueColor={project.githubUnlinked ? 'statusWarning' : undefined}
      chevron
      onPress={() => router.navigate(`/projects/${project.id}/github`)}
    />
  );
}
