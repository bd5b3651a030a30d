import { z } from 'zod';

import { fieldLimits } from '../../../api/generated/fieldLimits';
import type { Schemas } from '../../../api/types';
import { findOverlappingSprint, getTaskChanges, type SprintDates } from '../sprintRules';
import { DATE_ORDER_MESSAGE, describeOverlap } from '../sprintText';

const { name } = fieldLimits.SprintCreation;

export const sprintFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(name.minLength, 'Give the sprint a name.')
    .max(name.maxLength, `Keep the name to ${name.maxLength} characters.`),
  startDate: z.string(),
  endDate: z.string(),
  taskIds: z.array(z.string()),
});

export type SprintFormValues = z.infer<typeof sprintFormSchema>;

export interface DateError {
  field: keyof SprintDates;
  message: string;
}

export function findDateError(
  dates: SprintDates,
  otherSprints: readonly Schemas['ProjectSprint'][],
): DateError | undefined {
  if (dates.endDate < dates.startDate) return { field: 'endDate', message: DATE_ORDER_MESSAGE };
  const other = findOverlappingSprint(otherSprints, dates);
  if (!other) return undefined;
  const field = other.startDate <= dates.startDate ? 'startDate' : 'endDate';
  return { field, message: describeOverlap(other) };
}

/** Returns only what the user changed, so that saving keeps a teammate's edit of another field. */
export function createSprintUpdate(
  initialValues: SprintFormValues,
  values: SprintFormValues,
): Schemas['SprintUpdate'] {
  const getChangedValue = (field: 'name' | keyof SprintDates) =>
    values[field] === initialValues[field] ? undefined : values[field];
  return {
    name: getChangedValue('name'),
    startDate: getChangedValue('startDate'),
    endDate: getChangedValue('endDate'),
    ...getTaskChanges(initialValues.taskIds, values.taskIds),
  };
}
