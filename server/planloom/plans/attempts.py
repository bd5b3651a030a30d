"""The state changes of a generation. No transaction stays open while the drafter runs."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from planloom.clock import get_now
from planloom.database import commit_transaction
from planloom.planning.drafts import DraftRequest
from planloom.planning.schemas import Plan
from planloom.plans.inputs import PlanInputs, load_draft_request, load_plan_inputs
from planloom.plans.models import PlanPreview, PlanStatus
from planloom.plans.previews import find_preview, write_tasks
from planloom.projects.access import lock_project
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectTopic


@dataclass(frozen=True)
class Attempt:
    project_id: UUID
    started_at: datetime
    inputs: PlanInputs
    request: DraftRequest


def lock_generation(project_id: UUID) -> tuple[Project, PlanPreview] | None:
    """Take the project's lock. Return None unless its generation is waiting or running."""
    project = lock_project(project_id)
    preview = find_preview(project_id)
    if project is None or preview is None or preview.status is not PlanStatus.GENERATING:
        return None
    return project, preview


def start_attempt(project_id: UUID) -> Attempt | None:
    """Claim a waiting generation. Return None if there is none, as for a duplicate message."""
    generation = lock_generation(project_id)
    if generation is None:
        return None
    project, preview = generation
    if preview.attempt_started_at is not None:
        return None
    inputs = load_plan_inputs(project, preview.start_date)
    attempt = Attempt(project_id, get_now(), inputs, load_draft_request(project, inputs))
    preview.attempt_started_at = attempt.started_at
    preview.attempt_count += 1
    commit_transaction()
    return attempt


def finish_attempt(attempt: Attempt, plan: Plan | None) -> None:
    """Save plan, or a failure for None, unless the attempt was canceled or replaced."""
    generation = lock_generation(attempt.project_id)
    if generation is None:
        return
    project, preview = generation
    if preview.attempt_started_at != attempt.started_at:
        return
    if plan is not None:
        write_tasks(preview, plan.tasks)
        preview.input_digests = attempt.inputs.compute_digests()
    end_generation(project, preview, PlanStatus.FAILED if plan is None else PlanStatus.READY)


def end_generation(project: Project, preview: PlanPreview, status: PlanStatus) -> None:
    preview.status = status
    preview.attempt_started_at = None
    publish_project_change(project, ProjectTopic.PLAN)
