from datetime import datetime, timedelta

import pytest
from sqlalchemy import select, update

from dev.fake_github.state import Fault
from planloom.clock import get_now
from planloom.github import connections
from planloom.github.models import GitHubConnection
from planloom.github.revocation import enqueue_pending_github_revocations
from tests.api_client import get_error
from tests.concurrency import run_concurrently

SECONDARY_LIMIT = {"message": "You have exceeded a secondary rate limit."}


def expire_access_tokens(github):
    for token in github.state.tokens.values():
        token.expires_at = get_now() - timedelta(seconds=1)


def get_state(client, path):
    return client.get(path).json["repository"]["state"]


def test_connecting_links_the_account(connect, owner, path):
    assert connect(owner).status_code == 204
    assert owner.get("/account").json["githubLinked"] is True
    assert owner.get(path).json["login"] == "maya"


def test_tokens_are_stored_encrypted(connect, github, owner, session):
    connect(owner)
    [(access_token, token)] = github.state.tokens.items()
    row = str(session.execute(select(GitHubConnection.__table__)).one()._mapping.values())
    assert "maya" in row
    assert access_token not in row
    assert token.refresh_token not in row


def test_a_reduced_scope_is_refused(connect, owner):
    assert get_error(connect(owner, scope="public_repo")) == (409, "github_scope_missing")
    assert owner.get("/account").json["githubLinked"] is False


def test_an_exchange_error_with_status_200_is_a_failure(connect, github, owner):
    github.faults.append(Fault("POST", "/access_token", 200, {"error": "bad_verification_code"}))
    assert get_error(connect(owner)) == (409, "authorization_failed")


def test_an_unconfigured_server_says_so(anonymous):
    assert anonymous.get("/integrations").json["github"] is False


def test_a_configured_server_says_so(github, anonymous):
    assert anonymous.get("/integrations").json["github"] is True


def test_a_request_that_waits_for_the_lock_holds_no_database_connection_and_times_out(
    app, repository, engine, owner, task, monkeypatch
):
    connection_counts = []
    monkeypatch.setattr(connections, "LOCK_TIMEOUT_SECONDS", 0.2)
    user_id, url = owner.user.id, f"/tasks/{task.id}/issue"
    with app.app_context(), connections.lock_connection(user_id), monkeypatch.context() as patch:
        expected_count = engine.pool.checkedout()
        patch.setattr("time.sleep", lambda _: connection_counts.append(engine.pool.checkedout()))
        [response] = run_concurrently([lambda: owner.post(url)])
    assert get_error(response) == (424, "github_unavailable")
    assert set(connection_counts) == {expected_count}


def test_a_token_near_its_expiry_is_refreshed_once(github, repository, owner, path, session):
    session.execute(update(GitHubConnection).values(access_token_expires_at=get_now()))
    session.commit()
    github.request_log.clear()
    responses = run_concurrently([lambda: owner.post(f"{path}/relink")] * 3)
    assert [response.status_code for response in responses] == [200] * 3
    assert sum(url.endswith("/access_token") for _, url in github.request_log) == 1


def test_a_401_is_retried_with_a_refreshed_token(github, repository, owner, task):
    expire_access_tokens(github)
    assert owner.post(f"/tasks/{task.id}/issue").status_code == 200
    assert len(repository.issues) == 1


def test_refreshed_tokens_survive_a_failure_of_the_request(github, repository, owner, task):
    expire_access_tokens(github)
    assert owner.put(f"/tasks/{task.id}/issue", {"issue": "99"}).status_code == 409
    assert owner.post(f"/tasks/{task.id}/issue").status_code == 200


@pytest.mark.parametrize("token_lifetime_seconds", [None, 3600])
def test_a_revoked_token_unlinks_the_project(
    github, create_repository, connect, owner, path, task, token_lifetime_seconds
):
    github.token_lifetime_seconds = token_lifetime_seconds
    connect(owner)
    create_repository()
    github.state.tokens.clear()
    assert get_error(owner.post(f"/tasks/{task.id}/issue")) == (409, "github_disconnected")
    assert get_state(owner, path) == "unlinked"
    assert owner.get("/account").json["githubLinked"] is False


