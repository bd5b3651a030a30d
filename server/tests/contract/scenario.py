"""A project with one row of every kind, built through the API, and a caller in each role."""

from dataclasses import dataclass
from uuid import uuid4

from planloom.friends.models import FriendshipStatus
from tests import project_work as work
from tests.api_client import ApiClient
from tests.contract.access_table import ROLES
from tests.documents.uploads import start_analysis
from tests.project_work import create_row, require_success

# The rows whose id the client generates, and that are unique across projects.
CREATED_KINDS = (
    "announcement",
    "comment",
    "deliverable",
    "document",
    "export",
    "output",
    "project",
    "sprint",
    "task",
)


@dataclass(frozen=True)
class Scenario:
    clients: dict[str, ApiClient]
    # The ids of the rows, and the other values that the access table refers to.
    values: dict[str, str]


def create_scenario(factory, run_jobs, title):
    names = (*ROLES[1:], "teammate", "friend", "requester")
    clients = {name: factory.create_client(name.title()) for name in names}
    values = {f"{name}_id": str(client.user.id) for name, client in clients.items()}
    owner = clients["owner"]
    project_id = work.create_project_from_brief(owner, run_jobs, title)
    path = f"/projects/{project_id}"
    for name in ("removed", "member", "assignee", "teammate"):
        work.add_member(owner, project_id, clients[name])
    factory.create_friendship(owner.user, clients["friend"].user)
    for role in ROLES[1:]:
        requester = clients["requester"].user
        factory.create_friendship(requester, clients[role].user, FriendshipStatus.PENDING)

    values |= create_tasks(clients, path)
    values["announcement_id"] = create_row(owner, f"{path}/announcements", body=title)
    require_success(owner.delete(f"{path}/members/{values['removed_id']}"))
    values |= create_previews(owner, project_id, run_jobs)
    values |= {
        "project_id": project_id,
        "email": owner.user.email,
        "code": require_success(owner.put(f"{path}/invite"))["link"]["code"],
        "document_id": start_analysis(owner).removeprefix("/documents/"),
        "export_id": create_row(owner, "/exports", projectId=project_id),
    }
    values |= {f"new_{kind}_id": str(uuid4()) for kind in CREATED_KINDS}
    run_jobs()
    return Scenario(clients | {"anonymous": ApiClient(factory.app)}, values)


def create_tasks(clients, path):
    assignee, removed = clients["assignee"], clients["removed"]
    deliverables = require_success(assignee.get(f"{path}/deliverables"))["deliverables"]
    sprint_id, next_sprint_id = (
        create_row(assignee, f"{path}/sprints", name=day, startDate=day, endDate=day)
        for day in ("2090-01-02", "2090-01-09")
    )
    require_success(assignee.post(f"/sprints/{sprint_id}/start"))
    task = {"title": "Survey the docks", "startDate": "2020-01-06", "dueDate": "2020-01-10"}
    task_id = create_row(
        assignee, f"{path}/tasks", **task, assigneeId=assignee.user.id, sprintId=sprint_id
    )
    comment = {"body": "Agreed, \ufffc", "mentions": [removed.user.id]}
    return {
        "deliverable_id": deliverables[0]["id"],
        "other_deliverable_id": deliverables[1]["id"],
        "sprint_id": sprint_id,
        "next_sprint_id": next_sprint_id,
        "task_id": task_id,
        "other_task_id": create_row(removed, f"{path}/tasks", **task, assigneeId=removed.user.id),
        "step_id": create_row(assignee, f"/tasks/{task_id}/steps", text="Measure"),
        "comment_id": create_row(assignee, f"/tasks/{task_id}/comments", **comment),
        "output_id": work.upload_output(assignee, f"/tasks/{task_id}", b"measurements"),
    }


def create_previews(owner, project_id, run_jobs):
    """Apply a reschedule, and leave another one and a plan ready to be accepted."""
    path = f"/projects/{project_id}"

    def get_reschedule_version():
        return require_success(owner.get(f"{path}/reschedule-preview"))["version"]

    reschedule_id = create_row(owner, f"{path}/reschedules", version=get_reschedule_version())
    create_row(owner, f"{path}/tasks", title="Order", startDate="2020-01-06", dueDate="2020-01-06")
    plan = work.generate_plan(owner, project_id, run_jobs)
    return {
        "reschedule_id": reschedule_id,
        "reschedule_version": get_reschedule_version(),
        "plan_version": plan["version"],
        "plan_task_id": plan["tasks"][-1]["id"],
        "other_plan_task_id": plan["tasks"][0]["id"],
    }
