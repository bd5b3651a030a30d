from collections import deque

from kombu.utils import json

from planloom.jobs import JOBS_BY_NAME

MAX_JOB_COUNT = 5000


class InMemoryJobQueue:
    """Holds jobs, serialized as Celery would, until the test runs them. Delays are ignored."""

    def __init__(self):
        self.messages = deque()

    def send_job(self, name, arguments, delay_seconds):
        self.messages.append((name, json.dumps(arguments)))

    def run_next_job(self, app):
        name, arguments = self.messages.popleft()
        JOBS_BY_NAME[name].run(app, *json.loads(arguments))

    def run_jobs(self, app):
        for _ in range(MAX_JOB_COUNT):
            if not self.messages:
                return
            self.run_next_job(app)
        raise AssertionError(f"The queue is not empty after {MAX_JOB_COUNT} jobs")
