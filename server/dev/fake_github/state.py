"""The fake's accounts and repositories, and its webhook deliveries."""

import hashlib
import hmac
import json
import secrets
import threading
import zlib
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path
from typing import Any
from uuid import uuid4

import requests
from flask import current_app, request
from pydantic import BaseModel, Field

from planloom.clock import get_now

URL_PREFIX = "/dev/github"
CLIENT_ID = "planloom-development"
CLIENT_SECRET = "planloom-development-secret"
DEFAULT_BRANCH = "main"
# Relative to STORAGE_DIRECTORY.
STATE_PATH = "github/state.json"

Json = dict[str, Any]


def get_timestamp() -> datetime:
    return get_now().replace(microsecond=0)


def compute_user_id(login: str) -> int:
    return zlib.crc32(login.encode())


class Token(BaseModel):
    login: str
    refresh_token: str | None
    expires_at: datetime | None


class Grant(BaseModel):
    login: str
    scope: str
    code_challenge: str
    redirect_uri: str


class Commit(BaseModel):
    message: str
    tree: str
    parents: list[str]


class Issue(BaseModel):
    number: int
    title: str
    body: str | None = None
    state: str = "open"
    state_reason: str | None = None
    # Logins. None stands for the repository's owner.
    author: str | None = None
    closed_by: str | None = None
    author_association: str = "OWNER"
    is_pull_request: bool = False
    draft: bool = False
    is_deleted: bool = False
    updated_at: datetime = Field(default_factory=get_timestamp)


class Repository(BaseModel):
    id: int
    owner: str
    name: str
    former_names: list[str] = []
    description: str | None = None
    private: bool = False
    has_issues: bool = True
    collaborators: list[str] = []
    created_at: datetime = Field(default_factory=get_timestamp)
    head: str | None = None
    commits: dict[str, Commit] = {}
    # The contents of every file by path, for each tree.
    trees: dict[str, dict[str, str]] = {}
    issues: list[Issue] = []
    hooks: dict[int, Json] = {}

    @property
    def full_name(self) -> str:
        return f"{self.owner}/{self.name}"

    def get_files(self) -> dict[str, str]:
        return self.trees[self.commits[self.head].tree] if self.head else {}

    def add_tree(self, files: dict[str, str]) -> str:
        sha = hashlib.sha1(json.dumps(files, sort_keys=True).encode()).hexdigest()
        self.trees[sha] = files
        return sha

    def add_commit(self, commit: Commit) -> str:
        sha = secrets.token_hex(20)
        self.commits[sha] = commit
        return sha


class State(BaseModel):
    grants: dict[str, Grant] = {}
    tokens: dict[str, Token] = {}
    repositories: list[Repository] = []


@dataclass(frozen=True)
class Delivery:
    url: str
    headers: dict[str, str]
    body: bytes


@dataclass
class Fault:
    """Replaces the response of the next request whose method and path end match."""

    method: str
    path_suffix: str
    status: int
    body: Json = field(default_factory=lambda: {"message": "Server Error"})
    headers: dict[str, str] = field(default_factory=dict)
    # True if the request takes effect and only its response is replaced.
    is_applied: bool = False


class ResponseError(Exception):
    def __init__(self, status: int, message: str, **fields: object) -> None:
        super().__init__(message)
        self.status = status
        self.body = {"message": message, **fields, "status": str(status)}


class FakeGitHub:
    def __init__(self, state_path: Path | None = None) -> None:
        """With state_path, the state survives a restart."""
        self._state_path = state_path
        self.state = State()
        if state_path and state_path.exists():
            self.state = State.model_validate_json(state_path.read_text())
        self.faults: list[Fault] = []
        self.request_log: list[tuple[str, str]] = []
        self.token_lifetime_seconds: int | None = 8 * 60 * 60

    def save_state(self) -> None:
        if self._state_path:
            self._state_path.parent.mkdir(parents=True, exist_ok=True)
            partial_path = self._state_path.with_suffix(".partial")
            partial_path.write_text(self.state.model_dump_json())
            partial_path.rename(self._state_path)

    def add_repository(self, owner: str, name: str, **fields: Any) -> Repository:
        repository_id = 1000 + len(self.state.repositories)
        repository = Repository(id=repository_id, owner=owner, name=name, **fields)
        self.state.repositories.append(repository)
        return repository

    def find_repository(self, owner: str, name: str) -> Repository | None:
        """A current name takes precedence over a former one."""
        owned = [item for item in self.state.repositories if item.owner.lower() == owner.lower()]
        matches = [item for item in owned if item.name.lower() == name.lower()]
        matches += [item for item in owned if name in item.former_names]
        return matches[0] if matches else None

    def add_issue(self, repository: Repository, title: str, **fields: Any) -> Issue:
        issue = Issue(number=len(repository.issues) + 1, title=title, **fields)
        repository.issues.append(issue)
        self.send_event(repository, issue, "opened")
        return issue

    def set_issue_state(
        self,
        repository: Repository,
        issue: Issue,
        state: str,
        reason: str | None = None,
        login: str | None = None,
    ) -> None:
        if issue.state != state:
            issue.state_reason = reason or ("completed" if state == "closed" else "reopened")
            issue.closed_by = login
            issue.state, issue.updated_at = state, get_timestamp()
            self.send_event(repository, issue, "closed" if state == "closed" else "reopened")

    def send_event(self, repository: Repository, issue: Issue, action: str) -> None:
        event = "pull_request" if issue.is_pull_request else "issues"
        payload = {
            "action": action,
            "repository": {"id": repository.id, "full_name": repository.full_name},
            "sender": {"login": repository.owner},
            event.removesuffix("s"): issue.model_dump(mode="json"),
        }
        body = json.dumps(payload).encode()
        for hook_id, hook in repository.hooks.items():
            if event in hook["events"]:
                signature = hmac.new(hook["config"]["secret"].encode(), body, "sha256").hexdigest()
                headers = {
                    "Content-Type": "application/json",
                    "X-GitHub-Event": event,
                    "X-GitHub-Delivery": str(uuid4()),
                    "X-GitHub-Hook-ID": str(hook_id),
                    "X-Hub-Signature-256": f"sha256={signature}",
                }
                self.send_delivery(Delivery(hook["config"]["url"], headers, body))

    def send_delivery(self, delivery: Delivery) -> None:
        """Deliver in the background, once, as GitHub does."""
        threading.Thread(target=_post_delivery, args=[delivery], daemon=True).start()


def get_fake() -> FakeGitHub:
    fake: FakeGitHub = current_app.extensions["fake_github"]
    return fake


def get_base_url() -> str:
    return request.host_url.rstrip("/") + URL_PREFIX


def _post_delivery(delivery: Delivery) -> None:
    with suppress(requests.RequestException):
        requests.post(delivery.url, delivery.body, headers=delivery.headers, timeout=10)
