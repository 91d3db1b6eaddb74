from apiflask import APIBlueprint

from lovage.articles.library import load_articles
from lovage.articles.schemas import ArticleList

articles_blueprint = APIBlueprint("articles", __name__)


@articles_blueprint.get("/articles")
@articles_blueprint.output(ArticleList)
def list_articles() -> ArticleList:
    """Return every article, in reading order."""
    return ArticleList(items=load_articles())
