"""Typed route declarations on top of flask-openapi.

A view takes its path parameters by name, and pydantic models named `body`, `query` or `form`. Its
return annotation is the response schema; None means 204. The transaction commits when it returns.
"""

import re
from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from http import HTTPStatus
from typing import Any, Literal, TypeVar, get_type_hints

from flask import Response
from flask_openapi import OpenAPI
from pydantic import BaseModel, create_model

from planloom.database import commit_transaction
from planloom.http.error_responses import ErrorResponse
from planloom.http.json_bodies import MAX_JSON_BODY_BYTES
from planloom.http.responses import create_json_response

# What an upload's max_body_bytes allows for the multipart boundaries and the form's other fields.
FORM_OVERHEAD_BYTES = 64 * 1024

Method = Literal["GET", "POST", "PUT", "PATCH", "DELETE"]
View = Callable[..., BaseModel | Response | None]
ViewT = TypeVar("ViewT", bound=View)


@dataclass(frozen=True)
class Route:
    method: Method
    rule: str
    view: View
    status: HTTPStatus
    response_schema: type[BaseModel] | None
    is_public: bool
    max_body_bytes: int

    @property
    def endpoint(self) -> str:
        return self.view.__name__

    @property
    def has_json_body(self) -> bool:
        return "body" in self.view.__annotations__


class Router:
    """The routes of one feature. View names are operation ids, so they are unique in the API."""

    def __init__(self) -> None:
        self.routes: list[Route] = []

    def add_route(
        self,
        method: Method,
        rule: str,
        *,
        status: HTTPStatus = HTTPStatus.OK,
        response_schema: type[BaseModel] | None = None,
        is_public: bool = False,
        max_body_bytes: int = MAX_JSON_BODY_BYTES,
    ) -> Callable[[ViewT], ViewT]:
        """Declare a route. response_schema documents a view that builds its own Response."""

        def record_view(view: ViewT) -> ViewT:
            return_type = get_type_hints(view)["return"]
            self.routes.append(
                Route(
                    method=method,
                    rule=rule,
                    view=view,
                    status=HTTPStatus.NO_CONTENT if return_type is type(None) else status,
                    response_schema=(
                        return_type if issubclass(return_type, BaseModel) else response_schema
                    ),
                    is_public=is_public,
                    max_body_bytes=max_body_bytes,
                )
            )
            return view

        return record_view


def register_route(app: OpenAPI, route: Route, *, is_documented: bool = False) -> None:
    """Add route to app. Documenting is optional because it slows the start of a process."""
    register_view = getattr(app, route.method.lower())
    register_view(
        route.rule,
        endpoint=route.endpoint,
        operation_id=route.endpoint,
        responses={
            route.status: route.response_schema,
            422: ErrorResponse,
            "default": ErrorResponse,
        },
        security=None if route.is_public else [{"bearer": []}],
        doc_ui=is_documented,
    )(_create_flask_view(route))


def _create_flask_view(route: Route) -> Callable[..., Response]:
    @wraps(route.view)
    def handle_request(path: BaseModel, **models: BaseModel) -> Response:
        result = route.view(**dict(path), **models)
        commit_transaction()
        if isinstance(result, BaseModel):
            return create_json_response(result, route.status)
        return result or Response(status=route.status)

    # flask-openapi expects the path parameters as one model, under the name `path`.
    type_hints = get_type_hints(route.view, include_extras=True)
    path_fields: dict[str, Any] = {
        name: type_hints.pop(name) for name in re.findall(r"(\w+)>", route.rule)
    }
    handle_request.__annotations__ = {**type_hints, "path": create_model("Path", **path_fields)}
    return handle_request
