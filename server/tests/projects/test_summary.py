from datetime import date
from uuid import uuid4

import pytest
from sqlalchemy import select

from planloom.deliverables.models import Deliverable, DeliverableStatus
from planloom.outputs.models import Output
from planloom.tasks.models import Task
from tests.api_client import get_error, receive_events


@pytest.fixture
def path(project):
    return f"/projects/{project.id}/summary"


@pytest.fixture
def add_deliverable(factory, project):
    def add_row(name, **fields):
        defaults = {"project_id": project.id, "position": next(factory.positions)}
        return factory.save(Deliverable(name=name, **(defaults | fields)))

    return add_row


def create_body(names_by_id=None, removed_ids=(), **summary_fields):
    names_by_id = names_by_id or {}
    deliverables = [{"text": name} for name in names_by_id.values()]
    return {
        "summary": {"title": "Bike Share", "deliverables": deliverables, **summary_fields},
        "deliverableIds": list(names_by_id),
        "removedDeliverableIds": removed_ids,
    }


def list_rows(session):
    statement = select(Deliverable.name, Deliverable.status).order_by(Deliverable.position)
    return session.execute(statement).all()


def test_saving_updates_the_name_and_deadline_of_the_project(owner, project, path):
    owner.put(path, create_body(title="Harbor Bikes", deadline="2027-09-01"))

    saved = owner.get(f"/projects/{project.id}").json
    assert (saved["name"], saved["deadline"]) == ("Harbor Bikes", "2027-09-01")


def test_member_reads_but_cannot_save(member, path):
    assert member.get(path).status_code == 200
    assert get_error(member.put(path, create_body())) == (403, "forbidden")


def test_outsider_cannot_read(outsider, path):
    assert outsider.get(path).status_code == 404


def test_members_are_told_of_the_change(owner, member, path):
    socket = member.connect_socket()

    owner.put(path, create_body())

    [change] = receive_events(socket, "project.changed")
    assert {"project", "deliverables"} <= set(change["staleTopics"])


def test_renamed_and_reordered_deliverables_keep_their_status(
    owner, path, add_deliverable, session
):
    api = add_deliverable("API", status=DeliverableStatus.ACCEPTED)
    guide = add_deliverable("Guide")

    owner.put(path, create_body({guide.id: "API", uuid4(): "Map", api.id: "Dock API"}))

    assert list_rows(session) == [("API", "pending"), ("Map", "pending"), ("Dock API", "accepted")]


def test_repeated_save_adds_a_deliverable_once(owner, path, session):
    body = create_body({uuid4(): "Map"})

    owner.put(path, body)
    owner.put(path, body)

    assert list_rows(session) == [("Map", "pending")]


def test_removed_deliverable_is_deleted(owner, path, add_deliverable, session):
    owner.put(path, create_body(removed_ids=[add_deliverable("API").id]))

    assert list_rows(session) == []


def test_submitted_deliverable_cannot_be_removed(owner, path, add_deliverable):
    api = add_deliverable("API", status=DeliverableStatus.SUBMITTED)

    response = owner.put(path, create_body(removed_ids=[api.id]))

    assert get_error(response) == (409, "deliverable_in_use")
    assert owner.get(path).json["protectedDeliverableIds"] == [str(api.id)]


@pytest.fixture
def output(factory, project, add_deliverable):
    """A link on a pending deliverable."""
    parents = {"project_id": project.id, "deliverable_id": add_deliverable("API").id}
    return factory.save(Output(name="Draft", url="https://example.com/draft", **parents))


def test_renamed_deliverable_keeps_its_outputs(owner, path, output, session):
    owner.put(path, create_body({output.deliverable_id: "Dock API"}))

    assert session.scalars(select(Deliverable.name).join(Output)).all() == ["Dock API"]


def test_deliverable_with_an_output_cannot_be_removed(owner, path, output):
    response = owner.put(path, create_body(removed_ids=[output.deliverable_id]))

    assert get_error(response) == (409, "deliverable_in_use")


def test_deliverable_that_the_editor_never_saw_is_kept(owner, path, add_deliverable):
    add_deliverable("Added on another device")

    saved = owner.put(path, create_body({uuid4(): "Map"})).json

    texts = [item["text"] for item in saved["summary"]["deliverables"]]
    assert texts == ["Map", "Added on another device"]


def test_project_lists_a_deliverable_that_the_editor_never_saw(
    owner, project, path, add_deliverable
):
    add_deliverable("Added on another device")

    owner.put(path, create_body({}))

    [item] = owner.get(f"/projects/{project.id}").json["summary"]["deliverables"]
    assert item["text"] == "Added on another device"


def test_deliverable_of_another_project_is_untouched(
    factory, owner, outsider, path, add_deliverable, session
):
    other = add_deliverable("Theirs", project_id=factory.create_project(outsider.user).id)

    assert get_error(owner.put(path, create_body({other.id: "Mine"}))) == (409, "id_conflict")
    owner.put(path, create_body(removed_ids=[other.id]))
    assert list_rows(session) == [("Theirs", "pending")]


def test_deliverable_ids_must_match_the_items(owner, path):
    body = create_body({uuid4(): "Map"}) | {"deliverableIds": []}

    assert get_error(owner.put(path, body)) == (422, "invalid_request")


def test_citations_survive_a_save(owner, path):
    body = create_body({uuid4(): "Map"}, deliverables=[{"text": "Map", "page": 4, "quote": "map"}])

    [item] = owner.put(path, body).json["summary"]["deliverables"]

    assert (item["page"], item["quote"]) == (4, "map")


def test_summary_shows_a_name_and_deadline_changed_elsewhere(factory, owner, project, path):
    project.name = "Renamed"
    project.deadline = date(2027, 5, 1)
    factory.save(project)

    summary = owner.get(path).json["summary"]

    assert (summary["title"], summary["deadline"]) == ("Renamed", "2027-05-01")


def test_tasks_follow_their_renamed_phase(factory, owner, outsider, project, path, session):
    for phase in ["Build", "Design", "Pilot"]:
        factory.create_task(project, phase=phase)
    factory.create_task(factory.create_project(outsider.user), phase="Build")
    renames = [{"oldName": "Build", "newName": "Design"}, {"oldName": "Design", "newName": "Plan"}]

    owner.put(path, create_body() | {"renamedPhases": renames})

    phases = session.scalars(select(Task.phase).order_by(Task.position)).all()
    assert phases == ["Design", "Plan", "Pilot", "Build"]


def test_saving_cannot_exceed_the_deliverable_limit(owner, path, add_deliverable):
    add_deliverable("Added on another device")

    response = owner.put(path, create_body({uuid4(): f"Item {index}" for index in range(100)}))

    assert get_error(response) == (409, "deliverable_limit_exceeded")
