"""Geometric correction of a menu photo, so that its text lines are horizontal."""

import cv2
import numpy as np
from cv2.typing import MatLike

from lovage.snap_check.ink import (
    FloatArray,
    erase_frames,
    erase_leaders,
    extract_ink,
    find_glyph_boxes,
)

MIN_GLYPH_COUNT = 3
MIN_BAND_GLYPH_COUNT = 80
BAND_COUNT = 5
# Tesseract is most accurate when the height of lower-case letters is in this range.
MIN_GLYPH_HEIGHT = 14
MAX_GLYPH_HEIGHT = 24
MAX_PAGE_EDGE_PIXELS = 2600


def find_line_angle(centers: FloatArray, glyph_size: float, degrees: FloatArray) -> float:
    """Return the angle among `degrees`, in radians, at which `centers` form the sharpest rows."""
    angles = np.radians(degrees)
    scores = []
    for angle in angles:
        offsets = centers @ [-np.sin(angle), np.cos(angle)]
        counts = np.bincount(((offsets - offsets.min()) * 8 / glyph_size).astype(int))
        # The kernel responds to a full row between two empty ones.
        scores.append(np.square(np.convolve(counts, np.repeat([-1, 2, -1], 5))).sum())
    return float(angles[np.argmax(scores)])


def estimate_rotation(centers: FloatArray, glyph_size: float) -> FloatArray:
    """Return the matrix that makes the text lines horizontal, upright or upside down."""
    # A letter's nearest neighbour is usually on its own line, which gives the approximate axis.
    points = centers @ [1, 1j]
    vectors = points[:: len(points) // 300 + 1, None] - points
    nearest_indexes = np.where(vectors == 0, np.inf, np.abs(vectors)).argmin(axis=1)
    directions = np.angle(vectors[np.arange(len(vectors)), nearest_indexes])
    axis_degrees = round(np.angle(np.exp(2j * directions).sum(), deg=True) / 2)
    angle = find_line_angle(centers, glyph_size, axis_degrees + np.arange(-8, 8, 0.25))
    cosine, sine = np.cos(angle), np.sin(angle)
    return np.array([[cosine, sine, 0], [-sine, cosine, 0], [0, 0, 1]])


def estimate_perspective(centers: FloatArray, glyph_size: float) -> FloatArray:
    """Return the matrix that makes converging text lines parallel."""
    if len(centers) < BAND_COUNT * MIN_BAND_GLYPH_COUNT:
        return np.eye(3)
    bands = np.array_split(centers[np.argsort(centers[:, 1])], BAND_COUNT)
    positions = np.array([band[:, 1].mean() for band in bands])
    slopes = np.tan([find_line_angle(band, glyph_size, np.arange(-12, 12, 0.25)) for band in bands])
    # Theil-Sen fit of slope = gradient * y + intercept, which tolerates one wrong band.
    upper, lower = np.triu_indices(BAND_COUNT, 1)
    distances = np.maximum(positions[lower] - positions[upper], glyph_size)
    gradient = np.median((slopes[lower] - slopes[upper]) / distances)
    intercept = np.median(slopes - gradient * positions)
    if np.abs(gradient * centers[:, 0]).max() > 0.4:
        return np.eye(3)
    return np.array([[1, 0, 0], [-intercept, 1, 0], [gradient, 0, 1]])


def transform_points(points: FloatArray, matrix: FloatArray) -> FloatArray:
    return np.asarray(cv2.perspectiveTransform(points[None], matrix)[0], np.float64)


def rectify_page(gray: MatLike) -> MatLike | None:
    """Return the ink of `gray`, level, cropped and scaled for OCR, or None if it has no glyphs."""
    ink = extract_ink(gray)
    boxes = find_glyph_boxes(ink)
    if len(boxes) < MIN_GLYPH_COUNT:
        return None
    centers = boxes[:, :2] + boxes[:, 2:] / 2
    glyph_size = float(np.median(boxes[:, 2:].max(axis=1)))

    matrix = np.eye(3)
    matrix[:2, 2] = -centers.mean(axis=0)
    matrix = estimate_rotation(centers, glyph_size) @ matrix
    is_sideways = abs(matrix[0, 1]) > abs(matrix[0, 0])
    # The lower quartile is the height of the lower-case letters in the small print.
    glyph_height = float(np.percentile(boxes[:, 2 if is_sideways else 3], 25))
    matrix = estimate_perspective(transform_points(centers, matrix), glyph_size) @ matrix

    level_centers = transform_points(centers, matrix)
    margin = 5 * glyph_size
    left, top = level_centers.min(axis=0) - margin
    size = np.ptp(level_centers, axis=0) + 2 * margin
    scale = np.clip(glyph_height, MIN_GLYPH_HEIGHT, MAX_GLYPH_HEIGHT) / glyph_height
    scale = min(scale, MAX_PAGE_EDGE_PIXELS / size.max())
    matrix = np.array([[scale, 0, -scale * left], [0, scale, -scale * top], [0, 0, 1]]) @ matrix
    page_size = np.ceil(size * scale).astype(int).tolist()
    page = cv2.warpPerspective(ink, matrix, page_size, flags=cv2.INTER_CUBIC)
    return erase_leaders(erase_frames(page, glyph_height * scale), glyph_height * scale)


def is_probably_upside_down(page: MatLike) -> bool:
    """Compare adjacent glyphs: in upright Latin text, more share a bottom edge than a top edge."""
    left, top, width, height = find_glyph_boxes(page)[:1000].T
    gaps = left - (left + width)[:, None]
    is_adjacent = (gaps > -2) & (gaps < height)
    has_same_top = np.abs(top - top[:, None]) <= 1
    has_same_bottom = np.abs(top + height - (top + height)[:, None]) <= 1
    return bool((is_adjacent & has_same_top).sum() > 1.05 * (is_adjacent & has_same_bottom).sum())
