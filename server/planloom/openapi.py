"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path
from typing import Any

from flask_openapi import Info, OpenAPI
from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from planloom.features import ROUTES
from planloom.http.error_responses import ErrorResponse
from planloom.http.router import register_route
from planloom.realtime.schemas import ProjectChange, UserChange

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
SOCKET_EVENT_SCHEMAS: list[type[BaseModel]] = [ProjectChange, UserChange]


def build_openapi_document() -> dict[str, Any]:
    app = OpenAPI(
        __name__,
        info=Info(title="Planloom API", version="0.1.0"),
        security_schemes={"bearer": {"type": "http", "scheme": "bearer"}},
        validation_error_model=ErrorResponse,
    )
    app.openapi_version = "3.1.0"
    for route in ROUTES:
        register_route(app, route, is_documented=True)
    document = app.api_doc
    # A schema that is both sent and received takes its response form, with every field present.
    document["components"]["schemas"].update(_build_response_schemas())
    return document


def _build_response_schemas() -> dict[str, Any]:
    schemas = [route.response_schema for route in ROUTES if route.response_schema]
    _, root_schema = models_json_schema(
        [(schema, "serialization") for schema in [*schemas, *SOCKET_EVENT_SCHEMAS]],
        ref_template="#/components/schemas/{model}",
    )
    return dict(root_schema["$defs"])


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(), indent=2, sort_keys=True) + "\n")
