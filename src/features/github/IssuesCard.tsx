import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import {
  AppText,
  ConfirmSheet,
  ContentCard,
  InlineAlert,
  PressableButton,
  ProgressBar,
} from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { showGitHubError, useGitHubMutation } from './githubQueries';
import {
  describeErrorCode,
  describeGitHubError,
  describeIssueProgress,
  GITHUB_OFFLINE_MESSAGE,
} from './githubText';

const QUEUE_PATH = '/projects/{project_id}/github/issue-queue';

interface IssuesCardProps {
  projectId: string;
  progress: Schemas['IssueProgress'];
  canEdit: boolean;
}

export function IssuesCard({ projectId, progress, canEdit }: IssuesCardProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const start = useGitHubMutation(
    projectId,
    (path) => api.post(QUEUE_PATH, { path }),
    () => setIsConfirming(false),
  );
  const stop = useGitHubMutation(projectId, (path) => api.delete(QUEUE_PATH, { path }));
  const { taskCount, issueCount, queuedCount, queueError } = progress;
  const { title, detail } = describeIssueProgress(progress);
  const missingCount = taskCount - issueCount;
  const createLabel = `Create ${formatCount(missingCount, 'issue')}`;

  return (
    <>
      <ContentCard style={styles.card}>
        <View style={styles.text}>
          <AppText variant="bodyLarge" weight="600">
            {title}
          </AppText>
          <AppText variant="labelMedium" color="foregroundLow">
            {detail}
          </AppText>
        </View>
        {taskCount > 0 && (
          <ProgressBar accessibilityLabel="Tasks with an issue" progress={issueCount / taskCount} />
        )}
        {queueError && missingCount > 0 && (
          <InlineAlert tone="error" message={describeErrorCode(queueError)} />
        )}
        {canEdit && queuedCount > 0 && (
          <PressableButton
            variant="tonal"
            label="Stop"
            busy={stop.isPending}
            onPress={() => stop.mutate(undefined, { onError: showGitHubError })}
          />
        )}
        {canEdit && queuedCount === 0 && missingCount > 0 && (
          <PressableButton
            variant="tonal"
            label={createLabel}
            onPress={requireOnline(() => setIsConfirming(true), GITHUB_OFFLINE_MESSAGE)}
          />
        )}
      </ContentCard>
      <ConfirmSheet
        visible={isConfirming}
        title={`${createLabel}?`}
        message="Every task without an issue gets one. The issues of finished tasks are closed."
        confirmLabel="Create issues"
        busy={start.isPending}
        error={start.error ? describeGitHubError(start.error) : undefined}
        onConfirm={() => start.mutate()}
        onClose={() => {
          start.reset();
          setIsConfirming(false);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 }, text: { gap: 2 } });
