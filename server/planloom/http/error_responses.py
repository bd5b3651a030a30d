"""Converts every failure to the one error shape: code, message and details."""

import logging
from http import HTTPStatus
from typing import Any

from flask import Flask, Response, request
from flask_limiter import RateLimitExceeded
from psycopg.errors import UniqueViolation
from pydantic import JsonValue, ValidationError
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from planloom.errors import ApiError, ErrorCode
from planloom.http.responses import create_json_response
from planloom.schema import Schema

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 20
ERROR_CODES_BY_STATUS = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    details: dict[str, Any]


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPException, render_http_exception)
    app.register_error_handler(RequestEntityTooLarge, render_oversized_request)
    app.register_error_handler(RateLimitExceeded, render_exceeded_rate_limit)
    app.register_error_handler(IntegrityError, render_duplicate_key)
    app.register_error_handler(OperationalError, render_database_outage)
    app.register_error_handler(PoolTimeoutError, render_database_outage)


def render_api_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, details=error.details)
    return create_json_response(body, error.status)


def render_validation_error(error: ValidationError) -> Response:
    fields: dict[str, JsonValue] = {
        ".".join(str(part) for part in item["loc"]) or "body": item["msg"]
        for item in error.errors(include_input=False)[:MAX_REPORTED_FIELD_COUNT]
    }
    message = "; ".join(f"{name}: {reason}" for name, reason in fields.items())
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    return render_api_error(
        ApiError(ErrorCode.INVALID_REQUEST, message, {"fields": fields}, status=status)
    )


def render_http_exception(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    code = ERROR_CODES_BY_STATUS.get(status, ErrorCode.INVALID_REQUEST)
    return render_api_error(ApiError(code, error.description or status.phrase, status=status))


def render_oversized_request(_error: RequestEntityTooLarge) -> Response:
    max_bytes = request.max_content_length
    return render_api_error(
        ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"The request body exceeds the limit of {max_bytes} bytes",
            {"maxBytes": max_bytes},
            status=HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
        )
    )


def render_exceeded_rate_limit(error: RateLimitExceeded) -> Response:
    message = f"The request exceeds the rate limit of {error.description}"
    status = HTTPStatus.TOO_MANY_REQUESTS
    return render_api_error(ApiError(ErrorCode.RATE_LIMITED, message, status=status))


def render_duplicate_key(error: IntegrityError) -> Response:
    """Refuse the second of two concurrent requests that create one id under different locks."""
    if not isinstance(error.orig, UniqueViolation):
        raise error
    message = f"A concurrent request took the key of {error.orig.diag.constraint_name}"
    return render_api_error(ApiError(ErrorCode.ID_CONFLICT, message))


def render_database_outage(error: Exception) -> Response:
    logger.error("A database operation failed", exc_info=error)
    status = HTTPStatus.SERVICE_UNAVAILABLE
    return render_api_error(
        ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable", status=status)
    )
