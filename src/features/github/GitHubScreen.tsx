import { useIntegrations, useProject } from '../../api/queries';
import { AppBar, PlaceholderView, Screen, ScrollBody } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { QueryContent } from '../connectivity/QueryContent';
import { ArchivedNotice } from '../project/ArchivedNotice';
import { goBack } from '../shell/navigation';
import { ConnectView } from './ConnectView';
import { GitHubLogo } from './GitHubLogo';
import { type GitHubViewProps, refreshGitHub, useProjectGitHub } from './githubQueries';
import { GitHubSkeleton } from './GitHubSkeleton';
import { GITHUB_OFFLINE_MESSAGE } from './githubText';
import { RepositoryView } from './RepositoryView';
import { SetupView } from './SetupView';

export function GitHubScreen({ projectId }: { projectId: string }) {
  const projectQuery = useProject(projectId);
  const githubQuery = useProjectGitHub(projectId);
  const integrationsQuery = useIntegrations();
  const integrations = integrationsQuery.data;
  const project = projectQuery.data;
  const github = githubQuery.data;
  const query = {
    data: project &&
      github &&
      integrations && { project, github, isConfigured: integrations.github },
    error: githubQuery.error ?? projectQuery.error ?? integrationsQuery.error,
    refetch: () => Promise.all([refreshGitHub(projectId), integrationsQuery.refetch()]),
  };

  return (
    <Screen>
      <AppBar title="GitHub setup" subtitle={project?.name} onBack={goBack} />
      <OfflineBanner updatedAt={githubQuery.dataUpdatedAt} message={GITHUB_OFFLINE_MESSAGE} />
      {project?.archived && <ArchivedNotice ownerId={project.ownerId} />}
      <QueryContent query={query} subject="GitHub setup" skeleton={<GitHubSkeleton />}>
        {(data) => <GitHubContent {...data} />}
      </QueryContent>
    </Screen>
  );
}

function GitHubContent({ isConfigured, ...props }: GitHubViewProps & { isConfigured: boolean }) {
  const { project, github } = props;
  const { repository, login } = github;
  const isOwner = useUserId() === project.ownerId;
  const canEdit = isOwner && !project.archived;

  if (!isConfigured) {
    const message = 'Whoever runs your Planloom server can turn it on.';
    return <NoticeView title="GitHub isn’t set up on this server" message={message} />;
  }
  if (repository?.url && repository.state !== 'incomplete') {
    return (
      <RepositoryView {...props} repository={repository} url={repository.url} canEdit={canEdit} />
    );
  }
  if (!canEdit) {
    const message = isOwner
      ? 'Restore the project to create one.'
      : 'Only the owner can create the repository.';
    return <NoticeView title="No repository yet" message={message} />;
  }
  return login ? <SetupView {...props} login={login} /> : <ConnectView {...props} />;
}

function NoticeView(text: { title: string; message: string }) {
  return (
    <ScrollBody>
      <PlaceholderView icon={GitHubLogo} {...text} />
    </ScrollBody>
  );
}
