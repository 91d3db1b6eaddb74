"""Detection of blurred and blank photos."""

import cv2
import numpy as np
from cv2.typing import MatLike

# Downscaling averages out sensor noise, which would otherwise count as detail.
THUMBNAIL_EDGE_PIXELS = 512
MIN_EDGE_RESPONSE = 20
MIN_EDGE_PIXEL_COUNT = 50


def is_sharp(gray: MatLike) -> bool:
    size = [max(1, edge * THUMBNAIL_EDGE_PIXELS // max(gray.shape)) for edge in gray.shape[::-1]]
    thumbnail = cv2.resize(gray, size, interpolation=cv2.INTER_AREA)
    # The border is excluded, since any gradient that reaches it responds like an edge.
    is_edge = np.abs(cv2.Laplacian(thumbnail, cv2.CV_16S)[1:-1, 1:-1]) >= MIN_EDGE_RESPONSE
    return int(is_edge.sum()) >= MIN_EDGE_PIXEL_COUNT
