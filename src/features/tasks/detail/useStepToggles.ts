import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Schemas } from '../../../api/types';
import { updateStep } from './stepRequests';

type TaskStep = Schemas['TaskStep'];
type StepToggle = Pick<TaskStep, 'id' | 'done'>;

/** Returns the steps with the unsaved toggles applied. A failed toggle is dropped. */
export function useStepToggles(detail: Schemas['TaskDetail']) {
  const [pendingToggles, setPendingToggles] = useState<readonly StepToggle[]>([]);
  const { mutate } = useMutation({
    mutationFn: ({ id, done }: StepToggle) => updateStep(detail.id, id, { done }),
    // One request at a time, so that a toggle and its reversal arrive in order.
    scope: { id: `steps/${detail.id}` },
    onSettled: (_data, _error, toggle) =>
      setPendingToggles((toggles) => toggles.filter((other) => other !== toggle)),
  });

  function toggleStep(step: TaskStep) {
    const toggle = { id: step.id, done: !step.done };
    setPendingToggles((toggles) => [...toggles, toggle]);
    mutate(toggle);
  }

  const doneById = new Map(pendingToggles.map(({ id, done }) => [id, done]));
  const steps = detail.techSteps.map((step) => ({
    ...step,
    done: doneById.get(step.id) ?? step.done,
  }));
  return { steps, toggleStep };
}
