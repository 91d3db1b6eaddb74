import pytest

from lovage.patterns.candidates import GROUP_ARTWORK, UNKNOWN_FOOD_ARTWORK
from lovage.patterns.stress import STRESS_ARTWORK
from tests.artwork import BUNDLED_ARTWORK_NAMES


@pytest.mark.parametrize("name", [*GROUP_ARTWORK.values(), UNKNOWN_FOOD_ARTWORK, STRESS_ARTWORK])
def test_artwork_is_bundled_in_the_app(name):
    assert name in BUNDLED_ARTWORK_NAMES
