"""Folds an activity into the task that already does its work, so that nothing is planned twice."""

from collections import defaultdict

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.tasks import Origin, Task, copy_deliverables


def merge_overlapping_tasks(tasks: list[Task], brief: Brief) -> list[Task]:
    """Return tasks without the activities that repeat or refine another task of their kind."""
    tasks_by_kind: dict[str, list[Task]] = defaultdict(list)
    names_by_whole: dict[Task, list[Task]] = defaultdict(list)
    merged_tasks = set()
    for task in sorted(tasks, key=lambda task: task.origin is not Origin.DELIVERABLE):
        if task.origin is Origin.DELIVERABLE:
            target = None
        elif task.whole:
            target = find_named_part(task, names_by_whole[task.whole])
        else:
            target = find_overlapping_task(task, tasks_by_kind[task.kind.name], brief)
        if target:
            merge_activity(task, target)
            merged_tasks.add(task)
            continue
        tasks_by_kind[task.kind.name].append(task)
        if task.whole and not task.phrase.verb and len(task.terms) > 1:
            names_by_whole[task.whole].append(task)
    return [task for task in tasks if task not in merged_tasks]


def find_named_part(part: Task, named_parts: list[Task]) -> Task | None:
    """Return the part, such as "camp entrance", that an instruction of its list repeats."""
    candidates = named_parts if part.phrase.verb else []
    return next((other for other in candidates if other.terms < part.terms), None)


def find_overlapping_task(task: Task, candidates: list[Task], brief: Brief) -> Task | None:
    return next((other for other in candidates if is_overlapping(task, other, brief)), None)


def merge_activity(task: Task, target: Task) -> None:
    copy_deliverables(task, target)
    own_steps = [] if task.terms == target.terms else [task]
    target.subtasks = target.subtasks + own_steps + task.subtasks
    if target.phase_index is None:
        target.phase_index = task.phase_index


def is_overlapping(task: Task, other: Task, brief: Brief) -> bool:
    is_nested = task.terms <= other.terms or other.terms <= task.terms
    if not is_nested or not task.terms or not other.terms:
        return False
    # The same work in two phases is planned twice on purpose.
    if None not in (task.phase_index, other.phase_index) and task.phase_index != other.phase_index:
        return False
    if task.terms == other.terms:
        verbs = {task.phrase.verb, other.phrase.verb}
        are_synonyms = verbs - {""} <= brief.language.grammar.making_verbs
        return len(verbs) == 1 or are_synonyms or task.kind.is_document
    has_same_head = task.phrase.noun_group.head_key == other.phrase.noun_group.head_key
    return has_same_head and task.origin is not Origin.PHASE
