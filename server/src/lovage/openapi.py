"""Settings of the OpenAPI document, from which the app's client is generated."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel

from lovage.accounts.authentication import is_public_view
from lovage.errors import ERROR_SCHEMA

Spec = dict[str, Any]


def flatten_schema_names(spec: Spec) -> Spec:
    """Rename APIFlask's `Parent.Child` schemas to `Child`, so that each model is one type."""
    flat_spec: Spec = json.loads(re.sub(r"(#/components/schemas/)\w+\.", r"\1", json.dumps(spec)))
    schemas = flat_spec["components"]["schemas"]
    flat_spec["components"]["schemas"] = {name.split(".")[-1]: schemas[name] for name in schemas}
    return flat_spec


def describe_operations(app: APIFlask, spec: Spec) -> None:
    """Name each operation after its endpoint, and mark those that need a token."""
    for rule in app.url_map.iter_rules():
        path = re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for method, operation in spec["paths"].get(path, {}).items():
            if method.upper() in (rule.methods or ()):
                operation["operationId"] = to_camel(rule.endpoint.split(".")[-1])
                if not is_public_view(app.view_functions[rule.endpoint]):
                    operation["security"] = [{"BearerAuth": []}]


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        HTTP_ERROR_SCHEMA=ERROR_SCHEMA,
        VALIDATION_ERROR_SCHEMA=ERROR_SCHEMA,
        SECURITY_SCHEMES={"BearerAuth": {"type": "http", "scheme": "bearer"}},
    )

    @app.spec_processor
    def process_spec(spec: Any) -> Spec:
        describe_operations(app, spec)
        return flatten_schema_names(spec)
