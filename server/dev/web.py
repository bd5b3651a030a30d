"""Serves the dev app with the production web server, on PORT."""

import os
import sys

from dev.settings import load_dev_settings

if __name__ == "__main__":
    load_dev_settings()
    # A phone reaches the server over the local network, so HOST defaults to every interface.
    address = f"{os.environ.get('HOST', '0.0.0.0')}:{os.environ['PORT']}"
    options = ["--bind", address, "--graceful-timeout", "1"]
    command = [sys.executable, "-m", "gunicorn", *options, *sys.argv[1:]]
    os.execv(sys.executable, [*command, "dev.app:create_dev_app('gevent')"])
