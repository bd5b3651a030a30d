"""Rate limits, counted in Redis. Limits per address leave room for a classroom behind one."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from planloom.auth.current_user import get_current_user
from planloom.job_queue import REDIS_TIMEOUT_SECONDS
from planloom.settings import Settings

limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        "key_prefix": f"{settings.redis_key_prefix}:limits",
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    }
    limiter.init_app(app)


def get_account_key() -> str:
    return str(get_current_user().id)
