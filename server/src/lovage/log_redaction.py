"""Keeps request data out of the output of every logger, including those of libraries."""

import logging
import re
import traceback
from typing import Any

QUERY_STRING_PATTERN = re.compile(r"\?\S+")


def get_type_name(error: BaseException) -> str:
    return f"{type(error).__module__}.{type(error).__qualname__}"


def format_traceback(error: BaseException) -> str:
    """Return the type and stack frames of `error` and of each cause, without their messages."""
    chain = [error]
    while (cause := chain[-1].__cause__ or chain[-1].__context__) and cause not in chain:
        chain.append(cause)
    return "Caused by ".join(
        f"{get_type_name(item)}\n{''.join(traceback.format_tb(item.__traceback__))}"
        for item in chain
    )


class RedactedLogRecord(logging.LogRecord):
    """Omits exception messages, which quote rows and input, and query strings (coordinates)."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.exc_info and self.exc_info[1] is not None:
            self.exc_text = format_traceback(self.exc_info[1])
            self.exc_info = None
        # Celery interpolates the exception's repr into its message as `exc`.
        if isinstance(self.args, dict) and "exc" in self.args:
            self.args = {**self.args, "exc": "[redacted]"}

    def getMessage(self) -> str:  # noqa: N802
        return QUERY_STRING_PATTERN.sub("", super().getMessage())


def enable_log_redaction() -> None:
    logging.setLogRecordFactory(RedactedLogRecord)
