import { uniqBy } from 'es-toolkit';

// With this many subjects, the friend's part alone cannot give each one a turn on a small page.
const MIN_SUBJECT_COUNT_FOR_EXTRA = 4;
const EXTRA_TURN_OFFSET = 2;

function findHero({ subjects, lead, note }, heroKind = 'person') {
  const candidates = subjects.filter(({ kind }) => kind === heroKind);
  // Another version of the script has another hero, unless the user chose the lead.
  const defaultHero = candidates.at(note ? -1 : 0) ?? subjects[0];
  return subjects.find(({ id }) => id === lead) ?? defaultHero;
}

function createFigure(subject, [pose, reaction, handProp, headProp]) {
  return { subject, pose, reaction, handProp, headProp };
}

/**
 * Gives each panel its `figures`, first speaker first, and its `subjectsByRole`. The hero is the
 * same throughout; the other subjects take turns as the friend. A lone subject plays both parts.
 */
export function castPanels({ panels, heroKind }, input) {
  const hero = findHero(input, heroKind);
  const friends = input.subjects.filter((subject) => subject !== hero);
  const getFriend = (turn) => friends[turn % friends.length] ?? hero;
  let turn = -1;

  function listExtras(panel, index) {
    if (index === 0 || index === panels.length - 1) return friends;
    const hasSpace = panel.shotType !== 'close-up';
    return hasSpace && input.subjects.length >= MIN_SUBJECT_COUNT_FOR_EXTRA
      ? [getFriend(turn + EXTRA_TURN_OFFSET)]
      : [];
  }

  return panels.map((panel, index) => {
    if (panel.friend) turn += 1;
    const subjectsByRole = { hero, friend: getFriend(turn) };
    const speakingRoles = panel.balloons.map((balloon) => balloon.split(' ')[0]);
    const mainFigures = [...speakingRoles, 'hero', 'friend']
      .filter((role) => panel[role])
      .map((role) => createFigure(subjectsByRole[role], panel[role]));
    // Extras share the friend's pose and reaction, without the props.
    const extraStaging = (panel.friend ?? panel.hero).slice(0, 2);
    const extras = listExtras(panel, index).map((subject) => createFigure(subject, extraStaging));
    const figures = uniqBy([...mainFigures, ...extras], ({ subject }) => subject);
    return { ...panel, subjectsByRole, figures };
  });
}
