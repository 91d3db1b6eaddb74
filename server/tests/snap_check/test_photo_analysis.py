from pathlib import Path

import pytest
from PIL import Image, ImageFilter

from lovage.snap_check import ocr
from tests.photos import UNREADABLE_ERROR, analyze_image, draw_plate, draw_text, upload_image
from tests.populated_account import upload_pdf

SAMPLE_MENU_PATH = Path(__file__).parents[3] / "dev" / "assets" / "sample-menu.jpg"


def test_french_onion_soup_conflicts_with_suspected_onion(subscriber):
    trigger = subscriber.create_record("triggers", name="onion", status="suspected")

    [item] = analyze_image(subscriber, draw_text("French onion soup"), "menu").json["items"]

    assert item["name"] == "French onion soup"
    assert item["level"] == "high"
    assert item["conflictsTriggerIds"] == [trigger["id"]]


def test_tolerated_trigger_is_not_a_conflict(subscriber):
    subscriber.create_record("triggers", name="onion", status="tolerated")

    [item] = analyze_image(subscriber, draw_text("French onion soup"), "menu").json["items"]

    assert item["conflictsTriggerIds"] == []


def test_printed_description_is_kept_and_rated(subscriber):
    image = draw_text("GRILLED SALMON 18\nwith garlic, lemon and rice")

    [item] = analyze_image(subscriber, image, "menu").json["items"]

    assert item["description"] == "with garlic, lemon and rice"
    assert "garlic" in item["ingredients"]


def test_sample_menu_lists_every_dish_in_order(subscriber):
    items = analyze_image(subscriber, Image.open(SAMPLE_MENU_PATH), "menu").json["items"]

    assert [item["name"] for item in items] == [
        "French onion soup",
        "Salmon sashimi",
        "Mushroom risotto",
        "Steak frites",
        "Grilled sea bass",
        "Chef's special",
        "Apple tart",
        "Lemon sorbet",
    ]


def test_returned_check_is_stored(subscriber):
    check = analyze_image(subscriber, draw_text("French onion soup"), "menu").json

    assert subscriber.list_records("fodmap-checks") == [check]


def test_check_is_pulled_by_sync(subscriber):
    check = analyze_image(subscriber, draw_plate(), "plate").json

    assert [change["id"] for change in subscriber.get("/sync").json["changes"]] == [check["id"]]


def test_plate_without_a_model_has_no_items(subscriber):
    response = analyze_image(subscriber, draw_plate(), "plate")

    assert (response.status_code, response.json["items"]) == (200, [])


@pytest.mark.parametrize("kind", ["menu", "plate"])
@pytest.mark.parametrize(
    "image",
    [
        pytest.param(Image.new("RGB", (800, 600), "white"), id="white"),
        pytest.param(Image.new("RGB", (800, 600), "black"), id="black"),
        pytest.param(Image.new("RGB", (1, 1), "white"), id="one pixel"),
        pytest.param(
            draw_text("Garlic bread").filter(ImageFilter.GaussianBlur(8)), id="blurred text"
        ),
        pytest.param(draw_plate().filter(ImageFilter.GaussianBlur(10)), id="blurred plate"),
    ],
)
def test_blank_or_blurred_photo_is_unreadable(subscriber, image, kind):
    response = analyze_image(subscriber, image, kind)

    assert (response.status_code, response.json) == (422, UNREADABLE_ERROR)
    assert subscriber.list_records("fodmap-checks") == []


def test_menu_photo_without_text_is_unreadable(subscriber):
    assert analyze_image(subscriber, draw_plate(), "menu").json == UNREADABLE_ERROR


def test_pdf_is_unreadable(subscriber):
    key = upload_pdf(subscriber)

    response = subscriber.post("/analysis/photo", json={"photoKey": key, "kind": "menu"})

    assert response.json == UNREADABLE_ERROR


def test_tesseract_timeout_returns_503(subscriber, monkeypatch):
    monkeypatch.setattr(ocr, "TIMEOUT_SECONDS", 0.001)

    response = analyze_image(subscriber, draw_text("French onion soup"), "menu")

    assert response.status_code == 503
    assert response.json["message"] == "tesseract failed with TimeoutExpired"


def test_photo_of_another_user_is_not_found(subscriber, other_user):
    body = {"photoKey": upload_image(other_user, draw_plate()), "kind": "plate"}

    assert subscriber.post("/analysis/photo", json=body).status_code == 404


def test_thirteenth_analysis_in_a_minute_is_rate_limited(subscriber, create_app_variant):
    client = create_app_variant(RATELIMIT_ENABLED=True).test_client()
    body = {"photoKey": upload_image(subscriber, draw_plate()), "kind": "plate"}
    headers = {"Authorization": f"Bearer {subscriber.token}"}

    responses = [client.post("/analysis/photo", json=body, headers=headers) for _ in range(13)]

    assert [response.status_code for response in responses] == [200] * 12 + [429]
