"""Decoding, filtering, metering and encoding of mono samples with ffmpeg."""

import re
import subprocess
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

Samples = NDArray[np.float64]

# The native rate of RHVoice's voices.
SAMPLE_RATE = 24_000
AAC_BIT_RATE = 32_000

RAW_FORMAT = ["-f", "f64le", "-ac", "1", "-ar", str(SAMPLE_RATE)]
RAW_INPUT = [*RAW_FORMAT, "-i", "pipe:"]
RAW_OUTPUT = [*RAW_FORMAT, "pipe:"]


def run_ffmpeg(arguments: list[str], stdin: bytes = b"") -> subprocess.CompletedProcess[bytes]:
    command = ["ffmpeg", "-hide_banner", "-nostats", "-y", *arguments]
    process = subprocess.run(command, input=stdin, capture_output=True, check=False)
    if process.returncode != 0:
        raise RuntimeError(f"ffmpeg exited with {process.returncode}: {process.stderr.decode()}")
    return process


def decode_audio(path: Path, filter_graph: str) -> Samples:
    process = run_ffmpeg(["-i", str(path), "-af", filter_graph, *RAW_OUTPUT])
    return np.frombuffer(process.stdout)


def apply_filter(samples: Samples, filter_graph: str) -> Samples:
    process = run_ffmpeg([*RAW_INPUT, "-af", filter_graph, *RAW_OUTPUT], samples.tobytes())
    return np.frombuffer(process.stdout)


def measure_loudness(samples: Samples) -> float:
    """Return the EBU R 128 integrated loudness of `samples` in LUFS, which ignores silence."""
    arguments = [*RAW_INPUT, "-af", "ebur128=framelog=verbose", "-f", "null", "-"]
    summary = run_ffmpeg(arguments, samples.tobytes()).stderr.decode()
    [loudness] = re.findall(r"I: +(\S+) LUFS", summary)
    return float(loudness)


def normalize_loudness(samples: Samples, target_lufs: float) -> Samples:
    gain: float = 10 ** ((target_lufs - measure_loudness(samples)) / 20)
    return samples * gain


def encode_aac(samples: Samples, output_path: Path, *, title: str, comment: str) -> None:
    arguments = [
        *RAW_INPUT,
        *["-c:a", "aac", "-b:a", str(AAC_BIT_RATE)],
        *["-metadata", f"title={title}", "-metadata", f"comment={comment}"],
        # Write the index first, so that playback starts before the download ends.
        *["-movflags", "+faststart"],
        str(output_path),
    ]
    run_ffmpeg(arguments, samples.tobytes())
