from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from planloom.clock import get_now
from planloom.deliverables.models import Deliverable
from planloom.projects.models import Project
from tests.api_client import get_error
from tests.concurrency import run_concurrently


def create_body(**summary_fields):
    return {"id": uuid4(), "summary": {"title": "Harbor Library", **summary_fields}}


def count_projects(session):
    return session.scalar(select(func.count(Project.id)))


def test_creator_becomes_the_owner_and_only_member(owner):
    response = owner.post("/projects", create_body())

    assert response.status_code == 201
    assert [(row["userId"], row["role"]) for row in response.json["members"]] == [
        (str(owner.user.id), "owner")
    ]


def test_project_takes_its_name_and_deadline_from_the_summary(owner):
    project = owner.post("/projects", create_body(title=" Harbor ", deadline="2027-06-30")).json

    assert (project["name"], project["deadline"]) == ("Harbor", "2027-06-30")


def test_each_deliverable_gets_a_row_in_order(owner, session):
    owner.post("/projects", create_body(deliverables=[{"text": "API"}, {"text": "Guide"}]))

    names = session.scalars(select(Deliverable.name).order_by(Deliverable.position)).all()
    assert names == ["API", "Guide"]


def test_start_date_is_today_in_the_time_zone_of_the_owner(factory, monkeypatch):
    client = factory.create_client(time_zone="Pacific/Auckland")
    monkeypatch.setattr("planloom.clock.get_now", lambda: datetime(2027, 3, 11, 20, tzinfo=UTC))

    assert client.post("/projects", create_body()).json["startDate"] == "2027-03-12"


@pytest.mark.parametrize("title", ["", "   ", "x" * 81])
def test_invalid_title_is_refused(owner, title):
    response = owner.post("/projects", create_body(title=title))

    assert list(response.json["details"]["fields"]) == ["summary.title"]


def test_repeated_requests_create_and_count_one_project(factory, session):
    client = factory.create_client(projects_created=4)

    responses = run_concurrently([partial(client.post, "/projects", create_body())] * 4)

    assert {response.status_code for response in responses} == {201}
    assert count_projects(session) == 1
    assert client.get("/account").json["projectsCreated"] == 5


def test_id_of_another_users_project_is_a_conflict(outsider, project):
    response = outsider.post("/projects", create_body() | {"id": project.id})

    assert get_error(response) == (409, "id_conflict")


def test_ten_parallel_requests_at_four_of_five_create_one_project(factory, session):
    client = factory.create_client(projects_created=4)

    responses = run_concurrently(
        [partial(client.post, "/projects", create_body()) for _ in range(10)]
    )

    assert sorted(map(get_error, responses)) == [
        (201, None),
        *[(403, "project_quota_exceeded")] * 9,
    ]
    assert count_projects(session) == 1


def test_premium_user_creates_a_sixth_project(factory):
    client = factory.create_client(projects_created=5, premium_until=get_now() + timedelta(days=1))

    assert client.post("/projects", create_body()).status_code == 201


def test_blank_project_needs_no_summary_quota(factory):
    client = factory.create_client(summaries_used=5)

    assert client.post("/projects", create_body()).status_code == 201


def test_retried_creation_saves_the_edited_summary(owner, session):
    first_body = create_body(deliverables=[{"text": "API"}, {"text": "Guide"}])
    owner.post("/projects", first_body)
    edited_body = create_body(title="Harbor", deliverables=[{"text": "Map"}, {"text": "API"}])

    project = owner.post("/projects", edited_body | {"id": first_body["id"]}).json

    names = session.scalars(select(Deliverable.name).order_by(Deliverable.position)).all()
    assert (project["name"], names) == ("Harbor", ["Map", "API"])


def test_second_edited_retry_is_saved_too(owner):
    first_body = create_body()
    for body in (first_body, create_body(title="Harbor"), create_body(title="Pier")):
        response = owner.post("/projects", body | {"id": first_body["id"]})

    assert response.json["name"] == "Pier"


def test_stale_draft_does_not_replace_a_summary_that_was_edited_since(owner):
    body = create_body()
    summary_path = f"/projects/{body['id']}/summary"
    owner.post("/projects", body)
    owner.put(summary_path, {"summary": {"title": "Pier"}, "deliverableIds": []})

    response = owner.post("/projects", body)

    assert get_error(response) == (409, "project_already_created")
    assert owner.get(summary_path).json["summary"]["title"] == "Pier"
