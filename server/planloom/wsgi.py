"""The production entry of the web processes."""

from planloom.app import create_app
from planloom.logs import configure_logging
from planloom.services import create_services
from planloom.settings import Settings

configure_logging()
settings = Settings()
app = create_app(settings, create_services(settings), async_mode="gevent")
