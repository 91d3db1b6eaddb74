title: Long breath out
description: Tones only. Breathe in for 4 seconds as the sound rises, and out for 6 as it falls. Breathe normally if you feel dizzy.
purpose: breathing
artwork: leaf-fluttering-in-wind
duration_sec: 240
breathing: { start_sec: 4, end_sec: 234, inhale_sec: 4, exhale_sec: 6 }
transcript: []
