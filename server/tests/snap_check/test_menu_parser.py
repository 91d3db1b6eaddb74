import pytest
from hypothesis import given
from hypothesis import strategies as st

from lovage.schemas import MAX_NAME_LENGTH
from lovage.snap_check.menu_parser import Dish, parse_menu
from lovage.snap_check.ocr import Word
from lovage.snap_check.text_style import estimate_font_size

DISHES = [
    Dish("French onion soup", "Beef broth, baguette, melted cheese"),
    Dish("Mushroom risotto", "with porcini and thyme"),
    Dish("Steak frites", "Sirloin, thin chips, watercress"),
    Dish("The Big Smoke", "Two beef patties with bacon and cheddar"),
    Dish("Affogato", "vanilla ice cream and espresso"),
    Dish("Lemon tart", "Served with raspberries"),
]


def create_words(text, top, left=0, font_size=20, is_bold=False):
    """Return the boxes that OCR gives for `text`, with characters that are half an em wide."""
    words = []
    for token in text.split():
        right = left + len(token) * font_size // 2
        height = round(font_size / estimate_font_size(Word(token, 0, 0, 1, 1, 95, 1)))
        stroke_width = font_size * (0.16 if is_bold else 0.1)
        words.append(Word(token, left, top, right, top + height, 95, stroke_width))
        left = right + font_size // 3
    return words


def create_rows(*texts):
    return [word for index, text in enumerate(texts) for word in create_words(text, 26 * index)]


def list_names(words):
    return [dish.name for dish in parse_menu(words)]


@st.composite
def generate_menus(draw):
    dishes = draw(st.lists(st.sampled_from(DISHES), min_size=1, unique=True))
    row_count = draw(st.integers(2, 6))
    font_size = draw(st.integers(20, 44))
    price = draw(st.sampled_from(["", "9", "£12.50", "$8.95", "14,50"]))
    convert_case = draw(st.sampled_from([str, str.upper, str.title]))
    words = create_words("Mains", 0, font_size=2 * font_size)
    for index, dish in enumerate(dishes):
        column_index, row_index = divmod(index, row_count)
        left, top = 28 * font_size * column_index, font_size * (3 + 4 * row_index)
        words += create_words(convert_case(dish.name), top, left, font_size, is_bold=True)
        words += create_words(price, top, left + 22 * font_size, font_size)
        words += create_words(dish.description, top + font_size * 4 // 3, left, font_size)
    return draw(st.permutations(words)), dishes


@st.composite
def generate_words(draw):
    tokens = ["onion", "SOUP", "with", "&", "-", "(v)", "£4.50", "12", "1.", "....", "a" * 250]
    text = draw(st.sampled_from(tokens) | st.text("aBé1.,:-_($", min_size=1))
    left, top = draw(st.integers(0, 200)), draw(st.integers(0, 100))
    right, bottom = left + draw(st.integers(0, 80)), top + draw(st.integers(0, 30))
    return Word(text, left, top, right, bottom, draw(st.integers(30, 100)), draw(st.floats(0, 5)))


@given(generate_menus())
def test_generated_menu_gives_its_dishes_in_reading_order(menu):
    words, expected_dishes = menu

    assert [(dish.name.lower(), dish.description) for dish in parse_menu(words)] == [
        (dish.name.lower(), dish.description) for dish in expected_dishes
    ]


@given(st.lists(generate_words(), max_size=40))
def test_arbitrary_words_give_names_of_valid_length(words):
    assert all(0 < len(name) <= MAX_NAME_LENGTH for name in list_names(words))


@pytest.mark.parametrize(
    "text",
    [
        "GARLIC BREAD",
        "Garlic bread £4.50",
        "Garlic bread.......$4",
        "12. Garlic bread",
        "* Garlic bread (V) 4",
    ],
)
def test_name_excludes_prices_numbers_and_labels(text):
    assert parse_menu(create_rows(text)) == [Dish("Garlic bread")]


@pytest.mark.parametrize(
    "text",
    [
        "Tuna melt - cheddar and onion",
        "Tuna melt: cheddar and onion",
        "TUNA MELT cheddar and onion",
    ],
)
def test_description_on_the_line_of_its_name_is_separated(text):
    assert parse_menu(create_rows(text)) == [Dish("Tuna melt", "cheddar and onion")]


def test_bold_words_at_the_start_of_a_line_are_its_name():
    words = create_words("Tuna melt", 0, is_bold=True) + create_words("cheddar and onion", 0, 92)

    assert parse_menu(words) == [Dish("Tuna melt", "cheddar and onion")]


def test_wrapped_description_is_joined():
    words = create_rows("ROAST CHICKEN 16", "with potatoes, thyme and", "Garlic Butter")

    assert parse_menu(words) == [Dish("Roast chicken", "with potatoes, thyme and Garlic Butter")]


def test_wrapped_name_is_joined():
    words = create_rows("CINNAMON ROLL 9", "FRENCH TOAST", "with maple syrup")

    assert list_names(words) == ["Cinnamon roll french toast"]


def test_description_in_a_table_belongs_to_the_name_in_its_row():
    words = create_rows("MARGHERITA", "FUNGHI")
    words += create_words("tomato, basil", 0, 300) + create_words("mushrooms, garlic", 26, 300)

    assert parse_menu(words) == [
        Dish("Margherita", "tomato, basil"),
        Dish("Funghi", "mushrooms, garlic"),
    ]


def test_priced_ingredient_lists_are_separate_dishes():
    words = create_rows("Hake, peas, mint 18", "Lamb, white beans, garlic 22")

    assert list_names(words) == ["Hake, peas, mint", "Lamb, white beans, garlic"]


def test_section_note_is_added_to_the_dishes_of_its_section():
    note = "All served with onion rings"
    words = create_rows(note, "SIRLOIN 24", "RIBEYE 28", "DESSERTS", "SORBET 6")

    assert [dish.description for dish in parse_menu(words)] == [note, note, ""]


@pytest.mark.parametrize(
    "text", ["Starters", "ENTRÉES", "Soups & Salads", "Please tell us about any nut allergy"]
)
def test_heading_or_notice_is_not_a_dish(text):
    assert list_names(create_rows(text, "Garlic bread 4")) == ["Garlic bread"]


def test_large_unpriced_line_is_a_heading():
    words = create_words("The Olive Tree", -60, font_size=40) + create_rows("Garlic bread 4")

    assert list_names(words) == ["Garlic bread"]


def test_priced_dish_that_the_catalog_lacks_is_kept():
    assert list_names(create_rows("Chef's special 21")) == ["Chef's special"]


def test_priced_dish_that_is_worded_like_a_heading_is_kept():
    words = create_rows("VEGAN BREAKFAST 11", "beans, mushrooms, toast")

    assert list_names(words) == ["Vegan breakfast"]
