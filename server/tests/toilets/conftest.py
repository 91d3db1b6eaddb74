import pytest

from lovage.database import db
from lovage.toilets.datasets import replace_dataset
from lovage.toilets.place_index import insert_places
from lovage.toilets.schemas import SourceCredit


@pytest.fixture
def store_toilets(app):
    def store_dataset(toilets, credit="City council"):
        with app.app_context():
            replace_dataset(credit, SourceCredit(text=credit, url=None), toilets)
            db.session.commit()

    return store_dataset


@pytest.fixture
def store_localities(app):
    def store_places(localities):
        with app.app_context():
            insert_places(localities)
            db.session.commit()

    return store_places


@pytest.fixture(scope="session")
def write_file(tmp_path_factory):
    """Session-scoped, so that property tests can use it."""
    directory = tmp_path_factory.mktemp("toilets")

    def write_text(name, text, encoding="utf-8"):
        path = directory / name
        path.write_bytes(text.encode(encoding))
        return path

    return write_text
