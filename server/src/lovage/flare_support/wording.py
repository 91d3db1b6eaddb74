"""The replies' shared text, and the functions that choose and join it."""

from collections.abc import Sequence

from lovage.content import CONTENT_DIRECTORY, read_yaml
from lovage.phrases import format_food
from lovage.triggers.models import Trigger

COMMON_TEXT = read_yaml(CONTENT_DIRECTORY / "flare_support" / "common.yaml")


def format_fact(key: str, **values: object) -> str:
    template: str = COMMON_TEXT["facts"][key]
    return template.format(**values)


def format_trigger_name(trigger: Trigger) -> str:
    return shorten_name(format_food(trigger.name))


def shorten_name(name: str, max_length: int = 40) -> str:
    """Return a user's `name` on one line, so that it cannot split a reply's paragraphs."""
    line = " ".join(name.split())
    return line if len(line) <= max_length else f"{line[: max_length - 1].rstrip()}…"


def choose_least_used(passages: Sequence[str], history: str) -> str:
    """Return the first of the `passages` that occurs least often in `history`."""
    return min(passages, key=history.count)
