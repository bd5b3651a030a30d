"""Runs generations, and recovers those that a worker or Redis lost."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import select

from planloom.clock import get_now
from planloom.database import commit_transaction, get_session
from planloom.documents.jobs import (
    MAX_ATTEMPT_COUNT,
    QUEUE_TIMEOUT,
    RECOVERY_INTERVAL,
    get_time_limit_seconds,
)
from planloom.jobs import TERMINATION_DELAY_SECONDS, QueueName, define_job
from planloom.planning.drafts import DraftingError, TaskDraft
from planloom.planning.errors import PlanningError
from planloom.planning.plans import build_plan
from planloom.plans import attempts
from planloom.plans.models import PlanPreview, PlanStatus
from planloom.projects.models import Project
from planloom.services import get_services

logger = logging.getLogger(__name__)


@define_job(QueueName.LONG, get_time_limit_seconds=get_time_limit_seconds)
def run_generation(project_id: UUID) -> None:
    attempt = attempts.start_attempt(project_id)
    if attempt is None:
        return
    plan = None
    try:
        drafts = get_services().engines.drafter.draft_tasks(attempt.request)
        drafts = replace_keys(drafts, attempt.inputs.deliverable_names)
        plan = build_plan(drafts, attempt.inputs.context)
    except (DraftingError, PlanningError, SoftTimeLimitExceeded) as error:
        logger.info("The generation for project %s failed: %r", project_id, error)
    except Exception:
        logger.exception("The drafter raised an error on project %s", project_id)
    attempts.finish_attempt(attempt, plan)


def replace_keys(drafts: Sequence[TaskDraft], deliverable_names: dict[str, str]) -> list[TaskDraft]:
    """Give the drafts ids that no other generation has, and refer to deliverables by id."""
    ids = {draft.id: str(uuid4()) for draft in drafts}
    return [
        draft.model_copy(
            update={
                "id": ids[draft.id],
                "depends_on": [ids[other_id] for other_id in dict.fromkeys(draft.depends_on)],
                "deliverables": [
                    key for key, name in deliverable_names.items() if name in draft.deliverables
                ],
            }
        )
        for draft in drafts
    ]


@define_job(interval=RECOVERY_INTERVAL)
def recover_generations() -> None:
    statement = select(PlanPreview.project_id).where(PlanPreview.status == PlanStatus.GENERATING)
    for project_id in get_session().scalars(statement).all():
        if generation := attempts.lock_generation(project_id):
            _recover_generation(*generation)
        commit_transaction()


def _recover_generation(project: Project, preview: PlanPreview) -> None:
    now = get_now()
    if preview.attempt_started_at is None:
        if now - preview.updated_at > QUEUE_TIMEOUT:
            attempts.end_generation(project, preview, PlanStatus.FAILED)
        elif now - preview.updated_at > RECOVERY_INTERVAL:
            run_generation.enqueue(project.id)
        return

    hard_time_limit = timedelta(seconds=get_time_limit_seconds() + TERMINATION_DELAY_SECONDS)
    if now - preview.attempt_started_at <= hard_time_limit:
        return
    if preview.attempt_count >= MAX_ATTEMPT_COUNT:
        attempts.end_generation(project, preview, PlanStatus.FAILED)
    else:
        preview.attempt_started_at = None
        run_generation.enqueue(project.id)
