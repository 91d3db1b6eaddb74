import numpy as np
import pytest

from scripts.render_meditations.ffmpeg import SAMPLE_RATE
from scripts.render_meditations.narration import arrange_clips

TWO_SECOND_CLIP = np.ones(2 * SAMPLE_RATE)


def test_arrange_clips_puts_each_clip_at_its_start_time():
    track = arrange_clips([TWO_SECOND_CLIP] * 2, start_times_sec=[1, 4], duration_sec=7)

    assert track[::SAMPLE_RATE].tolist() == [0, 1, 1, 0, 1, 1, 0]


def test_arrange_clips_rejects_overlapping_clips():
    with pytest.raises(ValueError, match=r"start_sec 1 must end by 2, got 3\.0"):
        arrange_clips([TWO_SECOND_CLIP] * 2, start_times_sec=[1, 2], duration_sec=7)


def test_arrange_clips_rejects_a_clip_that_ends_after_duration_sec():
    with pytest.raises(ValueError, match=r"start_sec 6 must end by 7, got 8\.0"):
        arrange_clips([TWO_SECOND_CLIP], start_times_sec=[6], duration_sec=7)
