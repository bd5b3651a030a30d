import { ApiError } from '../../api/apiError';
import { InlineAlert, PressableButton, StickyFooter } from '../../ui';
import { GitHubLogo } from './GitHubLogo';
import { type GitHubViewProps, useConnectGitHub } from './githubQueries';
import { describeGitHubError } from './githubText';

export function ConnectFooter(props: GitHubViewProps) {
  const { mutate: connect, error, isPending } = useConnectGitHub(props);
  return (
    <StickyFooter>
      {error && (
        <InlineAlert
          tone="error"
          message={
            error instanceof ApiError
              ? describeGitHubError(error)
              : 'GitHub didn’t finish connecting. Try again.'
          }
        />
      )}
      <PressableButton
        icon={GitHubLogo}
        label={props.github.login ? 'Resume syncing' : 'Connect GitHub'}
        busy={isPending}
        onPress={() => connect()}
      />
    </StickyFooter>
  );
}
