from datetime import date, timedelta
from unittest.mock import Mock

import pytest

from dev.fake_github.state import Fault
from planloom.github import outbound
from planloom.github.client import GitHubClient
from planloom.github.issues import format_body
from tests.api_client import get_error
from tests.concurrency import run_concurrently


class WorkerKilled(BaseException):
    """Ends a job without running any of its exception handlers."""


@pytest.fixture
def tasks(factory, project):
    return [
        factory.create_task(project, title, start_date=date(2027, 3, day))
        for title, day in [("Third", 3), ("First", 1), ("Second", 2)]
    ]


def list_titles(repository):
    return [issue.title for issue in repository.issues]


def test_the_assignee_creates_an_issue_with_a_checklist(repository, member, task, session):
    task.description = "Ask @tom"
    task.tech_steps = [{"text": "Model docks", "done": True}, {"text": "Test", "done": False}]
    session.commit()
    response = member.post(f"/tasks/{task.id}/issue")
    assert response.json["tasks"][0]["githubIssueNumber"] == 1
    expected = "Ask tom\n\n## Steps\n\n- [x] Model docks\n- [ ] Test\n"
    assert repository.issues[0].body.startswith(expected)


def test_an_oversized_body_is_shortened(repository, factory, owner, project):
    task = factory.create_task(project, risks=["*" * 500] * 100)
    assert owner.post(f"/tasks/{task.id}/issue").status_code == 200
    assert str(task.id) in repository.issues[0].body


def test_another_member_cannot_create_the_issue(repository, factory, member, project):
    task = factory.create_task(project)
    assert get_error(member.post(f"/tasks/{task.id}/issue")) == (403, "forbidden")


def test_concurrent_requests_create_one_issue(repository, owner, task):
    run_concurrently([lambda: owner.post(f"/tasks/{task.id}/issue")] * 3)
    assert len(repository.issues) == 1


def test_retry_finds_a_lost_issue_on_a_later_page(github, repository, owner, task, get_task):
    for _ in range(150):
        github.add_issue(repository, "Unrelated")
    github.faults.append(Fault("POST", "/issues", 502, is_applied=True))
    assert get_error(owner.post(f"/tasks/{task.id}/issue")) == (424, "github_unavailable")
    owner.post(f"/tasks/{task.id}/issue")
    assert len(repository.issues) == get_task(task)["githubIssueNumber"] == 151


@pytest.mark.parametrize(
    "text", ["1", " #1", "maya/bike-share#1", "https://github.com/Maya/bike-share/issues/1#top"]
)
def test_an_existing_issue_is_linked_by_number_or_url(github, repository, owner, task, text):
    github.add_issue(repository, "Dock API")
    response = owner.put(f"/tasks/{task.id}/issue", {"issue": text})
    assert response.json["tasks"][0]["githubIssueNumber"] == 1


@pytest.mark.parametrize("text", ["2", "3", "dock", "https://github.com/maya/other/issues/1"])
def test_only_an_issue_of_the_repository_can_be_linked(github, repository, owner, task, text):
    github.add_issue(repository, "Dock API")
    github.add_issue(repository, "A pull request", is_pull_request=True)
    response = owner.put(f"/tasks/{task.id}/issue", {"issue": text})
    assert get_error(response) == (409, "github_issue_not_found")


def test_an_issue_belongs_to_one_task(issue, factory, owner, project):
    other = factory.create_task(project)
    response = owner.put(f"/tasks/{other.id}/issue", {"issue": "1"})
    assert get_error(response) == (409, "github_issue_taken")


def test_an_unlinked_task_leaves_its_issue_open(issue, owner, task, run_jobs):
    assert owner.delete(f"/tasks/{task.id}/issue").json["tasks"][0]["githubIssueNumber"] is None
    owner.patch(f"/tasks/{task.id}", {"status": "done"})
    run_jobs()
    assert issue.state == "open"


def test_the_queue_creates_issues_in_plan_order(repository, tasks, owner, path, run_jobs):
    assert owner.post(f"{path}/issue-queue").json["issues"]["queuedCount"] == 3
    owner.post(f"{path}/issue-queue")
    run_jobs()
    assert list_titles(repository) == ["First", "Second", "Third"]
    progress = owner.get(path).json["issues"]
    assert (progress["issueCount"], progress["queuedCount"]) == (3, 0)


def test_a_finished_task_gets_a_closed_issue(repository, factory, owner, project, path, run_jobs):
    factory.create_task(project, status="done")
    owner.post(f"{path}/issue-queue")
    run_jobs()
    assert repository.issues[0].state == "closed"


def test_writes_keep_their_interval(repository, tasks, owner, path, run_jobs, monkeypatch):
    monkeypatch.setattr(outbound, "WRITE_INTERVAL", timedelta(minutes=1))
    owner.post(f"{path}/issue-queue")
    run_jobs()
    assert list_titles(repository) == ["First"]


