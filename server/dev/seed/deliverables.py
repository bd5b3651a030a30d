"""The sample project's submitted and accepted deliverables, and a task's outputs."""

from datetime import timedelta
from io import BytesIO

from sqlalchemy import select

from planloom.accounts.models import User
from planloom.clock import get_now
from planloom.database import get_session
from planloom.deliverables.models import Deliverable, DeliverableStatus
from planloom.outputs.models import Output
from planloom.projects.models import Project
from planloom.storage import store_file
from planloom.tasks.models import Task

RESEARCH_REPORT = """Rider research

We interviewed 12 commuters. Nine would ride to the station if a dock were within 300 m of home.
The most common worry is arriving at a full dock.
"""
DOCK_SITES = "site,docks\nMill Bridge,14\nCentral Station,24\nRiverside Park,12\n"
UNLOCK_TIMINGS = "site,seconds\nMill Bridge,7.0\nCentral Station,2.1\nRiverside Park,2.8\n"


def seed_deliverables(users: dict[str, User]) -> None:
    session = get_session()
    task = session.scalars(select(Task).where(Task.title == "Build the dock API")).one()
    project = session.get_one(Project, task.project_id)
    for output in [
        Output(name="Staging API reference", url="https://staging.example.com/docs"),
        _build_file("unlock-timings.csv", UNLOCK_TIMINGS),
    ]:
        output.task_id = task.id
        _save_output(output, project, users["daniel"], age_days=1)

    report = _build_file("rider-research.txt", RESEARCH_REPORT)
    sites = _build_file("dock-sites.csv", DOCK_SITES)
    prototype = Output(name="", url="https://example.com/riverside/prototype")
    for name, status, login, age_days, output in [
        ("Rider research report", DeliverableStatus.ACCEPTED, "maya", 12, report),
        ("Dock location map", DeliverableStatus.ACCEPTED, "sofia", 9, sites),
        ("Clickable prototype", DeliverableStatus.SUBMITTED, "priya", 1, prototype),
    ]:
        deliverable = session.scalars(select(Deliverable).where(Deliverable.name == name)).one()
        output.deliverable_id = deliverable.id
        _save_output(output, project, users[login], age_days)
        deliverable.status = status
        deliverable.status_updated_at = output.created_at
        deliverable.submitter_id = output.author_id


def _build_file(name: str, text: str) -> Output:
    content = text.encode()
    return Output(name=name, storage_key=store_file(BytesIO(content)), size_bytes=len(content))


def _save_output(output: Output, project: Project, author: User, age_days: int) -> None:
    output.project_id = project.id
    output.author_id = author.id
    output.created_at = get_now() - timedelta(days=age_days)
    get_session().add(output)
