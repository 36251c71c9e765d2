// The privacy policy. It describes what the code does, so change the two together.
import { html } from 'ghtml';

import { contactSection, page } from './layout';

const policy = html`
  <section>
    <h2>In short</h2>
    <ul>
      <li>We keep what you save so that it reaches your other phones and outlasts a lost one.</li>
      <li>We don't sell it or share it, and the app has no adverts, analytics or trackers.</li>
      <li>Nobody reads or monitors your entries, so nobody will know from them that you need help.</li>
      <li>You can delete all of it whenever you like.</li>
    </ul>
  </section>
  <section>
    <h2>What we keep</h2>
    <ul>
      <li>Your email address, to send you sign-in codes and answer your messages.</li>
      <li>Your settings, such as your name, time zone, reminder and crisis numbers.</li>
      <li>
        What you save: diary cards, practices, chain analyses, your safety plan and its contacts, quizzes,
        meditations, milestones, and when you opened the help screen and what you chose there. Much of this is
        about your health.
      </li>
      <li>Messages that you send to support.</li>
      <li>When your subscription ends, if you have one. We never see your payment details.</li>
      <li>
        A scrambled form of your network address, for about an hour after it asks for a code, to limit abuse.
      </li>
    </ul>
  </section>
  <section>
    <h2>Who can see it</h2>
    <p>
      What you write is encrypted on your phone, on its way to us, and in our database, where each account has
      a key of its own. Your email address is encrypted there too.
    </p>
    <p>
      This is not end-to-end encryption. Our server holds the keys, so the people who run it could decrypt
      your records, and the law could oblige them to. The type of each record, its date or name, its size and
      when it was saved are not encrypted in the database.
    </p>
    <p>
      Support messages reach us as ordinary email, with your address, and a person reads them. The services
      that carry our mail see your address and those messages. If you subscribe, your app store knows that you
      did.
    </p>
    <p>An export is made on your phone, and goes only where you send it.</p>
  </section>
  <section>
    <h2>Changing and deleting it</h2>
    <p>
      We keep your records until you delete them. Deleting one removes its content, and leaves a marker so
      that your other phones remove it too.
    </p>
    <p>
      You can delete your account in Settings, or <a href="delete-account">on this site</a>. Everything leaves
      our database at once, except a scrambled form of the account's random number, which tells your other
      phones to wipe themselves. Encrypted copies stay in earlier backups until those are discarded, and mail
      that you sent to support stays in our mailbox unless you ask us to remove it.
    </p>
    <p>You can also write to ask what we hold about you, or to object to how it is used.</p>
  </section>
`;

export const privacyPage = (contact: string) =>
  page(
    'Privacy policy',
    'What Middlewater keeps, why, and who can see it.',
    policy + contactSection(contact),
  );
