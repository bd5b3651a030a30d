"""Gives a phase to each task that no phase names, and outline tasks to empty phases."""

import math
from collections import defaultdict
from itertools import takewhile

from planloom.planning.drafting.brief import GENERAL_TYPE_NAME, Brief
from planloom.planning.drafting.catalog import Stage
from planloom.planning.drafting.matching import TermIndex
from planloom.planning.drafting.phases import StatedPhase, list_phase_names
from planloom.planning.drafting.phrases import NOUN_FORMS
from planloom.planning.drafting.supporting import create_type_tasks
from planloom.planning.drafting.tasks import Origin, Task

MIN_SHARED_TERM_SCORE = 0.6
MIN_ROADMAP_LENGTH = 3


def assign_phases(tasks: list[Task], phases: list[StatedPhase], brief: Brief) -> list[str]:
    """Give every task a phase, and add tasks for empty phases. Return the names of the phases."""
    if is_roadmap(tasks, phases, brief):
        return assign_around_roadmap(tasks, brief)
    open_phases = [phase for phase in phases if not phase.task.is_delivered]
    assign_remaining_phases(tasks, open_phases or phases, brief)
    tasks += fill_empty_phases(tasks, open_phases, brief)
    return list_phase_names(brief)


def assign_remaining_phases(tasks: list[Task], phases: list[StatedPhase], brief: Brief) -> None:
    """Put each task in the phase of its stage that fits best. Only general phases share tasks."""
    unassigned_tasks = sorted(
        (task for task in tasks if task.phase_index is None), key=lambda task: task.kind.rank
    )
    if not phases:
        for task in unassigned_tasks:
            task.phase_index = task.kind.stage.value
        return
    indexes_by_stage = {stage: find_stage_phases(stage, phases) for stage in Stage}
    term_index = TermIndex(phase.task.terms - brief.language.general_terms for phase in phases)
    tasks_by_indexes = defaultdict(list)
    for task in unassigned_tasks:
        indexes = select_phases(task, indexes_by_stage[task.kind.stage], phases, term_index)
        tasks_by_indexes[indexes].append(task)
    for indexes, group in tasks_by_indexes.items():
        for position, task in enumerate(group):
            task.phase_index = phases[
                indexes[position * len(indexes) // len(group)]
            ].task.phase_index
    restore_stage_order(unassigned_tasks, tasks)


def find_stage_phases(stage: Stage, phases: list[StatedPhase]) -> list[int]:
    """Return the indexes of the phases in which work of stage can take place."""
    if stage is Stage.DEFINE:
        return [0]
    if stage is Stage.CLOSE:
        return [len(phases) - 1]
    if stage is Stage.PREPARE:
        # A phase after the start of the build is too late for preparations that it does not name.
        phases = list(takewhile(lambda phase: phase.stage is not Stage.BUILD, phases))
    if indexes := [index for index, phase in enumerate(phases) if phase.stage is stage]:
        return [index for index in indexes if phases[index].is_general] or indexes
    earlier_indexes = [index for index, phase in enumerate(phases) if phase.stage < stage]
    return earlier_indexes[-1:] if earlier_indexes and stage is not Stage.PREPARE else [0]


def select_phases(
    task: Task, indexes: list[int], phases: list[StatedPhase], term_index: TermIndex
) -> tuple[int, ...]:
    """Return the phase that shares distinctive terms with task, or else the best of indexes."""
    scores = term_index.score_matches(task.terms)
    named_indexes = [
        index
        for index in sorted(scores)
        if phases[index].stage is task.kind.stage and scores[index] >= MIN_SHARED_TERM_SCORE
    ]
    if named_indexes:
        return (max(named_indexes, key=scores.__getitem__),)
    if phases[indexes[0]].is_general:
        return tuple(indexes)
    return (min(indexes, key=lambda index: abs(phases[index].task.kind.rank - task.kind.rank)),)


def restore_stage_order(movable_tasks: list[Task], tasks: list[Task]) -> None:
    """Move checks and launches after what they follow, and outline tasks before what needs them."""
    indexes_by_kind = defaultdict(list)
    first_follower_indexes: dict[str, int] = {}
    movable_task_set = set(movable_tasks)
    for task in tasks:
        index = task.phase_index or 0
        indexes_by_kind[task.kind.name].append(index)
        is_moved_later = task in movable_task_set and task.kind.stage > Stage.BUILD
        for name in () if is_moved_later else task.kind.follows:
            first_follower_indexes[name] = min(first_follower_indexes.get(name, index), index)
    for task in movable_tasks:
        index = task.phase_index or 0
        if task.kind.stage > Stage.BUILD:
            followed = (max(indexes_by_kind[name], default=0) for name in task.kind.follows)
            index = max(index, *followed, 0)
        if task.origin is Origin.PROJECT_TYPE and task.kind.stage is not Stage.BUILD:
            index = min(index, first_follower_indexes.get(task.kind.name, index))
        task.phase_index = index
        indexes_by_kind[task.kind.name].append(index)


def fill_empty_phases(tasks: list[Task], phases: list[StatedPhase], brief: Brief) -> list[Task]:
    """Return a task from the type's outline for each empty general phase that one fits."""
    used_indexes = {task.phase_index for task in tasks}
    present_names = {task.kind.name for task in tasks}
    general_tasks = create_type_tasks(GENERAL_TYPE_NAME, brief)
    closing_tasks = [task for task in general_tasks if task.kind.stage > Stage.BUILD]
    own_tasks = create_type_tasks(brief.project_type.name, brief)
    outline = {task.kind.name: task for task in closing_tasks + own_tasks}
    spare_tasks = [task for name, task in reversed(outline.items()) if name not in present_names]
    build_indexes = (task.phase_index or 0 for task in tasks if task.kind.stage is Stage.BUILD)
    first_build_index = min(build_indexes, default=math.inf)
    new_tasks = []
    for phase in phases:
        index = phase.task.phase_index or 0
        is_too_late = phase.stage < Stage.BUILD and index > first_build_index
        if index in used_indexes or not phase.is_general or is_too_late:
            continue
        spare_task = next((task for task in spare_tasks if task.kind.stage is phase.stage), None)
        if spare_task and phase.stage is not Stage.BUILD:
            spare_tasks.remove(spare_task)
            spare_task.phase_index = index
            new_tasks.append(spare_task)
    return new_tasks


def is_roadmap(tasks: list[Task], phases: list[StatedPhase], brief: Brief) -> bool:
    """Return whether the phases name features of a product that are none of its deliverables."""
    deliverable_tasks = [task for task in tasks if task.deliverables]
    phase_terms = frozenset().union(*(phase.task.terms for phase in phases))
    return (
        brief.is_software_product
        and min(len(phases), len(deliverable_tasks)) >= MIN_ROADMAP_LENGTH
        and all(
            phase.stage is Stage.BUILD
            and not phase.is_general
            and phase.task.phrase.form in NOUN_FORMS
            for phase in phases
        )
        and all(
            task.phase_index is None and task.terms.isdisjoint(phase_terms)
            for task in deliverable_tasks
        )
    )


def assign_around_roadmap(tasks: list[Task], brief: Brief) -> list[str]:
    """Put the other tasks in the type's phases, with the summary's after its build phase.

    Return the names of all phases.
    """
    stated_names = [phase.name for phase in brief.summary.phases]
    type_names = brief.language.wording.types[brief.project_type.name].phases
    offset = Stage.BUILD + 1
    for task in tasks:
        if task.phase_index is not None:
            task.phase_index += offset
        else:
            stage = task.kind.stage
            task.phase_index = stage + (len(stated_names) if stage > Stage.BUILD else 0)
    return type_names[:offset] + stated_names + type_names[offset:]
