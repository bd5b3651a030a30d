"""The API's error codes, and the exception that produces an error response."""

from enum import StrEnum, auto
from http import HTTPStatus

from pydantic import JsonValue


class ErrorCode(StrEnum):
    # Any request
    INVALID_REQUEST = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    ID_CONFLICT = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    # Accounts
    INVALID_CREDENTIALS = auto()
    WRONG_PASSWORD = auto()
    EMAIL_TAKEN = auto()
    UNVERIFIED_ACCOUNT_EXISTS = auto()  # email
    INVALID_CODE = auto()
    AUTHORIZATION_FAILED = auto()
    PROJECT_QUOTA_EXCEEDED = auto()
    SUMMARY_QUOTA_EXCEEDED = auto()

    # Comments
    MENTION_NOT_MEMBER = auto()

    # Documents and summaries
    ANALYSIS_FINISHED = auto()
    DELIVERABLE_IN_USE = auto()  # name
    PROJECT_ALREADY_CREATED = auto()

    # Deliverables and outputs
    DELIVERABLE_ACCEPTED = auto()
    DELIVERABLE_LIMIT_EXCEEDED = auto()  # maxCount
    OUTPUT_LIMIT_EXCEEDED = auto()  # maxCount

    # GitHub
    GITHUB_ALREADY_LINKED = auto()
    GITHUB_DISCONNECTED = auto()
    GITHUB_EMAIL_UNVERIFIED = auto()
    GITHUB_ISSUE_NOT_FOUND = auto()
    GITHUB_ISSUE_TAKEN = auto()  # title: the task that has the issue
    GITHUB_ISSUES_DISABLED = auto()
    GITHUB_NAME_TAKEN = auto()
    GITHUB_NOT_LINKED = auto()
    GITHUB_PREVIEW_OUTDATED = auto()
    GITHUB_RATE_LIMITED = auto()  # retryAt
    GITHUB_REFUSED = auto()  # reason: GitHub's own words
    GITHUB_REPOSITORY_NOT_FOUND = auto()
    GITHUB_SCOPE_MISSING = auto()
    GITHUB_UNAVAILABLE = auto()
    GITHUB_WRITE_ACCESS_MISSING = auto()

    # Plans and reschedules
    DEPENDENCY_LIMIT_EXCEEDED = auto()  # maxCount
    PLAN_CHANGED = auto()
    RESCHEDULE_OUTDATED = auto()
    SCHEDULE_TOO_LONG = auto()

    # Premium
    PURCHASE_CLAIMED = auto()
    PURCHASE_EXPIRED = auto()
    PURCHASE_INVALID = auto()
    PURCHASE_PENDING = auto()
    STORE_UNAVAILABLE = auto()

    # Projects
    PROJECT_ARCHIVED = auto()

    # Friends, members and invites
    EMAIL_NOT_VERIFIED = auto()
    INVALID_INVITE = auto()
    MEMBER_LIMIT_EXCEEDED = auto()  # maxCount
    NOT_FRIEND = auto()
    NOT_MEMBER = auto()
    OWNER_CANNOT_LEAVE = auto()

    # Sprints. The details of the first two are the other sprint.
    ANOTHER_SPRINT_ACTIVE = auto()
    SPRINT_OVERLAP = auto()
    SPRINT_CLOSED = auto()
    SPRINT_LIMIT_EXCEEDED = auto()  # maxCount
    SPRINT_NOT_FOUND = auto()
    SPRINT_NOT_STARTED = auto()

    # Tasks. The comments list the keys of details.
    ASSIGNEE_NOT_MEMBER = auto()
    DEPENDENCY_CYCLE = auto()  # taskId, title: the dependency that already waits on the task
    DEPENDENCY_NOT_FOUND = auto()  # taskId
    STALE_MOVE = auto()  # status: the status that the task keeps
    STEP_LIMIT_EXCEEDED = auto()  # maxCount
    TASK_LIMIT_EXCEEDED = auto()  # maxCount
    TASK_LOCKED = auto()  # taskId, title: an unfinished dependency


class ApiError(Exception):
    """A refused request. The default status, 409, is that of a violated rule."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        details: dict[str, JsonValue] | None = None,
        *,
        status: HTTPStatus = HTTPStatus.CONFLICT,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}
        self.status = status


class NotFoundError(ApiError):
    """The resource does not exist, or the caller may not know that it does."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        message = f"{resource_name} {resource_id} was not found"
        super().__init__(ErrorCode.NOT_FOUND, message, status=HTTPStatus.NOT_FOUND)


class ForbiddenError(ApiError):
    def __init__(self, message: str, code: ErrorCode = ErrorCode.FORBIDDEN) -> None:
        super().__init__(code, message, status=HTTPStatus.FORBIDDEN)


class InvalidFieldError(ApiError):
    """A field that passed its schema but is invalid given the stored data."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(
            ErrorCode.INVALID_REQUEST,
            f"{field_name}: {message}",
            {"fields": {field_name: message}},
            status=HTTPStatus.UNPROCESSABLE_ENTITY,
        )


def require_count_limit(code: ErrorCode, item_name: str, count: int, max_count: int) -> None:
    """Refuse a change that would result in count items. item_name is a plural."""
    if count > max_count:
        message = f"{count} {item_name} would exceed the limit of {max_count}"
        raise ApiError(code, message, {"maxCount": max_count})
