"""The production entry of Celery's worker and beat, and of the `flask db` commands."""

from planloom.app import create_app
from planloom.logs import configure_logging
from planloom.services import create_services
from planloom.settings import Settings

configure_logging()
settings = Settings()
app = create_app(settings, create_services(settings))
celery = app.extensions["celery"]
