import { QueryContent } from '../connectivity/QueryContent';
import { CreationForm } from './CreationForm';
import { type GitHubViewProps, useRepositoryPreview } from './githubQueries';
import { GitHubSkeleton } from './GitHubSkeleton';
import { IncompleteView } from './IncompleteView';

/** What a connected owner sees until the project has a finished repository. */
export function SetupView({ project, github, login }: GitHubViewProps & { login: string }) {
  const previewQuery = useRepositoryPreview(project.id);
  return (
    <QueryContent query={previewQuery} subject="the folder structure" skeleton={<GitHubSkeleton />}>
      {(preview) =>
        github.repository ? (
          <IncompleteView
            projectId={project.id}
            login={login}
            repository={github.repository}
            previewDigest={preview.digest}
          />
        ) : (
          <CreationForm projectId={project.id} login={login} preview={preview} />
        )
      }
    </QueryContent>
  );
}
