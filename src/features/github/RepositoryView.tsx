import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Unplug from 'lucide-react-native/icons/unplug';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import {
  GroupedItem,
  GroupedList,
  Icon,
  IconSquare,
  InlineAlert,
  PressableButton,
  ScrollBody,
  SectionHeader,
  StickyFooter,
} from '../../ui';
import { openLink } from '../links/openLink';
import { AccountCard } from './AccountCard';
import { ConnectFooter } from './ConnectFooter';
import { type GitHubViewProps, refreshGitHub } from './githubQueries';
import { getRepositoryName } from './githubText';
import { IssuesCard } from './IssuesCard';
import { RemoveRepositoryRow } from './RemoveRepositoryRow';

interface RepositoryViewProps extends GitHubViewProps {
  repository: Schemas['RepositoryDetail'];
  url: string;
  canEdit: boolean;
}

export function RepositoryView({ project, github, repository, url, canEdit }: RepositoryViewProps) {
  const isLinked = repository.state === 'linked';
  const [ownerLogin] = repository.fullName.split('/');
  return (
    <>
      <ScrollBody onRefresh={() => refreshGitHub(project.id)}>
        <View style={styles.cards}>
          <SyncAlert repository={repository} isConnected={!!github.login} canEdit={canEdit} />
          {canEdit && github.login && <AccountCard projectId={project.id} login={github.login} />}
          <GroupedList>
            <GroupedItem
              leading={<IconSquare icon={repository.isPrivate ? Lock : Globe} size="small" />}
              title={getRepositoryName(repository.fullName)}
              subtitle={`${repository.isPrivate ? 'Private' : 'Public'} · ${ownerLogin}`}
              trailing={<Icon icon={ArrowUpRight} size={16} color="foregroundLow" />}
              onPress={() => openLink(url)}
            />
          </GroupedList>
        </View>
        {isLinked && (
          <>
            <SectionHeader label="Issues" />
            <IssuesCard projectId={project.id} progress={github.issues} canEdit={canEdit} />
            <SectionHeader
              label="Syncing"
              detail={repository.hasWebhook ? undefined : 'Checked every few minutes'}
            />
            <GroupedList>
              <GroupedItem
                icon={CircleCheck}
                title="Done means closed"
                subtitle="A task and its issue follow each other."
              />
              <GroupedItem
                icon={GitPullRequest}
                title="Pull requests start the review"
                subtitle="Mention the issue’s number in one."
              />
            </GroupedList>
          </>
        )}
        {canEdit && <RemoveRepositoryRow projectId={project.id} />}
      </ScrollBody>
      {canEdit && !isLinked ? (
        <ConnectFooter project={project} github={github} />
      ) : (
        <StickyFooter>
          <PressableButton
            icon={ArrowUpRight}
            label="Open on GitHub"
            onPress={() => openLink(url)}
          />
        </StickyFooter>
      )}
    </>
  );
}

interface SyncAlertProps extends Pick<RepositoryViewProps, 'repository' | 'canEdit'> {
  isConnected: boolean;
}

function SyncAlert({ repository, isConnected, canEdit }: SyncAlertProps) {
  if (repository.state === 'unlinked') {
    const verb = isConnected ? 'Resume syncing' : 'Connect again';
    return (
      <InlineAlert
        tone="warning"
        icon={Unplug}
        title="GitHub was disconnected"
        message={`${canEdit ? verb : 'The owner can connect again'} to keep tasks linked to issues.`}
      />
    );
  }
  if (!repository.pollError) return null;
  return (
    <InlineAlert
      tone="error"
      title="Can’t read this repository"
      message="It was deleted, or the owner’s GitHub account lost access to it."
    />
  );
}

const styles = StyleSheet.create({ cards: { gap: 8 } });
