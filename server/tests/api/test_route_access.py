"""Access rules of every route in the URL map."""

from uuid import uuid4

import pytest

PUBLIC_ROUTES = {
    "GET /health",
    "GET /recipes/<recipe_id>/image",
    "POST /auth/signup",
    "POST /auth/signin",
    "POST /auth/reset-request",
    "POST /auth/reset-confirm",
}
PAID_ROUTES = [
    "GET /meditations",
    "GET /recipes/daily",
    "POST /analysis/experiment-summary",
    "POST /analysis/flare-support",
    "POST /analysis/foods",
    "POST /analysis/patterns",
    "POST /analysis/photo",
]


def list_requests(app):
    """Return the name, method and a matching path of each route."""
    adapter = app.url_map.bind("")
    return [
        (f"{method} {rule.rule}", method, adapter.build(rule.endpoint, values, method))
        for rule in app.url_map.iter_rules()
        for values in [dict.fromkeys(rule.arguments, uuid4())]
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


def test_only_public_routes_answer_without_token(app, client):
    answering_routes = {
        name
        for name, method, path in list_requests(app)
        if client.open(path, method=method).status_code != 401
    }

    assert answering_routes == PUBLIC_ROUTES


@pytest.mark.parametrize("route", PAID_ROUTES)
def test_paid_route_gives_403_without_subscription(user, route):
    method, path = route.split()

    response = user.open(path, method=method)

    assert (response.status_code, response.json["code"]) == (403, "subscription_required")


def test_production_app_has_no_dev_route(app):
    assert [rule.rule for rule in app.url_map.iter_rules() if rule.rule.startswith("/dev")] == []
