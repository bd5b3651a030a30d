"""JSON logs, one object a line. They hold no header, body, query string or SQL parameter."""

import json
import logging
import re
import time
from datetime import UTC, datetime
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request

logger = logging.getLogger("planloom.requests")

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[\w.-]{1,64}", re.ASCII)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if has_request_context() and "request_id" in g:
            entry["requestId"] = g.request_id
        if record.exc_info:
            entry["exception"] = self.formatException(record.exc_info)
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    # Celery raises the root logger's level to WARNING.
    logging.getLogger("planloom").setLevel(logging.INFO)


def log_requests(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_finish_request)


def _start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = (
        proxy_request_id if REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else uuid4().hex
    )
    g.request_start_time = time.perf_counter()


def _finish_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    fields = {
        "method": request.method,
        # The rule stands for the path, which can hold a secret such as an invite code.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})
    return response
