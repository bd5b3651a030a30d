import Plus from 'lucide-react-native/icons/plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';

import { fieldLimits } from '../../../api/generated/fieldLimits';
import type { Schemas } from '../../../api/types';
import { GroupedItem, GroupedList, PageChip, SectionHeader } from '../../../ui';
import { requireOnline } from '../../connectivity/requireOnline';
import { SourceQuoteSheet } from '../../summary/SourceQuoteSheet';
import { updateTask } from '../taskQueries';
import type { DetailSectionProps } from './taskView';
import { TextItemSheet } from './TextItemSheet';

const { maxItems, items: itemLimits } = fieldLimits.TaskUpdate.risks;

export function RisksSection({ view: { project, canEdit }, detail }: DetailSectionProps) {
  const risks = [...new Set(detail.risks)];
  // An empty string is a risk being added.
  const [editedRisk, setEditedRisk] = useState<string>();
  const [quotedRisk, setQuotedRisk] = useState<Schemas['SummaryItem']>();
  const editRisk = requireOnline((risk: string) => setEditedRisk(risk));
  const addAction = {
    label: 'Add',
    accessibilityLabel: 'Add a risk',
    icon: Plus,
    onPress: () => editRisk(''),
  };

  /** Risks are matched by text, since a teammate's edit can shift them while the sheet is open. */
  function replaceRisk(oldText: string, newTexts: string[]) {
    const nextRisks = risks.includes(oldText)
      ? risks.flatMap((risk) => (risk === oldText ? newTexts : risk))
      : [...risks, ...newTexts];
    return updateTask(detail.id, { risks: [...new Set(nextRisks)], base: { risks } });
  }

  return (
    <>
      <SectionHeader
        label="Risks"
        count={risks.length || undefined}
        action={canEdit && risks.length < maxItems ? addAction : undefined}
      />
      <GroupedList>
        {risks.length === 0 && <GroupedItem variant="muted" title="No risks noted" />}
        {risks.map((risk) => {
          const citation = project.summary.risks.find(({ text }) => text === risk);
          return (
            <GroupedItem
              key={risk}
              icon={ShieldAlert}
              iconColor="statusWarning"
              title={risk}
              titleLineCount={0}
              control={
                citation?.page && (
                  <PageChip page={citation.page} onPress={() => setQuotedRisk(citation)} />
                )
              }
              onPress={canEdit ? () => editRisk(risk) : undefined}
            />
          );
        })}
      </GroupedList>
      {quotedRisk && (
        <SourceQuoteSheet
          citation={quotedRisk}
          source={null}
          usedFor={{ text: quotedRisk.text, label: 'Risk', icon: ShieldAlert }}
          onClose={() => setQuotedRisk(undefined)}
        />
      )}
      {editedRisk !== undefined && (
        <TextItemSheet
          itemName="risk"
          maxLength={itemLimits.maxLength}
          initialText={editedRisk}
          onSave={(text) => replaceRisk(editedRisk, [text])}
          onRemove={editedRisk ? () => replaceRisk(editedRisk, []) : undefined}
          onClose={() => setEditedRisk(undefined)}
        />
      )}
    </>
  );
}
