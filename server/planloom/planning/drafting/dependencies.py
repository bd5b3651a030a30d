"""Orders tasks and links each one to the work that must finish before it can start."""

from collections import defaultdict

from planloom.planning.drafting.catalog import Stage
from planloom.planning.drafting.matching import TermIndex
from planloom.planning.drafting.tasks import Origin, Task
from planloom.planning.drafts import MAX_DEPENDENCY_COUNT

MIN_RELATED_SCORE = 0.3
MIN_CONTINUATION_SCORE = 1.0


def sort_tasks(tasks: list[Task]) -> list[Task]:
    """Return tasks by phase and then by kind. A task depends only on tasks that precede it."""
    return sorted(tasks, key=lambda task: (task.phase_index, task.kind.rank))


def find_dependencies(tasks: list[Task]) -> list[list[int]]:
    """Return the indexes of the direct prerequisites of each of the sorted tasks.

    Sets of tasks are bit masks, in which bit i stands for tasks[i].
    """
    term_index = TermIndex(task.terms for task in tasks)
    masks_by_kind: dict[str, int] = defaultdict(int)
    masks_by_stage = [0] * len(Stage)
    phase_task_mask = 0
    prerequisite_masks = []
    for index, task in enumerate(tasks):
        kind = task.kind
        mask = sum(masks_by_kind[name] for name in kind.follows)
        if kind.follows_stages:
            mask |= sum(masks_by_stage[: kind.stage])
        for other_index, score in term_index.score_matches(task.terms).items():
            if other_index < index and is_related_prerequisite(task, tasks[other_index], score):
                mask |= 1 << other_index
        if task.origin is Origin.PHASE:
            mask |= masks_by_kind[kind.name] & phase_task_mask
            phase_task_mask |= 1 << index
        mask = mask or find_fallback_mask(task, masks_by_stage, masks_by_kind["plan"])
        prerequisite_masks.append(mask)
        masks_by_kind[kind.name] |= 1 << index
        masks_by_stage[kind.stage] |= 1 << index
    return remove_redundant_edges(prerequisite_masks)


def is_related_prerequisite(task: Task, other: Task, score: float) -> bool:
    """Return whether other, which precedes task and shares terms with it, must finish first."""
    if other.kind.name in task.kind.follows_related:
        return score >= MIN_RELATED_SCORE
    return other.phase_index != task.phase_index and score >= MIN_CONTINUATION_SCORE


def find_fallback_mask(task: Task, masks_by_stage: list[int], plan_mask: int) -> int:
    """Return the prerequisites of a task whose kind names none that the plan contains."""
    if task.kind.stage >= Stage.VERIFY:
        return masks_by_stage[Stage.BUILD] or plan_mask
    return plan_mask & -plan_mask


def remove_redundant_edges(prerequisite_masks: list[int]) -> list[list[int]]:
    """Return the transitive reduction of a graph whose edges all lead to lower indexes."""
    ancestor_masks: list[int] = []
    dependencies = []
    for remaining_mask in prerequisite_masks:
        direct_indexes: list[int] = []
        ancestor_mask = 0
        while remaining_mask and len(direct_indexes) < MAX_DEPENDENCY_COUNT:
            index = remaining_mask.bit_length() - 1
            direct_indexes.append(index)
            ancestor_mask |= ancestor_masks[index] | 1 << index
            remaining_mask &= ~ancestor_mask
        ancestor_masks.append(ancestor_mask)
        dependencies.append(direct_indexes[::-1])
    return dependencies
