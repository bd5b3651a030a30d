"""Reads a preview. Each read schedules its tasks against the project as it is now."""

from collections.abc import Sequence
from uuid import UUID

from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode
from planloom.planning.errors import PlanningError
from planloom.planning.plans import revise_plan
from planloom.planning.schemas import EditedTask, Plan, PlannedTask
from planloom.plans.digests import compute_digest
from planloom.plans.inputs import PlanInputs, load_plan_inputs
from planloom.plans.models import PlanPreview, PlanStatus
from planloom.plans.schemas import (
    PlanDeliverable,
    PlanDetail,
    PlanInput,
    PlanState,
    PlanTask,
    PlanWorkload,
)
from planloom.projects.models import Project


def find_preview(project_id: UUID) -> PlanPreview | None:
    return get_session().get(PlanPreview, project_id, populate_existing=True)


def load_ready_preview(project: Project) -> PlanPreview:
    preview = find_preview(project.id)
    if preview is None or preview.status is not PlanStatus.READY:
        raise ApiError(ErrorCode.PLAN_CHANGED, f"Project {project.id} has no ready preview")
    return preview


def load_plan_state(project: Project) -> PlanState:
    preview = find_preview(project.id)
    if preview is None or preview.status is not PlanStatus.READY:
        return PlanState(status=preview.status if preview else None)
    try:
        return build_ready_state(preview, load_plan_inputs(project, preview.start_date))
    except PlanningError:
        # Fewer working weekdays or new bookings can push a stored preview past the last date.
        return PlanState(status=PlanStatus.FAILED)


def read_tasks(preview: PlanPreview, inputs: PlanInputs) -> list[EditedTask]:
    """Return the stored tasks, without the members and deliverables that no longer exist."""
    member_ids = {member.id for member in inputs.context.team}
    tasks = [EditedTask.model_validate(task) for task in preview.tasks]
    for task in tasks:
        task.deliverables = [key for key in task.deliverables if key in inputs.deliverable_names]
        if task.assignee_id not in member_ids:
            task.assignee_id = None
    return tasks


def write_tasks(preview: PlanPreview, tasks: Sequence[EditedTask | PlannedTask]) -> None:
    field_names = set(EditedTask.model_fields)
    preview.tasks = [task.model_dump(mode="json", include=field_names) for task in tasks]


def schedule_preview(preview: PlanPreview, inputs: PlanInputs) -> Plan:
    return revise_plan(read_tasks(preview, inputs), inputs.context, preview.deleted_task_ids)


def compute_version(plan: Plan) -> str:
    return compute_digest(plan.tasks)


def build_ready_state(preview: PlanPreview, inputs: PlanInputs) -> PlanState:
    plan = schedule_preview(preview, inputs)
    digests = inputs.compute_digests()
    uncovered_ids = set(plan.uncovered_deliverables)
    detail = PlanDetail(
        version=compute_version(plan),
        tasks=[_describe_task(task) for task in plan.tasks],
        deliverables=[
            PlanDeliverable(id=UUID(key), name=name, is_covered=key not in uncovered_ids)
            for key, name in inputs.deliverable_names.items()
        ],
        workload=[PlanWorkload.model_validate(item) for item in plan.workload],
        start_date=plan.start_date,
        finish_date=plan.finish_date,
        days_to_spare=plan.days_to_spare,
        working_day_count=plan.working_day_count,
        existing_task_count=len(inputs.existing_task_ids),
        is_edited=preview.is_edited,
        changed_inputs=[name for name in PlanInput if digests[name] != preview.input_digests[name]],
    )
    return PlanState(status=PlanStatus.READY, plan=detail)


def _describe_task(task: PlannedTask) -> PlanTask:
    steps = [step.text for step in task.tech_steps]
    return PlanTask.model_validate(
        dict(task) | {"steps": steps, "deliverable_ids": task.deliverables}
    )
