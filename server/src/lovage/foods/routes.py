from apiflask import APIBlueprint
from flask import Response, request

from lovage.accounts.authentication import get_current_user
from lovage.entitlements.access import require_subscription
from lovage.foods.catalog_document import build_catalog_document
from lovage.foods.rating import rate_item
from lovage.foods.schemas import FoodAnalysis, FoodAnalysisInput, FoodCatalog
from lovage.rate_limits import get_user_key, limiter
from lovage.triggers.queries import list_avoided_triggers

foods_blueprint = APIBlueprint("foods", __name__)


@foods_blueprint.get("/catalog")
@foods_blueprint.output(FoodCatalog)
@foods_blueprint.doc(responses={304: "`If-None-Match` names the current version"})
def get_catalog() -> Response:
    """Return the food catalog. Its ETag is its `version` in double quotes."""
    document = build_catalog_document()
    response = Response(document.body, mimetype="application/json")
    if request.accept_encodings["gzip"]:
        response.data = document.gzipped_body
        response.content_encoding = "gzip"
    response.vary.add("Accept-Encoding")
    response.set_etag(document.version)
    response.cache_control.no_cache = True
    response.make_conditional(request)
    return response


@foods_blueprint.post("/analysis/foods")
@limiter.limit("120 per minute", key_func=get_user_key)
@require_subscription
@foods_blueprint.input(FoodAnalysisInput, arg_name="body")
@foods_blueprint.output(FoodAnalysis)
def analyze_foods(body: FoodAnalysisInput) -> FoodAnalysis:
    """Rate each item's text against the catalog and the caller's triggers."""
    triggers = list_avoided_triggers(get_current_user().id)
    return FoodAnalysis(
        items=[
            rate_item(item.name, item.description or "", triggers, body.kind) for item in body.items
        ]
    )
