from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError

from lovage.deletion.purge import purge_account


@pytest.fixture
def unavailable_broker(app, monkeypatch):
    monkeypatch.setattr(purge_account, "delay", Mock(side_effect=OperationalError))