@pytest.mark.parametrize(
    ("status", "body", "headers", "expected_code"),
    [
        (502, {}, {}, "github_unavailable"),
        (429, {}, {"retry-after": "30"}, "github_rate_limited"),
        (403, SECONDARY_LIMIT, {}, "github_rate_limited"),
        (
            403,
            {},
            {"x-ratelimit-remaining": "0", "x-ratelimit-reset": "4000000000"},
            "github_rate_limited",
        ),
        (403, {"message": "Resource not accessible"}, {}, "github_refused"),
        (404, {}, {}, "github_repository_not_found"),
    ],
)
def test_other_failures_keep_the_project_linked(
    github, repository, owner, path, task, status, body, headers, expected_code
):
    github.faults.append(Fault("POST", "/issues", status, body, headers))
    assert owner.post(f"/tasks/{task.id}/issue").json["code"] == expected_code
    assert get_state(owner, path) == "linked"


def test_a_token_that_cannot_be_decrypted_unlinks_the_project(
    repository, owner, path, task, session
):
    session.execute(update(GitHubConnection).values(encrypted_access_token="another key"))
    session.commit()
    assert get_error(owner.post(f"/tasks/{task.id}/issue")) == (409, "github_disconnected")
    assert get_state(owner, path) == "unlinked"


def test_an_outage_during_a_refresh_keeps_the_project_linked(github, repository, owner, path, task):
    expire_access_tokens(github)
    github.faults.append(Fault("POST", "/access_token", 503))
    assert get_error(owner.post(f"/tasks/{task.id}/issue")) == (424, "github_unavailable")
    assert get_state(owner, path) == "linked"


def test_disconnecting_revokes_the_grant(github, repository, owner, path, run_jobs):
    owner.delete("/github/connection")
    run_jobs()
    assert github.state.tokens == {}
    assert get_state(owner, path) == "unlinked"


def test_a_failed_revocation_is_retried(app, github, repository, owner, run_jobs):
    github.faults.append(Fault("DELETE", "/grant", 503))
    owner.delete("/github/connection")
    run_jobs()
    assert github.state.tokens != {}
    enqueue_pending_github_revocations.run(app)
    run_jobs()
    assert github.state.tokens == {}


def test_reconnecting_relinks_the_project_despite_a_late_revocation(
    github, repository, connect, owner, path, run_jobs
):
    owner.delete("/github/connection")
    connect(owner)
    run_jobs()
    assert get_state(owner, path) == "linked"
    assert len(github.state.tokens) == 1


def test_a_transfer_unlinks_the_project_until_the_new_owner_has_access(
    repository, connect, owner, member, project, path, run_jobs
):
    assert owner.put(f"/projects/{project.id}/owner", {"userId": member.user.id}).status_code == 200
    assert get_state(member, path) == "unlinked"
    connect(member, "tom")
    run_jobs()
    assert get_error(member.post(f"{path}/relink")) == (409, "github_repository_not_found")
    repository.collaborators.append("tom")
    assert member.post(f"{path}/relink").json["repository"]["state"] == "linked"


def test_deleting_the_account_revokes_the_grant(github, issue, owner, run_jobs):
    assert owner.delete("/account").status_code == 204
    run_jobs()
    assert github.state.tokens == {}


@pytest.fixture
def trigger_secondary_limit(github, repository, owner, task, session):
    """Return the delay in minutes after a limit that comes elapsed after the previous one's end."""

    def trigger_limit(elapsed=timedelta(0)):
        session.execute(update(GitHubConnection).values(rate_limited_until=get_now() - elapsed))
        session.commit()
        github.faults.append(Fault("POST", "/issues", 403, SECONDARY_LIMIT))
        retry_at = owner.post(f"/tasks/{task.id}/issue").json["details"]["retryAt"]
        return round((datetime.fromisoformat(retry_at) - get_now()) / timedelta(minutes=1))

    return trigger_limit


def test_repeated_secondary_limits_double_the_delay_up_to_an_hour(trigger_secondary_limit):
    assert [trigger_secondary_limit() for _ in range(8)] == [1, 2, 4, 8, 16, 32, 60, 60]


def test_a_period_without_limits_resets_the_delay(trigger_secondary_limit):
    trigger_secondary_limit()

    assert trigger_secondary_limit(connections.BACKOFF_RESET_PERIOD) == 1
