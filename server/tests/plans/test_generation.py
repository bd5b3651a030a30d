from datetime import date, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from planloom.clock import get_now, get_today
from planloom.deliverables.models import Deliverable
from planloom.job_recovery import MAX_ATTEMPT_COUNT
from planloom.planning.drafts import DraftingError, TaskDraft
from planloom.plans.jobs import recover_generations
from planloom.plans.models import PlanPreview
from tests.api_client import get_error


@pytest.fixture
def job_messages(app):
    return app.extensions["planloom.services"].job_queue.messages


def test_generation_stores_a_preview_and_creates_no_task(generate_plan, list_cards):
    plan = generate_plan()

    assert [item["isCovered"] for item in plan["deliverables"]] == [True]
    assert list_cards() == []


def test_status_is_generating_until_the_job_has_run(owner, plan_path, start_generation):
    assert owner.get(plan_path).json == {"status": None, "plan": None}
    assert start_generation().json == {"status": "generating", "plan": None}


def test_only_the_owner_generates_or_reads_a_plan(member, outsider, project, plan_path):
    path = f"/projects/{project.id}/generate-tasks"

    assert get_error(member.post(path, {})) == (403, "forbidden")
    assert get_error(member.get(plan_path)) == (403, "forbidden")
    assert get_error(outsider.post(path, {})) == (404, "not_found")


def test_generation_is_rate_limited(start_generation):
    statuses = [start_generation().status_code for _ in range(31)]

    assert statuses == [202] * 30 + [429]


def test_repeating_a_request_keeps_its_preview(generate_plan):
    generation_id = uuid4()

    assert generate_plan(id=generation_id) == generate_plan(id=generation_id)


def test_regenerating_discards_edits_and_keeps_the_start(
    owner, plan_path, task_paths, generate_plan
):
    owner.patch(plan_path, {"startDate": "2090-02-06"})
    owner.delete(task_paths[0])

    plan = generate_plan()

    assert (len(plan["tasks"]), plan["isEdited"], plan["startDate"]) == (3, False, "2090-02-06")


@pytest.mark.parametrize("error", [DraftingError("malformed reply"), RuntimeError("fault")])
def test_failed_engine_saves_no_task(owner, plan_path, replace_drafter, generate_plan, error):
    def raise_error(request):
        raise error

    replace_drafter(raise_error)
    generate_plan()

    assert owner.get(plan_path).json == {"status": "failed", "plan": None}


def test_canceled_generation_saves_nothing(owner, plan_path, replace_drafter, generate_plan):
    def cancel_generation(request):
        owner.delete(plan_path)
        return []

    replace_drafter(cancel_generation)
    generate_plan()

    assert owner.get(plan_path).json["status"] is None


def test_replaced_attempt_yields_to_the_new_one(
    owner, plan_path, replace_drafter, start_generation, generate_plan
):
    def restart_generation(request):
        owner.delete(plan_path)
        replace_drafter(lambda request: [TaskDraft(id="a", title="New", estimate_days=1)])
        start_generation()
        return [TaskDraft(id="a", title="Old", estimate_days=1)]

    replace_drafter(restart_generation)

    assert [task["title"] for task in generate_plan()["tasks"]] == ["New"]


@pytest.mark.parametrize(
    ("age_minutes", "attempt_count", "expected_status"),
    [
        (1, 0, "ready"),
        (60, 0, "failed"),
        (1, 1, "ready"),
        (1, MAX_ATTEMPT_COUNT, "failed"),
    ],
    ids=["lost message", "no worker", "lost attempt", "last attempt lost"],
)
def test_recovery(
    app,
    session,
    owner,
    plan_path,
    start_generation,
    job_messages,
    run_jobs,
    age_minutes,
    attempt_count,
    expected_status,
):
    start_generation()
    job_messages.clear()
    past_time = get_now() - timedelta(minutes=age_minutes)
    session.execute(
        update(PlanPreview).values(
            updated_at=past_time,
            attempt_count=attempt_count,
            attempt_started_at=past_time if attempt_count else None,
        )
    )
    session.commit()

    recover_generations.run(app)
    run_jobs()

    assert owner.get(plan_path).json["status"] == expected_status


def test_recovery_leaves_a_running_generation_alone(app, replace_drafter, generate_plan):
    requests = []

    def recover_and_draft(request):
        requests.append(request)
        recover_generations.run(app)
        return [TaskDraft(id="a", title="Order signs", estimate_days=1)]

    replace_drafter(recover_and_draft)

    generate_plan()

    assert len(requests) == 1


def test_running_project_gets_only_uncovered_work(
    factory, owner, project, plan_path, generate_plan
):
    owner.post(f"{plan_path}/accept", {"version": generate_plan()["version"]})
    assert generate_plan()["tasks"] == []
    added = factory.save(Deliverable(project_id=project.id, name="Training video", position=1))

    tasks = generate_plan()["tasks"]

    assert {key for task in tasks for key in task["deliverableIds"]} == {str(added.id)}


def test_plan_of_a_started_project_begins_today(factory, project, generate_plan):
    project.start_date = date(2020, 1, 6)
    project.working_weekdays = [1, 2, 3, 4, 5, 6, 7]
    factory.save(project)

    assert generate_plan()["startDate"] == get_today("UTC").isoformat()


def test_plan_avoids_existing_bookings(factory, owner, member, project, generate_plan):
    for user in (owner.user, member.user):
        dates = {"start_date": project.start_date, "due_date": date(2090, 1, 6)}
        factory.create_task(project, "Move the office", assignee_id=user.id, **dates)

    assert generate_plan()["startDate"] == "2090-01-09"
