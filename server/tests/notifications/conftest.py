from datetime import UTC, datetime
from threading import Thread
from types import SimpleNamespace
from uuid import uuid4

import pytest
from flask import Flask, request
from werkzeug.serving import make_server

from dev import fake_gorush
from planloom.push.gorush import GorushSender


@pytest.fixture
def set_time(monkeypatch):
    """Stop the server's clock at a UTC time. It starts on 2027-03-01."""

    def set_clock(text):
        now = datetime.fromisoformat(text).replace(tzinfo=UTC)
        monkeypatch.setattr("planloom.clock.datetime", SimpleNamespace(now=lambda _: now))

    set_clock("2027-03-01 00:00")
    return set_clock


class Gateway:
    """The fake gorush on a loopback port."""

    def __init__(self, settings):
        self.request_bodies = []
        self.is_failing = False
        self.app = Flask(__name__)
        self.app.extensions["planloom.settings"] = settings
        self.app.register_blueprint(fake_gorush.blueprint)
        self.app.before_request(self._record_request)
        self.server = make_server("127.0.0.1", 0, self.app)

    def _record_request(self):
        if request.method == "POST":
            self.request_bodies.append(request.json)
            self.authorization = request.headers.get("Authorization")
            return ("", 502) if self.is_failing else None
        return None

    def register_device(self, client, prefix="device", platform="ios"):
        token = f"{prefix}-{uuid4()}"
        assert client.put("/push-token", {"platform": platform, "token": token}).status_code == 204
        return token

    def take_pushes(self, token):
        return self.app.test_client().delete(f"/dev/pushes/{token}").json


@pytest.fixture
def gateway(app, replace_services):
    gateway = Gateway(app.extensions["planloom.settings"])
    Thread(target=gateway.server.serve_forever, args=[0.01]).start()
    url = f"http://127.0.0.1:{gateway.server.port}/dev/gorush"
    replace_services(push_sender=GorushSender(url, "app.planloom", "gateway-token"))
    yield gateway
    gateway.server.shutdown()


@pytest.fixture
def assign_task(owner, member, project):
    """Create a task for the member, as the owner."""

    def create_assigned_task(title="Build the dock API", **fields):
        body = {"id": uuid4(), "title": title, "assigneeId": member.user.id} | fields
        assert owner.post(f"/projects/{project.id}/tasks", body).status_code == 201
        return body["id"]

    return create_assigned_task
