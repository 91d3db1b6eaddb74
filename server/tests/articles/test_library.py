import pytest

from lovage.articles.library import count_words, read_article

FRONT_MATTER = "---\ntitle: Fibre\nsummary: On fibre.\ntopic: gut-science\nartwork: herb\n---\n\n"


def write_article(directory, body, newline="\n"):
    path = directory / "07-about-fibre.md"
    path.write_text(FRONT_MATTER + body, encoding="utf-8", newline=newline)
    return path


def test_count_words_ignores_markdown_markers():
    assert count_words("## Two steps\n\n1. Rinse\n- **Drain** well") == 5


def test_id_is_the_file_name_without_its_number(tmp_path):
    assert read_article(write_article(tmp_path, "Text")).id == "about-fibre"


@pytest.mark.parametrize(("word_count", "expected_minutes"), [(400, 2), (401, 3)])
def test_reading_minutes_round_up(tmp_path, word_count, expected_minutes):
    article = read_article(write_article(tmp_path, "word " * word_count))

    assert article.reading_minutes == expected_minutes


def test_read_article_accepts_crlf_line_endings(tmp_path):
    path = write_article(tmp_path, "One\n\nTwo\n", newline="\r\n")

    assert read_article(path).body == "One\n\nTwo"
