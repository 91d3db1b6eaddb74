"""Prepare the dev database and serve the API on API_PORT."""

import logging
import os

from werkzeug.serving import make_server

from dev.app import create_app
from dev.demo_accounts import seed_demo_accounts
from dev.migration import migrate_dev_database
from dev.postgres import create_database_if_missing, get_database_url
from lovage.toilets.bundled_data import seed_bundled_data


def main() -> None:
    create_database_if_missing(get_database_url())
    app = create_app()
    with app.app_context():
        migrate_dev_database()
        seed_bundled_data()
        seed_demo_accounts()

    # The access log prints query strings, which hold coordinates.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    port = int(os.environ.get("API_PORT", "8000"))
    # Every interface, so that a phone on the same network can connect.
    server = make_server("0.0.0.0", port, app, threaded=True)
    print(f"API: http://localhost:{port}", flush=True)
    server.serve_forever()


if __name__ == "__main__":
    main()
