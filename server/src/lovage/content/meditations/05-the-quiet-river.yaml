title: The quiet river
description: A longer session that pictures your gut as a steady river. Best on calmer days, and often.
purpose: unwind
artwork: national-park
duration_sec: 600
breathing: { start_sec: 50, end_sec: 130, inhale_sec: 4, exhale_sec: 6 }
transcript:
  - start_sec: 3
    text: Choose a place where you can rest for ten minutes, and never listen while driving. Sit back or lie down, and let your eyes shut.
  - start_sec: 22
    text: We are going to use your imagination. If pictures do not come easily, a rough idea is enough.
  - start_sec: 39
    text: First, a few slow breaths. Breathe in as the sound rises, and out as it falls.
  - start_sec: 74
    text: With each breath out, let yourself be a little heavier.
  - start_sec: 104
    text: Your face is loose. Your hands are still. Your belly is soft.
  - start_sec: 133
    text: Leave your breath to itself now. Imagine a path through a meadow, late on a warm afternoon. It slopes gently down towards some trees.
  - start_sec: 158
    text: There are five wide steps at the end of the path. Each one takes you somewhere quieter.
  - start_sec: 171
    text: Five. Four. The air is mild. Three. Two. You can hear water. One.
  - start_sec: 198
    text: You are on the bank of a small river. Find a place to sit. Notice the light on the surface, and the smooth stones below.
  - start_sec: 232
    text: Let this river stand for your gut, just as it is today. It may be rushing and choppy. It may be slow, and held up by branches. Simply watch it for a while.
  - start_sec: 272
    text: This is your river, and you can change it. If it is rushing, let the banks grow wider, so that the water spreads out and slows.
  - start_sec: 297
    text: If it is held up, let the branches lift, one at a time, and float away. The water begins to find its way through.
  - start_sec: 330
    text: Now it moves at just the right pace. A leaf lands on the surface. Follow it as it travels, smoothly, around the bend and out of sight.
  - start_sec: 370
    text: Beside you is a flat stone, warm from the sun. Rest your hand on it, until your palm has taken in the heat.
  - start_sec: 394
    text: Now lay that hand on your belly. Let the warmth pass inwards, and imagine the same easy flow there. Quiet, even, and in no hurry.
  - start_sec: 438
    text: Every river has ripples. If you feel a gurgle or a twinge, let it be a ripple. It passes, and the river carries on.
  - start_sec: 478
    text: The river does not need you to watch it. It keeps flowing while you get on with your day. A hand on your belly can remind you of this place.
  - start_sec: 522
    text: It is time to walk back up the steps. One. Two. Feel the surface beneath you. Three. Four. Move your fingers and toes. Five.
  - start_sec: 560
    text: Open your eyes, and look around the room. Take a moment before you get up.
