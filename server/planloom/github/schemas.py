import re
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import AfterValidator, Field

from planloom.errors import ErrorCode
from planloom.schema import InputSchema, Schema

# owner/name, alone or in a web or clone address.
_REPOSITORY_PATTERN = re.compile(
    r"(?:(?:\w+://)?(?:\w+@)?[\w-]+\.[\w.-]+(?::\d+)?[:/])?"
    r"(?P<name>[\w-]+/[\w.-]*?[\w-][\w.-]*?)(?:\.git)?(?:[/?#].*)?",
    re.ASCII,
)


def parse_full_name(text: str) -> str:
    match = _REPOSITORY_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError("expected owner/name or a repository's URL")
    return match["name"]


class RepositoryState(StrEnum):
    INCOMPLETE = auto()
    LINKED = auto()
    UNLINKED = auto()


class RepositoryDetail(Schema):
    state: RepositoryState
    full_name: str
    url: str | None
    is_private: bool
    has_webhook: bool
    poll_error: ErrorCode | None


class IssueProgress(Schema):
    task_count: int
    issue_count: int
    queued_count: int
    resumes_at: datetime | None = Field(description="Set while a rate limit delays the queue.")
    queue_error: ErrorCode | None


class ProjectGitHub(Schema):
    login: str | None = Field(description="The caller's GitHub account, if they are connected.")
    repository: RepositoryDetail | None
    issues: IssueProgress


class RepositoryPreview(Schema):
    suggested_name: str
    file_paths: list[str]
    task_counts_by_directory: dict[str, int]
    digest: str


class RepositoryCreation(InputSchema):
    # GitHub would silently replace any other character.
    name: str = Field(min_length=1, max_length=100, pattern=r"^[A-Za-z0-9._-]+$")
    is_private: bool = True
    preview_digest: str = Field(max_length=64)


class RepositoryChoice(InputSchema):
    repository: Annotated[str, Field(min_length=1, max_length=300), AfterValidator(parse_full_name)]


class IssueChoice(InputSchema):
    issue: str = Field(min_length=1, max_length=300, description="12, #12 or the issue's URL.")
