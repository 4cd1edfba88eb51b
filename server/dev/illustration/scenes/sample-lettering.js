// The lettering of each entry's three samples. One image serves all eight app languages, so the
// balloons hold only pictograms, punctuation and interjections. A speaker is counted from the left.
const createBalloon = (kind) => (speakerIndex, text) => ({ speakerIndex, kind, text });
const [say, think, shout] = ['speech', 'thought', 'shout'].map(createBalloon);

const createLettering = (balloons, soundEffect) => ({ balloons, soundEffect });

/** The first sample of a global style is also its cover, and has no lettering. */
export const SAMPLE_LETTERING = {
  'anime-school-stories': [
    createLettering([shout(0, '8:59!')], 'Zoom!'),
    createLettering([shout(1, '1, 2, 3!')]),
    createLettering([say(1, 'La la laaa!')]),
  ],
  'bedtime-story': [
    createLettering([say(0, 'Oh!')]),
    createLettering([say(0, 'Pssst…')]),
    createLettering([think(0, '🌙 ⭐')]),
  ],
  'best-friends': [
    createLettering([say(0, 'Ta-da!'), say(1, 'Mmm!')]),
    createLettering([], 'Honk!'),
    createLettering([say(1, '50:50?')]),
  ],
  'big-adventure': [
    createLettering([say(0, 'Wow!')]),
    createLettering([shout(0, 'Hey!')], 'Crack!'),
    createLettering([say(0, 'Ha ha!')]),
  ],
  'birthday-surprise': [
    createLettering([think(0, '🎂…?'), think(1, '🐟')]),
    createLettering([say(1, 'Oho!')]),
    createLettering([], 'Ta-da!'),
  ],
  'dragon-keepers': [
    createLettering([say(1, 'Oh-oh…')], 'Crack!'),
    createLettering([shout(0, 'Aaah!')], 'Woosh!'),
    createLettering([], 'Flap!'),
  ],
  'family-trip': [
    createLettering([say(0, '3, 2, 1…')], 'Baaa!'),
    createLettering([say(0, '3, 2…'), think(1, '!!!')]),
    createLettering([say(2, 'Ha ha!')], 'Splash!'),
  ],
  'mr-and-mrs-lost': [
    createLettering([say(0, 'GPS? Ha!')], 'Vroom!'),
    createLettering([say(0, '?')]),
    createLettering([say(1, 'Ooooh!')]),
  ],
  'office-sitcom': [
    createLettering([shout(0, 'SOS!')], 'Pfff'),
    createLettering([say(1, 'Oh-oh.')], 'Boom!'),
    createLettering([say(1, 'Mmm. OK!')]),
  ],
  'pet-stories': [
    createLettering([think(0, '🍪 🍪 🍪'), think(1, '💡')]),
    createLettering([think(0, 'Oh-oh…')]),
    createLettering([think(1, 'Grrr.')], 'Splash!'),
  ],
  'space-crew': [
    createLettering([], 'Click!'),
    createLettering([say(1, 'Oh-oh…')]),
    createLettering([say(1, 'Ciao!')], 'Burp!'),
  ],
  'superhero-origin': [
    createLettering([shout(0, '?!')], 'Bonk!'),
    createLettering([shout(0, 'Wow!')], 'Woosh!'),
    createLettering([say(0, 'Ta-da!')], 'Beep!'),
  ],
  'team-farewell': [
    createLettering([think(0, '☕ 💔')]),
    createLettering([say(0, 'Hmm?')]),
    createLettering([shout(1, 'Bravo!')]),
  ],
  'tokyo-detective': [
    createLettering([say(0, 'Hmm…'), shout(1, 'SOS!')]),
    createLettering([say(0, 'Aha!')]),
    createLettering([say(0, 'Oho!')], 'Prrr'),
  ],
  cartoon: [undefined, createLettering([], 'Flip!'), createLettering([], 'Pow!')],
  anime: [
    undefined,
    createLettering([think(0, '❤️…?')]),
    createLettering([say(0, 'Wow!')], 'Boom!'),
  ],
  realistic: [
    undefined,
    createLettering([], 'Click!'),
    createLettering([think(1, '🐟 ❤️')], 'Prrr'),
  ],
  'semi-realistic': [
    undefined,
    createLettering([say(1, 'Ooooh!')]),
    createLettering([say(0, '20 km!'), think(1, '🛋️')]),
  ],
  '3d-animation': [
    undefined,
    createLettering([shout(0, 'Aaah!')]),
    createLettering([say(1, '3, 2, 1…')], 'Click!'),
  ],
  streets: [
    undefined,
    createLettering([shout(0, 'Yeah!')], 'Zoom!'),
    createLettering([think(1, 'Yo.')], 'Boom!'),
  ],
  'manga-ink': [
    undefined,
    createLettering([shout(0, 'Hey!'), think(1, '…')]),
    createLettering([], 'Bam!'),
  ],
};
