"""Starts and cancels a generation. The caller holds the project's lock."""

from uuid import UUID

from planloom.database import get_session
from planloom.plans.jobs import run_generation
from planloom.plans.models import PlanPreview, PlanStatus
from planloom.plans.previews import find_preview
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectTopic


def start_generation(project: Project, generation_id: UUID) -> None:
    """Replace the preview, keeping its start date. A generation in progress is left as it is."""
    preview = find_preview(project.id)
    if preview is None:
        preview = PlanPreview(project_id=project.id)
    elif preview.generation_id == generation_id or preview.status is PlanStatus.GENERATING:
        return
    preview.generation_id = generation_id
    preview.status = PlanStatus.GENERATING
    preview.tasks = []
    preview.deleted_task_ids = []
    preview.is_edited = False
    preview.attempt_count = 0
    get_session().add(preview)
    run_generation.enqueue(project.id)
    publish_project_change(project, ProjectTopic.PLAN)


def discard_preview(project: Project) -> None:
    if preview := find_preview(project.id):
        get_session().delete(preview)
        publish_project_change(project, ProjectTopic.PLAN)
