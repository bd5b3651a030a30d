import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { createSearchMatcher, normalizeSearchText } from '../../lib/search';
import { ModalSheet, PlaceholderView, SearchField, SheetList } from '../../ui';

interface MemberListSheetProps {
  members: readonly Schemas['ProjectMember'][];
  renderMember: (member: Schemas['ProjectMember']) => ReactElement;
  onClose: () => void;
}

/** Every member, with a search by name, role and skills. */
export function MemberListSheet({ members, renderMember, onClose }: MemberListSheetProps) {
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const matches = members.filter(({ displayName, jobTitle, skills }) =>
    matchesQuery(normalizeSearchText(`${displayName} ${jobTitle} ${skills}`)),
  );

  return (
    <ModalSheet
      visible
      tall
      title="Members"
      subtitle={formatCount(members.length, 'person', 'people')}
      onClose={onClose}
      header={<SearchField placeholder="Search members" value={query} onChangeText={setQuery} />}
    >
      <SheetList
        items={matches}
        getKey={(member) => member.userId}
        renderItem={renderMember}
        emptyView={<PlaceholderView icon={SearchX} title="No member matches" />}
      />
    </ModalSheet>
  );
}
