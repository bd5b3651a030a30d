import { useMemo, useState } from 'react';

import type { Schemas } from '../../api/types';
import { FilterToggle, OptionsSheet } from '../../ui';
import { listSprintOptions } from './sprintOptions';

const ALL_SPRINTS = { value: 'all', label: 'All sprints' };

interface SprintFilterProps {
  sprints: readonly Schemas['ProjectSprint'][];
  /** Undefined selects every task, and null those without a sprint. */
  value: string | null | undefined;
  onChange: (sprintId: string | null | undefined) => void;
}

export function SprintFilter({ sprints, value, onChange }: SprintFilterProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = useMemo(() => [ALL_SPRINTS, ...listSprintOptions(sprints)], [sprints]);
  const selectedOption = options.find((option) => option.value === value) ?? ALL_SPRINTS;
  return (
    <>
      <FilterToggle
        hasMenu
        label={selectedOption.label}
        accessibilityLabel={`Filter by sprint: ${selectedOption.label}`}
        selected={value !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionsSheet<string | null>
        visible={isSheetOpen}
        title="Sprint"
        options={options}
        value={selectedOption.value}
        onChange={(newValue) => onChange(newValue === ALL_SPRINTS.value ? undefined : newValue)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
