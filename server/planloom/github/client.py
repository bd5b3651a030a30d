"""GitHub's REST API, as one user. Repositories are addressed by id, which survives a rename."""

import time
from collections.abc import Callable, Iterator, Mapping
from datetime import UTC, datetime
from http import HTTPStatus
from typing import Any

from requests import Response

from planloom.errors import ErrorCode
from planloom.github.errors import DisconnectedError, RefusedError, UnavailableError
from planloom.github.resources import (
    ErrorItem,
    GitCommit,
    GitObject,
    GitReference,
    Issue,
    RemoteRepository,
    RemoteUser,
    Webhook,
)
from planloom.github.transport import parse_error, parse_response, require_success, send_request

PAGE_SIZE = 100
# The Git data API returns 409 until a new repository has its first commit.
INITIALIZATION_DELAYS_SECONDS = (0.5, 1, 2)
WEBHOOK_EVENTS = ["issues", "pull_request"]

_REPOSITORY_ERRORS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.GITHUB_REPOSITORY_NOT_FOUND,
    HTTPStatus.GONE: ErrorCode.GITHUB_ISSUES_DISABLED,
}
# A transferred issue redirects, and a deleted one is gone.
_ISSUE_ERRORS: dict[int, ErrorCode] = dict.fromkeys(
    [
        HTTPStatus.MOVED_PERMANENTLY,
        HTTPStatus.TEMPORARY_REDIRECT,
        HTTPStatus.NOT_FOUND,
        HTTPStatus.GONE,
    ],
    ErrorCode.GITHUB_ISSUE_NOT_FOUND,
)


class GitHubClient:
    def __init__(
        self, api_url: str, access_token: str, refresh_access_token: Callable[[], str] | None = None
    ) -> None:
        """refresh_access_token is called once after a 401, and returns the token to retry with."""
        self._api_url = api_url
        self._access_token = access_token
        self._refresh_access_token = refresh_access_token

    def get_user(self) -> RemoteUser:
        return parse_response(self._request("GET", "/user", errors={}), RemoteUser)

    def create_repository(self, name: str, description: str, is_private: bool) -> RemoteRepository:
        body = {"name": name, "description": description, "private": is_private, "auto_init": True}
        response = self._send("POST", f"{self._api_url}/user/repos", json=body)
        is_name_taken = not response.ok and any(
            isinstance(item, ErrorItem) and item.field == "name" and "exists" in item.message
            for item in parse_error(response).errors
        )
        errors = {response.status_code: ErrorCode.GITHUB_NAME_TAKEN} if is_name_taken else {}
        require_success(response, errors)
        return parse_response(response, RemoteRepository)

    def get_repository(self, repository_id: int) -> RemoteRepository:
        response = self._request("GET", f"/repositories/{repository_id}")
        return parse_response(response, RemoteRepository)

    def get_repository_by_name(self, full_name: str) -> RemoteRepository:
        """A former name redirects to the renamed repository."""
        response = self._request("GET", f"/repos/{full_name}", allow_redirects=True)
        return parse_response(response, RemoteRepository)

    def commit_files(
        self, repository: RemoteRepository, files: Mapping[str, str], message: str
    ) -> None:
        """Add files to the default branch in one commit, unless it already has these contents."""
        path = f"/repositories/{repository.id}/git"
        head_sha = self._get_head_sha(f"{path}/ref/heads/{repository.default_branch}")
        head = parse_response(self._request("GET", f"{path}/commits/{head_sha}"), GitCommit)
        entries = [
            {"path": file_path, "mode": "100644", "type": "blob", "content": content}
            for file_path, content in files.items()
        ]
        tree_sha = self._create_object(f"{path}/trees", base_tree=head.tree.sha, tree=entries)
        if tree_sha == head.tree.sha:
            return
        sha = self._create_object(
            f"{path}/commits", message=message, tree=tree_sha, parents=[head_sha]
        )
        self._request("PATCH", f"{path}/refs/heads/{repository.default_branch}", json={"sha": sha})

    def create_webhook(self, repository_id: int, url: str, secret: str) -> int:
        """Replace a webhook to url, which has an older secret. GitHub refuses a second one."""
        path = f"/repositories/{repository_id}/hooks"
        response = self._request("GET", path, params={"per_page": PAGE_SIZE})
        for webhook in parse_response(response, list[Webhook]):
            if webhook.config.url == url:
                self.delete_webhook(repository_id, webhook.id)
        config = {"url": url, "content_type": "json", "secret": secret}
        body = {"events": WEBHOOK_EVENTS, "config": config}
        return parse_response(self._request("POST", path, json=body), Webhook).id

    def delete_webhook(self, repository_id: int, webhook_id: int) -> None:
        self._request("DELETE", f"/repositories/{repository_id}/hooks/{webhook_id}")

    def create_issue(self, repository_id: int, title: str, body: str) -> Issue:
        path = f"/repositories/{repository_id}/issues"
        response = self._request("POST", path, json={"title": title, "body": body})
        return parse_response(response, Issue)

    def get_issue(self, repository_id: int, number: int) -> Issue:
        path = f"/repositories/{repository_id}/issues/{number}"
        return parse_response(self._request("GET", path, errors=_ISSUE_ERRORS), Issue)

    def set_issue_state(self, repository_id: int, number: int, *, is_closed: bool) -> Issue:
        state, reason = ("closed", "completed") if is_closed else ("open", "reopened")
        path = f"/repositories/{repository_id}/issues/{number}"
        body = {"state": state, "state_reason": reason}
        return parse_response(self._request("PATCH", path, errors=_ISSUE_ERRORS, json=body), Issue)

    def list_issues(self, repository_id: int, updated_since: datetime) -> Iterator[Issue]:
        """Yield issues and pull requests, least recently updated first. Pages load on demand."""
        query = {
            "state": "all",
            "sort": "updated",
            "direction": "asc",
            "since": updated_since.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ"),
            "per_page": PAGE_SIZE,
        }
        response = self._request("GET", f"/repositories/{repository_id}/issues", params=query)
        yield from parse_response(response, list[Issue])
        while next_page := response.links.get("next"):
            response = self._request("GET", next_page["url"].removeprefix(self._api_url))
            yield from parse_response(response, list[Issue])

    def _get_head_sha(self, path: str) -> str:
        for delay_seconds in (0, *INITIALIZATION_DELAYS_SECONDS):
            time.sleep(delay_seconds)
            try:
                return parse_response(self._request("GET", path), GitReference).object.sha
            except RefusedError as error:
                if error.github_status != HTTPStatus.CONFLICT:
                    raise
        raise UnavailableError(f"GET {path} still returns 409")

    def _create_object(self, path: str, **fields: object) -> str:
        return parse_response(self._request("POST", path, json=fields), GitObject).sha

    def _request(
        self,
        method: str,
        path: str,
        errors: Mapping[int, ErrorCode] = _REPOSITORY_ERRORS,
        **options: Any,
    ) -> Response:
        response = self._send(method, self._api_url + path, **options)
        require_success(response, errors)
        return response

    def _send(self, method: str, url: str, **options: Any) -> Response:
        headers = {"Authorization": f"Bearer {self._access_token}"}
        response = send_request(method, url, headers, **options)
        if response.status_code != HTTPStatus.UNAUTHORIZED:
            return response
        if self._refresh_access_token is None:
            raise DisconnectedError("GitHub rejected the access token")
        self._access_token = self._refresh_access_token()
        self._refresh_access_token = None
        return self._send(method, url, **options)
