from http import HTTPStatus

from redis import Redis, RedisError
from sqlalchemy import select

from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode
from planloom.http.router import Router
from planloom.job_queue import REDIS_TIMEOUT_SECONDS
from planloom.schema import Schema
from planloom.services import get_settings

router = Router()


class Health(Schema):
    status: str = "ok"


@router.add_route("GET", "/health", is_public=True)
def get_health() -> Health:
    """Report that the process answers requests."""
    return Health()


@router.add_route("GET", "/ready", is_public=True)
def get_readiness() -> Health:
    """Report that PostgreSQL and Redis are reachable."""
    get_session().execute(select(1))
    try:
        with Redis.from_url(
            get_settings().redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS
        ) as redis:
            redis.ping()
    except RedisError as error:
        status = HTTPStatus.SERVICE_UNAVAILABLE
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable", status=status
        ) from error
    return Health()
