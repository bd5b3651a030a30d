"""GitHub's failures, as API errors. A job catches them and a route lets them through."""

from datetime import datetime
from http import HTTPStatus

from planloom.errors import ApiError, ErrorCode


class GitHubError(ApiError):
    """The base class of every failure of a request to GitHub."""


class DisconnectedError(GitHubError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.GITHUB_DISCONNECTED, message)


class UnavailableError(GitHubError):
    """There was no valid response, so a write may or may not have taken effect."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.GITHUB_UNAVAILABLE, message, status=HTTPStatus.FAILED_DEPENDENCY)


class RateLimitedError(GitHubError):
    """is_estimate is true if GitHub named no end, so that retry_at is only the earliest one."""

    def __init__(self, retry_at: datetime, *, is_estimate: bool = False) -> None:
        super().__init__(
            ErrorCode.GITHUB_RATE_LIMITED,
            f"GitHub's rate limit is exceeded until {retry_at}",
            {"retryAt": retry_at.isoformat()},
            status=HTTPStatus.FAILED_DEPENDENCY,
        )
        self.retry_at = retry_at
        self.is_estimate = is_estimate


class RefusedError(GitHubError):
    """GitHub rejected the request, which therefore had no effect."""

    def __init__(self, code: ErrorCode, github_status: int, reason: str) -> None:
        super().__init__(code, f"GitHub responded {github_status}: {reason}", {"reason": reason})
        self.github_status = github_status
