import { InlineAlert, PressableButton, StickyFooter } from '../../ui';
import { describeGitHubError } from './githubText';

interface CreationFooterProps {
  isPending: boolean;
  error: Error | null;
  isRetry?: boolean;
  onSubmit(): void;
}

export function CreationFooter({ isPending, error, isRetry, onSubmit }: CreationFooterProps) {
  return (
    <StickyFooter>
      {isPending && <InlineAlert message="Creating repository…" />}
      {error && <InlineAlert tone="error" message={describeGitHubError(error)} />}
      <PressableButton
        label={isRetry || error ? 'Retry' : 'Create repository'}
        busy={isPending}
        onPress={onSubmit}
      />
    </StickyFooter>
  );
}
