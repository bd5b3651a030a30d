from datetime import date, timedelta

import pytest

from planloom.sprints.models import Sprint


@pytest.fixture
def add_sprint(factory, project):
    """Save the project's two-week sprint with a number. Sprint 1 starts on 1 March 2027."""

    def save_sprint(number, **fields):
        start_date = date(2027, 3, 1) + timedelta(weeks=2 * (number - 1))
        defaults = {
            "project_id": project.id,
            "name": f"Sprint {number}",
            "start_date": start_date,
            "end_date": start_date + timedelta(days=11),
        }
        return factory.save(Sprint(**(defaults | fields)))

    return save_sprint


@pytest.fixture
def list_sprints(project, owner):
    return lambda: owner.get(f"/projects/{project.id}").json["sprints"]


@pytest.fixture
def get_sprint_names(project, owner, list_sprints):
    """Return the name of each task's sprint, by the task's title."""

    def load_names():
        names = {sprint["id"]: sprint["name"] for sprint in list_sprints()}
        cards = owner.get(f"/projects/{project.id}/board").json["tasks"]
        return {card["title"]: card["sprintId"] and names[card["sprintId"]] for card in cards}

    return load_names
