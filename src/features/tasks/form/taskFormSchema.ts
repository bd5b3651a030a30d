import { z } from 'zod';

import { fieldLimits } from '../../../api/generated/fieldLimits';
import { formatNumber } from '../../../lib/format';
import { getChangedValues } from '../../forms/changedValues';

const { title, description } = fieldLimits.TaskCreation;

export const DATE_ORDER_MESSAGE = 'The due date can’t be before the start date.';

export const taskFormSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(title.minLength, 'Give the task a title.')
      .max(title.maxLength, `Keep the title to ${title.maxLength} characters.`),
    description: z
      .string()
      .trim()
      .max(
        description.maxLength,
        `Keep the description to ${formatNumber(description.maxLength)} characters.`,
      ),
    assigneeId: z.string().nullable(),
    sprintId: z.string().nullable(),
    startDate: z.string().nullable(),
    dueDate: z.string().nullable(),
    estimateDays: z.number().nullable(),
    phase: z.string(),
    dependsOn: z.array(z.string()),
  })
  .refine(({ startDate, dueDate }) => !startDate || !dueDate || startDate <= dueDate, {
    path: ['dueDate'],
    message: DATE_ORDER_MESSAGE,
  });

export type TaskFormValues = z.infer<typeof taskFormSchema>;

/** Takes the form's fields from `source`, which may be a whole task. */
export function getFormValues(source: Partial<TaskFormValues> = {}): TaskFormValues {
  return {
    title: source.title ?? '',
    description: source.description ?? '',
    assigneeId: source.assigneeId ?? null,
    sprintId: source.sprintId ?? null,
    startDate: source.startDate ?? null,
    dueDate: source.dueDate ?? null,
    estimateDays: source.estimateDays ?? null,
    phase: source.phase ?? '',
    dependsOn: source.dependsOn ?? [],
  };
}

/** Returns the fields that differ from any earlier request, since any may have created the task. */
export function listEditedFields(
  sentValues: readonly TaskFormValues[],
  values: TaskFormValues,
): string[] {
  return [...new Set(sentValues.flatMap((sent) => Object.keys(getChangedValues(sent, values))))];
}
