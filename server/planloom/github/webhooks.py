"""Receives GitHub's webhook deliveries."""

import hashlib
import hmac
from http import HTTPStatus
from uuid import UUID

from cryptography.fernet import InvalidToken
from flask import request
from pydantic import BaseModel, ValidationError
from sqlalchemy import select

from planloom.clock import get_now
from planloom.database import get_session
from planloom.encryption import decrypt_text
from planloom.errors import ApiError, ErrorCode, InvalidFieldError, NotFoundError
from planloom.github.connections import lock_existing_project
from planloom.github.inbound import poll_github_repository
from planloom.github.issues import detach_issue
from planloom.github.models import GitHubRepository
from planloom.http.router import Router
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectTopic
from planloom.tasks.models import Task

POLLING_ACTIONS = {
    "issues": {"closed", "reopened"},
    "pull_request": {"opened", "edited", "reopened", "ready_for_review", "closed"},
}
# A list of issues does not report these.
REMOVAL_ACTIONS = {"deleted", "transferred"}

router = Router()


class DeliveredIssue(BaseModel):
    number: int


class Delivery(BaseModel):
    action: str = ""
    issue: DeliveredIssue | None = None


def compute_signature(secret: str, body: bytes) -> str:
    return "sha256=" + hmac.new(secret.encode(), body, hashlib.sha256).hexdigest()


@router.add_route("POST", "/github/webhooks/<uuid:project_id>", is_public=True)
def receive_github_webhook(project_id: UUID) -> None:
    """GitHub calls this, with the signature of the body in X-Hub-Signature-256."""
    repository = get_session().get(GitHubRepository, project_id)
    if repository is None or repository.encrypted_webhook_secret is None:
        raise NotFoundError("Webhook of project", project_id)
    try:
        secret = decrypt_text(repository.encrypted_webhook_secret)
    except InvalidToken:
        raise NotFoundError("Webhook of project", project_id) from None
    delivery = _read_delivery(secret)
    if repository.connected_user_id is None:
        return
    event = request.headers.get("X-GitHub-Event", "")
    if delivery.action in POLLING_ACTIONS.get(event, ()):
        repository.next_poll_at = get_now()
        poll_github_repository.enqueue(project_id)
    elif event == "issues" and delivery.action in REMOVAL_ACTIONS and delivery.issue:
        _forget_issue(project_id, delivery.issue.number)


def _read_delivery(secret: str) -> Delivery:
    body = request.get_data()
    expected = compute_signature(secret, body)
    actual = request.headers.get("X-Hub-Signature-256", "")
    if not hmac.compare_digest(expected.encode(), actual.encode()):
        message = "X-Hub-Signature-256 does not match the body"
        raise ApiError(ErrorCode.UNAUTHENTICATED, message, status=HTTPStatus.UNAUTHORIZED)
    try:
        return Delivery.model_validate_json(body)
    except ValidationError:
        raise InvalidFieldError("body", "expected a JSON webhook payload") from None


def _forget_issue(project_id: UUID, number: int) -> None:
    project = lock_existing_project(project_id)
    task = get_session().scalar(
        select(Task).where(Task.project_id == project_id, Task.github_issue_number == number)
    )
    if task:
        detach_issue(task)
        publish_project_change(project, ProjectTopic.GITHUB, task_ids=[task.id])
