"""The API processes: `gunicorn --config deploy/gunicorn_api.py`."""

import os

wsgi_app = "lovage.wsgi:app"
bind = os.environ.get("API_ADDRESS", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gthread"
# SQLAlchemy's default pool keeps one connection for each of these threads.
threads = 5
# Longer than the proxy's idle timeout, so that the proxy never reuses a closing connection.
keepalive = 75
control_socket_disable = True
