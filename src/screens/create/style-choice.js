/** The template's own look and its default style, then the other global styles. */
export function listStyleChoices(artStyles, template) {
  const templateStyles = [template?.lookStyleId, template?.defaultStyleId].flatMap((styleId) =>
    artStyles.filter(({ id }) => id === styleId),
  );
  return [...new Set([...templateStyles, ...artStyles.filter(({ kind }) => kind === 'global')])];
}

/** Returns the style `styleId` when it is among `choices`, and otherwise the default. */
export function findValidStyle(choices, styleId, template) {
  const findChoice = (choiceId) => choices.find(({ id }) => id === choiceId);
  return findChoice(styleId) ?? findChoice(template?.defaultStyleId) ?? choices[0];
}

/** True for a style that came with `template`, and so leaves with it. */
export const isTemplateStyle = (styleId, template) =>
  Boolean(template) && [template.defaultStyleId, template.lookStyleId].includes(styleId);
