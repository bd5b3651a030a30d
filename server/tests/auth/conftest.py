import re

import pytest


@pytest.fixture
def read_code(run_jobs, sent_mail):
    """Send the queued mail and return the code in the last message."""

    def read_last_code():
        run_jobs()
        return re.search(r"\d{6}", sent_mail[-1].body)[0]

    return read_last_code
