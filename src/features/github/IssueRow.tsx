import { useMutation } from '@tanstack/react-query';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';

import { applyProjectChange } from '../../api/changes';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { ActionsSheet, GroupedItem, Icon, IconButton } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { openLink } from '../links/openLink';
import { PropertyRow } from '../tasks/properties/PropertyRow';
import { GITHUB_OFFLINE_MESSAGE } from './githubText';
import { IssueSheet } from './IssueSheet';

interface IssueRowProps {
  project: Schemas['ProjectDetail'];
  task: Schemas['TaskCard'];
  canEdit: boolean;
}

/** The task's row in a project that has a repository. */
export function IssueRow({ project, task, canEdit }: IssueRowProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const unlink = useMutation({
    mutationFn: () => api.delete('/tasks/{task_id}/issue', { path: { task_id: task.id } }),
    onSuccess: applyProjectChange,
  });

  if (task.githubIssueNumber === null) {
    return (
      <PropertyRow
        icon={GitBranch}
        title="GitHub issue"
        value={null}
        renderSheet={
          canEdit
            ? ({ onClose }) => <IssueSheet project={project} taskId={task.id} onClose={onClose} />
            : undefined
        }
      />
    );
  }

  const value = `#${task.githubIssueNumber}`;
  const openIssue = () => openLink(`${project.repoUrl}/issues/${task.githubIssueNumber}`);
  return (
    <>
      <GroupedItem
        variant="property"
        icon={GitBranch}
        title="GitHub issue"
        value={value}
        accessibilityLabel={`GitHub issue, ${value}`}
        trailing={<Icon icon={ArrowUpRight} size={16} color="foregroundLow" />}
        onPress={openIssue}
        control={
          canEdit && (
            <IconButton
              icon={Ellipsis}
              accessibilityLabel="Issue options"
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      <ActionsSheet
        visible={isMenuOpen}
        title={`Issue ${value}`}
        actions={[
          { label: 'Open on GitHub', icon: ArrowUpRight, onPress: openIssue },
          {
            label: 'Unlink issue',
            subtitle: 'It stays on GitHub and stops following this task.',
            icon: Unlink,
            destructive: true,
            onPress: requireOnline(() => unlink.mutate(), GITHUB_OFFLINE_MESSAGE),
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
