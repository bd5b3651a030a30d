"""Creates, migrates and seeds the dev database."""

import argparse

from flask_migrate import upgrade

from dev.app import create_dev_app
from dev.databases import create_database, drop_database
from dev.seed import seed_database
from dev.settings import load_dev_settings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--drop", action="store_true", help="drop the database instead")
    url = load_dev_settings().sqlalchemy_url
    if parser.parse_args().drop:
        drop_database(url)
        return
    create_database(url)
    with create_dev_app().app_context():
        upgrade()
        seed_database()


if __name__ == "__main__":
    main()
