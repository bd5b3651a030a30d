import pytest
from sqlalchemy import select

from planloom.activity.models import ActivityEvent
from planloom.planning.drafts import TaskDraft
from tests.api_client import get_error
from tests.concurrency import run_concurrently
from tests.notifications.inbox import list_titles
from tests.queries import count_queries


@pytest.fixture
def accept_plan(owner, plan_path):
    return lambda plan: owner.post(f"{plan_path}/accept", {"version": plan["version"]})


def test_accepted_task_has_the_values_of_the_preview(owner, plan, accept_plan, list_cards):
    accept_plan(plan)

    first_card, card, _ = list_cards()
    task = owner.get(f"/tasks/{card['id']}").json
    expected = plan["tasks"][1]
    for name in expected.keys() - {"id", "dependsOn", "steps", "isCritical"}:
        assert task[name] == expected[name]
    assert task["dependsOn"] == [first_card["id"]]
    assert [step["text"] for step in task["techSteps"]] == expected["steps"]


def test_concurrent_requests_create_the_tasks_once(plan, accept_plan, list_cards):
    responses = run_concurrently([lambda: accept_plan(plan)] * 5)

    assert [response.status_code for response in responses] == [200] * 5
    assert len(list_cards()) == 3


def test_one_event_counts_the_tasks_of_each_assignee(session, plan, accept_plan):
    accept_plan(plan)
    accept_plan(plan)

    event = session.scalars(select(ActivityEvent)).one()
    assert event.type == "project_plan_accepted"
    assert event.payload["taskCountsByAssigneeId"] == {
        item["memberId"]: item["taskCount"] for item in plan["workload"]
    }


def test_outdated_version_is_refused(owner, plan, task_paths, accept_plan, list_cards):
    owner.delete(task_paths[0])

    assert get_error(accept_plan(plan)) == (409, "plan_changed")
    assert list_cards() == []


def test_member_cannot_accept(member, plan, plan_path):
    response = member.post(f"{plan_path}/accept", {"version": plan["version"]})

    assert get_error(response) == (403, "forbidden")


def test_plan_over_the_task_limit_is_kept(monkeypatch, owner, plan, plan_path, accept_plan):
    monkeypatch.setattr("planloom.tasks.service.MAX_TASK_COUNT", 2)

    assert get_error(accept_plan(plan)) == (409, "task_limit_exceeded")
    assert owner.get(plan_path).json["plan"] == plan


def test_failure_after_the_inserts_creates_nothing(monkeypatch, plan, accept_plan, list_cards):
    def raise_error(*arguments):
        raise RuntimeError

    monkeypatch.setattr("planloom.plans.acceptance.record_activity", raise_error)

    with pytest.raises(RuntimeError):
        accept_plan(plan)
    assert list_cards() == []


def test_first_plan_sets_the_start_of_the_project(owner, project, plan, plan_path, accept_plan):
    accept_plan(owner.patch(plan_path, {"startDate": "2090-02-06"}).json["plan"])

    assert owner.get(f"/projects/{project.id}").json["startDate"] == "2090-02-06"


def test_members_do_not_read_chosen_by_you(owner, task_paths, accept_plan, list_cards):
    accept_plan(owner.patch(task_paths[1], {"assigneeId": owner.user.id}).json["plan"])

    assert owner.get(f"/tasks/{list_cards()[1]['id']}").json["assignmentReason"] == ""


def test_query_count_does_not_grow_with_the_plan(
    engine, replace_drafter, generate_plan, accept_plan
):
    def count_accept_queries(task_count):
        drafts = [
            TaskDraft(
                id=str(index),
                title="Build",
                estimate_days=1,
                depends_on=["0"] if index else [],
                deliverables=["Dock API"],
                source_page=index % 2 or None,
            )
            for index in range(task_count)
        ]
        replace_drafter(lambda request: drafts)
        plan = generate_plan()
        return count_queries(engine, lambda: accept_plan(plan))

    assert count_accept_queries(4) == count_accept_queries(60)


def test_each_other_assignee_gets_one_notification(owner, member, plan, accept_plan):
    task_count = sum(task["assigneeId"] == str(member.user.id) for task in plan["tasks"])

    accept_plan(plan)
    accept_plan(plan)

    tasks = "a task" if task_count == 1 else f"{task_count} tasks"
    assert list_titles(member) == [f"Maya assigned you {tasks}"]
    assert list_titles(owner) == []
