import numpy as np
import pytest
from PIL import Image, ImageChops, ImageOps

from lovage.snap_check.menu_reader import read_menu
from tests.photos import draw_text

NAMES = ["French onion soup", "Mushroom risotto", "Grilled salmon"]
MENU_TEXT = "\n".join(NAMES)


def read_names(image):
    return [dish.name for dish in read_menu(np.asarray(image.convert("L")))]


@pytest.mark.parametrize("degrees", [90, 180, 270, 7, -12])
def test_rotated_menu_reads_like_an_upright_one(degrees):
    image = draw_text(MENU_TEXT).rotate(
        degrees, Image.Resampling.BICUBIC, expand=True, fillcolor="white"
    )

    assert read_names(image) == NAMES


@pytest.mark.parametrize("degrees", [0, 90, 180, 270])
def test_menu_in_capitals_is_read_at_any_rotation(degrees):
    assert read_names(draw_text(MENU_TEXT.upper()).rotate(degrees, expand=True)) == NAMES


@pytest.mark.parametrize("font_size", [16, 100])
def test_single_dish_is_read_at_any_font_size(font_size):
    assert read_names(draw_text("French onion soup", font_size)) == ["French onion soup"]


def test_light_text_on_a_dark_page_is_read():
    assert read_names(ImageOps.invert(draw_text(MENU_TEXT))) == NAMES


def test_text_in_shadow_is_read():
    image = draw_text(MENU_TEXT)
    lighting = Image.linear_gradient("L").resize(image.size).point(lambda level: level + 40)

    assert read_names(ImageChops.multiply(image, lighting.convert("RGB"))) == NAMES


def test_dotted_leaders_are_not_read_as_text():
    text = "\n".join(f"{name}{'.' * 40}9.50" for name in NAMES)

    assert read_names(draw_text(text)) == NAMES


def test_noise_has_no_dishes():
    assert read_menu(np.random.default_rng(0).integers(0, 256, (150, 200), np.uint8)) == []
