"""Checks on the committed output of scripts/renderRecipeArtwork.ts."""

import pytest
from PIL import Image

from lovage.recipes.library import IMAGES_DIRECTORY, list_recipe_paths

IMAGE_PATHS = sorted(IMAGES_DIRECTORY.glob("*.png"))
MAX_IMAGE_BYTES = 30_000


def test_images_correspond_one_to_one_with_recipes():
    assert {path.stem for path in IMAGE_PATHS} == {path.stem for path in list_recipe_paths()}


def test_no_two_images_are_identical():
    assert len({path.read_bytes() for path in IMAGE_PATHS}) == len(IMAGE_PATHS)


def test_no_image_exceeds_the_size_limit():
    assert [path.name for path in IMAGE_PATHS if path.stat().st_size > MAX_IMAGE_BYTES] == []


@pytest.mark.parametrize("path", IMAGE_PATHS, ids=lambda path: path.stem)
def test_image_is_a_transparent_card_at_triple_resolution(path):
    with Image.open(path) as image:
        assert image.size == (358 * 3, 120 * 3)
        assert image.has_transparency_data
