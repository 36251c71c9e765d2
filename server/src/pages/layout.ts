// The frame of every page. `html` escapes what it is given, unless a `!` stands before it.
import { html } from 'ghtml';

export const page = (title: string, lead: string, content: string) =>
  html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Middlewater</title>
        <link rel="stylesheet" href="pages.css" />
      </head>
      <body>
        <header>
          <svg width="28" height="28" viewBox="0 0 28 28" fill="currentColor" aria-hidden="true">
            <ellipse cx="14" cy="23" rx="13" ry="4.5" />
            <ellipse cx="13" cy="13.5" rx="9" ry="4" />
            <ellipse cx="15" cy="5" rx="5.5" ry="3.5" />
          </svg>
          Middlewater
        </header>
        <main>
          <h1>${title}</h1>
          <p>${lead}</p>
          !${content}
        </main>
        <footer>
          <p>
            If you are in danger, call your local emergency number or a crisis line now. In the United States,
            call 911, or call or text 988.
          </p>
          <nav aria-label="Other pages">
            <a href="privacy">Privacy policy</a>
            <a href="terms">Terms of use</a>
            <a href="delete-account">Delete your account</a>
          </nav>
        </footer>
      </body>
    </html>`;

export const contactSection = (address: string) => html`
  <section>
    <h2>Getting in touch</h2>
    <p>Write to <a href="mailto:${address}">${address}</a>. This address is not for emergencies.</p>
  </section>
`;
