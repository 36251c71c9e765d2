// The PDF's look, in black and greys. Weight or a word repeats every shade, for printers that drop backgrounds.
export const styles = `
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
  body { font-size: 9pt; }
  h1, h2, h3, p, ul { margin: 0; padding: 0; list-style: none; }
  small, .soft { color: #555; font-weight: normal; }
  small { display: block; font-size: 7.5pt; letter-spacing: 0; text-transform: none; }
  h3, .eyebrow, .group th { font-size: 7.5pt; font-weight: bold; letter-spacing: 0.07em; text-transform: uppercase; }
  tr, li, footer { break-inside: avoid; }
  h3, .group { break-after: avoid; }

  .roomy { --row: 2.5pt; --gap: 12pt; --bar: 14pt; --figure: 19pt; }
  .dense { --row: 1pt; --gap: 7pt; --bar: 9pt; --figure: 14pt; font-size: 8pt; }
  article ~ article { break-before: page; }
  header { display: flex; align-items: flex-end; justify-content: space-between; gap: 18pt; }
  h1 { font-size: 22pt; line-height: 1.2; }
  h2 { flex: none; font-size: 18pt; }
  .eyebrow { color: #555; }
  .facts { flex: none; max-width: 45%; text-align: right; }
  .facts b { display: block; font-size: 10.5pt; }
  .gap { margin-top: 12pt; padding: 4pt 10pt; border: 0.75pt dashed #777; border-radius: 4pt; break-before: avoid; break-inside: avoid; }

  .lead { display: flex; gap: 8pt; margin-top: var(--gap); }
  .lead section { box-sizing: border-box; padding: 8pt 10pt; border: 0.75pt solid #aaa; border-radius: 5pt; }
  .acts { flex: 0 0 33%; }
  .acts li { margin-top: 5pt; }
  .lead .some { padding: 7pt 9pt; border: 2pt solid #000; }
  .peaks { flex: 1; }
  .peaks ul { display: grid; grid-template-columns: 1fr 1fr; gap: 3pt 10pt; margin-top: 4pt; }
  .peaks li { display: flex; align-items: center; gap: 6pt; }
  .figure { flex: none; font-size: var(--figure); line-height: 1.15; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: var(--row) 0; font-weight: normal; text-align: left; }
  tbody tr { border-bottom: 0.5pt solid #ddd; }
  tr.group, .ruled { border-bottom: 0.75pt solid #000; }
  .group > *, .ruled { padding: var(--gap) 0 2.5pt; vertical-align: bottom; }
  .group td { color: #555; font-size: 7.5pt; }
  .ruled { display: flex; justify-content: space-between; }

  .number { width: 10%; }
  .course, .axis { width: 52%; }
  .averages td { text-align: right; }
  .averages .chart { padding-left: 16pt; text-align: left; vertical-align: bottom; }
  .averages tr:not(.group) .chart { padding-top: 3pt; padding-bottom: 0; }
  .bars { display: block; width: 100%; height: var(--bar); }
  .axis { display: flex; box-sizing: border-box; margin-left: auto; padding-left: 16pt; color: #555; font-size: 7.5pt; white-space: nowrap; }
  .axis span { box-sizing: border-box; padding: 3pt 0 0 2.5pt; border-left: 0.5pt solid #aaa; }
  .skills ul { display: grid; grid-template-columns: 1fr 1fr; column-gap: 18pt; }
  .skills li { display: flex; justify-content: space-between; padding: var(--row) 0; border-bottom: 0.5pt solid #ddd; }
  footer p { margin-top: 7pt; font-size: 8pt; line-height: 1.4; }

  .grid { margin-top: var(--gap); }
  .grid td, .grid thead th { text-align: center; }
  .grid .names { width: 25%; }
  .grid thead th { padding-bottom: 0; font-weight: bold; vertical-align: top; }
  .grid thead .blank { color: #555; font-weight: normal; }
  .grid thead + tbody .group > * { padding-top: 0; }
  .grid .total { width: 8%; text-align: right; }
  .grid .line { text-align: left; }
  .strong { background: #e4e4e4; font-weight: bold; }
  .acted { padding: 0 4pt; border: 1pt solid #000; border-radius: 3pt; background: #000; color: #fff; font-size: 8pt; white-space: nowrap; }
  .slash { width: 7pt; height: 7pt; stroke: #888; stroke-width: 0.8; }
  .key { display: flex; flex-wrap: wrap; justify-content: space-between; margin-top: 7pt; font-size: 7.5pt; break-before: avoid; }
  .key li { display: flex; align-items: center; gap: 4pt; }
  .sample { width: 16pt; border: 0.5pt solid #ccc; text-align: center; }

  .words .names { width: 25%; }
  .words tbody th { padding-right: 8pt; color: #555; vertical-align: top; }
  .words tbody td { white-space: pre-wrap; unicode-bidi: plaintext; text-align: start; }
`;
