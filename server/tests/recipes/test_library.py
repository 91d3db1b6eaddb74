import pytest
from pydantic import ValidationError

from lovage.recipes import library


@pytest.mark.parametrize(
    ("ingredient_names", "expected_level"),
    [
        (["rice", "carrots"], "low"),
        (["rice", "sweet potato"], "moderate"),
        (["garlic", "sweet potato"], "high"),
    ],
)
def test_compute_level_returns_the_highest_level(ingredient_names, expected_level):
    assert library.compute_level(ingredient_names) == expected_level


def test_compute_level_is_not_low_with_an_unresolved_ingredient():
    assert library.compute_level(["rice", "xyzzy"]) == "unknown"


def test_build_image_url_changes_with_the_image_content(tmp_path, monkeypatch):
    monkeypatch.setattr(library, "IMAGES_DIRECTORY", tmp_path)
    (tmp_path / "soup.png").write_bytes(b"first")
    first_url = library.build_image_url("soup")

    (tmp_path / "soup.png").write_bytes(b"second")

    assert library.build_image_url("soup") != first_url


def test_read_recipe_rejects_a_preparation_with_an_unquoted_comma(tmp_path):
    relative_path = "breakfast/spinach-and-feta-eggs.yaml"
    valid_yaml = (library.RECIPES_DIRECTORY / relative_path).read_bytes()
    path = tmp_path / relative_path
    path.parent.mkdir()
    path.write_bytes(valid_yaml.replace(b"crumbled", b"drained, then crumbled"))

    with pytest.raises(ValidationError, match="then crumbled"):
        library.read_recipe(path)
