"""Lists a project's deliverables with their tasks and outputs, in three queries."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from planloom.database import get_session
from planloom.deliverables.models import Deliverable, TaskDeliverable
from planloom.deliverables.schemas import DeliverableDetail
from planloom.outputs.models import Output
from planloom.outputs.schemas import OutputDetail
from planloom.projects.models import Project
from planloom.tasks.models import Task


def list_deliverable_rows(project: Project) -> Sequence[Deliverable]:
    statement = select(Deliverable).where(Deliverable.project_id == project.id)
    return get_session().scalars(statement.order_by(Deliverable.position)).all()


def list_deliverable_details(project: Project) -> list[DeliverableDetail]:
    rows = list_deliverable_rows(project)
    details = {row.id: DeliverableDetail.model_validate(row) for row in rows}
    _add_tasks(details)
    _add_outputs(details)
    return list(details.values())


def _add_tasks(details: dict[UUID, DeliverableDetail]) -> None:
    statement = (
        select(TaskDeliverable.deliverable_id, Task.id, Task.assignee_id, Task.due_date)
        .join(Task)
        .where(TaskDeliverable.deliverable_id.in_(details))
        .order_by(Task.due_date, Task.id)
    )
    task_counts: defaultdict[UUID, Counter[UUID]] = defaultdict(Counter)
    for deliverable_id, task_id, assignee_id, due_date in get_session().execute(statement):
        detail = details[deliverable_id]
        detail.task_ids.append(task_id)
        detail.due_date = due_date or detail.due_date
        if assignee_id:
            task_counts[deliverable_id][assignee_id] += 1
    for deliverable_id, counts in task_counts.items():
        details[deliverable_id].assignee_ids = [user_id for user_id, _ in counts.most_common()]


def _add_outputs(details: dict[UUID, DeliverableDetail]) -> None:
    statement = select(Deliverable.id, Output).join(Output).where(Deliverable.id.in_(details))
    for deliverable_id, output in get_session().execute(statement.order_by(Output.created_at)):
        details[deliverable_id].outputs.append(OutputDetail.model_validate(output))
