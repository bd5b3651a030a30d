"""Who may call each operation, and a valid request to it. Every operation needs an entry."""

from dataclasses import dataclass, field
from enum import Enum

from tests.contract.operations import Request
from tests.factory import PASSWORD

# The assignee is a member who also created the task, and wrote its comment and its output.
ROLES = ("anonymous", "outsider", "removed", "member", "assignee", "owner")
OK = None


class Rule(Enum):
    """The status of the refusal that each of ROLES gets, or OK."""

    PUBLIC = (OK, OK, OK, OK, OK, OK)
    USER = (401, OK, OK, OK, OK, OK)
    MEMBER = (401, 404, 404, OK, OK, OK)
    ASSIGNEE = (401, 404, 404, 403, OK, OK)
    AUTHOR = (401, 404, 404, 403, OK, 403)
    OWNER = (401, 404, 404, 403, 403, OK)
    # A row of the owner's account.
    PRIVATE = (401, 404, 404, 404, 404, OK)

    @property
    def refusals(self):
        return dict(zip(ROLES, self.value, strict=True))

    @property
    def permitted_role(self):
        return [role for role, status in self.refusals.items() if status is OK][-1]


PUBLIC, USER, MEMBER, ASSIGNEE, AUTHOR, OWNER, PRIVATE = Rule
PROJECT_RULES = (MEMBER, ASSIGNEE, AUTHOR, OWNER)


@dataclass(frozen=True)
class Entry:
    """In body and path, "{name}" stands for a value of the scenario."""

    rule: Rule
    body: dict | None = None
    # A path parameter that is not listed takes the scenario's value of the same name.
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    # The error code, or a page's status, that a permitted caller gets. The scenario has no
    # integration and no mailed code, so these requests fail after the access check.
    error: str | int | None = None
    # True if it succeeds in an archived project although it is not a GET.
    allows_archived: bool = False
    # The ids that are skipped, instead of refused, when they belong to another project.
    ignored_ids: tuple[str, ...] = ()

    def build_request(self, operation, values):
        path = {name: f"{{{name}}}" for name in operation.path_schemas} | self.path
        return Request(*(fill_values(part, values) for part in (path, self.query, self.body)))


def fill_values(template, values):
    if isinstance(template, dict):
        return {key: fill_values(item, values) for key, item in template.items()}
    if isinstance(template, list):
        return [fill_values(item, values) for item in template]
    return template.format_map(values) if isinstance(template, str) else template


EMAIL = {"email": "new@example.com"}
AUTHORIZATION = {
    "redirect_uri": "planloom://oauth",
    "state": "state",
    "code_challenge": "c" * 43,
    "code_challenge_method": "S256",
}
GRANT = {"code": "code", "codeVerifier": "v" * 43}
REQUESTER = {"user_id": "{requester_id}"}
SUMMARY = {"title": "Harbor Bikes", "deliverables": [{"text": "Pilot report"}]}
FILE = {"fileName": "report.pdf", "file": b"%PDF-1.7"}
UPLOAD = {"id": "{new_output_id}", **FILE}
LINK = {"id": "{new_output_id}", "url": "https://example.com"}
COMMENT = {"body": "Thank you, \ufffc", "mentions": ["{member_id}"]}
TASK = {
    "title": "Paint the docks",
    "assigneeId": "{member_id}",
    "sprintId": "{sprint_id}",
    "dependsOn": ["{other_task_id}"],
    "deliverableIds": ["{deliverable_id}"],
}
PLAN_TASK = {
    "title": "Paint the docks",
    "assigneeId": "{member_id}",
    "dependsOn": ["{other_plan_task_id}"],
    "deliverableIds": ["{deliverable_id}"],
}
PLAN_TASK_PATH = {"task_id": "{plan_task_id}"}
SPRINT = {
    "id": "{new_sprint_id}",
    "name": "Launch",
    "startDate": "2090-06-05",
    "endDate": "2090-06-16",
    "taskIds": ["{other_task_id}"],
}

