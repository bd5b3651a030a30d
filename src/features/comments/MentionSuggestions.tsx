import { FlatList, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { corners, MIN_TARGET_SIZE } from '../../theme';
import { AppText, createStyles, Divider, PressableSurface, UserAvatar } from '../../ui';
import type { MentionCandidate } from './mentionCandidates';

/** Half of the last row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 4.5;

interface MentionSuggestionsProps {
  candidates: MentionCandidate[];
  onSelect(member: Schemas['ProjectMember']): void;
}

export function MentionSuggestions({ candidates, onSelect }: MentionSuggestionsProps) {
  const styles = useStyles();
  return (
    <FlatList
      data={candidates}
      keyExtractor={({ member }) => member.userId}
      renderItem={({ item: { member, detail } }) => (
        <PressableSurface
          accessibilityLabel={`Mention ${member.displayName}${detail && `, ${detail}`}`}
          onPress={() => onSelect(member)}
          style={styles.row}
        >
          <UserAvatar user={{ id: member.userId, displayName: member.displayName }} size={26} />
          <AppText weight="500" numberOfLines={1} style={styles.name}>
            {member.displayName}
          </AppText>
          <AppText
            variant="labelMedium"
            color="foregroundLow"
            numberOfLines={1}
            style={styles.detail}
          >
            {detail}
          </AppText>
        </PressableSurface>
      )}
      ItemSeparatorComponent={Separator}
      ListEmptyComponent={
        <View style={styles.row}>
          <AppText color="foregroundLow">No member matches</AppText>
        </View>
      }
      keyboardShouldPersistTaps="always"
      style={styles.list}
    />
  );
}

function Separator() {
  return <Divider style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  list: {
    ...corners.large,
    flexGrow: 0,
    maxHeight: MIN_TARGET_SIZE * MAX_VISIBLE_ROW_COUNT,
    borderWidth: 1,
    borderColor: colors.strokeEmphasis,
    backgroundColor: colors.layer1,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
  },
  divider: { marginHorizontal: 12 },
  name: { flex: 1 },
  detail: { maxWidth: '55%' },
}));
