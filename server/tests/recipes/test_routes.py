from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from lovage.recipes.library import IMAGES_DIRECTORY, list_recipe_paths

RECIPE_ID = "spinach-and-feta-eggs"


def fetch_recipe(subscriber):
    items = subscriber.get("/recipes/daily").json["items"]
    return next(item for item in items if item["id"] == RECIPE_ID)


def test_list_recipes_returns_every_recipe_regardless_of_triggers(subscriber):
    subscriber.create_record("triggers", name="egg", status="confirmed")

    items = subscriber.get("/recipes/daily").json["items"]

    assert [item["id"] for item in items] == [path.stem for path in list_recipe_paths()]


def test_recipe_has_the_fields_of_its_card(subscriber):
    expected_fields = {
        "title": "Spinach and feta eggs",
        "description": "Soft folds of egg with wilted greens and salty feta.",
        "mealType": "breakfast",
        "servings": 1,
        "minutes": 10,
        "isVegetarian": True,
        "level": "low",
    }

    recipe = fetch_recipe(subscriber)

    assert {name: recipe[name] for name in expected_fields} == expected_fields


def test_ingredient_has_separate_name_measure_and_preparation(subscriber):
    ingredients = fetch_recipe(subscriber)["ingredients"]

    assert {"name": "feta", "measure": "25 g", "preparation": "crumbled"} in ingredients


def test_instructions_have_one_numbered_step_on_each_line(subscriber):
    lines = fetch_recipe(subscriber)["instructions"].split("\n")

    assert [line[:3] for line in lines] == ["1. ", "2. ", "3. ", "4. "]


def test_fetched_at_is_the_time_of_the_latest_request(subscriber):
    fetch_recipe(subscriber)
    request_time = datetime.now(UTC).replace(microsecond=0) + timedelta(hours=1)

    with time_machine.travel(request_time, tick=False):
        recipe = fetch_recipe(subscriber)

    assert datetime.fromisoformat(recipe["fetchedAt"]) == request_time


def test_image_url_serves_the_png_without_a_token(subscriber, client):
    response = client.get(fetch_recipe(subscriber)["imageUrl"])

    assert response.mimetype == "image/png"
    assert response.data == (IMAGES_DIRECTORY / f"{RECIPE_ID}.png").read_bytes()


def test_image_is_publicly_cacheable_for_a_year(client):
    response = client.get(f"/recipes/{RECIPE_ID}/image")

    assert response.headers["Cache-Control"] == "public, max-age=31536000"


@pytest.mark.parametrize("recipe_id", ["missing", "..", "%00", pytest.param("a" * 300, id="long")])
def test_image_of_an_unknown_recipe_is_not_found(client, recipe_id):
    response = client.get(f"/recipes/{recipe_id}/image")

    assert (response.status_code, response.json["code"]) == (404, "not_found")
