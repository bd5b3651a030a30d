"""The fields that Planloom reads from GitHub's responses."""

from datetime import datetime
from enum import StrEnum, auto

from pydantic import BaseModel

COLLABORATOR_ASSOCIATIONS = {"OWNER", "MEMBER", "COLLABORATOR"}
DISMISSAL_REASONS = {"not_planned", "duplicate"}


class TokenResponse(BaseModel):
    """The token endpoint reports a failure with status 200 and the error field."""

    error: str | None = None
    access_token: str = ""
    scope: str = ""
    refresh_token: str | None = None
    expires_in: int | None = None


class RemoteUser(BaseModel):
    id: int
    login: str


class Permissions(BaseModel):
    push: bool = False


class RemoteRepository(BaseModel):
    id: int
    owner: RemoteUser
    full_name: str
    html_url: str
    description: str | None
    private: bool
    has_issues: bool = True
    default_branch: str
    created_at: datetime
    permissions: Permissions = Permissions()


class PullRequestState(BaseModel):
    merged_at: datetime | None = None


class IssueStatus(StrEnum):
    OPEN = auto()
    COMPLETED = auto()
    # Closed as not planned or as a duplicate, or by an author who is not a collaborator.
    DISMISSED = auto()


class Issue(BaseModel):
    """An issue, or a pull request if pull_request is set."""

    number: int
    title: str
    body: str | None = None
    state: str
    state_reason: str | None = None
    user: RemoteUser | None = None
    closed_by: RemoteUser | None = None
    html_url: str
    updated_at: datetime
    author_association: str = "NONE"
    draft: bool = False
    pull_request: PullRequestState | None = None

    @property
    def is_closed(self) -> bool:
        return self.state == "closed"

    @property
    def is_from_collaborator(self) -> bool:
        return self.author_association in COLLABORATOR_ASSOCIATIONS

    @property
    def status(self) -> IssueStatus:
        if not self.is_closed:
            return IssueStatus.OPEN
        is_closed_by_author = self.closed_by is not None and self.closed_by == self.user
        is_withdrawn = is_closed_by_author and not self.is_from_collaborator
        is_dismissed = is_withdrawn or self.state_reason in DISMISSAL_REASONS
        return IssueStatus.DISMISSED if is_dismissed else IssueStatus.COMPLETED


class GitObject(BaseModel):
    sha: str


class GitReference(BaseModel):
    object: GitObject


class GitCommit(GitObject):
    tree: GitObject


class WebhookConfig(BaseModel):
    url: str = ""


class Webhook(BaseModel):
    id: int
    config: WebhookConfig


class ErrorItem(BaseModel):
    field: str = ""
    code: str = ""
    message: str = ""


class ErrorBody(BaseModel):
    message: str = ""
    errors: list[ErrorItem | str] = []

    def describe_reason(self) -> str:
        reasons = [
            item if isinstance(item, str) else item.message or f"{item.field} is {item.code}"
            for item in self.errors
        ]
        return "; ".join(reasons) or self.message