def test_the_queue_pauses_at_the_hourly_count(
    repository, tasks, owner, path, run_jobs, monkeypatch
):
    monkeypatch.setattr(outbound, "MAX_HOURLY_ISSUE_COUNT", 2)
    owner.post(f"{path}/issue-queue")
    run_jobs()
    assert list_titles(repository) == ["First", "Second"]
    assert owner.get(path).json["issues"]["resumesAt"] is not None


def test_no_request_is_sent_until_a_rate_limit_ends(
    app, github, repository, tasks, owner, path, run_jobs, resume_queue
):
    github.faults.append(Fault("POST", "/issues", 403, headers={"retry-after": "120"}))
    owner.post(f"{path}/issue-queue")
    run_jobs()
    github.request_log.clear()
    outbound.enqueue_due_github_writes.run(app)
    run_jobs()
    assert github.request_log == []
    assert owner.get(path).json["issues"]["resumesAt"] is not None
    resume_queue()
    assert list_titles(repository) == ["First", "Second", "Third"]


def test_the_queue_resumes_after_an_outage(
    github, repository, tasks, owner, path, run_jobs, resume_queue
):
    github.faults.append(Fault("POST", "/issues", 503))
    owner.post(f"{path}/issue-queue")
    run_jobs()
    assert repository.issues == []
    resume_queue()
    assert list_titles(repository) == ["First", "Second", "Third"]


def test_a_worker_killed_after_a_write_creates_no_duplicate(
    repository, tasks, owner, path, run_jobs, resume_queue, monkeypatch
):
    create_issue = GitHubClient.create_issue

    def create_issue_and_exit(*arguments):
        create_issue(*arguments)
        raise WorkerKilled

    owner.post(f"{path}/issue-queue")
    with monkeypatch.context() as patch, pytest.raises(WorkerKilled):  # noqa: PT012
        patch.setattr(GitHubClient, "create_issue", create_issue_and_exit)
        run_jobs()
    resume_queue()
    assert list_titles(repository) == ["First", "Second", "Third"]
    assert owner.get(path).json["issues"]["issueCount"] == 3


def test_a_job_that_is_redelivered_during_its_request_sends_nothing(
    app, github, repository, tasks, owner, path, run_jobs, monkeypatch
):
    owner.post(f"{path}/issue-queue")
    with monkeypatch.context() as patch:
        patch.setattr(GitHubClient, "create_issue", Mock(side_effect=WorkerKilled))
        with pytest.raises(WorkerKilled):
            run_jobs()
    github.request_log.clear()
    outbound.send_next_github_write.run(app, owner.user.id)
    assert github.request_log == []


def test_retry_ignores_a_quotation_of_the_marker(github, repository, owner, task, get_task):
    github.faults.append(Fault("POST", "/issues", 502, is_applied=True))
    owner.post(f"/tasks/{task.id}/issue")
    github.add_issue(repository, "Quotation", body=format_body(task), is_pull_request=True)
    repository.issues[0].updated_at += timedelta(seconds=5)
    owner.post(f"/tasks/{task.id}/issue")
    assert get_task(task)["githubIssueNumber"] == 1


def test_retry_ignores_a_lost_issue_that_another_task_has(
    github, repository, factory, owner, project, task, get_task
):
    github.faults.append(Fault("POST", "/issues", 502, is_applied=True))
    owner.post(f"/tasks/{task.id}/issue")
    owner.put(f"/tasks/{factory.create_task(project).id}/issue", {"issue": "1"})
    owner.post(f"/tasks/{task.id}/issue")
    assert get_task(task)["githubIssueNumber"] == 2


def test_disabled_issues_stop_the_queue_with_the_cause(repository, tasks, owner, path, run_jobs):
    repository.has_issues = False
    owner.post(f"{path}/issue-queue")
    run_jobs()
    progress = owner.get(path).json["issues"]
    assert (progress["queuedCount"], progress["queueError"]) == (0, "github_issues_disabled")


def test_the_owner_can_stop_the_queue(repository, tasks, owner, path, run_jobs):
    owner.post(f"{path}/issue-queue")
    owner.delete(f"{path}/issue-queue")
    run_jobs()
    assert repository.issues == []


def test_the_assignee_cannot_link_an_existing_issue(github, repository, member, task, run_jobs):
    report = github.add_issue(repository, "Rotate the signing keys")

    response = member.put(f"/tasks/{task.id}/issue", {"issue": "1"})
    member.patch(f"/tasks/{task.id}", {"status": "done"})
    run_jobs()

    assert get_error(response) == (403, "forbidden")
    assert report.state == "open"
