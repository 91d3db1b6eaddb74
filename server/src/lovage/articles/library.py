"""The articles in content/articles, each named <number>-<id>.md, with YAML front matter."""

import math
from functools import cache
from pathlib import Path

import yaml

from lovage.articles.schemas import Article
from lovage.content import CONTENT_DIRECTORY

ARTICLES_DIRECTORY = CONTENT_DIRECTORY / "articles"
WORDS_PER_MINUTE = 200


def count_words(markdown: str) -> int:
    """Count the tokens of `markdown` that contain a letter, which excludes list markers."""
    return sum(any(character.isalpha() for character in token) for token in markdown.split())


def read_article(path: Path) -> Article:
    _, article_id = path.stem.split("-", maxsplit=1)
    _, front_matter, body = path.read_text(encoding="utf-8").split("---\n", maxsplit=2)
    return Article(
        id=article_id,
        reading_minutes=math.ceil(count_words(body) / WORDS_PER_MINUTE),
        body=body.strip(),
        **yaml.safe_load(front_matter),
    )


@cache
def load_articles() -> list[Article]:
    return [read_article(path) for path in sorted(ARTICLES_DIRECTORY.glob("*.md"))]
