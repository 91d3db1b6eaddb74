from typing import Annotated, Literal

from pydantic import ConfigDict, Field

from lovage.schemas import ApiModel, FodmapGroup, FodmapLevel, Name

MAX_ITEM_COUNT = 50
MAX_DESCRIPTION_LENGTH = 1000

CheckKind = Literal["plate", "menu"]
TriggerTag = Literal["wheat", "gluten", "dairy", "caffeine", "alcohol", "spicy", "fatty", "fizzy"]


class Food(ApiModel):
    """A food, drink, dish or sauce. Every reference to another food is that food's `name`."""

    model_config = ConfigDict(frozen=True)

    name: str
    category: str
    is_dish: bool
    level: FodmapLevel = Field(description="The level at `serving`.")
    groups: tuple[FodmapGroup, ...]
    tags: tuple[TriggerTag, ...]
    serving: str
    small_serving: str | None = Field(description="A smaller serving that is usually low.")
    swaps: tuple[str, ...]
    aliases: tuple[str, ...]
    ingredients: tuple[str, ...] = Field(description="A dish's usual ingredients.")
    sources: tuple[str, ...] = Field(description="Every food that it is a kind of or made from.")
    replaces: tuple[str, ...] = Field(description="The usual ingredients that it substitutes for.")
    artwork: str = Field(description="An icon name in @iconify-json/noto.")


class ChallengeFood(ApiModel):
    """The food with which an experiment reintroduces a group or a tag."""

    name: str
    portion: str


class TriggerClass(ApiModel):
    label: str
    description: str
    aliases: tuple[str, ...]
    examples: tuple[str, ...]
    test_food: ChallengeFood


class CatalogGroup(TriggerClass):
    id: FodmapGroup


class CatalogTag(TriggerClass):
    id: TriggerTag


class FoodCatalog(ApiModel):
    version: str
    foods: list[Food]
    groups: list[CatalogGroup]
    tags: list[CatalogTag]
    phrases: dict[str, str] = Field(description="Normalised phrase to food name.")
    class_phrases: dict[str, str] = Field(description="Normalised phrase to group or tag id.")


class TriggerConflict(ApiModel):
    trigger_id: str
    reason: str
    is_group_only: bool = Field(description="The item has the trigger's group, but not its food.")


class FoodRating(ApiModel):
    name: str
    level: FodmapLevel
    groups: list[FodmapGroup]
    ingredients: list[str] = Field(description="Stated ingredients, then usual ones.")
    usual_ingredients: list[str]
    unread_words: list[str] = Field(description="Words in neither the catalog nor a dictionary.")
    conflicts_trigger_ids: list[str]
    conflicts: list[TriggerConflict]
    question: str | None = Field(description="A question to ask the staff.")


class FoodItemInput(ApiModel):
    name: Name
    description: Annotated[str, Field(max_length=MAX_DESCRIPTION_LENGTH)] | None = None


class FoodAnalysisInput(ApiModel):
    items: Annotated[list[FoodItemInput], Field(max_length=MAX_ITEM_COUNT)]
    kind: CheckKind = Field(default="menu", description="Sets the wording of each conflict.")


class FoodAnalysis(ApiModel):
    items: list[FoodRating]
