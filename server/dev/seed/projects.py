"""Builds the sample projects from projects.toml."""

import tomllib
from datetime import date, timedelta
from pathlib import Path
from typing import Any

from planloom.accounts.models import User
from planloom.analysis.schemas import ProjectSummary
from planloom.clock import get_today
from planloom.database import get_session
from planloom.deliverables.models import Deliverable, TaskDeliverable
from planloom.projects.models import Member, MemberRole, Project
from planloom.tasks.models import Task, TaskDependency, TaskStatus

SAMPLES = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))


def seed_projects(users: dict[str, User]) -> list[Project]:
    return [_seed_project(sample, users) for sample in SAMPLES["projects"]]


def get_working_date(offset: int) -> date:
    """Return the weekday that is offset weekdays from today, or from Monday at a weekend."""
    today = get_today("UTC")
    week_count, weekday = divmod(min(today.weekday(), 5) + offset, 5)
    return today + timedelta(weeks=week_count, days=weekday - today.weekday())


def _seed_project(sample: dict[str, Any], users: dict[str, User]) -> Project:
    owner = users[sample["members"][0]]
    owner.projects_created += 1
    summary = ProjectSummary.model_validate(sample["summary"])
    project = Project(
        owner_id=owner.id,
        name=summary.title,
        summary=summary.model_dump(mode="json"),
        start_date=get_working_date(min(task["days"][0] for task in sample["tasks"])),
        deadline=get_working_date(sample["deadline"]),
        members=[
            Member(
                user=users[login],
                role=MemberRole.OWNER if users[login] is owner else MemberRole.MEMBER,
                **SAMPLES["profiles"][login],
            )
            for login in sample["members"]
        ],
    )
    session = get_session()
    session.add(project)
    session.flush()
    deliverables = [
        Deliverable(project_id=project.id, name=item.text, position=index)
        for index, item in enumerate(summary.deliverables)
    ]
    tasks = {
        task["title"]: _build_task(task, project, users[task["assignee"]], index)
        for index, task in enumerate(sample["tasks"])
    }
    session.add_all([*deliverables, *tasks.values()])
    session.flush()
    deliverable_ids = {deliverable.name: deliverable.id for deliverable in deliverables}
    for task in sample["tasks"]:
        task_id = tasks[task["title"]].id
        session.add_all(
            TaskDependency(project_id=project.id, task_id=task_id, depends_on_id=tasks[title].id)
            for title in task.get("after", [])
        )
        session.add_all(
            TaskDeliverable(task_id=task_id, deliverable_id=deliverable_ids[name])
            for name in task.get("deliverables", [])
        )
    return project


def _build_task(sample: dict[str, Any], project: Project, assignee: User, index: int) -> Task:
    status = TaskStatus(sample.get("status", "todo"))
    steps = sample.get("steps", [])
    is_finished = status in (TaskStatus.REVIEW, TaskStatus.DONE)
    done_step_count = len(steps) if is_finished else sample.get("done_step_count", 0)
    start_offset, due_offset = sample["days"]
    return Task(
        project_id=project.id,
        creator_id=project.owner_id,
        assignee_id=assignee.id,
        title=sample["title"],
        description=sample.get("description", ""),
        phase=sample["phase"],
        tech_steps=[
            {"text": text, "done": step_index < done_step_count}
            for step_index, text in enumerate(steps)
        ],
        risks=sample.get("risks", []),
        estimate_days=due_offset - start_offset + 1,
        start_date=get_working_date(start_offset),
        due_date=get_working_date(due_offset),
        status=status,
        position=index + 1,
    )
