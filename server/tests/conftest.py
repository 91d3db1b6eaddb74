import flask_migrate
import pytest
from argon2 import PasswordHasher, profiles
from hypothesis import settings as hypothesis_settings

from dev import postgres
from lovage.accounts import hashing
from lovage.app import create_app
from lovage.database import db
from lovage.entitlements.access import grant_entitlement
from lovage.rate_limits import limiter
from lovage.settings import Settings
from tests.api_user import sign_up
from tests.smtp_server import serve_smtp

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")

CONFIG_OVERRIDES = {
    "PROPAGATE_EXCEPTIONS": True,
    "RATELIMIT_ENABLED": False,
    "CELERY": {"task_always_eager": True},
}


@pytest.fixture(scope="session")
def database_url():
    """An empty database beside the one at DATABASE_URL."""
    base_url = postgres.get_database_url()
    url = postgres.replace_database_name(base_url, f"{postgres.get_database_name(base_url)}_test")
    try:
        postgres.drop_database(url)
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)
    postgres.create_database_if_missing(url)
    return url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        jwt_secret_key="test-secret-" * 4,
        media_directory=tmp_path_factory.mktemp("media"),
        redis_url=None,
        mail_server="127.0.0.1",
        mail_use_tls=False,
        mail_default_sender="lovage@example.com",
    )


@pytest.fixture(scope="session")
def migrated_app(settings):
    app = create_app(settings, config_overrides=CONFIG_OVERRIDES)
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(migrated_app, monkeypatch):
    """The app, with the cheapest password hash, and every table emptied after the test."""
    monkeypatch.setattr(hashing, "hasher", PasswordHasher.from_parameters(profiles.CHEAPEST))
    migrated_app.extensions["celery"].set_current()
    yield migrated_app
    with migrated_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def create_app_variant(app, settings):
    """A factory of further apps on the same database, with the given configuration keys."""
    variants = []

    def create_variant(**config):
        variants.append(create_app(settings, config_overrides=CONFIG_OVERRIDES | config))
        return variants[-1]

    yield create_variant
    for variant in variants:
        with variant.app_context():
            db.engine.dispose()
    # The limiter and the default Celery app are global to the process.
    limiter.enabled = False
    app.extensions["celery"].set_default()


@pytest.fixture
def mailbox():
    with serve_smtp() as mailbox:
        yield mailbox


@pytest.fixture
def client(app):
    """A client with no token."""
    return app.test_client()


@pytest.fixture
def user(app):
    return sign_up(app)


@pytest.fixture
def other_user(app):
    return sign_up(app)


@pytest.fixture
def subscriber(app):
    user = sign_up(app)
    with app.app_context():
        grant_entitlement(user.id, "test_product")
    return user
