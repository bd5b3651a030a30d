"""The sample project's two-week sprints, each with the tasks that are due in it."""

from sqlalchemy import select

from dev.seed.projects import get_working_date
from planloom.database import get_session
from planloom.projects.models import Project
from planloom.sprints.models import Sprint, SprintState
from planloom.sprints.service import assign_tasks
from planloom.tasks.models import Task

FIRST_OFFSET = -12
WORKING_DAY_COUNT = 10
STATES = [SprintState.CLOSED, SprintState.ACTIVE, SprintState.PLANNED, SprintState.PLANNED]


def seed_sprints() -> None:
    project = get_session().scalars(select(Project).filter_by(name="Riverside Bike Share")).one()
    for index, state in enumerate(STATES):
        start_offset = FIRST_OFFSET + index * WORKING_DAY_COUNT
        sprint = Sprint(
            name=f"Sprint {index + 1}",
            start_date=get_working_date(start_offset),
            end_date=get_working_date(start_offset + WORKING_DAY_COUNT - 1),
            state=state,
        )
        project.sprints.append(sprint)
        get_session().flush()
        assign_tasks(project, sprint, Task.due_date.between(sprint.start_date, sprint.end_date))
