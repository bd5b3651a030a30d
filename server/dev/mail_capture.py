"""Prints each mail and keeps it for `GET /dev/mail?to=ADDRESS`, oldest first."""

import json
import time
from pathlib import Path

from flask import Flask, Response, jsonify, request
from flask_mail import Message, email_dispatched

from planloom.services import get_settings


def capture_mail(app: Flask) -> None:
    email_dispatched.connect(_store_message, app)
    app.add_url_rule("/dev/mail", view_func=list_captured_mail)


def list_captured_mail() -> Response:
    recipient = request.args.get("to")
    messages = [json.loads(path.read_text()) for path in sorted(_get_directory().glob("*.json"))]
    return jsonify([message for message in messages if recipient in (None, message["to"])])


def _store_message(_app: Flask, message: Message) -> None:
    recipient = message.recipients[0]
    print(f"Mail to {recipient}: {message.subject}\n{message.body}\n", flush=True)
    content = {
        "to": recipient,
        "subject": message.subject,
        "text": message.body,
        "html": message.html,
    }
    # Renaming keeps a reader from seeing half a file.
    path = _get_directory() / f"{time.time_ns()}.partial"
    path.write_text(json.dumps(content))
    path.rename(path.with_suffix(".json"))


def _get_directory() -> Path:
    directory = get_settings().storage_directory / "mail"
    directory.mkdir(parents=True, exist_ok=True)
    return directory
