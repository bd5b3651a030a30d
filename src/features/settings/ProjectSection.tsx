import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { GroupedItem, GroupedList, SectionHeader } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { GitHubSettingsRow } from '../github/GitHubSettingsRow';
import { RenameSheet } from './RenameSheet';
import type { SectionProps } from './sectionProps';

export function ProjectSection({ project, canEdit }: SectionProps) {
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <SectionHeader label="Project" isFirst />
      <GroupedList>
        <GroupedItem
          icon={Pencil}
          title="Name"
          value={project.name}
          chevron={canEdit}
          onPress={canEdit ? requireOnline(() => setIsRenaming(true)) : undefined}
        />
        <GroupedItem
          icon={FileText}
          title="Summary"
          value="Scope, goals"
          chevron
          onPress={() => router.navigate(`/projects/${project.id}/summary`)}
        />
        <GitHubSettingsRow project={project} />
        {canEdit && (
          <GroupedItem
            icon={Sparkles}
            title="Generate more tasks"
            chevron
            onPress={requireOnline(() => router.navigate(`/projects/${project.id}/plan`))}
          />
        )}
      </GroupedList>
      {isRenaming && <RenameSheet project={project} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
