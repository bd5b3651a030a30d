"""Replaces the work that the brief reports as done with one short check of it."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import DELIVERED_WORK_KIND_NAME
from planloom.planning.drafting.phases import StatedPhase
from planloom.planning.drafting.supporting import convert_to_result
from planloom.planning.drafting.tasks import Origin, Task, create_titled_task


def mark_delivered_tasks(tasks: list[Task], phases: list[StatedPhase]) -> None:
    """Mark the tasks of a delivered phase, and the parts of a delivered task."""
    phase_indexes = {phase.task.phase_index for phase in phases if phase.task.is_delivered}
    for task in tasks:
        if task.phase_index in phase_indexes or (task.whole and task.whole.is_delivered):
            task.is_delivered = True


def replace_delivered_tasks(tasks: list[Task], brief: Brief) -> list[Task]:
    """The check is linked to the delivered deliverables, so that none appears to be forgotten."""
    open_tasks = [task for task in tasks if not task.is_delivered]
    delivered_tasks = [task for task in tasks if task.is_delivered and task.deliverables]
    if not delivered_tasks:
        return open_tasks
    title = brief.language.wording.delivered_title
    check = create_titled_task(title, Origin.DELIVERED_WORK, DELIVERED_WORK_KIND_NAME)
    texts = (text for task in delivered_tasks for text in task.deliverables)
    check.deliverables = list(dict.fromkeys(texts))
    check.subtasks = [convert_to_result(task, brief) for task in delivered_tasks]
    check.page, check.phase_index = delivered_tasks[0].page, delivered_tasks[0].phase_index
    return [check, *open_tasks]
