"""Runs a Celery worker for both queues, with beat embedded."""

from dev.app import create_dev_app
from dev.settings import load_dev_settings

if __name__ == "__main__":
    storage_directory = load_dev_settings().storage_directory
    storage_directory.mkdir(parents=True, exist_ok=True)
    celery = create_dev_app().extensions["celery"]
    celery.conf.worker_redirect_stdouts = False
    celery.worker_main(
        [
            "--quiet",
            "worker",
            "--beat",
            f"--schedule={storage_directory / 'beat-schedule'}",
            "--concurrency=2",
            "--without-mingle",
            "--without-gossip",
        ]
    )
