import { useFocusEffect } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useStableCallback } from '../../lib/useStableCallback';
import { spacing } from '../../theme';
import { FilterToggle, IconButton, SearchField, TextLink } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { SprintFilter } from '../sprints/SprintFilter';
import { findAssignee, getFirstName } from '../tasks/assignees';
import { AssigneeSheet } from '../tasks/AssigneeSheet';
import type { BoardFilter } from './boardColumns';

interface BoardFilterBarProps {
  filter: BoardFilter;
  members: readonly Schemas['ProjectMember'][];
  sprints: readonly Schemas['ProjectSprint'][];
  onChange: (filter: BoardFilter) => void;
}

export function BoardFilterBar({ filter, members, sprints, onChange }: BoardFilterBarProps) {
  const userId = useUserId();
  const [isSearching, setIsSearching] = useState(false);
  const [isChoosingPerson, setIsChoosingPerson] = useState(false);
  const { assigneeId, query } = filter;
  const isOtherPerson = assigneeId !== undefined && assigneeId !== userId;
  const person = findAssignee(members, assigneeId ?? null);
  const personLabel = person ? getFirstName(person) : 'Unassigned';

  function selectAssignee(newAssigneeId: BoardFilter['assigneeId']) {
    onChange({ ...filter, assigneeId: newAssigneeId });
  }

  const closeSearch = useStableCallback(() => {
    setIsSearching(false);
    onChange({ ...filter, query: '' });
  });

  useFocusEffect(
    useCallback(() => {
      if (!isSearching) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSearch();
        return true;
      });
      return () => {
        subscription.remove();
        // The field stays mounted, and focused, behind another tab or screen.
        Keyboard.dismiss();
      };
    }, [closeSearch, isSearching]),
  );

  return (
    <View>
      <View style={styles.chipRow}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          <FilterToggle
            label="Everyone"
            selected={assigneeId === undefined}
            onPress={() => selectAssignee(undefined)}
          />
          <FilterToggle
            label="Mine"
            selected={assigneeId === userId}
            onPress={() => selectAssignee(userId)}
          />
          {sprints.length > 0 && (
            <SprintFilter
              sprints={sprints}
              value={filter.sprintId}
              onChange={(sprintId) => onChange({ ...filter, sprintId })}
            />
          )}
          <FilterToggle
            label={isOtherPerson ? personLabel : 'Person'}
            accessibilityLabel={isOtherPerson ? `Person: ${personLabel}` : 'Filter by person'}
            selected={isOtherPerson}
            hasMenu
            onPress={() => setIsChoosingPerson(true)}
          />
        </ScrollView>
        {!isSearching && (
          <IconButton
            icon={Search}
            accessibilityLabel="Search tasks"
            onPress={() => setIsSearching(true)}
          />
        )}
      </View>
      {isSearching && (
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField
              autoFocus
              placeholder="Search tasks"
              value={query}
              onChangeText={(text) => onChange({ ...filter, query: text })}
            />
          </View>
          <TextLink label="Cancel" variant="bodyMedium" onPress={closeSearch} />
        </View>
      )}
      <AssigneeSheet
        visible={isChoosingPerson}
        members={members}
        value={assigneeId}
        onChange={selectAssignee}
        onClose={() => setIsChoosingPerson(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chipRow: { flexDirection: 'row', alignItems: 'center', marginTop: 4, paddingRight: 6 },
  chips: { alignItems: 'center', gap: 8, paddingVertical: 6, paddingLeft: spacing.screenMargin },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingTop: 4,
    paddingHorizontal: spacing.screenMargin,
  },
  searchField: { flex: 1 },
});
