"""The application factory."""

import gc
import time
from pathlib import Path
from typing import Literal

from flask import Flask, Response, request
from flask_compress import Compress
from flask_migrate import Migrate
from flask_openapi import OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from planloom.auth.current_user import configure_login, get_current_user
from planloom.database import commit_transaction, db
from planloom.features import ROUTES
from planloom.http.error_responses import register_error_handlers, render_validation_error
from planloom.http.json_bodies import MAX_JSON_BODY_BYTES, JsonProvider, check_json_body
from planloom.http.rate_limits import configure_rate_limits
from planloom.http.router import register_route
from planloom.jobs import create_celery
from planloom.logs import log_requests
from planloom.mail.outbox import configure_mail
from planloom.realtime.connections import configure_sockets
from planloom.services import Services
from planloom.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
ROUTES_BY_ENDPOINT = {route.endpoint: route for route in ROUTES}


def create_app(
    settings: Settings,
    services: Services,
    *,
    async_mode: Literal["gevent", "threading"] = "threading",
    flask_config: dict[str, object] | None = None,
) -> Flask:
    """Build the app. async_mode is "gevent" under gunicorn's gevent worker."""
    app = OpenAPI(
        "planloom",
        doc_ui=False,
        static_folder=None,
        template_folder=".",
        validation_error_callback=render_validation_error,
    )
    app.json = JsonProvider(app)
    app.extensions["planloom.settings"] = settings
    app.extensions["planloom.services"] = services
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS={"pool_pre_ping": True, "hide_parameters": True},
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_LEVEL=4,
        COMPRESS_STREAMS=False,
    )
    app.config.update(flask_config or {})

    log_requests(app)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Compress(app)
    configure_login(app)
    configure_mail(app, settings)
    app.before_request(_apply_route_options)
    app.after_request(_add_common_headers)
    configure_rate_limits(app, settings)
    configure_sockets(app, services.socket_manager, async_mode)
    register_error_handlers(app)
    for route in ROUTES:
        register_route(app, route)
    app.extensions["celery"] = create_celery(app, settings)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.proxy_count, x_proto=settings.proxy_count
    )
    # A large request triggers a full collection, which would traverse every imported object.
    gc.freeze()
    return app


def _apply_route_options() -> None:
    """Authenticate, then bound the body, before it is validated."""
    route = ROUTES_BY_ENDPOINT.get(request.endpoint or "")
    if route is None or request.method == "OPTIONS":
        return
    request.max_content_length = route.max_body_bytes
    if not route.is_public:
        get_current_user()
    if route.max_body_bytes > MAX_JSON_BODY_BYTES:
        # A slow upload must hold neither a lock nor a pooled connection.
        commit_transaction()
    if route.has_json_body:
        check_json_body()


def _add_common_headers(response: Response) -> Response:
    # The app corrects the time of a queued move by its offset from this clock.
    response.headers["X-Server-Time"] = str(time.time_ns() // 1_000_000)
    response.headers["X-Content-Type-Options"] = "nosniff"
    # The app keeps its own cache and clears it at sign-out; the system's HTTP cache would not.
    response.headers["Cache-Control"] = "no-store"
    return response
