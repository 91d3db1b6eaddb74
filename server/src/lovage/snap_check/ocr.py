"""Word recognition with Tesseract."""

import os
import subprocess
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from itertools import compress

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from lovage.snap_check.errors import AnalysisUnavailableError
from lovage.snap_check.ink import INK_THRESHOLD

TIMEOUT_SECONDS = 20
# Automatic layout and sparse text. Each finds words that the other misses.
PAGE_SEGMENTATION_MODES = (3, 11)
# Sauvola thresholding, and no retry of unclear lines inverted, as the page is dark on white.
TESSERACT_OPTIONS = "--dpi 200 -c thresholding_method=2 -c tessedit_do_invert=0"
STRIP_OVERLAP_PIXELS = 40
LEGIBLE_CONFIDENCE = 85


@dataclass(frozen=True)
class Word:
    text: str
    left: int
    top: int
    right: int
    bottom: int
    # From 0 to 100.
    confidence: float
    stroke_width: float


def run_tesseract(image: bytes, mode: int) -> str:
    """Return Tesseract's TSV output for `image` in the page segmentation `mode`."""
    command = f"tesseract stdin stdout --psm {mode} {TESSERACT_OPTIONS} tsv"
    try:
        process = subprocess.run(
            command.split(),
            input=image,
            capture_output=True,
            check=True,
            timeout=TIMEOUT_SECONDS,
            env=os.environ | {"OMP_THREAD_LIMIT": "1"},
        )
    except (OSError, subprocess.SubprocessError) as error:
        raise AnalysisUnavailableError("tesseract", error) from error
    return process.stdout.decode()


def measure_stroke_width(ink: MatLike) -> float:
    """Return the mean stroke width in pixels: twice the ink's area over its perimeter."""
    coverage = cv2.copyMakeBorder(ink, 1, 1, 1, 1, cv2.BORDER_CONSTANT).astype(np.float32)
    perimeter = np.hypot(np.diff(coverage, axis=0)[:, 1:], np.diff(coverage, axis=1)[1:]).sum()
    # Blur widens a thin stroke and lightens it, so the width is scaled by the stroke's darkness.
    darkness = np.sort(coverage, axis=None)[int(0.95 * coverage.size)] / 255
    return float(2 * coverage.sum() / max(perimeter, 1) * darkness)


def find_text_rows(ink: MatLike) -> range:
    """Return the run of rows with the most ink. Tesseract's boxes often include adjacent lines."""
    row_sums = (ink > INK_THRESHOLD).sum(axis=1)
    if not row_sums.any():
        return range(len(ink))
    run_labels = (row_sums == 0).cumsum()
    run_label = np.bincount(run_labels, weights=row_sums).argmax()
    rows = np.flatnonzero((run_labels == run_label) & (row_sums > 0))
    return range(rows[0], rows[-1] + 1)


def parse_words(tsv: str, page: MatLike, top_offset: int) -> list[Word]:
    words = []
    for row in tsv.splitlines()[1:]:
        *box, confidence, text = row.split("\t")[6:]
        left, top, width, height = map(int, box)
        if not (text.strip() and width and height):
            continue
        top, right = top + top_offset, left + width
        rows = find_text_rows(page[top : top + height, left:right])
        top, bottom = top + rows.start, top + rows.stop
        stroke_width = measure_stroke_width(page[top:bottom, left:right])
        words.append(Word(text.strip(), left, top, right, bottom, float(confidence), stroke_width))
    return words


def find_overlaps(intervals: list[tuple[int, int]]) -> NDArray[np.bool_]:
    """Return, for each pair of `intervals`, whether they share most of the shorter one."""
    starts, ends = np.array(intervals, np.int16).reshape(-1, 2).T
    shared_lengths = np.minimum.outer(ends, ends) - np.maximum.outer(starts, starts)
    return np.asarray(shared_lengths > 0.6 * np.minimum.outer(ends - starts, ends - starts))


def merge_passes(passes: list[list[Word]]) -> list[Word]:
    """Return the words of all `passes`, with the better reading where two passes overlap."""
    candidates = [(word, index) for index, words in enumerate(passes) for word in words]
    # Length counts too, so that a confident fragment does not replace its whole word.
    candidates.sort(key=lambda pair: -pair[0].confidence - 5 * min(len(pair[0].text), 8))
    words = [word for word, _ in candidates]
    pass_indexes = [index for _, index in candidates]
    is_duplicate = (
        find_overlaps([(word.left, word.right) for word in words])
        & find_overlaps([(word.top, word.bottom) for word in words])
        & np.not_equal.outer(pass_indexes, pass_indexes)
    )
    is_kept = np.zeros(len(words), bool)
    for index in range(len(words)):
        is_kept[index] = not (is_duplicate[index] & is_kept).any()
    return list(compress(words, is_kept))


def recognize_strip(page: MatLike, mode: int, rows: range) -> list[Word]:
    """Return the words of `page` whose centres are in `rows`."""
    top = max(0, rows.start - STRIP_OVERLAP_PIXELS)
    strip = cv2.bitwise_not(page[top : rows.stop + STRIP_OVERLAP_PIXELS])
    words = parse_words(run_tesseract(cv2.imencode(".pgm", strip)[1].tobytes(), mode), page, top)
    return [word for word in words if (word.top + word.bottom) // 2 in rows]


def recognize_words(page: MatLike) -> list[Word]:
    """Return the words on `page`, an ink coverage image.

    Each pass reads the page as two strips with equal ink, and all four run concurrently.
    """
    cumulative_ink = page.sum(axis=1).cumsum()
    middle_row = int(np.searchsorted(cumulative_ink, cumulative_ink[-1] / 2))
    strips = range(middle_row), range(middle_row, len(page))
    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(recognize_strip, page, mode, rows)
            for mode in PAGE_SEGMENTATION_MODES
            for rows in strips
        ]
        return merge_passes([future.result() for future in futures])
