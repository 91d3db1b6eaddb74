"""Synthesis of the ambient bed and the breathing cues, both in D major."""

import numpy as np

from lovage.meditations.schemas import BreathingPace
from scripts.render_meditations.ffmpeg import SAMPLE_RATE, Samples, apply_filter

D3_HZ, A3_HZ, D4_HZ, F_SHARP_4_HZ, A4_HZ, D5_HZ = 146.83, 220.0, 293.66, 369.99, 440.0, 587.33

# (frequency in Hz, amplitude, modulation period in seconds). Prime periods avoid an audible loop.
BED_OSCILLATORS = [
    (D3_HZ, 1.0, 37),
    (A3_HZ, 0.8, 29),
    (D4_HZ, 0.5, 43),
    (F_SHARP_4_HZ, 0.35, 23),
    (A4_HZ, 0.2, 53),
]
# Broadband noise masks consonants, so its amplitude stays far below the oscillators'.
BED_NOISE_AMPLITUDE = 0.06
NOISE_FILTER = "highpass=f=120,lowpass=f=500:p=1,lowpass=f=1600"

INHALE_NOTES_HZ = [F_SHARP_4_HZ, A4_HZ, D5_HZ]
EXHALE_NOTES_HZ = [A4_HZ, F_SHARP_4_HZ, D4_HZ]
NOTE_HARMONIC_AMPLITUDES = [1.0, 0.22, 0.06]
NOTE_INTERVAL_SEC = 0.45
NOTE_ATTACK_SEC = 0.04
NOTE_DECAY_SEC = 1.1
CUE_RELEASE_SEC = 1
CUE_NOISE_AMPLITUDE = 0.22


def create_time_axis(duration_sec: int) -> Samples:
    return np.arange(duration_sec * SAMPLE_RATE) / SAMPLE_RATE


def create_fade_envelope(duration_sec: int, fade_in_sec: float, fade_out_sec: float) -> Samples:
    times_sec = [0, fade_in_sec, duration_sec - fade_out_sec, duration_sec]
    ramp = np.interp(create_time_axis(duration_sec), times_sec, [0, 1, 1, 0])
    return np.square(np.sin(ramp * np.pi / 2))


def synthesize_noise(duration_sec: int, seed: int) -> Samples:
    """Return band-limited noise with an RMS of 1."""
    white_noise = np.random.default_rng(seed).uniform(-1, 1, duration_sec * SAMPLE_RATE)
    noise = apply_filter(white_noise, NOISE_FILTER)
    return noise / float(noise.std())


def synthesize_bed(duration_sec: int) -> Samples:
    time_sec = create_time_axis(duration_sec)
    bed = BED_NOISE_AMPLITUDE * synthesize_noise(duration_sec, seed=0)
    for frequency_hz, amplitude, period_sec in BED_OSCILLATORS:
        modulation = 0.65 + 0.35 * np.sin(2 * np.pi * time_sec / period_sec)
        bed += amplitude * modulation * np.sin(2 * np.pi * frequency_hz * time_sec)
    return bed


def synthesize_arpeggio(notes_hz: list[float], duration_sec: int) -> Samples:
    time_sec = create_time_axis(duration_sec)
    arpeggio = np.zeros_like(time_sec)
    for note_index, frequency_hz in enumerate(notes_hz):
        elapsed_sec = np.maximum(time_sec - note_index * NOTE_INTERVAL_SEC, 0)
        attack = 1 - np.exp(-elapsed_sec / NOTE_ATTACK_SEC)
        for harmonic, amplitude in enumerate(NOTE_HARMONIC_AMPLITUDES, start=1):
            decay = np.exp(-harmonic * elapsed_sec / NOTE_DECAY_SEC)
            partial = np.sin(2 * np.pi * harmonic * frequency_hz * elapsed_sec)
            arpeggio += amplitude * attack * decay * partial
    return arpeggio * create_fade_envelope(duration_sec, NOTE_ATTACK_SEC, CUE_RELEASE_SEC)


def synthesize_breath(pace: BreathingPace) -> Samples:
    """Return a rising and a falling arpeggio, over noise that peaks at the end of the inhale."""
    breath_sec = pace.inhale_sec + pace.exhale_sec
    inhale = synthesize_arpeggio(INHALE_NOTES_HZ, pace.inhale_sec)
    exhale = synthesize_arpeggio(EXHALE_NOTES_HZ, pace.exhale_sec)
    noise_envelope = create_fade_envelope(breath_sec, pace.inhale_sec, pace.exhale_sec)
    noise = CUE_NOISE_AMPLITUDE * noise_envelope * synthesize_noise(breath_sec, seed=1)
    return np.concatenate([inhale, exhale]) + noise


def synthesize_breathing_cues(pace: BreathingPace, duration_sec: int) -> Samples:
    breath_count = (pace.end_sec - pace.start_sec) // (pace.inhale_sec + pace.exhale_sec)
    breaths = np.tile(synthesize_breath(pace), breath_count)
    padding = (pace.start_sec * SAMPLE_RATE, (duration_sec - pace.end_sec) * SAMPLE_RATE)
    return np.pad(breaths, padding)
