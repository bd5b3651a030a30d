from functools import partial
from uuid import uuid4

from tests.api_client import get_error
from tests.concurrency import run_concurrently


def set_dependencies(client, task, *dependencies):
    return client.patch(f"/tasks/{task.id}", {"dependsOn": [other.id for other in dependencies]})


def test_dependencies_are_replaced(factory, project, owner):
    removed, kept, added = (factory.create_task(project) for _ in range(3))
    task = factory.create_task(project, depends_on=[removed, kept])

    card = set_dependencies(owner, task, kept, added, added).json["tasks"][0]

    assert sorted(card["dependsOn"]) == sorted([str(kept.id), str(added.id)])


def test_task_cannot_wait_on_itself(task, owner):
    assert get_error(set_dependencies(owner, task, task)) == (409, "dependency_cycle")


def test_new_task_cannot_wait_on_itself(project, owner):
    task_id = uuid4()
    body = {"id": task_id, "title": "Loop", "dependsOn": [task_id]}

    assert get_error(owner.post(f"/projects/{project.id}/tasks", body)) == (409, "dependency_cycle")


def test_indirect_cycle_names_the_offending_dependency(factory, project, owner):
    first = factory.create_task(project, "A")
    second = factory.create_task(project, "B", depends_on=[first])
    third = factory.create_task(project, "C", depends_on=[second])
    unrelated = factory.create_task(project, "D")

    response = set_dependencies(owner, first, unrelated, third)

    assert get_error(response) == (409, "dependency_cycle")
    assert response.json["details"] == {"taskId": str(third.id), "title": "C"}
    assert owner.get(f"/tasks/{first.id}").json["dependsOn"] == []


def test_diamond_is_not_a_cycle(factory, project, owner):
    root = factory.create_task(project)
    branches = [factory.create_task(project, depends_on=[root]) for _ in range(2)]

    response = set_dependencies(owner, factory.create_task(project), root, *branches)

    assert response.status_code == 200


def test_one_of_two_concurrent_opposite_dependencies_succeeds(factory, project, owner):
    for _ in range(5):
        first, second = factory.create_task(project), factory.create_task(project)

        responses = run_concurrently(
            [
                partial(set_dependencies, owner, first, second),
                partial(set_dependencies, owner, second, first),
            ]
        )

        assert {get_error(response) for response in responses} == {
            (200, None),
            (409, "dependency_cycle"),
        }


def test_dependency_in_another_project_is_refused(factory, task, owner):
    foreign_task = factory.create_task(factory.create_project(owner.user))

    assert get_error(set_dependencies(owner, task, foreign_task)) == (409, "dependency_not_found")


def test_more_than_100_dependencies_are_refused(task, owner):
    response = owner.patch(f"/tasks/{task.id}", {"dependsOn": [uuid4() for _ in range(101)]})

    assert get_error(response) == (409, "dependency_limit_exceeded")
    assert response.json["details"] == {"maxCount": 100}


def test_deleting_a_dependency_publishes_the_unlocked_card(factory, project, owner):
    blocker = factory.create_task(project)
    task = factory.create_task(project, depends_on=[blocker])

    change = owner.delete(f"/tasks/{blocker.id}").json

    assert change["deletedTaskIds"] == [str(blocker.id)]
    assert [(card["id"], card["dependsOn"]) for card in change["tasks"]] == [(str(task.id), [])]
    assert owner.patch(f"/tasks/{task.id}", {"status": "done"}).status_code == 200
