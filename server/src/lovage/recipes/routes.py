from apiflask import APIBlueprint, FileSchema
from flask import Response, send_from_directory

from lovage.accounts.authentication import allow_anonymous
from lovage.clock import get_current_time
from lovage.entitlements.access import require_subscription
from lovage.recipes.library import IMAGES_DIRECTORY, load_recipes
from lovage.recipes.schemas import Recipe, RecipeList

IMAGE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60

recipes_blueprint = APIBlueprint("recipes", __name__)


@recipes_blueprint.get("/recipes/daily")
@require_subscription
@recipes_blueprint.output(RecipeList)
def list_recipes() -> RecipeList:
    """Return every recipe. The phone caches the set, filters it and picks the day's three."""
    fetched_at = get_current_time()
    return RecipeList(
        items=[Recipe(**dict(content), fetched_at=fetched_at) for content in load_recipes()]
    )


@recipes_blueprint.get("/recipes/<recipe_id>/image")
@allow_anonymous
@recipes_blueprint.output(FileSchema(), content_type="image/png")
def get_recipe_image(recipe_id: str) -> Response:
    """Return a 1074 by 360 pixel illustration with a transparent background."""
    return send_from_directory(IMAGES_DIRECTORY, f"{recipe_id}.png", max_age=IMAGE_MAX_AGE_SECONDS)
