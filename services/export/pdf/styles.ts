// The PDF's look, in black and greys. Weight or a word repeats every shade, for printers that drop backgrounds.
export const styles = `
  @page { @bottom-right { content: counter(page) ' of ' counter(pages); color: #555; font: 7.5pt Helvetica, Arial, sans-serif; } }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
  body { font-size: 9pt; }
  h1, h2, h3, p, ul { margin: 0; padding: 0; list-style: none; }
  small, .soft { color: #555; font-weight: normal; }
  small { display: block; font-size: 7.5pt; letter-spacing: 0; text-transform: none; }
  h3, .eyebrow, .group th { font-size: 7.5pt; font-weight: bold; letter-spacing: 0.07em; text-transform: uppercase; }
  tr, li, footer { break-inside: avoid; }
  h3, .group { break-after: avoid; }

  .roomy { --row: 2.25pt; --gap: 12pt; }
  .dense { --row: 1pt; --gap: 7pt; font-size: 8.5pt; }
  article ~ article { break-before: page; }
  header { display: flex; align-items: flex-end; justify-content: space-between; gap: 18pt; }
  h1 { font-size: 22pt; line-height: 1.2; }
  h2 { flex: none; font-size: 18pt; }
  .eyebrow { color: #555; }
  .facts { flex: none; max-width: 45%; text-align: right; }
  .facts b { display: block; font-size: 10.5pt; }
  .gap { margin-top: 12pt; padding: 4pt 10pt; border: 0.75pt dashed #777; border-radius: 4pt; break-before: avoid; break-inside: avoid; }

  .band { display: flex; align-items: baseline; margin-top: 5pt; padding: 6pt 9pt; border: 0.75pt solid #aaa; border-radius: 5pt; }
  .band h3 { flex: 0 0 68pt; }
  .band ul { flex: 1; }
  .acts { margin-top: var(--gap); }
  .acts.some { padding: 5pt 8pt; border: 2pt solid #000; font-size: 1.1em; }
  .acts li + li { margin-top: var(--row); }
  .peaks, .peaks li { align-items: center; }
  .peaks ul { display: grid; grid-template-columns: repeat(4, 1fr); gap: 4pt 6pt; }
  .peaks li { display: flex; gap: 4pt; font-size: 8.5pt; }
  .figure { flex: none; font-size: 19pt; line-height: 1.1; }

  table { width: 100%; border-spacing: 0; table-layout: fixed; }
  th, td { padding: var(--row) 0; font-weight: normal; text-align: left; }
  tbody tr > * { border-bottom: 0.5pt solid #ddd; }
  .group > *, .ruled { padding: var(--gap) 0 2.5pt; border-bottom: 0.75pt solid #000; vertical-align: bottom; }
  .group td { color: #555; font-size: 7.5pt; }
  .ruled { display: flex; justify-content: space-between; }

  .number { width: 10%; }
  .course, .axis { width: 52%; }
  .averages td { text-align: right; }
  .averages .chart { padding-left: 16pt; text-align: left; }
  .averages th, .averages td { vertical-align: bottom; }
  .bars { display: flex; height: var(--bar); }
  .bars span { display: flex; flex: 1; align-items: flex-end; gap: 2pt; min-width: 0; font-size: 7pt; white-space: nowrap; }
  .bars i { flex: none; width: 75%; max-width: 9pt; border-bottom: solid #000; font-size: var(--bar); }
  .bars .grey { border-color: #a6a6a6; }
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
  .grid tbody tr:not(.group) td:not(.line) { border-left: 0.5pt solid #e8e8e8; }
  .grid .total { width: 8%; text-align: right; }
  .grid tr:not(.group) .total { font-weight: bold; }
  .caption { margin-top: 4pt; break-before: avoid; }
  .grid .line { text-align: left; }
  .strong { background: #e4e4e4; font-weight: bold; }
  .acted { padding: 0 4pt; border: 1pt solid #000; border-radius: 3pt; background: #000; color: #fff; font-size: 8pt; white-space: nowrap; }
  .slash { width: 7pt; height: 7pt; stroke: #aaa; stroke-width: 0.8; }
  .key { display: flex; flex-wrap: wrap; justify-content: space-between; margin-top: 7pt; font-size: 7.5pt; break-before: avoid; }
  .key li { display: flex; align-items: center; gap: 4pt; }
  .sample { width: 16pt; border: 0.5pt solid #ccc; text-align: center; }

  .notes .names { width: 10%; }
  .chain-analysis { break-inside: avoid; }
  .chain-analysis .names { width: 25%; }
  .words tbody th { padding-right: 8pt; color: #555; vertical-align: top; }
  .words tbody td { white-space: pre-wrap; unicode-bidi: plaintext; text-align: start; }
`;
