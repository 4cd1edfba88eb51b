export const PAGE_ASPECT_RATIO = 2480 / 3508;

/** The largest size of `aspectRatio` that fits in `frame`. */
export function fitInFrame(frame, aspectRatio) {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** The style that positions a view at `box`, which is in fractions of its parent. */
export const getBoxStyle = ({ x, y, width, height }) => ({
  position: 'absolute',
  left: `${x * 100}%`,
  top: `${y * 100}%`,
  width: `${width * 100}%`,
  height: `${height * 100}%`,
});

/** A comic that was cached in format 1 does not say where its panels are on the page. */
export const listLocatedPanels = (comic) => comic.panels.filter(({ pageBox }) => pageBox);

/** `point` is in fractions of the page. */
export function findPanelAt(comic, point) {
  return listLocatedPanels(comic).find(
    ({ pageBox: { x, y, width, height } }) =>
      point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height,
  );
}
