// The links that open the dialer and the messages app.
import { dialable } from '@middlewater/core/phoneNumbers';

// A bare # would end the address.
const inLink = (number: string) => (dialable(number) ?? '').replaceAll('#', '%23');

/** With no number, it opens the empty dialer. */
export const callLink = (number = '') => `tel:${inLink(number)}`;

export function textLink(number: string, message: string | undefined, platform: string) {
  const [withoutExtension] = inLink(number).split(',');
  // Messages on iOS takes the body after "&", where Android follows the standard's "?".
  const body = message ? `${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(message)}` : '';
  return `sms:${withoutExtension}${body}`;
}
