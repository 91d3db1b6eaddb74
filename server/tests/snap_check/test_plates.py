import json
from base64 import b64encode
from threading import Event, Thread

import pytest
from pydantic import ValidationError
from werkzeug import Request, Response
from werkzeug.serving import make_server

from lovage.settings import Settings
from lovage.snap_check import plates
from tests.photos import UNREADABLE_ERROR, analyze_image, draw_plate


def build_completion(content):
    choice = {"index": 0, "message": {"role": "assistant", "content": content}}
    return Response(json.dumps({"object": "chat.completion", "choices": [choice]}))


class FakeVisionModel:
    def __init__(self):
        self.requests = []
        self.response = build_completion('{"foods": ["garlic bread", "salmon"]}')
        self.can_respond = Event()
        self.can_respond.set()

    @Request.application
    def handle_request(self, request):
        self.requests.append((request.path, request.json))
        self.can_respond.wait()
        return self.response


@pytest.fixture
def vision_model(app, monkeypatch):
    model = FakeVisionModel()
    server = make_server("127.0.0.1", 0, model.handle_request)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    monkeypatch.setitem(app.config, "VISION_MODEL_URL", f"http://127.0.0.1:{server.port}/v1/")
    monkeypatch.setitem(app.config, "VISION_MODEL_NAME", "test-model")
    yield model
    model.can_respond.set()
    server.shutdown()


def analyze_plate(user):
    return analyze_image(user, draw_plate(), "plate")


def test_catalog_rates_the_recognized_foods(subscriber, vision_model):
    trigger = subscriber.create_record("triggers", name="garlic")

    items = analyze_plate(subscriber).json["items"]

    assert [(item["name"], item["level"], item["conflictsTriggerIds"]) for item in items] == [
        ("Garlic bread", "high", [trigger["id"]]),
        ("Salmon", "low", []),
    ]


def test_recognized_foods_are_unconfirmed(subscriber, vision_model):
    items = analyze_plate(subscriber).json["items"]

    assert [item["isConfirmed"] for item in items] == [False, False]


def test_request_asks_the_configured_model_for_a_json_schema(subscriber, vision_model):
    analyze_plate(subscriber)

    [(path, body)] = vision_model.requests
    assert (path, body["model"]) == ("/v1/chat/completions", "test-model")
    assert body["response_format"]["type"] == "json_schema"
    assert body["response_format"]["json_schema"]["schema"]["required"] == ["foods"]


def test_request_holds_the_photo_as_a_data_url(subscriber, vision_model):
    photo = subscriber.get(f"/media/{analyze_plate(subscriber).json['photoKey']}").data

    [(_, body)] = vision_model.requests
    expected_url = f"data:image/jpeg;base64,{b64encode(photo).decode()}"
    assert {"type": "image_url", "image_url": {"url": expected_url}} in body["messages"][0][
        "content"
    ]


def test_repeated_food_is_listed_once(subscriber, vision_model):
    vision_model.response = build_completion('{"foods": ["rice", " Rice"]}')

    assert [item["name"] for item in analyze_plate(subscriber).json["items"]] == ["Rice"]


def test_photo_without_food_is_unreadable(subscriber, vision_model):
    vision_model.response = build_completion('{"foods": []}')

    assert analyze_plate(subscriber).json == UNREADABLE_ERROR


@pytest.mark.parametrize(
    "model_response",
    [
        pytest.param(Response('{"error": {"message": "model not found"}}', 404), id="404"),
        pytest.param(Response(status=500), id="500"),
        pytest.param(Response("<html></html>"), id="not JSON"),
        pytest.param(Response('{"choices": []}'), id="no choices"),
        pytest.param(build_completion(None), id="null content"),
        pytest.param(build_completion("I can see rice."), id="prose"),
        pytest.param(build_completion('{"foods": ["ri'), id="truncated"),
        pytest.param(build_completion('{"foods": [{"name": "rice"}]}'), id="wrong type"),
        pytest.param(build_completion('{"foods": ["ri\\u0000ce"]}'), id="NUL"),
        pytest.param(build_completion(json.dumps({"foods": ["rice"] * 21})), id="21 foods"),
    ],
)
def test_malformed_reply_returns_503_and_stores_nothing(subscriber, vision_model, model_response):
    vision_model.response = model_response

    response = analyze_plate(subscriber)

    assert (response.status_code, response.json["code"]) == (503, "analysis_unavailable")
    assert subscriber.list_records("fodmap-checks") == []


def test_timeout_returns_503(subscriber, vision_model, monkeypatch):
    monkeypatch.setattr(plates, "TIMEOUT_SECONDS", 0.2)
    vision_model.can_respond.clear()

    response = analyze_plate(subscriber)

    assert response.status_code == 503
    assert response.json["message"] == "the vision model failed with ReadTimeout"


def test_failure_is_logged_without_the_reply(subscriber, vision_model, caplog):
    vision_model.response = build_completion("I can see lentils.")

    analyze_plate(subscriber)

    assert "the vision model failed with ValidationError" in caplog.text
    assert "lentils" not in caplog.text


def test_model_url_requires_a_model_name(settings):
    with pytest.raises(ValidationError, match="vision_model_name"):
        Settings(**settings.model_dump(exclude_unset=True), vision_model_url="http://model.test/v1")
