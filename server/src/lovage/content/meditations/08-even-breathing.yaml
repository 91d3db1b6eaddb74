title: Even breathing
description: Tones only. Breathe in for 5 seconds as the sound rises, and out for 5 as it falls. Breathe normally if you feel dizzy.
purpose: breathing
artwork: feather
duration_sec: 480
breathing: { start_sec: 4, end_sec: 474, inhale_sec: 5, exhale_sec: 5 }
transcript: []
