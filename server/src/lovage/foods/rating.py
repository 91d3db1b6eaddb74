"""Rating a menu item or a typed food against the catalog and a person's triggers."""

from collections.abc import Sequence

from lovage.foods.conflicts import Conflict, find_conflict, is_stated_food
from lovage.foods.content_files import get_highest_level
from lovage.foods.contents import Contents, list_keys, resolve_contents
from lovage.foods.mentions import find_mentions
from lovage.foods.schemas import CheckKind, Food, FoodRating, TriggerConflict
from lovage.foods.vocabulary import correct_spelling, list_unread_words, load_english_words
from lovage.phrases import join_words
from lovage.schemas import FodmapLevel
from lovage.triggers.models import Trigger

MAX_QUESTION_INGREDIENT_COUNT = 3

SAVOURY_CATEGORIES = frozenset(
    {"meat and eggs", "fish and seafood", "vegetables", "pulses and soy"}
)
FLAVOURING_CATEGORIES = frozenset({"herbs and spices", "condiments"})
FLAVOURING_NAMES = frozenset({"wine", "vinegar", "balsamic vinegar"})
TABLE_SEASONINGS = frozenset({"salt", "black pepper", "mayonnaise"})


def rate_item(
    name: str, description: str, triggers: Sequence[Trigger], kind: CheckKind = "menu"
) -> FoodRating:
    trigger_names = [trigger.name for trigger in triggers]
    text = correct_spelling(f"{name}\n{description}", protected_phrases=trigger_names)
    contents = resolve_contents(text)
    unread_words = list_unread_words(text)
    is_incomplete = bool(unread_words) or (not description.strip() and is_recipe_title(text))
    level = compute_level(contents, is_incomplete)
    conflicts = [
        conflict for trigger in triggers if (conflict := find_conflict(contents, trigger, kind))
    ]

    foods = [food for food in contents.stated_foods + contents.usual_foods if not food.is_dish]
    stated_names = [food.name for food in foods if is_stated_food(contents, food)]
    usual_names = [food.name for food in foods if food.name not in stated_names]
    return FoodRating(
        name=name,
        level=level,
        groups=list(contents.groups),
        ingredients=stated_names + usual_names,
        usual_ingredients=usual_names,
        # A dictionary word such as "special" affects the level, but needs no correction.
        unread_words=[word for word in unread_words if word not in load_english_words()],
        conflicts_trigger_ids=[conflict.trigger_id for conflict in conflicts],
        conflicts=[TriggerConflict.model_validate(conflict) for conflict in conflicts],
        question=build_question(contents, level, conflicts),
    )


def is_recipe_title(text: str) -> bool:
    """Return whether `text` names a flavoured savoury dish, such as "Mussels in white wine".

    Such a recipe often has onion or garlic that its title omits. Text that negates an ingredient
    describes a particular plate, so it is taken as complete.
    """
    mentions = find_mentions(text)
    if any(mention.is_negated for mention in mentions):
        return False
    foods = [mention.food for mention in mentions]
    # "Chilli" alone counts as savoury, because it is also the name of a stew.
    is_savoury = any(food.category in SAVOURY_CATEGORIES or "spicy" in food.tags for food in foods)
    return is_savoury and any(is_flavouring(food) for food in foods)


def is_flavouring(food: Food) -> bool:
    if food.category in FLAVOURING_CATEGORIES:
        return food.name not in TABLE_SEASONINGS
    return not FLAVOURING_NAMES.isdisjoint(list_keys(food))


def compute_level(contents: Contents, is_incomplete: bool) -> FodmapLevel:
    """Return the highest level of any ingredient. An incomplete reading is never "low"."""
    foods = contents.stated_foods + contents.usual_foods
    level = get_highest_level(food for food in foods if not food.is_dish)
    if level in ("moderate", "high"):
        return level
    # No food carries the group, so the text names it: "sweetened with sorbitol".
    if contents.groups:
        return "high"
    return "unknown" if is_incomplete else level


def build_question(
    contents: Contents, level: FodmapLevel, conflicts: Sequence[Conflict]
) -> str | None:
    if not conflicts:
        return "What is this made with?" if level == "unknown" else None
    names = list(dict.fromkeys(conflict.ingredient for conflict in conflicts))
    ingredients = join_words(names[:MAX_QUESTION_INGREDIENT_COUNT], "or")
    # An ingredient that a dish is named after, as in French onion soup, cannot be left out.
    dishes = [food for food in contents.stated_foods if food.is_dish]
    if any(name in dish.name.split() for name in names for dish in dishes):
        return f"Is there something similar without {ingredients}?"
    if any(conflict.is_stated for conflict in conflicts):
        return f"Can this be made without {ingredients}?"
    return f"Is this made with {ingredients}?"
