import { memo, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { corners, spacing } from '../../theme';
import {
  AppText,
  CheckboxIndicator,
  ContentCard,
  PressableSurface,
  Tag,
  TextField,
  UserAvatar,
} from '../../ui';
import { editTeamDraft, type MemberEdit } from './teamDraftStore';
import { getProfileErrors, type TeamRow } from './teamRows';

/** The row's fields are separate props, so typing in one card re-renders no other. */
export const MemberCard = memo(function MemberCard(props: TeamRow & { projectId: string }) {
  const { projectId, userId, displayName, isOwner, isMember, isIncluded, jobTitle, skills } = props;
  const skillsInput = useRef<TextInput>(null);
  const errors = getProfileErrors(props);
  const editDraft = (edit: MemberEdit) => editTeamDraft(projectId, userId, edit);
  // Returning to the saved state drops the edit, so the card follows the server again.
  const toggleIncluded = () =>
    editDraft({ isIncluded: isIncluded === isMember ? !isIncluded : undefined });

  return (
    <ContentCard style={styles.card}>
      <PressableSurface
        role="checkbox"
        checked={isIncluded}
        accessibilityLabel={isOwner ? `${displayName}, you, owner` : displayName}
        onPress={isOwner ? undefined : toggleIncluded}
        style={styles.header}
      >
        <UserAvatar user={{ id: userId, displayName }} size={30} />
        <AppText weight="600" numberOfLines={2} style={styles.name}>
          {displayName}
          {isOwner && (
            <AppText weight="400" color="foregroundLow">
              {' (you)'}
            </AppText>
          )}
        </AppText>
        {isIncluded && <Tag label={isOwner ? 'Owner' : 'Member'} />}
        {isMember && !isIncluded && <Tag label="Will be removed" color="statusOverdue" />}
        {!isOwner && <CheckboxIndicator checked={isIncluded} />}
      </PressableSurface>
      {isIncluded && (
        <View style={styles.fields}>
          <TextField
            isLabelHidden
            label={`Role of ${displayName}`}
            leading={<FieldLabel text="Role" />}
            placeholder="Job title"
            value={jobTitle}
            error={errors.jobTitle}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => skillsInput.current?.focus()}
            onChangeText={(text) => editDraft({ jobTitle: text })}
          />
          <TextField
            ref={skillsInput}
            isLabelHidden
            label={`Skills of ${displayName}`}
            leading={<FieldLabel text="Skills" />}
            placeholder="Separate with commas"
            value={skills}
            error={errors.skills}
            returnKeyType="done"
            onChangeText={(text) => editDraft({ skills: text })}
          />
        </View>
      )}
    </ContentCard>
  );
});

function FieldLabel({ text }: { text: string }) {
  return (
    <AppText aria-hidden variant="labelLarge" color="foregroundMedium" style={styles.fieldLabel}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.cardGap, padding: 0 },
  header: {
    ...corners.large,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingVertical: 8,
    paddingLeft: 10,
    paddingRight: 12,
  },
  name: { flex: 1 },
  fields: { gap: 6, paddingHorizontal: 10, paddingBottom: 10 },
  fieldLabel: { minWidth: 38 },
});
