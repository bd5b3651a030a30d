"""Development settings: local addresses unless the environment names others."""

import os
from base64 import urlsafe_b64encode
from pathlib import Path

from planloom.settings import Settings

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/planloom_dev",
    "REDIS_URL": "redis://localhost:6379/0",
    "REDIS_KEY_PREFIX": "planloom-dev",
    "STORAGE_DIRECTORY": str(Path(__file__).parent.parent / ".cache" / "storage"),
    "ENCRYPTION_KEY": urlsafe_b64encode(b"planloom development".ljust(32)).decode(),
    "MAIL_SERVER": "localhost",
    "MAIL_DEFAULT_SENDER": "Planloom <planloom@example.com>",
    "PORT": "5050",
}


def load_dev_settings() -> Settings:
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    os.environ.setdefault("PUBLIC_URL", f"http://localhost:{os.environ['PORT']}")
    return Settings()
