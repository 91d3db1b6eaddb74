"""The socket process: `gunicorn --config deploy/gunicorn_socket.py`.

Each open socket holds a thread, so sockets would exhaust the threads of an API process.
"""

import os

wsgi_app = "lovage.wsgi:app"
bind = os.environ.get("SOCKET_ADDRESS", "127.0.0.1:8001")
# Socket.IO keeps its sessions in process memory, and gunicorn has no sticky routing.
workers = 1
worker_class = "gthread"
threads = int(os.environ.get("MAX_SOCKET_COUNT", "1000"))
worker_connections = 2 * threads
keepalive = 75
# A socket never finishes by itself, and the phones reconnect.
graceful_timeout = 2
control_socket_disable = True
raw_env = ["OPENBLAS_NUM_THREADS=1"]
