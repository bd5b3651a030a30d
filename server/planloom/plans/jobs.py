"""Runs generations, and recovers those that a worker or Redis lost."""

import logging
from collections.abc import Sequence
from uuid import UUID, uuid4

from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import select

from planloom.database import commit_transaction, get_session
from planloom.documents.jobs import get_time_limit_seconds
from planloom.job_recovery import (
    RECOVERY_INTERVAL,
    RecoveryAction,
    choose_recovery,
    hold_worker_lock,
)
from planloom.jobs import QueueName, define_job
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
    with hold_worker_lock(project_id):
        if attempt := attempts.start_attempt(project_id):
            _run_attempt(attempt)


def _run_attempt(attempt: attempts.Attempt) -> None:
    plan = None
    try:
        drafts = get_services().engines.drafter.draft_tasks(attempt.request)
        drafts = replace_keys(drafts, attempt.inputs.deliverable_names)
        plan = build_plan(drafts, attempt.inputs.context)
    except (DraftingError, PlanningError, SoftTimeLimitExceeded) as error:
        logger.info("The generation for project %s failed: %r", attempt.project_id, error)
    except Exception:
        logger.exception("The drafter raised an error on project %s", attempt.project_id)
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
    match choose_recovery(project.id, preview, get_time_limit_seconds()):
        case RecoveryAction.ENQUEUE | RecoveryAction.REPEAT_ATTEMPT:
            preview.attempt_started_at = None
            run_generation.enqueue(project.id)
        case RecoveryAction.FAIL_UNSTARTED | RecoveryAction.FAIL_EXHAUSTED:
            attempts.end_generation(project, preview, PlanStatus.FAILED)
