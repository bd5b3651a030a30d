"""Fixtures. Tests run on PostgreSQL; every request has its own transaction, as in production."""

from dataclasses import replace

import pytest
from socketio import Manager
from sqlalchemy import text
from sqlalchemy.orm import Session

from dev.databases import create_temporary_database
from planloom.app import create_app
from planloom.database import Base, db
from planloom.http.rate_limits import limiter
from planloom.services import create_services
from tests.api_client import ApiClient
from tests.factory import Factory
from tests.job_queue import InMemoryJobQueue


@pytest.fixture(scope="session")
def shared_app(tmp_path_factory):
    with create_temporary_database() as settings:
        settings.storage_directory = tmp_path_factory.mktemp("storage")
        services = replace(
            create_services(settings), job_queue=InMemoryJobQueue(), socket_manager=Manager()
        )
        app = create_app(settings, services, flask_config={"TESTING": True})
        with app.app_context(), db.engine.begin() as connection:
            connection.execute(text("CREATE EXTENSION btree_gist"))
            Base.metadata.create_all(connection)
        yield app
        limiter.reset()


@pytest.fixture
def app(shared_app, monkeypatch):
    """The app with empty tables, no queued job and no counted request."""
    extensions = shared_app.extensions
    services = replace(extensions["planloom.services"], job_queue=InMemoryJobQueue())
    monkeypatch.setitem(extensions, "planloom.services", services)
    limiter.reset()
    with shared_app.app_context(), db.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return shared_app


@pytest.fixture
def replace_services(app):
    """Swap fields of Services for one test."""

    def replace_fields(**fields):
        app.extensions["planloom.services"] = replace(app.extensions["planloom.services"], **fields)

    return replace_fields


@pytest.fixture
def engine(app):
    with app.app_context():
        return db.engine


@pytest.fixture
def session(engine):
    """A session apart from the app's. Call expire_all() before rereading a loaded object."""
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def factory(app, session):
    return Factory(app, session)


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
def owner(factory):
    return factory.create_client("Maya Okafor")


@pytest.fixture
def member(factory):
    return factory.create_client("Tom Lindqvist")


@pytest.fixture
def outsider(factory):
    return factory.create_client("Jonas Weber")


@pytest.fixture
def project(factory, owner, member):
    return factory.create_project(owner.user, members=[member.user])


@pytest.fixture
def run_jobs(app):
    """Run the queued jobs, and the jobs that they queue."""
    return lambda: app.extensions["planloom.services"].job_queue.run_jobs(app)


@pytest.fixture
def sent_mail(app):
    with app.app_context():
        recorder = app.extensions["mail"].record_messages()
    with recorder as messages:
        yield messages


@pytest.fixture
def files_directory(app, tmp_path, monkeypatch):
    """The directory of the stored files, which holds only those of this test."""
    monkeypatch.setattr(app.extensions["planloom.settings"], "storage_directory", tmp_path)
    return tmp_path / "files"


@pytest.fixture
def create_export(run_jobs):
    """Run an export and return the path of its file."""

    def run_export(client, **body):
        response = client.post("/exports", body)
        assert response.status_code == 202
        run_jobs()
        return f"/exports/{response.json['id']}"

    return run_export


@pytest.fixture
def download_export(create_export):
    return lambda client, **body: client.get(create_export(client, **body))
