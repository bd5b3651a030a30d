import { z } from 'zod';

import { fieldLimits } from '../../../api/generated/fieldLimits';
import type { Schemas } from '../../../api/types';
import { taskFormSchema } from '../../tasks/form/taskFormSchema';

const limits = fieldLimits.PlanTaskCreation;
const MAX_STEP_LENGTH = fieldLimits.StepCreation.text.maxLength;
const LIST_MARKER = /^(?:[-*•]|\d{1,3}[.)])\s+/;

/** One step for each line that has text, without the bullet or number of a pasted list. */
function splitSteps(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim().replace(LIST_MARKER, ''))
    .filter(Boolean);
}

export const planTaskSchema = z.object({
  title: taskFormSchema.shape.title,
  description: taskFormSchema.shape.description,
  steps: z
    .string()
    .refine(
      (text) => splitSteps(text).length <= limits.steps.maxItems,
      `A task can have up to ${limits.steps.maxItems} steps.`,
    )
    .refine(
      (text) => splitSteps(text).every((step) => step.length <= MAX_STEP_LENGTH),
      `Keep each step to ${MAX_STEP_LENGTH} characters.`,
    )
    .transform(splitSteps),
  assigneeId: z.string().nullable(),
  estimateDays: z.number(),
  phase: z.string(),
  dependsOn: z.array(z.string()),
  deliverableIds: z.array(z.string()),
});

export type PlanTaskFields = z.input<typeof planTaskSchema>;
export type PlanTaskValues = z.output<typeof planTaskSchema>;

export function getFields(source: Partial<PlanTaskValues> = {}): PlanTaskFields {
  return {
    title: source.title ?? '',
    description: source.description ?? '',
    steps: source.steps?.join('\n') ?? '',
    assigneeId: source.assigneeId ?? null,
    estimateDays: source.estimateDays ?? limits.estimateDays.minimum,
    phase: source.phase ?? '',
    dependsOn: source.dependsOn ?? [],
    deliverableIds: source.deliverableIds ?? [],
  };
}

/** Prefills a task that covers `deliverable`. */
export function getDeliverableValues({
  id,
  name,
}: Schemas['PlanDeliverable']): Partial<PlanTaskValues> {
  return { title: name.length <= limits.title.maxLength ? name : '', deliverableIds: [id] };
}
