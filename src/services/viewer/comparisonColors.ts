/** The RGB colours of a comparison, shared by the viewer page and the legend. */
export const comparisonColors = {
  removed: [226, 44, 36],
  added: [22, 108, 240],
  unchanged: [118, 124, 120],
} as const;
