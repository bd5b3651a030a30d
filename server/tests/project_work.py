"""Uses the features of a project through the API. Every request must succeed."""

import io
from uuid import uuid4

from planloom.comments.models import MENTION_MARKER
from tests.documents.uploads import start_analysis


def require_success(response):
    assert response.status_code < 300, response.text
    return response.json


def create_row(client, path, **body):
    """Send a creating request and return the id that it carried."""
    row_id = str(uuid4())
    require_success(client.post(path, {"id": row_id, **body}))
    return row_id


def upload_output(client, parent_path, content, file_name="report.pdf"):
    output_id = str(uuid4())
    form = {"id": output_id, "fileName": file_name, "file": (io.BytesIO(content), "file")}
    require_success(client.post(f"{parent_path}/file", data=form))
    return output_id


def post_comment(client, task_id, text, *mentioned_clients):
    mentions = [mentioned.user.id for mentioned in mentioned_clients]
    body = f"{MENTION_MARKER} " * len(mentions) + text
    create_row(client, f"/tasks/{task_id}/comments", body=body, mentions=mentions)


def create_project_from_brief(client, run_jobs, title):
    document_path = start_analysis(client)
    run_jobs()
    document = require_success(client.get(document_path))
    summary = document["summary"] | {"title": title}
    return create_row(client, "/projects", documentId=document["id"], summary=summary)


def add_member(owner, project_id, client, **profile):
    for requester, addressee in ((owner, client), (client, owner)):
        require_success(requester.post("/friend-requests", {"userId": addressee.user.id}))
    added = [{"userId": client.user.id, **profile}]
    require_success(owner.patch(f"/projects/{project_id}/members", {"added": added}))


def generate_plan(owner, project_id, run_jobs):
    create_row(owner, f"/projects/{project_id}/generate-tasks")
    run_jobs()
    return require_success(owner.get(f"/projects/{project_id}/plan"))["plan"]


def accept_plan(owner, project_id, run_jobs):
    version = generate_plan(owner, project_id, run_jobs)["version"]
    require_success(owner.post(f"/projects/{project_id}/plan/accept", {"version": version}))


def reschedule_project(owner, project_id):
    preview = require_success(
        owner.get(f"/projects/{project_id}/reschedule-preview?rebalance=true")
    )
    path = f"/projects/{project_id}/reschedules"
    create_row(owner, path, version=preview["version"], rebalance=True)


def create_repository(owner, project_id):
    path = f"/projects/{project_id}/github"
    digest = require_success(owner.get(f"{path}/preview"))["digest"]
    require_success(owner.post(f"{path}/repository", {"name": "bikes", "previewDigest": digest}))


def work_on_task(client, project_id, teammate, *, comment, file_content):
    """Create, discuss and finish a task with a sprint and a deliverable. Return the task's id."""
    path = f"/projects/{project_id}"
    deliverable_id = client.get(f"{path}/deliverables").json["deliverables"][0]["id"]
    sprint_id = create_row(
        client, f"{path}/sprints", name="Sprint 1", startDate="2027-03-01", endDate="2027-03-12"
    )
    task_id = create_row(
        client,
        f"{path}/tasks",
        title="Paint the docks",
        assigneeId=client.user.id,
        sprintId=sprint_id,
        deliverableIds=[deliverable_id],
    )
    create_row(client, f"/tasks/{task_id}/steps", text="Buy paint")
    create_row(client, f"/tasks/{task_id}/link", url="https://example.com/docks")
    upload_output(client, f"/tasks/{task_id}", file_content)
    post_comment(client, task_id, comment, teammate)
    post_comment(teammate, task_id, "thank you", client)
    require_success(client.patch(f"/tasks/{task_id}", {"status": "done"}))
    require_success(client.post(f"/deliverables/{deliverable_id}/submit"))
    return task_id
