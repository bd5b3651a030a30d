"""A stand-in for the gorush gateway in synchronous mode, with an inbox per device token."""

import json
import time
from pathlib import Path
from typing import Literal

from flask import Blueprint, Response, jsonify, request
from pydantic import BaseModel, Field, ValidationError

from planloom.auth.tokens import hash_token
from planloom.services import get_settings

blueprint = Blueprint("fake_gorush", __name__, url_prefix="/dev")

# A token with one of these prefixes fails as its platform's service would report it.
ERRORS_BY_TOKEN_PREFIX = {
    "unregistered": {1: "Unregistered", 2: "Requested entity was not found."},
    "rejected": {1: "BadDeviceToken", 2: "Internal error encountered."},
}


class GorushNotification(BaseModel):
    notif_id: str = ""
    platform: Literal[1, 2]
    tokens: list[str] = Field(min_length=1)
    topic: str = ""
    title: str = ""
    message: str = ""
    data: dict[str, object] = {}


class GorushRequest(BaseModel):
    notifications: list[GorushNotification] = Field(min_length=1, max_length=100)


@blueprint.post("/gorush/api/push")
def accept_pushes() -> tuple[Response, int]:
    try:
        notifications = GorushRequest.model_validate_json(request.data).notifications
    except ValidationError as error:
        return jsonify(code=400, message=str(error)), 400
    targets = [(item, token) for item in notifications for token in item.tokens]
    logs = []
    for item, token in targets:
        if error_text := _find_error(item, token):
            logs.append(
                {
                    "notif_id": item.notif_id,
                    "type": "failed-push",
                    "platform": "ios" if item.platform == 1 else "android",
                    "token": "*" * len(token),
                    "message": item.message,
                    "error": error_text,
                }
            )
        else:
            _store_push(item, token)
    return jsonify(success="ok", counts=len(targets), logs=logs), 200


@blueprint.delete("/pushes/<token>")
def take_pushes(token: str) -> Response:
    """Return the pushes for token as the app's system would present them, and forget them."""
    paths = sorted(_get_inbox(token).glob("*.json"))
    pushes = [json.loads(path.read_text()) for path in paths]
    for path in paths:
        path.unlink()
    return jsonify(pushes)


def _find_error(item: GorushNotification, token: str) -> str | None:
    if item.platform == 1 and not item.topic:
        return "MissingTopic"
    return ERRORS_BY_TOKEN_PREFIX.get(token.partition("-")[0], {}).get(item.platform)


def _store_push(item: GorushNotification, token: str) -> None:
    push = {"title": item.title, "body": item.message, "data": item.data.get("body")}
    inbox = _get_inbox(token)
    inbox.mkdir(parents=True, exist_ok=True)
    # Renaming keeps a reader from seeing half a file.
    path = inbox / f"{time.time_ns()}.partial"
    path.write_text(json.dumps(push))
    path.rename(path.with_suffix(".json"))


def _get_inbox(token: str) -> Path:
    return get_settings().storage_directory / "pushes" / hash_token(token)
