"""Creation of a FodmapCheck from an uploaded photo."""

from uuid import UUID

import cv2
import numpy as np
from flask import current_app

from lovage.clock import get_current_time
from lovage.database import db
from lovage.foods.rating import rate_item
from lovage.foods.schemas import CheckKind
from lovage.media.photos import UnreadableImageError
from lovage.media.storage import get_media_file, get_media_path
from lovage.records.revisions import add_server_record, commit_changes
from lovage.snap_check.errors import AnalysisUnavailableError
from lovage.snap_check.menu_parser import Dish
from lovage.snap_check.menu_reader import read_menu
from lovage.snap_check.models import FodmapCheck
from lovage.snap_check.plates import PlateRecognizer
from lovage.snap_check.schemas import MAX_ITEM_COUNT, FodmapCheckItem
from lovage.snap_check.sharpness import is_sharp
from lovage.triggers.queries import list_avoided_triggers


def find_dishes(photo: bytes, kind: CheckKind, recognizer: PlateRecognizer | None) -> list[Dish]:
    """Return the dishes in `photo`. The list is empty only for a plate with no `recognizer`."""
    gray = cv2.imdecode(np.frombuffer(photo, np.uint8), cv2.IMREAD_GRAYSCALE)
    if gray is None or not is_sharp(gray):
        raise UnreadableImageError
    if kind == "menu":
        dishes = read_menu(gray)
    elif recognizer:
        dishes = [Dish(name) for name in recognizer.recognize_foods(photo)]
    else:
        return []
    if not dishes:
        raise UnreadableImageError
    return dishes[:MAX_ITEM_COUNT]


def create_plate_recognizer() -> PlateRecognizer | None:
    base_url = current_app.config["VISION_MODEL_URL"]
    if base_url is None:
        return None
    return PlateRecognizer(str(base_url), current_app.config["VISION_MODEL_NAME"])


def create_check(user_id: UUID, photo_key: str, kind: CheckKind) -> FodmapCheck:
    photo = get_media_path(get_media_file(user_id, photo_key)).read_bytes()
    # Ending the transaction returns its connection to the pool during the slow analysis.
    db.session.rollback()
    try:
        dishes = find_dishes(photo, kind, create_plate_recognizer())
    except AnalysisUnavailableError as error:
        current_app.logger.error(error.message)
        raise

    triggers = list_avoided_triggers(user_id)
    items = []
    for dish in dishes:
        rating = rate_item(dish.name, dish.description, triggers, kind)
        item = FodmapCheckItem(
            **dict(rating), description=dish.description or None, is_confirmed=kind == "menu"
        )
        items.append(item.model_dump())
    check = FodmapCheck(
        user_id=user_id, created_at=get_current_time(), kind=kind, photo_key=photo_key, items=items
    )
    add_server_record(check)
    commit_changes()
    return check
