import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Schemas } from '../../api/types';
import { formatLongDate } from '../../lib/calendarDate';
import { spacing } from '../../theme';
import {
  AppText,
  GroupedItem,
  GroupedList,
  Icon,
  type IconComponent,
  InlineAlert,
  PressableButton,
  ScrollBody,
  SectionHeader,
} from '../../ui';
import { DeadlineRow } from './DeadlineRow';
import { PhaseList } from './PhaseList';
import { SourceQuoteSheet } from './SourceQuoteSheet';
import { describePagesWithoutText, describeSource } from './sourceText';
import {
  getItem,
  ITEM_LABELS,
  ITEM_NOUNS,
  type ItemKind,
  SCOPE_KEY,
  SECTION_NAMES,
  type SectionName,
  TITLE_KEY,
} from './summaryDraft';
import { addItem, DEADLINE_KEY, startEditing, type SummaryEditorStore } from './summaryEditorStore';
import { SummaryRow, type SummaryViewProps } from './SummaryRow';

const LONG_SCOPE_LENGTH = 320;
const COLLAPSED_SCOPE_LINE_COUNT = 6;
const COLLAPSED_ITEM_COUNT = 15;

const ITEM_ICONS: Record<ItemKind, IconComponent> = {
  title: Type,
  scope: FileText,
  goals: Target,
  deliverables: Package,
  risks: TriangleAlert,
  phases: ListOrdered,
};

interface SummaryEditorProps {
  store: SummaryEditorStore;
  source: Schemas['SummarySource'] | null;
  /** Makes the summary read-only, and says why. */
  readOnlyReason?: string;
}

/** The scrolling body of a summary screen. */
export function SummaryEditor({ store, source, readOnlyReason }: SummaryEditorProps) {
  const viewProps = { store, isEditable: !readOnlyReason, hasSource: source !== null };
  const hints = [
    source && `From ${describeSource(source)}.`,
    viewProps.isEditable && (source ? 'Tap any text to edit it.' : 'Only the title is required.'),
  ].filter(Boolean);

  return (
    <ScrollBody>
      <View style={styles.notices}>
        {!!readOnlyReason && <InlineAlert icon={Eye} message={readOnlyReason} />}
        {hints.length > 0 && (
          <View style={styles.hint}>
            <Icon icon={FileText} size={14} color="foregroundLow" />
            <AppText variant="labelMedium" color="foregroundLow" style={styles.hintText}>
              {hints.join(' ')}
            </AppText>
          </View>
        )}
        {!!source?.pagesWithoutText.length && (
          <InlineAlert tone="warning" message={describePagesWithoutText(source.pagesWithoutText)} />
        )}
      </View>
      <SectionHeader label="Title" />
      <GroupedList>
        <SummaryRow {...viewProps} itemKey={TITLE_KEY} />
      </GroupedList>
      <ScopeSection {...viewProps} />
      {SECTION_NAMES.map((section) => (
        <SummarySection key={section} {...viewProps} section={section} />
      ))}
      <SectionHeader label="Deadline" />
      <GroupedList>
        <DeadlineRow {...viewProps} />
      </GroupedList>
      <OpenQuote {...viewProps} source={source} />
    </ScrollBody>
  );
}

/** A long scope starts collapsed, so that the lists begin on the first screen. */
function ScopeSection(viewProps: SummaryViewProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = useStore(
    viewProps.store,
    ({ draft, editing }) =>
      editing?.key !== SCOPE_KEY && getItem(draft, SCOPE_KEY).text.length > LONG_SCOPE_LENGTH,
  );
  const toggleAction = {
    label: isExpanded ? 'Show less' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  const lineCount = isCollapsible && !isExpanded ? COLLAPSED_SCOPE_LINE_COUNT : undefined;
  return (
    <>
      <SectionHeader label="Scope" action={isCollapsible ? toggleAction : undefined} />
      <GroupedList>
        <SummaryRow {...viewProps} itemKey={SCOPE_KEY} lineCount={lineCount} />
      </GroupedList>
    </>
  );
}

/** A long section mounts its first items, until the user expands it or edits a later one. */
function SummarySection({ section, ...viewProps }: SummaryViewProps & { section: SectionName }) {
  const { store, isEditable } = viewProps;
  const keys = useStore(store, ({ draft }) => draft.keys[section]);
  const editedIndex = useStore(store, ({ editing }) => (editing ? keys.indexOf(editing.key) : -1));
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && editedIndex >= COLLAPSED_ITEM_COUNT) setIsExpanded(true);
  const shownKeys = useMemo(
    () => (isExpanded ? keys : keys.slice(0, COLLAPSED_ITEM_COUNT)),
    [isExpanded, keys],
  );
  const addAction = {
    label: 'Add',
    icon: Plus,
    accessibilityLabel: `Add ${ITEM_NOUNS[section]}`,
    onPress: () => addItem(store, section),
  };
  return (
    <>
      <SectionHeader
        label={`${ITEM_LABELS[section]}s`}
        count={keys.length || undefined}
        action={isEditable ? addAction : undefined}
      />
      {section === 'phases' && keys.length > 0 ? (
        <PhaseList {...viewProps} keys={shownKeys} />
      ) : (
        <GroupedList>
          {shownKeys.map((key) => (
            <SummaryRow key={key} {...viewProps} itemKey={key} />
          ))}
          {keys.length === 0 && (
            <GroupedItem
              variant="muted"
              title="Nothing here yet"
              onPress={isEditable ? addAction.onPress : undefined}
            />
          )}
        </GroupedList>
      )}
      {shownKeys.length < keys.length && (
        <PressableButton
          variant="outlined"
          label={`Show all ${keys.length} ${section}`}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </>
  );
}

function OpenQuote({
  store,
  isEditable,
  source,
}: SummaryViewProps & Pick<SummaryEditorProps, 'source'>) {
  const key = useStore(store, (state) => state.quoteKey);
  if (key === null) return null;

  const { draft } = store.getState();
  const sheetProps = { source, onClose: () => store.setState({ quoteKey: null }) };
  if (key === DEADLINE_KEY) {
    if (!draft.deadline || !draft.deadlineCitation) return null;
    const usedFor = { text: formatLongDate(draft.deadline), label: 'Deadline', icon: Flag };
    return <SourceQuoteSheet {...sheetProps} citation={draft.deadlineCitation} usedFor={usedFor} />;
  }

  const { kind, text, citation } = getItem(draft, key);
  if (!citation) return null;
  const editItem = () => {
    sheetProps.onClose();
    startEditing(store, key);
  };
  return (
    <SourceQuoteSheet
      {...sheetProps}
      citation={citation}
      usedFor={{ text, label: ITEM_LABELS[kind], icon: ITEM_ICONS[kind] }}
      onEdit={isEditable ? editItem : undefined}
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: 10, marginBottom: -4 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 4 },
  hintText: { flex: 1 },
  expandButton: { marginTop: spacing.cardGap },
});
