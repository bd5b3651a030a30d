import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Schemas } from '../../../api/types';
import { updateStep } from './stepRequests';

type TaskStep = Schemas['TaskStep'];
type Tick = Pick<TaskStep, 'id' | 'done'>;

/** Returns the steps with the unsaved ticks laid over them. A failed tick simply disappears. */
export function useStepTicks(detail: Schemas['TaskDetail']) {
  const [pendingTicks, setPendingTicks] = useState<readonly Tick[]>([]);
  const { mutate } = useMutation({
    mutationFn: ({ id, done }: Tick) => updateStep(detail.id, id, { done }),
    // One request at a time, so that a tick and its undoing arrive in order.
    scope: { id: `steps/${detail.id}` },
    onSettled: (_data, _error, tick) =>
      setPendingTicks((ticks) => ticks.filter((other) => other !== tick)),
  });

  function toggleStep(step: TaskStep) {
    const tick = { id: step.id, done: !step.done };
    setPendingTicks((ticks) => [...ticks, tick]);
    mutate(tick);
  }

  const doneById = new Map(pendingTicks.map(({ id, done }) => [id, done]));
  const steps = detail.techSteps.map((step) => ({
    ...step,
    done: doneById.get(step.id) ?? step.done,
  }));
  return { steps, toggleStep };
}
