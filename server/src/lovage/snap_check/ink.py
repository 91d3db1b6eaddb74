"""Separation of printed text from the paper, its lighting and its decoration."""

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]

# Local statistics are computed on a thumbnail, in a window of about two text lines.
THUMBNAIL_EDGE_PIXELS = 400
WINDOW_PIXELS = 21
# Paper texture and JPEG noise stay below this many grey levels.
MIN_CONTRAST = 50
# Removes faint texture, and darkens the grey text that descriptions are often set in.
TONE_CURVE = np.interp(range(256), [25, 130, 255], [0, 165, 255]).astype(np.uint8)
INK_THRESHOLD = 110
MIN_GLYPH_PIXELS = 6


def extract_ink(gray: MatLike) -> MatLike:
    """Return the ink coverage of `gray`, from 0 to 255, for dark and for light text alike."""
    size = gray.shape[1], gray.shape[0]
    thumbnail_size = [max(1, edge * THUMBNAIL_EDGE_PIXELS // max(size)) for edge in size]
    window = WINDOW_PIXELS, WINDOW_PIXELS

    def create_thumbnail(image: MatLike) -> MatLike:
        return cv2.resize(image, thumbnail_size, interpolation=cv2.INTER_AREA)

    background = cv2.resize(cv2.medianBlur(create_thumbnail(gray), WINDOW_PIXELS), size)
    difference = gray.astype(np.float32) - background
    # Text is the minority of a window, so the third moment is positive where it is light.
    third_moment = cv2.blur(create_thumbnail(difference * difference * difference), window)
    is_light = cv2.resize(third_moment, size) > 0
    ink = np.where(is_light, cv2.subtract(gray, background), cv2.subtract(background, gray))

    stroke_maxima = create_thumbnail(cv2.dilate(ink, np.ones((5, 5))))
    contrast = cv2.blur(cv2.dilate(stroke_maxima, np.ones(window)), window)
    coverage = cv2.divide(ink, cv2.resize(np.maximum(contrast, MIN_CONTRAST), size), scale=255)
    return cv2.LUT(coverage, TONE_CURVE)


def label_components(ink: MatLike) -> tuple[MatLike, FloatArray]:
    """Return each pixel's component label, and each label's left, top, width, height and area."""
    _, labels, stats, _ = cv2.connectedComponentsWithStats((ink > INK_THRESHOLD).astype(np.uint8))
    return labels, stats.astype(np.float64)


def find_glyph_boxes(ink: MatLike) -> FloatArray:
    """Return the left, top, width and height of the components that are shaped like letters."""
    stats = label_components(ink)[1][1:]
    _, _, widths, heights, areas = stats.T
    sizes = np.maximum(widths, heights)
    # The dots of leaders can outnumber the letters, so solid shapes do not set the median size.
    is_solid = areas > 0.66 * widths * heights
    is_glyph = (sizes >= MIN_GLYPH_PIXELS) & (areas >= 2.5 * MIN_GLYPH_PIXELS) & ~is_solid
    if is_glyph.any():
        median_size = np.median(sizes[is_glyph])
        is_glyph = (sizes > 0.6 * median_size) & (sizes < 2.5 * median_size)
    return np.compress(is_glyph, stats[:, :4], axis=0)


def erase_frames(ink: MatLike, glyph_height: float) -> MatLike:
    """Return `ink` without the components that are much taller than text."""
    labels, stats = label_components(ink)
    # Label 0 is the background.
    is_frame = np.append(False, stats[1:, cv2.CC_STAT_HEIGHT] > 8 * glyph_height)
    return np.where(
        cv2.dilate(is_frame.astype(np.uint8)[np.asarray(labels, np.int32)], np.ones((5, 5))), 0, ink
    )


def erase_leaders(ink: MatLike, glyph_height: float) -> MatLike:
    """Return `ink` without rules and dotted leaders, which OCR reads as letters."""

    def apply_morphology(mask: MatLike, operation: int, width: float, height: float) -> MatLike:
        shape = round(height * glyph_height) | 1, round(width * glyph_height) | 1
        return cv2.morphologyEx(mask, operation, np.ones(shape))

    # Closing the horizontal gaps turns text into tall bars and leaders into thin ones.
    bars = apply_morphology((ink > INK_THRESHOLD / 3).astype(np.uint8), cv2.MORPH_CLOSE, 1.1, 0)
    thin_bars = apply_morphology(bars, cv2.MORPH_TOPHAT, 0, 0.55)
    leaders = apply_morphology(thin_bars, cv2.MORPH_OPEN, 3.5, 0)
    return np.where(cv2.dilate(leaders, np.ones((7, 1))), 0, ink)
