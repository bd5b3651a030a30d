from datetime import timedelta

import pytest
from sqlalchemy import update

from dev.fake_github.state import Fault
from planloom.github.inbound import enqueue_due_github_polls, poll_github_repository
from planloom.github.models import GitHubRepository
from planloom.github.webhooks import compute_signature
from planloom.tasks.models import TaskDependency
from tests.api_client import get_error
from tests.queries import count_queries


@pytest.fixture
def move_task(member, task, run_jobs):
    def send_move(status):
        assert member.patch(f"/tasks/{task.id}", {"status": status}).status_code == 200
        run_jobs()

    return send_move


@pytest.fixture
def open_pull_request(github, repository, issue, send_deliveries):
    def open_and_deliver(body="Closes #1", **fields):
        fields = {"author_association": "COLLABORATOR", **fields}
        item = github.add_issue(repository, "Add docks", body=body, is_pull_request=True, **fields)
        send_deliveries()
        return item

    return open_and_deliver


@pytest.fixture
def list_output_names(owner, task):
    return lambda: [item["name"] for item in owner.get(f"/tasks/{task.id}/outputs").json["outputs"]]


def test_finishing_and_reopening_a_task_closes_and_reopens_its_issue(issue, move_task):
    move_task("done")
    assert issue.state == "closed"
    move_task("review")
    assert issue.state == "open"


def test_a_move_between_unfinished_columns_sends_nothing(github, issue, move_task):
    github.request_log.clear()
    move_task("in_progress")
    assert github.request_log == []


def test_a_repository_adds_no_query_to_the_move_of_a_task_without_an_issue(
    repository, engine, factory, owner, project
):
    def count_move_queries(task_project):
        path = f"/tasks/{factory.create_task(task_project).id}"
        return count_queries(engine, lambda: owner.patch(path, {"status": "done"}))

    assert count_move_queries(project) == count_move_queries(factory.create_project(owner.user))


def test_a_move_whose_write_failed_is_sent_later(github, issue, move_task, resume_queue):
    github.faults.append(Fault("PATCH", "/issues/1", 503))
    move_task("done")
    resume_queue()
    assert issue.state == "closed"


def test_closing_and_reopening_an_issue_moves_its_task_as_github(
    github, repository, issue, task, send_deliveries, get_task, list_activity
):
    for state, expected_status in [("closed", "done"), ("open", "in_progress")]:
        github.set_issue_state(repository, issue, state)
        send_deliveries()
        assert get_task(task)["status"] == expected_status
        assert list_activity()[-1] == ("task_github_moved", None)


@pytest.mark.parametrize("reason", ["not_planned", "duplicate"])
def test_a_dismissed_issue_leaves_its_task_with_one_activity_entry(
    github, repository, issue, task, send_deliveries, get_task, list_activity, reason
):
    github.set_issue_state(repository, issue, "closed", reason)
    send_deliveries(github.deliveries * 2)
    assert get_task(task)["status"] == "todo"
    assert list_activity().count(("task_github_issue_dismissed", None)) == 1


def test_a_dismissed_issue_that_is_later_completed_finishes_its_task(
    github, repository, issue, task, send_deliveries, get_task
):
    github.set_issue_state(repository, issue, "closed", "not_planned")
    send_deliveries()
    issue.state_reason = "completed"
    send_deliveries()
    assert get_task(task)["status"] == "done"


@pytest.mark.parametrize(("login", "expected_status"), [("jonas", "todo"), ("maya", "done")])
def test_a_non_collaborator_who_closes_their_own_issue_moves_no_task(
    github, repository, owner, task, send_deliveries, get_task, login, expected_status
):
    report = github.add_issue(repository, "Crash", author="jonas", author_association="NONE")
    owner.put(f"/tasks/{task.id}/issue", {"issue": "1"})
    github.set_issue_state(repository, report, "closed", login=login)
    send_deliveries()
    assert get_task(task)["status"] == expected_status


def test_a_dependency_that_the_same_poll_finishes_locks_nothing(
    github, repository, issue, factory, owner, project, task, send_deliveries, get_task
):
    blocker = factory.create_task(project, "Design the API schema")
    factory.save(TaskDependency(project_id=project.id, task_id=task.id, depends_on_id=blocker.id))
    owner.post(f"/tasks/{blocker.id}/issue")
    for item in repository.issues:
        github.set_issue_state(repository, item, "closed")
    send_deliveries()
    assert get_task(task)["status"] == "done"


def test_a_burst_of_deliveries_causes_one_poll(
    github, repository, issue, anonymous, project, run_jobs
):
    github.set_issue_state(repository, issue, "closed")
    for delivery in github.deliveries * 5:
        url = f"/github/webhooks/{project.id}"
        anonymous.post(url, data=delivery.body, headers=delivery.headers)
    github.request_log.clear()
    run_jobs()
    assert sum(url.endswith("/issues") for _, url in github.request_log) == 1


def test_a_failed_poll_is_not_repeated_at_once(app, github, repository, project, run_jobs):
    github.faults.append(Fault("GET", "/issues", 503))
    poll_github_repository.run(app, project.id)
    github.request_log.clear()
    enqueue_due_github_polls.run(app)
    run_jobs()
    assert github.request_log == []


def test_closing_an_issue_notifies_the_unblocked_assignee(
    github, repository, issue, factory, project, member, task, send_deliveries
):
    factory.create_task(project, "Build QR unlock", depends_on=[task], assignee_id=member.user.id)
    github.set_issue_state(repository, issue, "closed")
    send_deliveries()
    assert "Your task is ready to start" in member.get("/notifications").text


