"""Finds the tasks that a phase's name describes, and the phases that need a task of their own."""

from collections import defaultdict

from planloom.planning.drafting.catalog import Stage
from planloom.planning.drafting.matching import measure_containment, measure_similarity
from planloom.planning.drafting.phases import StatedPhase
from planloom.planning.drafting.tasks import Task

MIN_NAME_SCORE = 0.5
MIN_COVERING_SCORE = 0.6
SAME_KIND_BONUS = 0.3
OTHER_STAGE_PENALTY = 0.2
LATER_WORK_PENALTY = 0.6
MIN_LISTED_TERM_RATIO = 0.5
MIN_COVERED_TERM_RATIO = 0.6


def match_named_phases(tasks: list[Task], phases: list[StatedPhase]) -> list[Task]:
    """Put tasks in the phases that name them. Return a task for each specific phase left over."""
    indexes_by_name = {phase.task.source_text: phase.task.phase_index for phase in phases}
    specific_phases = [phase for phase in phases if not phase.is_general]
    listed_indexes = {task.phase_index for task in tasks}
    for task in tasks:
        task.phase_index = indexes_by_name.get(task.source_text, task.phase_index)
    named_tasks = assign_named_phases(tasks, specific_phases)
    phase_tasks: list[Task] = []
    for phase in specific_phases:
        task = phase.task
        if covering_tasks := list_covering_tasks(phase, named_tasks[task.phase_index]):
            covering_tasks[0].subtasks = covering_tasks[0].subtasks or task.subtasks
        elif task.phase_index in listed_indexes and not task.phrase.verb and not task.subtasks:
            continue  # The name is the heading of the deliverables that the document lists.
        elif single_task := find_single_task(task, tasks, specific_phases):
            single_task.phase_index = task.phase_index
            single_task.subtasks = single_task.subtasks + task.subtasks
        elif not is_repeated_document(task, tasks + phase_tasks):
            phase_tasks.append(task)
    return phase_tasks


def assign_named_phases(
    tasks: list[Task], phases: list[StatedPhase]
) -> dict[int | None, list[Task]]:
    """Give each task the phase that names it best. Return the named tasks by phase index."""
    indexes_by_term = defaultdict(list)
    for index, phase in enumerate(phases):
        for term in phase.task.terms:
            indexes_by_term[term].append(index)
    indexes_by_text = {phase.task.source_text: index for index, phase in enumerate(phases)}
    named_tasks = defaultdict(list)
    for task in tasks:
        candidates = sorted({index for term in task.terms for index in indexes_by_term[term]})
        scores = {index: score_phase(task, phases[index]) for index in candidates}
        if task.source_text in indexes_by_text:
            scores = {indexes_by_text[task.source_text]: MIN_NAME_SCORE}
        best_index = max(scores, key=scores.__getitem__, default=None)
        if best_index is not None and scores[best_index] >= MIN_NAME_SCORE:
            phase_index = phases[best_index].task.phase_index
            if task.phase_index in (None, phase_index):
                task.phase_index = phase_index
                named_tasks[phase_index].append(task)
    return named_tasks


def list_covering_tasks(phase: StatedPhase, named_tasks: list[Task]) -> list[Task]:
    """Return those of named_tasks that do the work of phase, each alone or else all together."""
    covering_tasks = [
        task
        for task in named_tasks
        if task.source_text == phase.task.source_text
        or score_phase(task, phase) >= MIN_COVERING_SCORE
        or (task.kind is phase.task.kind and task.phrase.keys == phase.task.phrase.noun_group.keys)
    ]
    terms = frozenset().union(*(task.terms for task in named_tasks))
    term_ratio = measure_containment(phase.task.terms, terms)
    is_covered = len(named_tasks) > 1 or term_ratio >= MIN_COVERED_TERM_RATIO
    return covering_tasks or (named_tasks if is_covered else [])


def find_single_task(phase_task: Task, tasks: list[Task], phases: list[StatedPhase]) -> Task | None:
    """Return the task that does the work of the only phase of a kind such as migration or pilot."""
    kind = phase_task.kind
    if kind.stage <= Stage.BUILD or kind.is_document:
        return None
    namesakes = [task for task in tasks if task.kind is kind]
    is_only_phase = sum(phase.task.kind is kind for phase in phases) == 1
    is_free = len(namesakes) == 1 and namesakes[0].phase_index in (None, phase_task.phase_index)
    return namesakes[0] if is_only_phase and is_free else None


def is_repeated_document(phase_task: Task, tasks: list[Task]) -> bool:
    """Return whether another task writes what a milestone such as "Report complete" names."""
    keys = set(phase_task.phrase.keys)
    return phase_task.kind.is_document and any(
        task.kind is phase_task.kind and keys.issubset(task.phrase.keys) for task in tasks
    )


def score_phase(task: Task, phase: StatedPhase) -> float:
    score = measure_similarity(task.terms, phase.task.terms)
    is_same_kind = task.kind is phase.task.kind and task.is_classified
    is_same_verb = bool(task.phrase.verb) and task.phrase.verb == phase.task.phrase.verb
    # "Hardware procurement" names "The specified hardware is procured", however long that is.
    if (is_same_kind or is_same_verb) and phase.task.terms <= task.terms:
        return max(score + SAME_KIND_BONUS, MIN_COVERING_SCORE)
    if is_same_kind:
        score += SAME_KIND_BONUS
    elif task.kind.stage is not phase.stage:
        # Fixing or deploying the code does not belong to the phase that writes it.
        is_later_work = (
            task.kind.stage > phase.stage and phase.task.is_classified and bool(task.phrase.verb)
        )
        return score - (LATER_WORK_PENALTY if is_later_work else OTHER_STAGE_PENALTY)
    # A phase that lists several items names a task that is only one of them.
    is_listed = measure_containment(task.terms, phase.task.terms) >= MIN_LISTED_TERM_RATIO
    return max(score, MIN_NAME_SCORE) if is_listed else score
