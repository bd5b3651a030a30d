from datetime import date

from planloom.tasks.models import TaskStatus
from tests.queries import count_queries


def list_tasks(client):
    return client.get("/my-work").json["tasks"]


def test_tasks_of_all_projects_come_by_due_date(factory, owner, member, project):
    other_project = factory.create_project(owner.user, members=[member.user], name="Library")
    mine = {"assignee_id": member.user.id}
    factory.create_task(project, "Undated", **mine)
    factory.create_task(project, "Later", due_date=date(2027, 3, 9), **mine)
    factory.create_task(other_project, "Sooner", due_date=date(2027, 3, 2), **mine)

    work = member.get("/my-work").json

    assert [task["title"] for task in work["tasks"]] == ["Sooner", "Later", "Undated"]
    assert {item["name"] for item in work["projects"]} == {project.name, "Library"}


def test_done_tasks_and_the_tasks_of_others_are_left_out(factory, owner, member, project):
    factory.create_task(project, assignee_id=member.user.id, status=TaskStatus.DONE)
    factory.create_task(project, assignee_id=owner.user.id)
    factory.create_task(project)

    assert list_tasks(member) == []


def test_an_archived_project_is_left_out(factory, owner):
    project = factory.create_project(owner.user, archived=True)
    factory.create_task(project, assignee_id=owner.user.id)

    assert owner.get("/my-work").json == {"projects": [], "tasks": []}


def test_a_non_member_sees_no_task_of_the_project(factory, outsider, project):
    factory.create_task(project, assignee_id=outsider.user.id)

    assert list_tasks(outsider) == []


def test_a_task_names_its_unfinished_dependencies(factory, owner, member, project):
    done = factory.create_task(project, status=TaskStatus.DONE)
    first = factory.create_task(project, "Map docks", due_date=date(2027, 3, 2))
    last = factory.create_task(
        project, "Launch", assignee_id=owner.user.id, due_date=date(2027, 3, 9)
    )
    factory.create_task(project, assignee_id=member.user.id, depends_on=[done, first, last])

    assignee = {"id": str(owner.user.id), "displayName": "Maya Okafor"}
    assert list_tasks(member)[0]["blockers"] == [
        {"id": str(last.id), "title": "Launch", "assignee": assignee},
        {"id": str(first.id), "title": "Map docks", "assignee": None},
    ]


def test_the_query_count_is_constant(factory, engine, owner, project):
    factory.create_task(project, assignee_id=owner.user.id)
    expected = count_queries(engine, lambda: list_tasks(owner))
    for _ in range(5):
        other_project = factory.create_project(owner.user)
        blocker = factory.create_task(other_project)
        factory.create_task(other_project, assignee_id=owner.user.id, depends_on=[blocker])

    assert count_queries(engine, lambda: list_tasks(owner)) == expected
