import pytest

from lovage.snap_check.schemas import FodmapCheckItem, FodmapCheckItemInput
from tests.photos import analyze_image, draw_plate, upload_image

MINIMAL_ITEM = {"name": "Rice", "level": "low", "groups": [], "conflictsTriggerIds": []}


def put_items(user, items):
    return user.put_record("fodmap-checks", photoKey=upload_image(user, draw_plate()), items=items)


def test_item_input_accepts_every_field_of_an_item():
    assert FodmapCheckItemInput.model_fields.keys() == FodmapCheckItem.model_fields.keys()


def test_put_fills_in_the_optional_item_fields(user):
    [item] = put_items(user, [MINIMAL_ITEM]).json["items"]

    assert item.items() >= {**MINIMAL_ITEM, "conflicts": [], "description": None}.items()


def test_rating_from_food_analysis_can_be_added_to_a_check(subscriber):
    subscriber.create_record("triggers", name="garlic")
    check = analyze_image(subscriber, draw_plate(), "plate").json
    body = {"items": [{"name": "Garlic bread"}]}
    [rating] = subscriber.post("/analysis/foods", json=body).json["items"]

    response = subscriber.put_record(
        "fodmap-checks", check["id"], photoKey=check["photoKey"], items=[rating]
    )

    assert response.json["items"] == [{**rating, "description": None, "isConfirmed": True}]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "a" * 201},
        {"description": "a" * 4001},
        {"question": "\0"},
        {"groups": ["gos"] * 7},
        {"ingredients": ["rice"] * 1001},
        {"usualIngredients": ["a" * 201]},
        {"conflicts": [{"triggerId": "id", "reason": "a" * 4001}]},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_put_rejects_an_out_of_range_item_field(user, fields):
    assert put_items(user, [MINIMAL_ITEM | fields]).status_code == 422


def test_put_rejects_more_than_200_items(user):
    assert put_items(user, [MINIMAL_ITEM] * 201).status_code == 422
