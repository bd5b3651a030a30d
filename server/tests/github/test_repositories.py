from datetime import timedelta

import pytest

from dev.fake_github.state import Fault
from planloom.clock import get_now
from planloom.deliverables.models import Deliverable
from planloom.github.inbound import poll_github_repository
from planloom.github.repositories import DESCRIPTION
from tests.api_client import get_error
from tests.concurrency import run_concurrently


def list_commit_messages(repository):
    messages, sha = [], repository.head
    while sha:
        commit = repository.commits[sha]
        messages.append(commit.message)
        sha = next(iter(commit.parents), None)
    return messages


def test_creation_commits_the_previewed_files_and_saves_the_url(
    github, create_repository, factory, owner, project, path
):
    factory.save(Deliverable(project_id=project.id, name="Pilot report", position=0))
    preview = owner.get(f"{path}/preview").json
    assert create_repository(preview["suggestedName"]).json["repository"]["state"] == "linked"
    [remote] = github.state.repositories
    assert sorted(remote.get_files()) == preview["filePaths"]
    assert list_commit_messages(remote) == ["Add the project structure and plan", "Initial commit"]
    url = owner.get(f"/projects/{project.id}").json["repoUrl"]
    assert url.endswith("/maya/riverside-bike-share")


@pytest.mark.parametrize(("fields", "is_private"), [({}, True), ({"isPrivate": False}, False)])
def test_a_repository_is_private_by_default(github, create_repository, fields, is_private):
    create_repository(**fields)
    assert github.state.repositories[0].private is is_private


def test_a_changed_tree_must_be_previewed_again(github, create_repository):
    assert get_error(create_repository(previewDigest="old")) == (409, "github_preview_outdated")
    assert github.state.repositories == []


def test_a_taken_name_can_be_replaced(github, create_repository, owner, path):
    github.add_repository("maya", "Bike-Share")
    assert get_error(create_repository()) == (409, "github_name_taken")
    assert owner.get(path).json["repository"] is None
    assert create_repository("bikes").json["repository"]["fullName"] == "maya/bikes"


def test_another_422_reports_githubs_reason(create_repository):
    response = create_repository("..")
    assert get_error(response) == (409, "github_refused")
    assert response.json["details"] == {"reason": "name is reserved"}


@pytest.mark.parametrize("is_applied", [False, True])
@pytest.mark.parametrize(
    ("method", "suffix"), [("POST", "/user/repos"), ("POST", "/git/trees"), ("PATCH", "/main")]
)
def test_retry_continues_an_interrupted_creation(
    github, create_repository, owner, project, method, suffix, is_applied
):
    github.faults.append(Fault(method, suffix, 502, is_applied=is_applied))
    assert get_error(create_repository()) == (424, "github_unavailable")
    assert owner.get(f"/projects/{project.id}").json["repoUrl"] is None
    assert create_repository().status_code == 200
    [remote] = github.state.repositories
    assert len(list_commit_messages(remote)) == 2


def test_retry_does_not_adopt_an_older_repository(github, create_repository):
    created_at = get_now() - timedelta(days=1)
    older = github.add_repository(
        "maya", "bike-share", description=DESCRIPTION, created_at=created_at
    )
    github.faults.append(Fault("POST", "/user/repos", 502))
    create_repository()
    assert get_error(create_repository()) == (409, "github_name_taken")
    assert older.get_files() == {}


def test_a_new_owner_does_not_continue_in_the_previous_owners_repository(
    github, create_repository, connect, owner, member, project, path
):
    github.faults.append(Fault("POST", "/git/trees", 502))
    create_repository(isPrivate=False)
    owner.put(f"/projects/{project.id}/owner", {"userId": member.user.id})
    connect(member, "tom")
    body = {"name": "bike-share", "previewDigest": member.get(f"{path}/preview").json["digest"]}
    response = member.post(f"{path}/repository", body)
    assert response.json["repository"]["fullName"] == "tom/bike-share"


def test_linking_again_replaces_a_webhook_that_remained(github, repository, owner, path):
    github.faults.append(Fault("DELETE", "/hooks/1", 503))
    owner.delete(f"{path}/repository")
    response = owner.put(f"{path}/repository", {"repository": repository.full_name})
    assert response.json["repository"]["hasWebhook"] is True
    assert len(repository.hooks) == 1


def test_concurrent_requests_create_one_repository(github, create_repository):
    responses = run_concurrently([create_repository] * 3)
    assert [response.status_code for response in responses] == [200] * 3
    assert len(github.state.repositories) == 1


def test_creation_waits_for_the_first_commit(github, create_repository):
    github.faults.append(Fault("GET", "/heads/main", 409, {"message": "Git Repository is empty."}))
    assert create_repository().status_code == 200


def test_a_refused_webhook_leaves_polling(github, create_repository):
    github.faults.append(Fault("POST", "/hooks", 422, {"message": "Validation Failed"}))
    detail = create_repository().json["repository"]
    assert (detail["state"], detail["hasWebhook"]) == ("linked", False)


@pytest.mark.parametrize(
    "text",
    [
        " maya/bikes.io ",
        "github.com/Maya/bikes.io/",
        "https://github.com/maya/bikes.io/tree/main?tab=readme",
        "git@github.com:maya/bikes.io.git",
        "maya/former-name",
    ],
)
def test_an_existing_repository_is_linked_by_name_or_url(github, connect, owner, path, text):
    connect(owner)
    github.add_repository("maya", "bikes.io", former_names=["former-name"])
    response = owner.put(f"{path}/repository", {"repository": text})
    assert response.json["repository"]["fullName"] == "maya/bikes.io"


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("tom/public", "github_write_access_missing"),
        ("tom/private", "github_repository_not_found"),
        ("maya/..", "invalid_request"),
    ],
)
def test_linking_needs_a_writable_repository(github, connect, owner, path, text, expected_code):
    connect(owner)
    github.add_repository("tom", "public")
    github.add_repository("tom", "private", private=True)
    assert owner.put(f"{path}/repository", {"repository": text}).json["code"] == expected_code


def test_a_renamed_repository_keeps_working_after_its_name_is_reused(
    app, github, repository, owner, project, task
):
    repository.name = "riverside"
    github.add_repository("maya", "bike-share")
    owner.post(f"/tasks/{task.id}/issue")
    poll_github_repository.run(app, project.id)
    assert len(repository.issues) == 1
    assert owner.get(f"/projects/{project.id}").json["repoUrl"].endswith("/maya/riverside")


def test_a_deleted_repository_is_reported(app, github, repository, owner, project, path):
    github.state.repositories.clear()
    poll_github_repository.run(app, project.id)
    assert owner.get(path).json["repository"]["pollError"] == "github_repository_not_found"


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", "preview"),
        ("POST", "repository"),
        ("PUT", "repository"),
        ("DELETE", "repository"),
        ("POST", "relink"),
        ("POST", "issue-queue"),
        ("DELETE", "issue-queue"),
    ],
)
def test_only_the_owner_manages_the_repository(member, path, method, suffix):
    body = {"name": "bikes", "previewDigest": "", "repository": "maya/bikes"}
    assert get_error(member.send_request(method, f"{path}/{suffix}", body)) == (403, "forbidden")
