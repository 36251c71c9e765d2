// The mail catcher's inbox, newest first.
import { html } from 'ghtml';

export interface CaughtMail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  code?: string;
  receivedAt: string;
}

const message = ({ to, subject, text, receivedAt }: CaughtMail) => html`
  <article>
    <h2>${subject}</h2>
    <p>To ${to}, at ${new Date(receivedAt).toLocaleTimeString()}</p>
    <pre>${text}</pre>
  </article>
`;

export const inboxPage = (mail: CaughtMail[]) =>
  html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width" />
      <meta name="color-scheme" content="light dark" />
      <title>Middlewater dev inbox</title>
      <style>
        body {
          font: 1rem/1.5 system-ui;
          max-width: 40rem;
          margin: auto;
          padding: 1rem;
        }
        article {
          border-top: 1px solid;
        }
        pre {
          white-space: pre-wrap;
          overflow-wrap: anywhere;
        }
      </style>
      <main>
        <h1>Dev inbox</h1>
        <p>Mail from the dev server stops here. <a href="/">Check again</a></p>
        !${mail.slice(-50).reverse().map(message)}
      </main>
    </html>`;
