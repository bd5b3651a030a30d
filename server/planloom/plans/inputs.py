"""Loads what a plan depends on: the summary, the team and the project's existing tasks."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import Text, cast, exists, func, select

from planloom.accounts.models import User
from planloom.analysis.schemas import ProjectSummary, WorkItem
from planloom.database import get_session
from planloom.deliverables.listing import list_deliverable_rows
from planloom.deliverables.models import Deliverable, TaskDeliverable
from planloom.documents.models import SourceDocument
from planloom.forecast.state import load_project_state
from planloom.planning.bookings import list_bookings
from planloom.planning.drafts import DraftRequest, ExistingTask
from planloom.planning.schemas import PlanContext, TeamMember
from planloom.plans.digests import compute_digest
from planloom.plans.schemas import PlanInput
from planloom.projects.models import Project
from planloom.projects.summary import build_current_summary
from planloom.tasks.models import Task


@dataclass(frozen=True)
class PlanInputs:
    summary: ProjectSummary
    deliverable_names: dict[str, str]
    """By Deliverable id, in the project's order."""
    existing_task_ids: list[str]
    context: PlanContext
    """Its deliverables are ids, so that a renamed deliverable keeps its tasks."""

    def compute_digests(self) -> dict[str, str]:
        # A new title changes no task, and a preview is always compared with the current deadline.
        ignored_fields = {"title", "title_citation", "deadline", "deadline_citation"}
        return {
            PlanInput.SUMMARY: compute_digest(self.summary.model_dump(exclude=ignored_fields)),
            PlanInput.TEAM: compute_digest(
                [(member.id, member.job_title, member.skills) for member in self.context.team]
            ),
            PlanInput.TASKS: compute_digest(self.existing_task_ids),
        }


def load_plan_inputs(project: Project, chosen_start_date: date | None) -> PlanInputs:
    """The plan starts on chosen_start_date or the project's start, and never before today."""
    session = get_session()
    state = load_project_state(project, session.get_one(User, project.owner_id).time_zone)
    names = {str(row.id): row.name for row in list_deliverable_rows(project)}
    covered_ids = select(cast(Deliverable.id, Text)).where(
        Deliverable.project_id == project.id,
        exists().where(TaskDeliverable.deliverable_id == Deliverable.id),
    )
    context = PlanContext(
        team=list_team_members(project),
        start_date=max(state.today, chosen_start_date or project.start_date),
        deadline=project.deadline,
        working_weekdays=project.working_weekdays,
        deliverables=list(names),
        covered_deliverables=list(session.scalars(covered_ids)),
        bookings=list_bookings(state),
    )
    summary = build_current_summary(project, list(names.values()))
    return PlanInputs(summary, names, sorted(task.id for task in state.tasks), context)


def load_draft_request(project: Project, inputs: PlanInputs) -> DraftRequest:
    document_summary = get_session().scalar(
        select(SourceDocument.summary).where(SourceDocument.project_id == project.id)
    )
    analyzed_items = document_summary["deliverables"] if document_summary else []
    return DraftRequest(
        summary=inputs.summary,
        work_items=[WorkItem.model_validate(item) for item in project.work_items],
        analyzed_deliverables=[item["text"] for item in analyzed_items],
        existing_tasks=_load_existing_tasks(project),
    )


def list_team_members(project: Project) -> list[TeamMember]:
    return [
        TeamMember(
            id=str(member.user_id),
            display_name=member.display_name,
            skills=member.skills,
            job_title=member.job_title,
            is_owner=member.user_id == project.owner_id,
        )
        for member in project.members
    ]


def _load_existing_tasks(project: Project) -> list[ExistingTask]:
    names = select(Deliverable.name).join(TaskDeliverable).where(TaskDeliverable.task_id == Task.id)
    rows = get_session().execute(
        select(Task.id, Task.title, func.array(names.scalar_subquery()).label("deliverables"))
        .where(Task.project_id == project.id)
        .order_by(Task.id)
    )
    return [
        ExistingTask(id=str(row.id), title=row.title, deliverables=row.deliverables) for row in rows
    ]
