"""Rating a menu item or a typed food against the catalog and a person's triggers."""

from collections.abc import Sequence

from lovage.foods.conflicts import Conflict, find_conflict, is_stated_food
from lovage.foods.content_files import get_highest_level
from lovage.foods.contents import Contents, resolve_contents
from lovage.foods.schemas import FoodRating, TriggerConflict
from lovage.foods.vocabulary import correct_spelling, list_unread_words
from lovage.schemas import FodmapLevel
from lovage.triggers.models import Trigger

MAX_QUESTION_INGREDIENT_COUNT = 3


def rate_item(name: str, description: str, triggers: Sequence[Trigger]) -> FoodRating:
    trigger_names = [trigger.name for trigger in triggers]
    text = correct_spelling(f"{name}\n{description}", protected_phrases=trigger_names)
    contents = resolve_contents(text)
    unread_words = list_unread_words(text)
    level = compute_level(contents, has_unread_words=bool(unread_words))
    conflicts = [conflict for trigger in triggers if (conflict := find_conflict(contents, trigger))]

    foods = [food for food in contents.stated_foods + contents.usual_foods if not food.is_dish]
    stated_names = [food.name for food in foods if is_stated_food(contents, food)]
    usual_names = [food.name for food in foods if food.name not in stated_names]
    return FoodRating(
        name=name,
        level=level,
        groups=list(contents.groups),
        ingredients=stated_names + usual_names,
        usual_ingredients=usual_names,
        unread_words=unread_words,
        conflicts_trigger_ids=[conflict.trigger_id for conflict in conflicts],
        conflicts=[TriggerConflict.model_validate(conflict) for conflict in conflicts],
        question=build_question(level, conflicts),
    )


def compute_level(contents: Contents, has_unread_words: bool) -> FodmapLevel:
    """Return the highest level of any ingredient. "low" requires that every word was read."""
    foods = contents.stated_foods + contents.usual_foods
    level = get_highest_level(food for food in foods if not food.is_dish)
    return "unknown" if level == "low" and (has_unread_words or contents.groups) else level


def build_question(level: FodmapLevel, conflicts: Sequence[Conflict]) -> str | None:
    if not conflicts:
        return "What is this made with?" if level == "unknown" else None
    names = list(dict.fromkeys(conflict.ingredient for conflict in conflicts))
    *other_names, last_name = names[:MAX_QUESTION_INGREDIENT_COUNT]
    ingredients = f"{', '.join(other_names)} or {last_name}" if other_names else last_name
    if any(conflict.is_stated for conflict in conflicts):
        return f"Can this be made without {ingredients}?"
    return f"Is this made with {ingredients}?"
