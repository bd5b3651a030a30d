"""Sends one HTTP request to GitHub and classifies its failure."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Any, TypeVar

import requests
from pydantic import TypeAdapter, ValidationError

from planloom.clock import get_now
from planloom.errors import ErrorCode
from planloom.github.errors import RateLimitedError, RefusedError, UnavailableError
from planloom.github.resources import ErrorBody

T = TypeVar("T")

TIMEOUT_SECONDS = 10
MIN_RATE_LIMIT_DELAY = timedelta(minutes=1)
API_HEADERS = {
    "Accept": "application/vnd.github+json",
    "User-Agent": "Planloom",
    "X-GitHub-Api-Version": "2026-03-10",
}


def send_request(
    method: str, url: str, headers: Mapping[str, str], **options: Any
) -> requests.Response:
    """Return the response, unless it is an outage or a rate limit."""
    options.setdefault("allow_redirects", False)
    try:
        response = requests.request(
            method, url, headers={**API_HEADERS, **headers}, timeout=TIMEOUT_SECONDS, **options
        )
    except requests.RequestException as error:
        raise UnavailableError(f"{method} {url} raised {type(error).__name__}") from error
    if response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        raise UnavailableError(f"{method} {url} returned {response.status_code}")
    if response.status_code in (HTTPStatus.FORBIDDEN, HTTPStatus.TOO_MANY_REQUESTS):
        _raise_on_rate_limit(response)
    return response


def require_success(response: requests.Response, codes: Mapping[int, ErrorCode]) -> None:
    """Raise RefusedError unless the status is 2xx. codes maps a status to its error code."""
    if response.status_code >= HTTPStatus.MULTIPLE_CHOICES:
        code = codes.get(response.status_code, ErrorCode.GITHUB_REFUSED)
        raise RefusedError(code, response.status_code, parse_error(response).describe_reason())


def parse_response(response: requests.Response, result_type: type[T]) -> T:
    try:
        return TypeAdapter(result_type).validate_json(response.content)
    except ValidationError as error:
        raise UnavailableError(f"{response.url} returned an unexpected body") from error


def parse_error(response: requests.Response) -> ErrorBody:
    try:
        return ErrorBody.model_validate_json(response.content)
    except ValidationError:
        return ErrorBody(message=response.reason)


def _raise_on_rate_limit(response: requests.Response) -> None:
    status, headers = response.status_code, response.headers
    if headers.get("retry-after", "").isdecimal():
        raise RateLimitedError(get_now() + timedelta(seconds=int(headers["retry-after"])))
    if headers.get("x-ratelimit-remaining") == "0":
        raise RateLimitedError(datetime.fromtimestamp(int(headers["x-ratelimit-reset"]), UTC))
    # A secondary limit without these headers differs from a missing permission only in its text.
    if status == HTTPStatus.TOO_MANY_REQUESTS or "secondary rate" in parse_error(response).message:
        raise RateLimitedError(get_now() + MIN_RATE_LIMIT_DELAY, is_estimate=True)
