/** A previous episode's style, the template's look and default style, then the global styles. */
export function listStyleChoices(artStyles, template, previousComic) {
  const leadingIds = [previousComic?.styleId, template?.lookStyleId, template?.defaultStyleId];
  const leadingStyles = leadingIds.flatMap((styleId) =>
    artStyles.filter(({ id }) => id === styleId),
  );
  return [...new Set([...leadingStyles, ...artStyles.filter(({ kind }) => kind === 'global')])];
}

/** Returns the style `styleId` when it is among `choices`, and otherwise the default. */
export function findValidStyle(choices, styleId, template) {
  const findChoice = (choiceId) => choices.find(({ id }) => id === choiceId);
  return findChoice(styleId) ?? findChoice(template?.defaultStyleId) ?? choices[0];
}
