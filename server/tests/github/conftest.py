"""The real client calls the fake over loopback. Webhook deliveries wait until a test sends them."""

import logging
from datetime import timedelta
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

import pytest
import requests
from flask import Flask
from sqlalchemy import select, update
from werkzeug.serving import make_server

from dev.fake_github.app import create_fake_github_blueprint, create_fake_github_settings
from dev.fake_github.state import FakeGitHub
from planloom.activity.models import ActivityEvent
from planloom.clock import get_now
from planloom.github import outbound
from planloom.github.models import GitHubConnection
from planloom.github.oauth_app import GitHubOAuthApp
from planloom.oauth.handoff import compute_code_challenge

CODE_VERIFIER = "v" * 43


class RecordingGitHub(FakeGitHub):
    def __init__(self):
        super().__init__()
        self.deliveries = []

    def send_delivery(self, delivery):
        self.deliveries.append(delivery)


@pytest.fixture(scope="session")
def github_server():
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    app = Flask(__name__)
    app.register_blueprint(create_fake_github_blueprint(FakeGitHub()))
    server = make_server("127.0.0.1", 0, app)
    Thread(target=server.serve_forever, daemon=True).start()
    yield server
    server.shutdown()


@pytest.fixture
def github(github_server, replace_services, monkeypatch):
    fake = github_server.app.extensions["fake_github"] = RecordingGitHub()
    settings = create_fake_github_settings(f"http://127.0.0.1:{github_server.port}")
    replace_services(github_oauth_app=GitHubOAuthApp(settings))
    monkeypatch.setattr(outbound, "WRITE_INTERVAL", timedelta(0))
    return fake


@pytest.fixture
def connect(github):
    """Authorize as the browser and the app do, and return the last response."""

    def connect_account(client, login="maya", **consent):
        query = {
            "redirect_uri": "planloom://oauth",
            "state": "app-state",
            "code_challenge": compute_code_challenge(CODE_VERIFIER),
            "code_challenge_method": "S256",
        }
        consent_url = client.get("/github/authorize", query_string=query).location
        form = {"login": login, **consent}
        callback = requests.post(consent_url, form, allow_redirects=False).headers["Location"]
        result = dict(parse_qsl(urlsplit(client.get(callback).location).query))
        grant = {"code": result["code"], "codeVerifier": CODE_VERIFIER}
        return client.post("/github/connection", grant)

    return connect_account


@pytest.fixture
def path(project):
    return f"/projects/{project.id}/github"


@pytest.fixture
def create_repository(owner, path, connect):
    connect(owner)

    def send_creation(name="bike-share", **fields):
        digest = owner.get(f"{path}/preview").json["digest"]
        return owner.post(f"{path}/repository", {"name": name, "previewDigest": digest, **fields})

    return send_creation


@pytest.fixture
def repository(github, owner, path, connect):
    """The fake's record of the project's linked repository."""
    connect(owner)
    remote = github.add_repository("maya", "bike-share", private=True)
    assert owner.put(f"{path}/repository", {"repository": remote.full_name}).status_code == 200
    return remote


@pytest.fixture
def task(factory, project, member):
    return factory.create_task(project, assignee_id=member.user.id)


@pytest.fixture
def issue(github, repository, owner, task, run_jobs):
    """The fake's record of the task's issue."""
    owner.post(f"/tasks/{task.id}/issue")
    run_jobs()
    github.deliveries.clear()
    return repository.issues[0]


@pytest.fixture
def send_deliveries(github, anonymous, run_jobs):
    def post_deliveries(deliveries=None):
        for delivery in list(deliveries or github.deliveries):
            url_path = urlsplit(delivery.url).path
            response = anonymous.post(url_path, data=delivery.body, headers=delivery.headers)
            assert response.status_code == 204
            run_jobs()

    return post_deliveries


@pytest.fixture
def resume_queue(app, session, run_jobs):
    """End every delay and run the periodic job."""

    def run_due_writes():
        values = {"rate_limited_until": None, "next_write_at": get_now()}
        session.execute(update(GitHubConnection).values(values))
        session.commit()
        outbound.enqueue_due_github_writes.run(app)
        run_jobs()

    return run_due_writes


@pytest.fixture
def get_task(owner):
    return lambda task: owner.get(f"/tasks/{task.id}").json


@pytest.fixture
def list_activity(session):
    """Return the type and actor id of every activity event, oldest first."""
    statement = select(ActivityEvent.type, ActivityEvent.actor_id).order_by(ActivityEvent.id)
    return lambda: [tuple(row) for row in session.execute(statement)]
