def test_get_articles_returns_content_to_a_free_user(user):
    article = user.get("/articles").json["items"][0]

    assert article.pop("body").startswith("An apple, a bowl of lentil soup")
    assert article.pop("summary").startswith("A few ordinary carbohydrates")
    assert article == {
        "id": "what-fodmaps-are",
        "title": "What FODMAPs are",
        "topic": "fodmap",
        "artwork": "onion",
        "readingMinutes": 3,
    }


def test_get_articles_returns_items_in_reading_order(user):
    ids = [article["id"] for article in user.get("/articles").json["items"]]

    assert ids[:3] == ["what-fodmaps-are", "the-six-groups", "why-portions-matter"]
