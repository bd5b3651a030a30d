import IterationCw from 'lucide-react-native/icons/iteration-cw';

import type { Schemas } from '../../api/types';
import { OptionsSheet } from '../../ui';
import { PropertyRow } from '../tasks/properties/PropertyRow';
import { listSprintOptions } from './sprintOptions';
import { findSprint } from './sprintRules';

interface SprintRowProps {
  sprints: readonly Schemas['ProjectSprint'][];
  value: string | null;
  onChange?: (sprintId: string | null) => void;
}

/** A task's sprint, in the task form or on the task's screen. */
export function SprintRow({ sprints, value, onChange }: SprintRowProps) {
  const choices = sprints.filter(({ id, state }) => state !== 'closed' || id === value);
  return (
    <PropertyRow
      icon={IterationCw}
      title="Sprint"
      value={findSprint(sprints, value)?.name ?? null}
      renderSheet={
        onChange &&
        ((sheetProps) => (
          <OptionsSheet
            {...sheetProps}
            title="Sprint"
            options={listSprintOptions(choices)}
            value={value}
            onChange={onChange}
          />
        ))
      }
    />
  );
}
