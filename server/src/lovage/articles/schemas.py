from typing import Literal

from pydantic import Field, PositiveInt

from lovage.schemas import ApiModel

ArticleTopic = Literal["fodmap", "triggers", "gut-science"]


class Article(ApiModel):
    id: str
    title: str
    summary: str
    topic: ArticleTopic
    artwork: str = Field(description="An icon name in @iconify-json/noto.")
    reading_minutes: PositiveInt
    body: str = Field(description="Markdown, without the title.")


class ArticleList(ApiModel):
    items: list[Article]
