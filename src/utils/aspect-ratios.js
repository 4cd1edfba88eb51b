import limits from '@/services/api/limits.json';

export const PAGE_ASPECT_RATIO = 2480 / 3508;

/** Width / height of a cell of the page, and so of a lettered panel. */
export const getPanelAspectRatio = (comic) => limits.pageGrids[comic.panelCount].artAspectRatio;
