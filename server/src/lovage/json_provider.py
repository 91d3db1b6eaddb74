"""The JSON codec of request and response bodies."""

from typing import Any

from flask.json.provider import DefaultJSONProvider


class ApiJsonProvider(DefaultJSONProvider):
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            # Flask responds to a ValueError with 400.
            raise ValueError("JSON nesting exceeds the recursion limit") from None
