title: Settling for sleep
description: A slow journey from head to feet that fades into quiet. There is nothing to do at the end.
purpose: sleep
artwork: crescent-moon
duration_sec: 720
breathing: { start_sec: 70, end_sec: 160, inhale_sec: 4, exhale_sec: 6 }
transcript:
  - start_sec: 3
    text: Put your phone down, and get comfortable. This session fades away by itself, so there is nothing to switch off.
  - start_sec: 21
    text: Lie in whatever way your belly likes best. You might try your side, with your knees drawn up a little.
  - start_sec: 40
    text: The day is over. Whatever you ate, and however it went, there is nothing more to do about it tonight.
  - start_sec: 59
    text: For a little while, breathe in as the sound rises, and out as it falls.
  - start_sec: 104
    text: Each time you breathe out, give a little more of your weight to the bed.
  - start_sec: 163
    text: Now let your breath go its own way. It knows how to do this all night.
  - start_sec: 185
    text: Notice your forehead, and let it smooth out. Let your eyes rest. Let your teeth part, and your tongue lie loose.
  - start_sec: 220
    text: Feel your head sink into the pillow. Your neck has nothing to hold up. Your shoulders have nothing to carry.
  - start_sec: 255
    text: Let that heavy feeling move down your arms. Past the elbows. Past the wrists. Into each finger.
  - start_sec: 290
    text: Notice your back, long and wide. Your ribs move a little, and the covers move with them.
  - start_sec: 325
    text: Now come to your belly. It can take up all the room it needs. Imagine a low, golden warmth there, like the last glow of a fire.
  - start_sec: 362
    text: At night, the gut grows quieter, and gets on with some slow tidying. If you feel it move, you can leave it to its work.
  - start_sec: 400
    text: If anything is sore, let the warmth gather around it. There is no need to make it leave before you rest.
  - start_sec: 438
    text: Let your hips loosen. Let your legs grow heavy. The knees. The ankles. All the way down to your feet.
  - start_sec: 480
    text: Picture a house in the evening, where the lamps go out one by one. The kitchen. The hall. The stairs. Everything is put away.
  - start_sec: 525
    text: You do not have to try to sleep. Lying here is already rest. If a thought comes, leave it for the morning.
  - start_sec: 565
    text: If you like, count your breaths backwards from twenty. When you lose your place, start anywhere.
  - start_sec: 620
    text: Warm, and heavy, and quiet. Good night.
