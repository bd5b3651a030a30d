import pytest
from sqlalchemy import select

from dev.fake_github.state import Fault
from planloom.github.models import GitHubRepository


@pytest.fixture
def replace_repository(owner, path):
    def remove_and_link(remote):
        owner.delete(f"{path}/repository")
        assert owner.put(f"{path}/repository", {"repository": remote.full_name}).status_code == 200

    return remove_and_link


@pytest.fixture
def transfer_project(owner, member, project):
    return lambda: owner.put(f"/projects/{project.id}/owner", {"userId": member.user.id})


def test_removal_clears_the_issue_numbers_and_the_webhook(
    repository, issue, owner, path, task, get_task
):
    assert owner.delete(f"{path}/repository").json["repository"] is None

    assert get_task(task)["githubIssueNumber"] is None
    assert repository.hooks == {}


def test_linking_again_creates_no_second_issue(
    repository, issue, replace_repository, owner, path, run_jobs
):
    replace_repository(repository)

    owner.post(f"{path}/issue-queue")
    run_jobs()

    assert repository.issues == [issue]


def test_a_restored_link_synchronizes(repository, issue, replace_repository, owner, task, run_jobs):
    replace_repository(repository)

    owner.patch(f"/tasks/{task.id}", {"status": "done"})
    run_jobs()

    assert issue.state == "closed"


def test_an_issue_whose_response_was_lost_is_found_after_linking_again(
    github, repository, replace_repository, owner, task
):
    github.faults.append(Fault("POST", "/issues", 502, is_applied=True))
    owner.post(f"/tasks/{task.id}/issue")
    replace_repository(repository)

    assert owner.post(f"/tasks/{task.id}/issue").json["tasks"][0]["githubIssueNumber"] == 1


def test_each_repository_gets_only_its_own_links(
    github, repository, issue, replace_repository, task, get_task
):
    other = github.add_repository("maya", "other")

    for remote, expected_number in [(other, None), (repository, 1), (repository, 1)]:
        replace_repository(remote)
        assert get_task(task)["githubIssueNumber"] == expected_number


@pytest.mark.parametrize("is_disconnected", [False, True])
def test_a_transferred_project_keeps_no_login_of_a_deleted_user(
    issue, transfer_project, owner, member, project, session, is_disconnected
):
    if is_disconnected:
        owner.delete("/github/connection")
    transfer_project()

    assert owner.delete("/account").status_code == 204

    assert member.get(f"/projects/{project.id}").json["repoUrl"] is None
    assert session.scalars(select(GitHubRepository)).all() == []


def test_the_new_owner_gets_the_links_back_after_the_previous_one_is_removed(
    repository, issue, transfer_project, connect, owner, member, project, path, task
):
    transfer_project()
    body = {"removedUserIds": [owner.user.id]}
    assert member.patch(f"/projects/{project.id}/members", body).json["repoUrl"] is None
    repository.collaborators.append("tom")
    connect(member, "tom")

    member.put(f"{path}/repository", {"repository": repository.full_name})

    assert member.get(f"/tasks/{task.id}").json["githubIssueNumber"] == 1


def test_a_repository_that_the_new_owner_resumed_stays(
    repository, transfer_project, connect, owner, member, path
):
    transfer_project()
    repository.collaborators.append("tom")
    connect(member, "tom")
    member.post(f"{path}/relink")

    owner.delete("/account")

    assert member.get(path).json["repository"]["state"] == "linked"


def test_an_organizations_repository_stays(github, transfer_project, connect, owner, member, path):
    connect(owner)
    github.add_repository("riverside", "bikes", collaborators=["maya"])
    owner.put(f"{path}/repository", {"repository": "riverside/bikes"})
    transfer_project()

    owner.delete("/account")

    assert member.get(path).json["repository"]["fullName"] == "riverside/bikes"
