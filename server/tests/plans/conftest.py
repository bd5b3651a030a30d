from dataclasses import replace
from datetime import date
from types import SimpleNamespace

import pytest
from sqlalchemy import select

from planloom.deliverables.models import Deliverable
from planloom.planning.drafts import TaskDraft, TechStep
from planloom.projects.models import Member

# A Monday, in the future so that no date depends on the day of the test run.
START_DATE = date(2090, 1, 2)

DRAFTS = [
    TaskDraft(id="a", title="Design the screens", estimate_days=2, skill_hints=["design"]),
    TaskDraft(
        id="b",
        title="Build the API",
        estimate_days=3,
        skill_hints=["backend"],
        depends_on=["a"],
        deliverables=["Dock API"],
        tech_steps=[TechStep(text="Define the endpoints")],
        risks=["The docks are late"],
        source_page=4,
    ),
    TaskDraft(id="c", title="Run the pilot", estimate_days=1, depends_on=["b"]),
]


@pytest.fixture
def project(factory, session, owner, member):
    project = factory.create_project(owner.user, members=[member.user], start_date=START_DATE)
    session.get(Member, (project.id, owner.user.id)).skills = "Figma"
    session.get(Member, (project.id, member.user.id)).skills = "backend"
    factory.save(Deliverable(project_id=project.id, name="Dock API", position=0))
    return project


@pytest.fixture
def deliverable(session, project):
    return session.scalars(select(Deliverable)).one()


@pytest.fixture
def plan_path(project):
    return f"/projects/{project.id}/plan"


@pytest.fixture
def replace_drafter(app, replace_services):
    def set_function(draft_tasks):
        engines = app.extensions["planloom.services"].engines
        replace_services(engines=replace(engines, drafter=SimpleNamespace(draft_tasks=draft_tasks)))

    return set_function


@pytest.fixture
def start_generation(owner, project):
    return lambda **body: owner.post(f"/projects/{project.id}/generate-tasks", body)


@pytest.fixture
def generate_plan(owner, plan_path, start_generation, run_jobs):
    def run_generation(**body):
        start_generation(**body)
        run_jobs()
        return owner.get(plan_path).json["plan"]

    return run_generation


@pytest.fixture
def plan(replace_drafter, generate_plan):
    """A preview of the chain in DRAFTS."""
    replace_drafter(lambda request: DRAFTS)
    return generate_plan()


@pytest.fixture
def task_paths(plan, plan_path):
    return [f"{plan_path}/tasks/{task['id']}" for task in plan["tasks"]]


@pytest.fixture
def list_cards(owner, project):
    return lambda: owner.get(f"/projects/{project.id}/board").json["tasks"]
