import re
from typing import get_args

import pytest

from lovage.articles.library import count_words, load_articles
from lovage.articles.schemas import ArticleTopic
from tests.artwork import BUNDLED_ARTWORK_NAMES

ARTICLES = load_articles()
UNSUPPORTED_MARKDOWN_PATTERN = re.compile(r"^# |\||\]\(|<|`", re.MULTILINE)
DOSE_PATTERN = re.compile(r"\d ?(mg|mcg|milligrams?|tablets?|capsules?)\b")
DIAGNOSTIC_PATTERN = re.compile(r"you are intolerant|you have ibs|you suffer|\bcures?\b")

parametrize_articles = pytest.mark.parametrize("article", ARTICLES, ids=lambda article: article.id)


@pytest.mark.parametrize("topic", get_args(ArticleTopic))
def test_topic_has_at_least_six_articles(topic):
    assert sum(article.topic == topic for article in ARTICLES) >= 6


def test_ids_are_unique():
    assert len({article.id for article in ARTICLES}) == len(ARTICLES)


@pytest.mark.parametrize(
    "article_id", ["when-to-see-a-clinician", "restriction-is-temporary", "reading-an-experiment"]
)
def test_required_article_exists(article_id):
    assert article_id in {article.id for article in ARTICLES}


@parametrize_articles
def test_body_has_400_to_800_words(article):
    assert 400 <= count_words(article.body) <= 800


@parametrize_articles
def test_body_has_section_headings(article):
    assert article.body.count("\n## ") >= 3


@parametrize_articles
def test_body_has_no_title_table_link_image_html_or_code(article):
    assert UNSUPPORTED_MARKDOWN_PATTERN.search(article.body) is None


@parametrize_articles
def test_body_states_no_dose(article):
    assert DOSE_PATTERN.search(article.body) is None


@parametrize_articles
def test_body_has_no_diagnostic_wording(article):
    assert DIAGNOSTIC_PATTERN.search(article.body.lower()) is None


@parametrize_articles
def test_summary_has_at_most_100_characters(article):
    assert 0 < len(article.summary) <= 100


@parametrize_articles
def test_artwork_is_bundled_in_the_app(article):
    assert article.artwork in BUNDLED_ARTWORK_NAMES
