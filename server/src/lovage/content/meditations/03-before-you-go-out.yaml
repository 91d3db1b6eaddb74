title: Before you go out
description: For the worry and urgency that can come before a journey, a meeting or an evening out.
purpose: going-out
artwork: compass
duration_sec: 300
breathing: { start_sec: 70, end_sec: 150, inhale_sec: 4, exhale_sec: 6 }
transcript:
  - start_sec: 3
    text: You have somewhere to be, and your gut may have noticed. You can do this sitting or standing, with your coat on if you like.
  - start_sec: 21
    text: Worry can stir the gut, and a stirring gut can feed the worry. For a few minutes, we will slow that circle down.
  - start_sec: 40
    text: Press your feet gently into the floor. Feel your heels, and your toes. Then let the floor take your weight.
  - start_sec: 59
    text: Now follow the tones. Breathe in as the sound rises, and out as it falls.
  - start_sec: 94
    text: Let the breath go low, down to your waist. Your shoulders can stay still.
  - start_sec: 124
    text: As you breathe out, say one word to yourself. Steady.
  - start_sec: 152
    text: Breathe normally now. Look around, and find three things you can see. Then listen for two things you can hear.
  - start_sec: 179
    text: If your mind asks what might happen, answer it once. If I need a toilet, I can look for one, or ask. If I need to step out, I can step out.
  - start_sec: 205
    text: Now picture yourself on the way. You feel a flutter in your belly. You notice it, breathe out slowly, and carry on at your own pace.
  - start_sec: 233
    text: Picture yourself arriving. Think of one thing there that is worth going for.
  - start_sec: 256
    text: You do not need to feel perfectly calm before you leave. Your feet, your breath, and that one word all come with you.
  - start_sec: 280
    text: Take one more slow breath. Go when you are ready.
