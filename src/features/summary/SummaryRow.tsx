import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { corners, MIN_TARGET_SIZE, spacing, typography } from '../../theme';
import {
  AppText,
  BaseInput,
  createStyles,
  FormField,
  IconButton,
  PageChip,
  PressableSurface,
  Tag,
} from '../../ui';
import { formatPhaseDates, PhaseDates } from './PhaseDates';
import {
  getItemError,
  ITEM_LABELS,
  ITEM_NOUNS,
  type ItemKind,
  SCOPE_KEY,
  TITLE_KEY,
} from './summaryDraft';
import {
  deleteItem,
  finishEditing,
  setItemText,
  setPhaseDates,
  startEditing,
  type SummaryEditorStore,
} from './summaryEditorStore';

const PLACEHOLDERS: Record<ItemKind, string> = {
  title: 'Name the project',
  scope: 'What does the project cover?',
  goals: 'What should it achieve?',
  deliverables: 'What will be handed over?',
  risks: 'What could go wrong?',
  phases: 'Name the phase',
};

export interface SummaryViewProps {
  store: SummaryEditorStore;
  isEditable: boolean;
  /** The summary came from a PDF, so an item without a page was typed by the owner. */
  hasSource: boolean;
}

interface SummaryRowProps extends SummaryViewProps {
  itemKey: string;
  leading?: ReactNode;
  /** Truncates the text while it is not being edited. */
  lineCount?: number;
}

/** One text of the summary. Only the row being edited mounts an input and renders on typing. */
export const SummaryRow = memo(function SummaryRow({
  store,
  itemKey,
  isEditable,
  hasSource,
  leading,
  lineCount,
}: SummaryRowProps) {
  const styles = useStyles();
  const item = useStore(store, ({ draft }) => draft.items[itemKey]);
  const editId = useStore(store, ({ editing }) => (editing?.key === itemKey ? editing.id : null));
  const hasSubmitted = useStore(store, (state) => state.hasSubmitted);
  if (!item) return null;

  const { kind, text, citation } = item;
  const isListItem = kind !== TITLE_KEY && kind !== SCOPE_KEY;
  const error = hasSubmitted || text.trim() ? getItemError(item) : undefined;
  const textStyle = kind === TITLE_KEY ? styles.titleText : styles.itemText;
  const pageChip = citation?.page ? (
    <View style={styles.accessory}>
      <PageChip page={citation.page} onPress={() => store.setState({ quoteKey: itemKey })} />
    </View>
  ) : null;

  if (editId && isEditable) {
    return (
      <View style={[styles.editor, isListItem && styles.editorWithButton]}>
        <FormField error={error} style={styles.grow}>
          <View style={[styles.frame, !!error && styles.invalidFrame]}>
            <BaseInput
              key={editId}
              autoFocus
              multiline
              scrollEnabled={false}
              aria-label={ITEM_LABELS[kind]}
              placeholder={PLACEHOLDERS[kind]}
              value={text}
              onChangeText={(newText) => setItemText(store, itemKey, newText)}
              submitBehavior={kind === SCOPE_KEY ? 'newline' : 'blurAndSubmit'}
              returnKeyType={kind === SCOPE_KEY ? 'default' : 'done'}
              onSubmitEditing={kind === SCOPE_KEY ? undefined : () => finishEditing(store)}
              style={[styles.input, textStyle]}
            />
            {pageChip}
          </View>
          {kind === 'phases' && (
            <PhaseDates phase={item} onChange={(range) => setPhaseDates(store, itemKey, range)} />
          )}
        </FormField>
        {isListItem && (
          <IconButton
            icon={Trash}
            size={18}
            accessibilityLabel={`Delete ${ITEM_NOUNS[kind]}`}
            onPress={() => deleteItem(store, itemKey)}
          />
        )}
      </View>
    );
  }

  const emptyText = isEditable ? PLACEHOLDERS[kind] : 'Nothing here yet';
  const dates = formatPhaseDates(item);
  const label = [`${ITEM_LABELS[kind]}: ${text || 'empty'}`, dates, error]
    .filter(Boolean)
    .join(', ');
  return (
    <View style={styles.row}>
      {leading}
      <PressableSurface
        accessibilityLabel={isEditable ? label : undefined}
        onPress={isEditable ? () => startEditing(store, itemKey) : undefined}
        style={[styles.content, !!leading && styles.contentAfterLeading]}
      >
        <FormField error={error}>
          <AppText
            numberOfLines={lineCount}
            color={text ? 'foregroundHigh' : 'foregroundLow'}
            style={textStyle}
          >
            {text || emptyText}
          </AppText>
        </FormField>
        {!!dates && (
          <AppText variant="labelMedium" color="foregroundLow">
            {dates}
          </AppText>
        )}
      </PressableSurface>
      {pageChip}
      {!pageChip && isListItem && isEditable && hasSource && (
        <View style={styles.accessory}>
          <Tag label="Added by you" />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  grow: { flex: 1 },
  content: {
    flex: 1,
    gap: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 12,
    paddingLeft: spacing.cardPadding,
    paddingRight: 10,
  },
  contentAfterLeading: { paddingLeft: 6 },
  accessory: { paddingVertical: 11, paddingRight: spacing.cardPadding, alignSelf: 'flex-start' },
  itemText: typography.bodyMedium,
  titleText: typography.titleLarge,
  editor: { flexDirection: 'row', alignItems: 'flex-start', padding: 6 },
  editorWithButton: { paddingRight: 2 },
  frame: {
    ...corners.extraSmall,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.selection,
    backgroundColor: colors.layer0,
  },
  invalidFrame: { borderColor: colors.statusOverdue },
  input: { flex: 1, paddingTop: 12, paddingBottom: 12, paddingLeft: 8, paddingRight: 8 },
}));
