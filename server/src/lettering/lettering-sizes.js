const FONT_SIZES_BY_PANEL_COUNT = { 4: 52, 6: 45, 9: 39, 12: 36, 16: 33 };

/** The one font size of a page's balloons, in pixels at 300 dpi. */
export function getLetteringFontSize(panelCount) {
  return FONT_SIZES_BY_PANEL_COUNT[panelCount];
}
