"""Word recognition with Tesseract."""

import os
import subprocess
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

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
    coverage = np.pad(ink, 1).astype(np.float32)
    perimeter = np.hypot(np.diff(coverage, axis=0)[:, 1:], np.diff(coverage, axis=1)[1:]).sum()
    # Blur widens a thin stroke and lightens it, so the width is scaled by the stroke's darkness.
    darkness = np.percentile(coverage, 95) / 255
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
        if not text.strip():
            continue
        left, top, width, height = map(int, box)
        top, right = top + top_offset, left + width
        rows = find_text_rows(page[top : top + height, left:right])
        top, bottom = top + rows.start, top + rows.stop
        stroke_width = measure_stroke_width(page[top:bottom, left:right])
        words.append(Word(text.strip(), left, top, right, bottom, float(confidence), stroke_width))
    return words


def is_overlapping(first: Word, second: Word) -> bool:
    if first.bottom <= second.top or second.bottom <= first.top:
        return False
    width = min(first.right, second.right) - max(first.left, second.left)
    height = min(first.bottom, second.bottom) - max(first.top, second.top)
    min_width = min(first.right - first.left, second.right - second.left)
    min_height = min(first.bottom - first.top, second.bottom - second.top)
    return width > 0.6 * min_width and height > 0.6 * min_height


def merge_passes(passes: list[list[Word]]) -> list[Word]:
    """Return the words of all `passes`, with the better reading where two passes overlap."""
    candidates = [(word, index) for index, words in enumerate(passes) for word in words]
    # Length counts too, so that a confident fragment does not replace its whole word.
    candidates.sort(key=lambda pair: -pair[0].confidence - 5 * min(len(pair[0].text), 8))
    kept: list[tuple[Word, int]] = []
    for word, pass_index in candidates:
        if not any(index != pass_index and is_overlapping(word, other) for other, index in kept):
            kept.append((word, pass_index))
    return [word for word, _ in kept]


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
