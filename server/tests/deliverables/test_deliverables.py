from datetime import date
from uuid import uuid4

import pytest
from sqlalchemy import select

from planloom.activity.models import ActivityEvent
from planloom.analysis.schemas import MAX_ITEM_COUNT
from planloom.deliverables.models import Deliverable, TaskDeliverable
from tests.api_client import get_error, receive_events
from tests.queries import count_queries


def get_summary_items(client, project):
    return client.get(f"/projects/{project.id}").json["summary"]["deliverables"]


def list_activity(session):
    return session.scalars(select(ActivityEvent).order_by(ActivityEvent.id)).all()


def test_assignees_and_due_date_come_from_the_linked_tasks(
    factory, project, owner, member, deliverable, list_deliverables
):
    for assignee, due_date in [
        (owner, date(2027, 3, 9)),
        (member, date(2027, 3, 30)),
        (member, None),
    ]:
        task = factory.create_task(project, assignee_id=assignee.user.id, due_date=due_date)
        factory.save(TaskDeliverable(task_id=task.id, deliverable_id=deliverable.id))

    [listed] = list_deliverables()

    assert listed["assigneeIds"] == [str(member.user.id), str(owner.user.id)]
    assert listed["dueDate"] == "2027-03-30"


def test_the_list_has_a_constant_query_count(
    engine, factory, project, owner, deliverable, list_deliverables
):
    initial_count = count_queries(engine, list_deliverables)
    for position in range(1, 6):
        row = factory.save(Deliverable(project_id=project.id, name="Map", position=position))
        factory.save(
            TaskDeliverable(task_id=factory.create_task(project).id, deliverable_id=row.id)
        )
        owner.post(f"/deliverables/{row.id}/link", {"id": uuid4(), "url": "example.com"})

    assert count_queries(engine, list_deliverables) == initial_count


def test_an_outsider_cannot_list_or_submit(outsider, project, path):
    assert outsider.get(f"/projects/{project.id}/deliverables").status_code == 404
    assert outsider.post(f"{path}/submit").status_code == 404


def test_a_repeated_creation_adds_one_item_to_the_summary(owner, project, deliverable):
    body = {"id": uuid4(), "name": " Dock map "}

    for _ in range(2):
        assert owner.post(f"/projects/{project.id}/deliverables", body).status_code == 201

    assert [item["text"] for item in get_summary_items(owner, project)] == [
        "Pilot report",
        "Dock map",
    ]


def test_creation_is_refused_at_the_limit(session, owner, project):
    session.add_all(
        Deliverable(project_id=project.id, name="Map", position=index)
        for index in range(MAX_ITEM_COUNT)
    )
    session.commit()

    response = owner.post(f"/projects/{project.id}/deliverables", {"id": uuid4(), "name": "Map"})

    assert get_error(response) == (409, "deliverable_limit_exceeded")


def test_a_renamed_deliverable_keeps_its_citation(session, owner, project, path):
    project.summary = project.summary | {"deliverables": [{"text": "Pilot report", "page": 4}]}
    session.commit()

    owner.patch(path, {"name": "Final report"})

    [item] = get_summary_items(owner, project)
    assert (item["text"], item["page"]) == ("Final report", 4)


def test_a_deleted_deliverable_leaves_the_summary(session, owner, project, path):
    project.summary = project.summary | {"deliverables": [{"text": "Pilot report"}]}
    session.commit()

    owner.delete(path)

    assert get_summary_items(owner, project) == []


def test_only_the_owner_edits_and_reviews(member, project, path):
    responses = [
        member.post(f"/projects/{project.id}/deliverables", {"id": uuid4(), "name": "Map"}),
        member.patch(path, {"name": "Map"}),
        member.delete(path),
        member.post(f"{path}/accept"),
        member.post(f"{path}/send-back", {}),
    ]

    assert {get_error(response) for response in responses} == {(403, "forbidden")}


def test_an_archived_project_refuses_a_submission(member, session, project, path):
    project.archived = True
    session.commit()

    assert get_error(member.post(f"{path}/submit")) == (409, "project_archived")


def test_a_note_shows_until_the_next_submission(owner, member, path, list_deliverables):
    member.post(f"{path}/submit")
    owner.post(f"{path}/send-back", {"note": "Add the costs."})
    [sent_back] = list_deliverables()
    member.post(f"{path}/submit")
    [submitted] = list_deliverables()

    assert (sent_back["status"], sent_back["sendBackNote"]) == ("pending", "Add the costs.")
    assert (submitted["status"], submitted["sendBackNote"]) == ("submitted", None)


def test_each_status_change_is_recorded_once(session, owner, member, path):
    for client, action in [(member, "submit"), (owner, "accept"), (owner, "send-back")]:
        for _ in range(2):
            client.post(f"{path}/{action}", {})

    events = list_activity(session)
    assert [event.type for event in events] == [
        "deliverable_submitted",
        "deliverable_accepted",
        "deliverable_sent_back",
    ]
    assert {event.payload["submitterId"] for event in events} == {str(member.user.id)}


@pytest.mark.parametrize("action", ["submit", "link"])
def test_an_accepted_deliverable_cannot_change(owner, member, path, action):
    owner.post(f"{path}/accept")

    response = member.post(f"{path}/{action}", {"id": uuid4(), "url": "example.com"})

    assert get_error(response) == (409, "deliverable_accepted")


def test_a_submission_reaches_the_open_sockets(owner, member, path):
    socket = owner.connect_socket()

    member.post(f"{path}/submit")

    [change] = receive_events(socket, "project.changed")
    assert "deliverables" in change["staleTopics"]


def test_a_retry_with_an_edited_name_keeps_the_edit(owner, project):
    deliverable_id = uuid4()

    for name in ("Dock mpa", "Dock map"):
        owner.post(f"/projects/{project.id}/deliverables", {"id": deliverable_id, "name": name})

    assert [item["text"] for item in get_summary_items(owner, project)] == ["Dock map"]
