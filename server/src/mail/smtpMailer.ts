// Sends plain-text mail over SMTP.
import { createTransport } from 'nodemailer';

import type { Mailer } from '../context';
import { second } from '../time';

// Someone is waiting on a sign-in screen, so a silent mail server counts as a dead one quickly.
const timeouts = { connectionTimeout: 5 * second, greetingTimeout: 5 * second, socketTimeout: 15 * second };

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...timeouts }, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
