"""The fields that Planloom reads from GitHub's responses."""

from datetime import datetime

from pydantic import BaseModel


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
    full_name: str
    html_url: str
    description: str | None
    private: bool
    default_branch: str
    created_at: datetime
    permissions: Permissions = Permissions()


class PullRequestState(BaseModel):
    merged_at: datetime | None = None


class Issue(BaseModel):
    """An issue, or a pull request if pull_request is set."""

    number: int
    title: str
    body: str | None = None
    state: str
    html_url: str
    updated_at: datetime
    author_association: str = "NONE"
    draft: bool = False
    pull_request: PullRequestState | None = None

    @property
    def is_closed(self) -> bool:
        return self.state == "closed"


class GitObject(BaseModel):
    sha: str


class GitReference(BaseModel):
    object: GitObject


class GitCommit(GitObject):
    tree: GitObject


class Webhook(BaseModel):
    id: int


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
