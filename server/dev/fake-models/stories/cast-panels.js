import { minBy, uniqBy } from 'es-toolkit';

// With this many subjects, the friend's part alone cannot give each one a turn on a small page.
const MIN_SUBJECT_COUNT_FOR_EXTRA = 4;
// A silent part counts for less than a speaking one, so that an extra speaks soon after.
const SPEAKING_WEIGHT = 3;
const SILENT_WEIGHT = 2;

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
 * same throughout; the other subjects take turns as the friend. A lone subject plays both parts,
 * unless the story `needsSecondVoice`: then the friend speaks from outside the panel.
 */
export function castPanels({ panels, heroKind, needsSecondVoice }, input) {
  const hero = findHero(input, heroKind);
  const friends = input.subjects.filter((subject) => subject !== hero);
  const weights = new Map(friends.map((subject) => [subject, 0]));

  function selectFriend(weight, excludedSubject) {
    const candidates = friends.filter((subject) => subject !== excludedSubject);
    const friend = minBy(candidates, (subject) => weights.get(subject));
    if (friend) weights.set(friend, weights.get(friend) + weight);
    return friend ?? hero;
  }

  function selectExtras({ shotType, groundProp, giantProp }, friend) {
    // An extra crowds out a prop, so one joins it only on a page with too few panels for everyone.
    const hidesProp = Boolean(groundProp ?? giantProp) && panels.length > friends.length + 1;
    const hasSpace = (shotType !== 'close-up' && !hidesProp) || panels.length < friends.length;
    const isCrowd = input.subjects.length >= MIN_SUBJECT_COUNT_FOR_EXTRA;
    return hasSpace && isCrowd ? [selectFriend(SILENT_WEIGHT, friend)] : [];
  }

  return panels.map((panel, index) => {
    const speakingRoles = panel.balloons
      .slice(0, input.maxBalloonCount)
      .map((balloon) => balloon.split(' ')[0]);
    const friendWeight = speakingRoles.includes('friend') ? SPEAKING_WEIGHT : SILENT_WEIGHT;
    const subjectsByRole = { hero, friend: panel.friend && selectFriend(friendWeight) };
    const mainFigures = [...speakingRoles, 'hero', 'friend']
      .filter((role) => panel[role])
      .map((role) => createFigure(subjectsByRole[role], panel[role]));
    const isFirstOrLast = index === 0 || index === panels.length - 1;
    // Extras share the friend's pose and reaction, without the props.
    const extras = (isFirstOrLast ? friends : selectExtras(panel, subjectsByRole.friend)).map(
      (subject) => createFigure(subject, (panel.friend ?? panel.hero).slice(0, 2)),
    );
    const figures = uniqBy([...mainFigures, ...extras], ({ subject }) => subject);
    if (!needsSecondVoice || friends.length > 0) return { ...panel, subjectsByRole, figures };
    const heroFigure = createFigure(hero, panel.hero ?? ['think', 'confused']);
    return { ...panel, subjectsByRole: { hero }, figures: [heroFigure] };
  });
}