ACCESS_TABLE = {
    # The server
    "get_health": Entry(PUBLIC),
    "get_readiness": Entry(PUBLIC),
    "get_integrations": Entry(PUBLIC),
    "redirect_to_legal_document": Entry(PUBLIC, path={"document": "terms"}, error="not_found"),
    # Signing in
    "sign_up": Entry(PUBLIC, {**EMAIL, "password": PASSWORD, "displayName": "Sam"}),
    "sign_in": Entry(PUBLIC, {"email": "{email}", "password": PASSWORD}),
    "sign_out": Entry(USER),
    "start_apple_authorization": Entry(PUBLIC, query=AUTHORIZATION, error="not_found"),
    "receive_apple_callback": Entry(PUBLIC, error=400),
    "sign_in_with_apple": Entry(PUBLIC, GRANT, error="not_found"),
    "send_password_reset_code": Entry(PUBLIC, {"email": "{email}"}),
    "reset_password": Entry(
        PUBLIC, {"email": "{email}", "code": "000000", "password": PASSWORD}, error="invalid_code"
    ),
    "change_password": Entry(USER, {"currentPassword": PASSWORD, "newPassword": "battery staple"}),
    "resend_verification_code": Entry(USER),
    "send_email_addition_code": Entry(USER, EMAIL, error="invalid_request"),
    "verify_email": Entry(USER, {"code": "000000"}),
    # The account
    "get_account": Entry(USER),
    "update_account": Entry(USER, {"displayName": "Sam"}),
    "delete_account": Entry(USER),
    "get_subscription": Entry(USER),
    "submit_purchase": Entry(USER, {"store": "app_store", "proof": "x"}, error="store_unavailable"),
    "list_exports": Entry(USER),
    "create_export": Entry(
        MEMBER, {"id": "{new_export_id}", "projectId": "{project_id}"}, allows_archived=True
    ),
    "download_export": Entry(PRIVATE),
    # Notifications
    "list_notifications": Entry(USER),
    "get_unread_count": Entry(USER),
    "mark_notification_read": Entry(USER, path={"notification_id": 1}),
    "mark_all_notifications_read": Entry(USER, {"latestId": 1}),
    "get_notification_preferences": Entry(USER),
    "update_notification_preferences": Entry(USER, {"type": "mention", "isEnabled": False}),
    "list_local_reminders": Entry(USER),
    "set_push_token": Entry(USER, {"platform": "ios", "token": "0123abcd"}),
    "delete_push_token": Entry(USER),
    # Friends
    "list_friends": Entry(USER),
    "search_user": Entry(USER, {"email": "{email}"}),
    "send_friend_request": Entry(USER, {"userId": "{requester_id}"}),
    "accept_friend_request": Entry(USER, path=REQUESTER),
    "decline_friend_request": Entry(USER, path=REQUESTER),
    "cancel_friend_request": Entry(USER, path=REQUESTER),
    "remove_friend": Entry(USER, path={"user_id": "{friend_id}"}),
    # Documents
    "list_documents": Entry(USER),
    "upload_document": Entry(USER, {"id": "{new_document_id}", **FILE}),
    "get_document": Entry(PRIVATE),
    "analyze_document": Entry(PRIVATE),
    "cancel_document": Entry(PRIVATE, error="analysis_finished"),
    "update_document_summary": Entry(PRIVATE, {"summary": SUMMARY}),
    "delete_document": Entry(PRIVATE),
    # Projects
    "list_projects": Entry(USER),
    "get_my_work": Entry(USER),
    "create_project": Entry(
        PRIVATE, {"id": "{new_project_id}", "documentId": "{document_id}", "summary": SUMMARY}
    ),
    "get_project": Entry(MEMBER),
    "update_project": Entry(OWNER, {"name": "Harbor Bikes"}),
    "update_archived": Entry(OWNER, {"archived": False}, allows_archived=True),
    "delete_project": Entry(OWNER, allows_archived=True),
    "get_project_summary": Entry(MEMBER),
    "update_project_summary": Entry(
        OWNER,
        {
            "summary": SUMMARY,
            "deliverableIds": ["{deliverable_id}"],
            "removedDeliverableIds": ["{other_deliverable_id}"],
        },
        ignored_ids=("other_deliverable_id",),
    ),
    "get_forecast": Entry(MEMBER),
    "list_activity": Entry(MEMBER),
    # Members and invites
    "list_member_profiles": Entry(USER),
    "update_team": Entry(
        OWNER,
        {
            "added": [{"userId": "{friend_id}"}],
            "updated": [{"userId": "{member_id}", "skills": "design"}],
            "removedUserIds": ["{teammate_id}"],
        },
        ignored_ids=("member_id", "teammate_id"),
    ),
    "delete_member": Entry(
        OWNER, path={"user_id": "{teammate_id}"}, allows_archived=True, ignored_ids=("teammate_id",)
    ),
    "update_owner": Entry(OWNER, {"userId": "{member_id}"}, allows_archived=True),
    "get_invite": Entry(OWNER),
    "renew_invite": Entry(OWNER),
    "revoke_invite": Entry(OWNER, allows_archived=True),
    "get_invite_page": Entry(PUBLIC),
    "preview_invite": Entry(USER, {"code": "{code}"}),
    "accept_invite": Entry(USER, {"code": "{code}"}),
    # Plans and reschedules
    "generate_tasks": Entry(OWNER, {}),
    "get_plan": Entry(OWNER),
    "update_plan": Entry(OWNER, {"startDate": "2090-01-02"}),
    "delete_plan": Entry(OWNER),
    "accept_plan": Entry(OWNER, {"version": "{plan_version}"}),
    "create_plan_task": Entry(OWNER, PLAN_TASK, ignored_ids=("deliverable_id",)),
    "update_plan_task": Entry(
        OWNER, PLAN_TASK, path=PLAN_TASK_PATH, ignored_ids=("deliverable_id",)
    ),
    "delete_plan_task": Entry(OWNER, path=PLAN_TASK_PATH),
    "restore_plan_task": Entry(OWNER, path=PLAN_TASK_PATH),
    "get_reschedule_preview": Entry(OWNER),
    "create_reschedule": Entry(OWNER, {"version": "{reschedule_version}"}),
    "undo_reschedule": Entry(OWNER),
    # Tasks
    "get_board": Entry(MEMBER),
    "create_task": Entry(MEMBER, {"id": "{new_task_id}", **TASK}),
    "get_task": Entry(MEMBER),
    "update_task": Entry(ASSIGNEE, TASK),
    "delete_task": Entry(ASSIGNEE),
    "create_step": Entry(ASSIGNEE, {"text": "Buy paint"}),
    "update_step": Entry(ASSIGNEE, {"done": True}),
    "delete_step": Entry(ASSIGNEE, ignored_ids=("step_id",)),
    # Sprints
    "create_sprint": Entry(MEMBER, SPRINT, ignored_ids=("other_task_id",)),
    "update_sprint": Entry(
        MEMBER,
        {"addedTaskIds": ["{other_task_id}"], "removedTaskIds": ["{task_id}"]},
        ignored_ids=("other_task_id", "task_id"),
    ),
    "delete_sprint": Entry(MEMBER),
    "start_sprint": Entry(MEMBER),
    "close_sprint": Entry(MEMBER, {"nextSprintId": "{next_sprint_id}"}),
    "preview_sprint_plan": Entry(MEMBER),
    "accept_sprint_plan": Entry(
        MEMBER, {"sprints": [{**SPRINT, "isNew": True}]}, ignored_ids=("other_task_id",)
    ),
    # Deliverables and outputs
    "list_deliverables": Entry(MEMBER),
    "create_deliverable": Entry(OWNER, {"id": "{new_deliverable_id}", "name": "Manual"}),
    "update_deliverable": Entry(OWNER, {"name": "Manual"}),
    "delete_deliverable": Entry(OWNER),
    "submit_deliverable": Entry(MEMBER),
    "accept_deliverable": Entry(OWNER),
    "send_back_deliverable": Entry(OWNER, {"note": "Add the figures"}),
    "add_deliverable_link": Entry(MEMBER, LINK),
    "upload_deliverable_file": Entry(MEMBER, UPLOAD),
    "list_task_outputs": Entry(MEMBER),
    "add_task_link": Entry(ASSIGNEE, LINK),
    "upload_task_file": Entry(ASSIGNEE, UPLOAD),
    "download_output_file": Entry(MEMBER),
    "delete_output": Entry(ASSIGNEE),
    # Comments and announcements
    "list_comments": Entry(MEMBER),
    "create_comment": Entry(MEMBER, {"id": "{new_comment_id}", **COMMENT}),
    "update_comment": Entry(AUTHOR, COMMENT),
    "delete_comment": Entry(AUTHOR),
    "list_announcements": Entry(MEMBER),
    "create_announcement": Entry(OWNER, {"id": "{new_announcement_id}", "body": "Welcome"}),
    "delete_announcement": Entry(OWNER, ignored_ids=("announcement_id",)),
    # GitHub
    "start_github_authorization": Entry(PUBLIC, query=AUTHORIZATION, error="not_found"),
    "receive_github_callback": Entry(PUBLIC, error=400),
    "receive_github_webhook": Entry(PUBLIC, error="not_found"),
    "connect_github": Entry(USER, GRANT, error="authorization_failed"),
    "disconnect_github": Entry(USER),
    "get_project_github": Entry(MEMBER),
    "get_repository_preview": Entry(OWNER),
    "create_repository": Entry(
        OWNER, {"name": "bikes", "previewDigest": "0"}, error="github_disconnected"
    ),
    "link_repository": Entry(OWNER, {"repository": "maya/bikes"}, error="github_disconnected"),
    "relink_repository": Entry(OWNER, error="github_disconnected"),
    "remove_repository": Entry(OWNER),
    "queue_missing_issues": Entry(OWNER, error="github_not_linked"),
    "clear_issue_queue": Entry(OWNER),
    "create_task_issue": Entry(ASSIGNEE, error="github_not_linked"),
    "link_task_issue": Entry(OWNER, {"issue": "12"}, error="github_not_linked"),
    "unlink_task_issue": Entry(ASSIGNEE),
}
