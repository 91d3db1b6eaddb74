from typing import Literal

from pydantic import Field, PositiveInt

from lovage.schemas import ApiModel, FodmapLevel, Name, Timestamp

MealType = Literal["breakfast", "lunch", "dinner"]


class RecipeIngredient(ApiModel):
    name: Name = Field(description="The name or an alias of a food in the catalog.")
    measure: Name = Field(description='The amount for all servings, such as "40 g" or "2 large".')
    preparation: Name | None = Field(default=None, description='Such as "finely sliced".')


class RecipeContent(ApiModel):
    """The fields of a recipe that are the same in every response."""

    id: Name
    title: Name
    description: Name
    meal_type: MealType
    servings: PositiveInt
    minutes: PositiveInt = Field(description="Preparation and cooking, without overnight chilling.")
    is_vegetarian: bool
    level: FodmapLevel = Field(description="The highest catalog level among the ingredients.")
    image_url: str = Field(description="The path, from the API's address, of a transparent PNG.")
    ingredients: list[RecipeIngredient]
    instructions: str = Field(description='One step on each line, starting "1. ", "2. " and so on.')


class Recipe(RecipeContent):
    fetched_at: Timestamp


class RecipeList(ApiModel):
    items: list[Recipe]
