"""Exits with one line that names the service, if PostgreSQL or Redis cannot be reached."""

import sys

import psycopg
import redis

from dev.databases import CONNECT_TIMEOUT_SECONDS, connect_to_server
from dev.settings import load_dev_settings
from planloom.settings import Settings


def check_postgresql(settings: Settings) -> None:
    try:
        connect_to_server(settings.sqlalchemy_url).close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL. ({reason})")


def check_redis(settings: Settings) -> None:
    try:
        redis.Redis.from_url(
            settings.redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS
        ).ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot connect to Redis. Start it, or set REDIS_URL. ({error})")


if __name__ == "__main__":
    dev_settings = load_dev_settings()
    check_postgresql(dev_settings)
    check_redis(dev_settings)
