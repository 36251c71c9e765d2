// Picks the largest type at which lists of lines fit one page. Printing runs no script, so it has to estimate.

// In points: the width of A4 and the height of Letter, less the margins and the page's header.
const room = { width: 523, height: 610, gutter: 18 };

const smallest = { points: 6, columns: 2, lineHeight: 1.15 };
const layouts = [
  ...[13, 12, 11, 10].map((points) => ({ points, columns: 1, lineHeight: 1.4 })),
  ...[11, 10, 9, 8, 7, 6.5].map((points) => ({ points, columns: 2, lineHeight: 1.2 })),
];

/** In ems, and on the wide side. Chinese, Japanese, Korean and emoji take a whole one. */
function widthOf(character: string) {
  if (character >= '\u2e80') return 1.1;
  return character === character.toLowerCase() ? 0.54 : 0.75;
}

export function fitToPage(lists: string[][]) {
  const widths = lists
    .flatMap((lines) => (lines.length > 0 ? lines : ' '))
    .map((line) => [...line].reduce((sum, character) => sum + widthOf(character), 0));

  function fits({ points, columns, lineHeight }: typeof smallest) {
    const emsAcross = (room.width - room.gutter * (columns - 1)) / columns / points - 1.2;
    const rows = widths.reduce((sum, width) => sum + Math.ceil(width / emsAcross), 0);
    const headings = lists.length * (lineHeight + 1.8);
    return ((rows * lineHeight + headings) * points) / columns <= room.height;
  }

  return layouts.find(fits) ?? smallest;
}
