export const PAGE_ASPECT_RATIO = 2480 / 3508;

/** The largest size of `aspectRatio` that fits in `frame`. */
export function fitInFrame(frame, aspectRatio) {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
