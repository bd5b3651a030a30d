"""Standard output of the command-line tools."""

import os
import sys


def print_output(text: str) -> None:
    """Print text as UTF-8, or exit without a traceback when a reader has closed the pipe."""
    try:
        sys.stdout.buffer.write(f"{text}\n".encode())
        sys.stdout.flush()
    except BrokenPipeError:
        # The interpreter flushes sys.stdout again at exit, which would raise the same error.
        os.dup2(os.open(os.devnull, os.O_WRONLY), sys.stdout.fileno())
        sys.exit(1)
