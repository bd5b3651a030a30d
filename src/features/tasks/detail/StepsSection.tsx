import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fieldLimits } from '../../../api/generated/fieldLimits';
import { createId } from '../../../api/ids';
import type { Schemas } from '../../../api/types';
import { spacing } from '../../../theme';
import {
  CheckboxIndicator,
  GroupedItem,
  GroupedList,
  IconButton,
  SectionHeader,
} from '../../../ui';
import { requireOnline } from '../../connectivity/requireOnline';
import { createStep, deleteStep, updateStep } from './stepRequests';
import type { DetailSectionProps } from './taskView';
import { TextItemSheet } from './TextItemSheet';
import { useStepToggles } from './useStepToggles';

type TaskStep = Schemas['TaskStep'];

const { maxLength } = fieldLimits.StepCreation.text;

export function StepsSection({ view: { canEdit }, detail }: DetailSectionProps) {
  const { steps, toggleStep } = useStepToggles(detail);
  const [newStepId, setNewStepId] = useState<string>();
  const [editedStep, setEditedStep] = useState<TaskStep>();
  const doneCount = steps.filter((step) => step.done).length;
  const addAction = {
    label: 'Add',
    accessibilityLabel: 'Add a step',
    icon: Plus,
    onPress: requireOnline(() => setNewStepId(createId())),
  };

  return (
    <>
      <SectionHeader
        label="Technical steps"
        count={steps.length > 0 ? `${doneCount} of ${steps.length}` : undefined}
        action={canEdit ? addAction : undefined}
      />
      <GroupedList>
        {steps.length === 0 && <GroupedItem variant="muted" title="No steps yet" />}
        {steps.map((step) =>
          canEdit ? (
            <EditableStepRow
              key={step.id}
              step={step}
              onToggle={requireOnline(() => toggleStep(step))}
              onEdit={requireOnline(() => setEditedStep(step))}
            />
          ) : (
            <GroupedItem
              key={step.id}
              {...getStepItemProps(step)}
              accessibilityLabel={`${step.text}, ${step.done ? 'done' : 'not done'}`}
            />
          ),
        )}
      </GroupedList>
      {newStepId && (
        <TextItemSheet
          itemName="step"
          maxLength={maxLength}
          onSave={(text) => createStep(detail.id, { id: newStepId, text })}
          onClose={() => setNewStepId(undefined)}
        />
      )}
      {editedStep && (
        <TextItemSheet
          itemName="step"
          maxLength={maxLength}
          initialText={editedStep.text}
          onSave={(text) => updateStep(detail.id, editedStep.id, { text })}
          onRemove={() => deleteStep(detail.id, editedStep.id)}
          onClose={() => setEditedStep(undefined)}
        />
      )}
    </>
  );
}

function getStepItemProps(step: TaskStep) {
  return {
    title: step.text,
    titleLineCount: 0,
    variant: step.done ? 'muted' : 'default',
    leading: <CheckboxIndicator checked={step.done} />,
  } as const;
}

interface EditableStepRowProps {
  step: TaskStep;
  onToggle: () => void;
  onEdit: () => void;
}

function EditableStepRow({ step, onToggle, onEdit }: EditableStepRowProps) {
  return (
    <GroupedItem
      {...getStepItemProps(step)}
      role="checkbox"
      checked={step.done}
      onPress={onToggle}
      control={
        <View style={styles.editButton}>
          <IconButton
            icon={Ellipsis}
            size={16}
            color="foregroundLow"
            accessibilityLabel={`Edit step ${step.text}`}
            onPress={onEdit}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ editButton: { marginRight: -spacing.cardPadding } });
