import pytest
from sqlalchemy import select

from planloom.activity.models import ActivityEvent


@pytest.fixture
def task(factory, project, member):
    """A task that the owner created and assigned to the member."""
    return factory.create_task(project, assignee_id=member.user.id)


@pytest.fixture
def list_activity(session):
    """Return the type and payload of every activity event, oldest first."""
    statement = select(ActivityEvent.type, ActivityEvent.payload).order_by(ActivityEvent.id)
    return lambda: [tuple(row) for row in session.execute(statement)]


@pytest.fixture
def list_column(project, owner):
    """Return the titles of the cards that have a status, in the board's order."""

    def list_titles(status):
        cards = owner.get(f"/projects/{project.id}/board").json["tasks"]
        return [card["title"] for card in cards if card["status"] == status]

    return list_titles
