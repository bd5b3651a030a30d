"""Fails unless the migrations, applied to an empty database, produce the models' schema."""

from flask_migrate import check, upgrade

from dev.databases import create_temporary_database
from planloom.app import create_app
from planloom.services import create_services

if __name__ == "__main__":
    with (
        create_temporary_database() as settings,
        create_app(settings, create_services(settings)).app_context(),
    ):
        upgrade()
        check()
