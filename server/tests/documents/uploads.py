import io
from uuid import uuid4

from tests.pdf_builder import build_brief


def upload_file(client, content=None, mime_type="application/pdf", **fields):
    file = (io.BytesIO(build_brief() if content is None else content), "upload", mime_type)
    form = {"id": str(uuid4()), "fileName": "brief.pdf", "file": file, **fields}
    return client.post("/documents", data=form)


def start_analysis(client, content=None):
    """Upload content, request its analysis and return the document's path."""
    path = f"/documents/{upload_file(client, content).json['id']}"
    assert client.post(f"{path}/analyze").status_code == 202
    return path


def get_summaries_used(client):
    return client.get("/account").json["summariesUsed"]
