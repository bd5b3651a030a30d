"""gunicorn reads this file when it starts in this directory. WEB_CONCURRENCY sets the processes."""

import signal

wsgi_app = "planloom.wsgi:app"
worker_class = "gevent"
# Each open socket holds a connection.
worker_connections = 4000
# Preloading would import psycopg before gevent's patches, and queries would block the process.
preload_app = False
# Sockets never close by themselves, so a shutdown waits this long whenever one is open.
graceful_timeout = 15
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """The master relays Ctrl-C, and a gevent worker that is told twice exits with a traceback."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
