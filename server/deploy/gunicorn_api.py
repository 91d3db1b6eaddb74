"""The API processes: `gunicorn --config deploy/gunicorn_api.py`."""

import os

wsgi_app = "lovage.wsgi:app"
bind = os.environ.get("API_ADDRESS", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gthread"
# Equal to the database pool's size. A photo analysis holds a thread for seconds.
threads = 10
# Longer than the proxy's idle timeout, so that the proxy never reuses a closing connection.
keepalive = 75
control_socket_disable = True
# Requests already run in parallel, and idle BLAS threads busy-wait on their cores.
raw_env = ["OPENBLAS_NUM_THREADS=1"]
