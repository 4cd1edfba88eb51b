/** Splits `items` into arrays of `columnCount` items. The last one can be shorter. */
export const splitIntoRows = (items, columnCount) =>
  Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
