import io
from uuid import uuid4

import pytest

from planloom.deliverables.models import Deliverable
from planloom.storage import get_files_directory


@pytest.fixture
def deliverable(factory, project):
    return factory.save(Deliverable(project_id=project.id, name="Pilot report", position=0))


@pytest.fixture
def path(deliverable):
    return f"/deliverables/{deliverable.id}"


@pytest.fixture
def list_deliverables(owner, project):
    return lambda: owner.get(f"/projects/{project.id}/deliverables").json["deliverables"]


@pytest.fixture
def upload_output():
    def send_file(client, parent_path, content=b"results", **fields):
        form = {"id": str(uuid4()), "fileName": "report.pdf", "file": (io.BytesIO(content), "file")}
        return client.post(f"{parent_path}/file", data=form | fields)

    return send_file


@pytest.fixture
def count_new_files(app):
    """Count the stored files that this test added."""
    with app.app_context():
        directory = get_files_directory()
    initial_paths = set(directory.glob("*"))
    return lambda: len(set(directory.glob("*")) - initial_paths)