def test_polling_applies_a_change_on_a_later_page_without_a_delivery(
    app, github, repository, issue, task, run_jobs, get_task
):
    for _ in range(120):
        github.add_issue(repository, "Unrelated")
    github.set_issue_state(repository, issue, "closed")
    issue.updated_at += timedelta(seconds=5)
    enqueue_due_github_polls.run(app)
    run_jobs()
    assert get_task(task)["status"] == "done"


def test_duplicate_and_late_deliveries_change_nothing(
    github, repository, issue, task, send_deliveries, get_task, list_activity
):
    for state in ["closed", "open"]:
        github.set_issue_state(repository, issue, state)
        send_deliveries()
    activity = list_activity()
    send_deliveries(github.deliveries[::-1])
    assert get_task(task)["status"] == "in_progress"
    assert list_activity() == activity


def test_an_echo_changes_nothing(github, issue, task, move_task, send_deliveries, get_task):
    move_task("done")
    move_task("todo")
    assert len(github.deliveries) == 2
    send_deliveries()
    assert get_task(task)["status"] == "todo"


def test_a_poll_keeps_a_move_that_is_still_queued(
    app, github, issue, project, task, move_task, get_task
):
    github.faults.append(Fault("PATCH", "/issues/1", 503))
    move_task("done")
    poll_github_repository.run(app, project.id)
    assert (issue.state, get_task(task)["status"]) == ("open", "done")


def test_a_locked_task_stays_locked_with_one_activity_entry(
    github, repository, issue, factory, project, task, send_deliveries, get_task, list_activity
):
    blocker = factory.create_task(project, "Design the API schema")
    factory.save(TaskDependency(project_id=project.id, task_id=task.id, depends_on_id=blocker.id))
    github.set_issue_state(repository, issue, "closed")
    send_deliveries(github.deliveries * 2)
    assert get_task(task)["status"] == "todo"
    assert list_activity().count(("task_github_move_blocked", None)) == 1


def test_an_archived_project_does_not_change(
    github, repository, issue, project, task, session, send_deliveries, get_task
):
    project.archived = True
    session.commit()
    github.set_issue_state(repository, issue, "closed")
    send_deliveries()
    assert get_task(task)["status"] == "todo"


@pytest.mark.parametrize(
    "body", ["Fixes #1.", "See maya/bike-share#1", "https://github.com/maya/bike-share/issues/1"]
)
def test_a_collaborators_pull_request_is_an_output_and_starts_the_review(
    open_pull_request, task, get_task, list_output_names, body
):
    open_pull_request(body)
    assert list_output_names() == ["#2 Add docks"]
    assert get_task(task)["status"] == "review"


@pytest.mark.parametrize(
    "fields",
    [
        {"author_association": "CONTRIBUTOR"},
        {"draft": True},
        {"body": "See #12 and acme/app#1 <!-- Closes #1 -->"},
        {"body": "Logs `dock #1`:\n```\n#1 in main\n```"},
    ],
)
def test_other_pull_requests_are_ignored(
    open_pull_request, task, get_task, list_output_names, fields
):
    open_pull_request(**fields)
    assert list_output_names() == []
    assert get_task(task)["status"] == "todo"


def test_a_pull_request_moves_its_task_once(
    open_pull_request, task, move_task, send_deliveries, get_task
):
    open_pull_request()
    move_task("in_progress")
    send_deliveries()
    assert get_task(task)["status"] == "in_progress"


def test_a_delivery_about_a_deleted_issue_unlinks_its_task(
    github, repository, issue, task, send_deliveries, get_task
):
    github.send_event(repository, issue, "deleted")
    send_deliveries()
    assert get_task(task)["githubIssueNumber"] is None


def test_a_write_to_a_deleted_issue_unlinks_its_task(issue, task, move_task, get_task):
    issue.is_deleted = True
    move_task("done")
    assert get_task(task)["githubIssueNumber"] is None


def test_disabled_issues_unlink_no_task(repository, issue, task, move_task, get_task):
    repository.has_issues = False
    move_task("done")
    assert get_task(task)["githubIssueNumber"] == 1


@pytest.mark.parametrize("signature", ["", "sha256=" + "0" * 64, "sha256=é"])
def test_a_bad_signature_is_refused(
    github, repository, issue, anonymous, project, task, get_task, signature
):
    github.send_event(repository, issue, "deleted")
    [delivery] = github.deliveries
    headers = {**delivery.headers, "X-Hub-Signature-256": signature}
    response = anonymous.post(f"/github/webhooks/{project.id}", data=delivery.body, headers=headers)
    assert get_error(response) == (401, "unauthenticated")
    assert get_task(task)["githubIssueNumber"] == 1


def test_a_webhook_whose_secret_cannot_be_decrypted_is_unknown(
    repository, anonymous, project, session
):
    session.execute(update(GitHubRepository).values(encrypted_webhook_secret="another key"))
    session.commit()

    response = anonymous.post(f"/github/webhooks/{project.id}", data=b"{}")

    assert get_error(response) == (404, "not_found")


def test_the_signature_matches_githubs_test_vector():
    expected = "sha256=757107ea0eb2509fc211221cce984b8a37570b6d7586c22c46f4379c8b043e17"
    assert compute_signature("It's a Secret to Everybody", b"Hello, World!") == expected
