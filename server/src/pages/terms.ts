// The terms of use.
import { html } from 'ghtml';

import { contactSection, page } from './layout';

const terms = html`
  <section>
    <h2>A self-help tool</h2>
    <p>
      Middlewater helps you practise skills from dialectical behaviour therapy. It can support professional
      care. It doesn't replace therapy or medical treatment, it can't diagnose anything, and it promises no
      result.
    </p>
    <p>Some skills use cold water or exercise. Read their cautions, and ask a doctor if you are unsure.</p>
  </section>
  <section>
    <h2>Not an emergency service</h2>
    <p>
      Nobody monitors what you write, and the app never contacts anyone for you. Its check-in follows a simple
      rule, and can miss a crisis. Crisis lines are run by other people, and their numbers can change.
    </p>
  </section>
  <section>
    <h2>Your account and your words</h2>
    <p>Anyone who can read your email can sign in as you, so use an address that only you can open.</p>
    <p>
      What you write is yours. We store it only to run the app for you, as the
      <a href="privacy">privacy policy</a> describes. The app's own text and audio are for your personal use.
    </p>
    <p>
      Don't try to reach other people's accounts or to disrupt the service. We may close an account that does.
    </p>
  </section>
  <section>
    <h2>Premium</h2>
    <ul>
      <li>Crisis help is always free.</li>
      <li>
        Where Premium is on sale, your app store sells it. You see the price and the period before you agree.
      </li>
      <li>
        A free trial turns into a paid subscription, which renews until you cancel. Cancel in the store at
        least a day before the next charge. Refunds are up to the store.
      </li>
      <li>Deleting the app or your account does not cancel a subscription.</li>
      <li>When Premium ends, you can still read and edit every diary entry.</li>
    </ul>
  </section>
  <section>
    <h2>What we can promise</h2>
    <p>
      We take care to keep Middlewater working and your records safe, but it may sometimes be unavailable or
      wrong. It is provided as it is, as far as the law allows. Nothing here takes away rights that the law
      gives you.
    </p>
    <p>If these terms change, the new ones will be on this page. You can leave at any time.</p>
  </section>
`;

export const termsPage = (contact: string) =>
  page('Terms of use', 'What you agree to when you use Middlewater.', terms + contactSection(contact));
