title: Through a flare
description: Slow breaths and a warm hand, for when it hurts right now. Any position will do.
purpose: flare
artwork: water-wave
duration_sec: 420
breathing: { start_sec: 70, end_sec: 170, inhale_sec: 4, exhale_sec: 6 }
transcript:
  - start_sec: 3
    text: This is a hard moment. For the next few minutes, there is nothing you have to work out.
  - start_sec: 15
    text: Find the position that hurts least. You can sit, lie on your side, or lean forward. If you need the toilet, go. You can pause at any time.
  - start_sec: 38
    text: Loosen anything tight around your waist. Rest one hand on your belly, or nearby if it is tender.
  - start_sec: 54
    text: In a moment you will hear some soft tones. Breathe in as the sound rises, and out as it falls. Small breaths are fine.
  - start_sec: 91
    text: In through your nose. And slowly out, as if cooling a hot drink.
  - start_sec: 124
    text: Each time you breathe out, let your jaw come loose, and your shoulders drop a little.
  - start_sec: 172
    text: Now let your breath find its own pace. Notice the warmth under your hand.
  - start_sec: 189
    text: Imagine that warmth sinking in, like the heat from a hot water bottle. Through the skin. Through the muscle. Spreading a little wider with each breath.
  - start_sec: 220
    text: When something hurts, the muscles around it tend to brace. You do not have to change the pain itself. See whether the edges around it can soften.
  - start_sec: 250
    text: Cramps often come in waves. A wave builds, reaches its top, and falls away. If one comes now, breathe out slowly, and follow it down the other side.
  - start_sec: 287
    text: Your mind may be asking what caused this, or how long it will last. Those questions can wait. Come back to the weight of your hand.
  - start_sec: 317
    text: Now find one part of your body that feels all right. Perhaps your feet, or the tips of your fingers. Rest your attention there. That is also how you feel.
  - start_sec: 358
    text: Notice the room again, and whatever is holding you up. Things may have eased, or they may need longer. Either way, take the next hour gently.
  - start_sec: 385
    text: If the pain is severe, getting worse, or not like your usual flares, please get medical help. Otherwise, stay here for as long as you like.
