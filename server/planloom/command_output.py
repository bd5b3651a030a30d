"""Standard output of the command-line tools."""

import os
import sys


def print_output(text: str) -> None:
    """Print text, or exit without a traceback when a reader such as head has closed the pipe."""
    try:
        print(text, flush=True)
    except BrokenPipeError:
        # The interpreter flushes sys.stdout again at exit, which would raise the same error.
        os.dup2(os.open(os.devnull, os.O_WRONLY), sys.stdout.fileno())
        sys.exit(1)
