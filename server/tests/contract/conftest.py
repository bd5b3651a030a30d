"""The scenarios are built once per module, and restored from a snapshot before each request."""

from dataclasses import replace

import pytest
from sqlalchemy.orm import Session

from planloom.database import db
from planloom.http.rate_limits import limiter
from tests.contract.scenario import create_scenario
from tests.contract.snapshot import DELETE_ROWS, Snapshot
from tests.factory import Factory
from tests.job_queue import InMemoryJobQueue


@pytest.fixture(scope="module")
def app(shared_app, tmp_path_factory):
    extensions = shared_app.extensions
    services = replace(extensions["planloom.services"], job_queue=InMemoryJobQueue())
    storage_directory = tmp_path_factory.mktemp("storage")
    with pytest.MonkeyPatch.context() as patch:
        patch.setitem(extensions, "planloom.services", services)
        patch.setattr(extensions["planloom.settings"], "storage_directory", storage_directory)
        patch.setattr(limiter, "enabled", False)
        yield shared_app


@pytest.fixture(scope="module")
def job_queue(app):
    return app.extensions["planloom.services"].job_queue


@pytest.fixture(scope="module")
def connection(app):
    with app.app_context():
        engine = db.engine
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.exec_driver_sql(DELETE_ROWS)
        yield connection
        connection.exec_driver_sql("DISCARD TEMPORARY")


@pytest.fixture(scope="module")
def build_scenario(app, connection, job_queue):
    with Session(connection.engine, expire_on_commit=False) as session:
        factory = Factory(app, session)
        yield lambda title: create_scenario(factory, lambda: job_queue.run_jobs(app), title)


@pytest.fixture(scope="module")
def scenario(build_scenario):
    return build_scenario("Riverside Bike Share")


@pytest.fixture(scope="module")
def foreign_scenario(build_scenario):
    """Another team's project. The two teams have no user in common."""
    return build_scenario("Confidential Merger")


@pytest.fixture(scope="module")
def snapshot(app, connection, scenario, foreign_scenario):
    return Snapshot(connection, app.extensions["planloom.settings"].storage_directory)
