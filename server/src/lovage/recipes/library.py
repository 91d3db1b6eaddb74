"""The recipes in content/recipes, each named <meal type>/<id>.yaml."""

import hashlib
from collections.abc import Iterable
from functools import cache
from pathlib import Path

from lovage.content import CONTENT_DIRECTORY, read_yaml
from lovage.foods.catalog import load_catalog
from lovage.foods.content_files import get_highest_level
from lovage.recipes.schemas import RecipeContent
from lovage.schemas import FodmapLevel

RECIPES_DIRECTORY = CONTENT_DIRECTORY / "recipes"
IMAGES_DIRECTORY = RECIPES_DIRECTORY / "images"


def compute_level(ingredient_names: Iterable[str]) -> FodmapLevel:
    """Return the highest level of any ingredient. "low" requires that every name resolves."""
    foods = [load_catalog().find_food(name) for name in ingredient_names]
    level = get_highest_level(food for food in foods if food)
    return "unknown" if level == "low" and None in foods else level


def build_image_url(recipe_id: str) -> str:
    """Return a URL that changes with the image's content, so that caches need not revalidate."""
    digest = hashlib.sha256((IMAGES_DIRECTORY / f"{recipe_id}.png").read_bytes()).hexdigest()
    return f"/recipes/{recipe_id}/image?v={digest[:8]}"


def format_instructions(steps: Iterable[str]) -> str:
    return "\n".join(f"{number}. {step}" for number, step in enumerate(steps, start=1))


def read_recipe(path: Path) -> RecipeContent:
    fields = read_yaml(path)
    steps = fields.pop("steps")
    del fields["artwork"]  # Only scripts/renderRecipeArtwork.ts reads it.
    derived_fields = {
        "id": path.stem,
        "meal_type": path.parent.name,
        "level": compute_level(ingredient["name"] for ingredient in fields["ingredients"]),
        "image_url": build_image_url(path.stem),
        "instructions": format_instructions(steps),
    }
    # An unquoted comma in a YAML flow mapping truncates the value and starts an extra key.
    return RecipeContent.model_validate(fields | derived_fields, extra="forbid")


def list_recipe_paths() -> list[Path]:
    return sorted(RECIPES_DIRECTORY.glob("*/*.yaml"))


@cache
def load_recipes() -> list[RecipeContent]:
    return [read_recipe(path) for path in list_recipe_paths()]
