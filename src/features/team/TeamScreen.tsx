import Eye from 'lucide-react-native/icons/eye';

import { useProject } from '../../api/queries';
import type { Schemas } from '../../api/types';
import {
  AppBar,
  GroupedCell,
  InlineAlert,
  ListBody,
  ListSkeleton,
  Screen,
  SectionHeader,
} from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { QueryContent } from '../connectivity/QueryContent';
import { CREATION_STEP_COUNT } from '../create/NewProjectBar';
import { goBack } from '../shell/navigation';
import { MemberRow } from './MemberRow';
import { TeamEditor } from './TeamEditor';
import { sortMembers } from './teamRows';

interface TeamScreenProps {
  projectId: string;
  /** The screen is step 3 of creating the project. */
  isCreateFlow: boolean;
}

export function TeamScreen({ projectId, isCreateFlow }: TeamScreenProps) {
  const userId = useUserId();
  const projectQuery = useProject(projectId);
  return (
    <Screen>
      {isCreateFlow ? (
        <AppBar
          title="Set up your team"
          step={{ current: 3, total: CREATION_STEP_COUNT }}
          onBack={goBack}
        />
      ) : (
        <AppBar title="Team" subtitle={projectQuery.data?.name} onBack={goBack} />
      )}
      <OfflineBanner updatedAt={projectQuery.dataUpdatedAt} />
      <QueryContent query={projectQuery} subject="this project" skeleton={<ListSkeleton />}>
        {(project) =>
          project.ownerId === userId && !project.archived ? (
            <TeamEditor project={project} isCreateFlow={isCreateFlow} />
          ) : (
            <ReadOnlyTeam project={project} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function ReadOnlyTeam({ project }: { project: Schemas['ProjectDetail'] }) {
  const { members, archived } = project;
  const reason = archived ? 'This project is archived.' : 'Only the owner can change the team.';
  return (
    <ListBody
      data={sortMembers(members)}
      keyExtractor={({ userId }) => userId}
      ListHeaderComponent={
        <>
          <InlineAlert icon={Eye} message={reason} />
          <SectionHeader label="On this project" count={members.length} />
        </>
      }
      renderItem={({ item, index }) => (
        <GroupedCell isFirst={index === 0} isLast={index === members.length - 1}>
          <MemberRow member={item} />
        </GroupedCell>
      )}
    />
  );
}
