import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatNumber } from '../../lib/format';
import { useToday } from '../../lib/useToday';
import { spacing } from '../../theme';
import {
  GroupedItem,
  GroupedList,
  Icon,
  RecyclingList,
  useContentPadding,
  useRefreshControl,
} from '../../ui';
import { useMoveQueue } from '../moves/moveQueue';
import { ProjectCard } from './ProjectCard';
import { recountProject } from './projectCounts';

const ARCHIVE_TOGGLE = 'archiveToggle';

type ProjectRow = Schemas['ProjectListItem'] | typeof ARCHIVE_TOGGLE;

interface ProjectListProps {
  projects: readonly Schemas['ProjectListItem'][];
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function ProjectList({ projects, header, onRefresh }: ProjectListProps) {
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);
  const contentPadding = useContentPadding({ hasFloatingButton: true });
  const refreshControl = useRefreshControl(onRefresh);
  const moves = useMoveQueue((queue) => queue.moves);
  const today = useToday();

  const archivedProjects = projects.filter((project) => project.archived);
  const rows: ProjectRow[] = projects.filter((project) => !project.archived);
  if (archivedProjects.length > 0) rows.push(ARCHIVE_TOGGLE);
  if (isArchiveExpanded) rows.push(...archivedProjects);

  function renderRow({ item: row }: { item: ProjectRow }) {
    if (row !== ARCHIVE_TOGGLE) return <ProjectCard project={recountProject(row, moves, today)} />;
    return (
      <GroupedList style={styles.archiveToggle}>
        <GroupedItem
          title="Archived"
          icon={Archive}
          value={formatNumber(archivedProjects.length)}
          trailing={<Icon icon={isArchiveExpanded ? ChevronUp : ChevronDown} size={16} />}
          expanded={isArchiveExpanded}
          onPress={() => setIsArchiveExpanded(!isArchiveExpanded)}
        />
      </GroupedList>
    );
  }

  return (
    <RecyclingList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row === ARCHIVE_TOGGLE ? row : row.id)}
      getItemType={(row) => (row === ARCHIVE_TOGGLE ? row : 'project')}
      // A new project must appear at the top, not above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({ archiveToggle: { marginBottom: spacing.cardGap } });
