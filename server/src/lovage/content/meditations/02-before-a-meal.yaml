title: Before a meal
description: A short pause at the table, so that you start eating unhurried. Your eyes can stay open.
purpose: before-meal
artwork: fork-and-knife-with-plate
duration_sec: 180
breathing: { start_sec: 45, end_sec: 105, inhale_sec: 4, exhale_sec: 6 }
transcript:
  - start_sec: 3
    text: Before you eat, take a moment to arrive. Sit back, and put both feet on the floor.
  - start_sec: 17
    text: Whatever you were doing can wait. If you have been holding your stomach in, let it go.
  - start_sec: 33
    text: We will take six slow breaths. Breathe in as the sound rises, and out as it falls.
  - start_sec: 65
    text: Let your belly widen. And let it settle back by itself.
  - start_sec: 106
    text: Now look at your food, or picture it. Notice the colours, and the smell. Find one thing you are looking forward to.
  - start_sec: 126
    text: If there is some worry about this meal, that makes sense. It can be there while you eat. You do not have to check on your gut after every bite.
  - start_sec: 149
    text: Take the first three bites slowly. Chew well, and rest your hands in between.
  - start_sec: 165
    text: One more easy breath. Begin when you are ready.
