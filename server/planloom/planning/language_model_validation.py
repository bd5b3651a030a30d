"""The rules that a model's proposed tasks must satisfy, beyond the reply's schema."""

from collections import Counter
from collections.abc import Iterable
from graphlib import CycleError, TopologicalSorter

from planloom.language_model.errors import InvalidReplyError
from planloom.planning.drafts import DraftRequest
from planloom.planning.language_model_prompt import PlanReply, ProposedTask, Target


def normalize_text(text: str) -> str:
    """Return text in the form in which titles and deliverables are compared."""
    return " ".join(text.casefold().split()).rstrip(".")


def validate_plan_reply(
    reply: PlanReply, request: DraftRequest, targets: list[Target], planned: list[ProposedTask]
) -> None:
    """Raise InvalidReplyError unless reply extends planned with valid tasks for all of targets."""
    all_tasks = planned + reply.tasks
    id_counts = Counter(task.id for task in all_tasks)
    title_counts = Counter(normalize_text(task.title) for task in all_tasks)
    target_ids = {target.id for target in targets}
    used_target_ids = {target_id for task in reply.tasks for target_id in task.target_ids}
    # An existing task does not name the goal that it serves, so the model may find one covered.
    required_target_ids = {
        target.id for target in targets if target.is_deliverable or not request.existing_tasks
    }

    _reject_ids("Task ids are repeated", (key for key, count in id_counts.items() if count > 1))
    _reject_ids(
        "These tasks repeat the title of another task",
        (task.id for task in reply.tasks if title_counts[normalize_text(task.title)] > 1),
    )
    _reject_ids("target_ids has unknown ids", used_target_ids - target_ids)
    _reject_ids("These targets have no task", required_target_ids - used_target_ids)
    risk_ids = range(1, len(request.summary.risks) + 1)
    phase_ids = range(len(request.summary.phases) + 1)
    for task in reply.tasks:
        _reject_ids("risk_ids has unknown ids", set(task.risk_ids).difference(risk_ids))
        _reject_ids("phase_id is unknown", {task.phase_id}.difference(phase_ids))
        _reject_ids("depends_on has unknown ids", set(task.depends_on).difference(id_counts))
    try:
        TopologicalSorter({task.id: task.depends_on for task in reply.tasks}).prepare()
    except CycleError as error:
        _reject_ids("depends_on forms a cycle among these tasks", error.args[1])


def remove_existing_tasks(tasks: list[ProposedTask], request: DraftRequest) -> list[ProposedTask]:
    """Remove the tasks that the project already has. Dependents inherit their dependencies."""
    existing_titles = {normalize_text(task.title) for task in request.existing_tasks}
    tasks_by_id = {task.id: task for task in tasks}
    replacement_ids: dict[int, set[int]] = {}
    remaining_tasks = []
    for task_id in TopologicalSorter({task.id: task.depends_on for task in tasks}).static_order():
        task = tasks_by_id[task_id]
        dependency_ids = {key for old_id in task.depends_on for key in replacement_ids[old_id]}
        if normalize_text(task.title) in existing_titles:
            replacement_ids[task_id] = dependency_ids
        else:
            replacement_ids[task_id] = {task_id}
            remaining_tasks.append(task.model_copy(update={"depends_on": sorted(dependency_ids)}))
    return sorted(remaining_tasks, key=lambda task: task.id)


def _reject_ids(problem: str, ids: Iterable[int]) -> None:
    if sorted_ids := sorted(set(ids)):
        raise InvalidReplyError(f"{problem}: {sorted_ids}.")
