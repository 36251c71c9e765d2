// What every PDF stands on: black type from the phone's own fonts, with margins that suit A4 and Letter.
import { html } from 'ghtml';

const sharedStyles = `
  @page { margin: 36pt; }
  body { margin: 0; color: #000; font: 10pt/1.25 Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
`;

/** `body` is HTML, already escaped. The title ends up in the file's properties, so it says nothing of the content. */
export const printedPage = (styles: string, body: string) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Middlewater</title>
        !${`<style>${sharedStyles}${styles}</style>`}
      </head>
      <body>
        !${body}
      </body>
    </html>`;
