title: A slower morning
description: Learn belly breathing and give your gut a few unhurried minutes to wake up.
purpose: morning
artwork: sunrise
duration_sec: 360
breathing: { start_sec: 120, end_sec: 240, inhale_sec: 4, exhale_sec: 6 }
transcript:
  - start_sec: 3
    text: Good morning. Sit on the edge of your bed, or on a chair, with your feet on the floor.
  - start_sec: 18
    text: The gut wakes up when you do, and is often at its busiest now. Some movement and noise are an ordinary part of starting the day.
  - start_sec: 40
    text: Lift your shoulders towards your ears. Roll them back, and let them drop. Do that twice more, in your own time.
  - start_sec: 68
    text: Put one hand on your chest, and the other just below your ribs. Without changing anything, notice which hand moves more.
  - start_sec: 94
    text: Now see if you can send the breath to the lower hand. Your belly moves out as the air comes in, and sinks back as it leaves.
  - start_sec: 112
    text: Breathe in as the sound rises, and out as it falls.
  - start_sec: 144
    text: There is no need to push, or to fill your lungs. If you feel dizzy, go back to your usual breathing.
  - start_sec: 184
    text: Feel your lower ribs widen to the sides. The upper hand stays almost still.
  - start_sec: 214
    text: When your mind runs ahead into the day, bring it back to the lower hand.
  - start_sec: 243
    text: Let your hands rest in your lap. Ask yourself how your body feels today, the way you might look out at the weather. One word is enough.
  - start_sec: 272
    text: However it feels, this is only the morning. It does not decide the rest of the day.
  - start_sec: 294
    text: Choose one thing that you will not rush today. It might be breakfast, a short walk, or your time in the bathroom.
  - start_sec: 326
    text: Notice the light in the room. Stretch, if you would like to. Then stand up slowly, and let the day begin.
