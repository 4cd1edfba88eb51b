// The role of each panel. A model that is given only a count tends to spend its panels on the
// set-up and to stop without an ending.
const PANEL_ROLES = [
  { role: 'set-up: the place, the cast and what they want', minPanelCount: 4 },
  { role: 'plant a small detail that the ending will use', minPanelCount: 9 },
  { role: 'a character moment that shows why it matters', minPanelCount: 16 },
  { role: 'the problem arrives', minPanelCount: 4 },
  { role: 'a confident plan', minPanelCount: 12 },
  { role: 'the first attempt', minPanelCount: 6 },
  { role: 'it backfires', minPanelCount: 9 },
  { role: 'a quiet reaction gag', minPanelCount: 16 },
  { role: 'a bigger second attempt', minPanelCount: 12 },
  { role: 'it almost works', minPanelCount: 16 },
  { role: 'the low point', minPanelCount: 6 },
  { role: 'someone notices what was overlooked', minPanelCount: 12 },
  { role: 'the turn: a surprise or an idea changes everything', minPanelCount: 4 },
  { role: 'the climax', minPanelCount: 9 },
  { role: 'the reward', minPanelCount: 16 },
  {
    role: 'the ending: the problem is settled, with a punchline or a warm last line',
    minPanelCount: 4,
  },
];

export function getPanelRoles(panelCount) {
  return PANEL_ROLES.filter(({ minPanelCount }) => minPanelCount <= panelCount).map(
    ({ role }, index) => `${index + 1}. ${role}`,
  );
}
