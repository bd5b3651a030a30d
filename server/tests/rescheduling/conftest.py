from uuid import uuid4

import pytest


@pytest.fixture
def get_preview(owner, project):
    path = f"/projects/{project.id}/reschedule-preview"
    return lambda **options: owner.get(path, query_string=options).json


@pytest.fixture
def apply_reschedule(owner, project, get_preview):
    """Apply the current preview, and return the path that undoes it."""

    def send_request(**options):
        path = f"/projects/{project.id}/reschedules"
        body = {"id": uuid4(), "version": get_preview(**options)["version"], **options}
        assert owner.post(path, body).status_code == 201
        return f"{path}/{body['id']}/undo"

    return send_request


@pytest.fixture
def load_cards(owner, project):
    """Return the board's cards by id."""
    path = f"/projects/{project.id}/board"
    return lambda: {card["id"]: card for card in owner.get(path).json["tasks"]}
