// The steps of deleting an account in a browser, as plain forms.
import { html } from 'ghtml';

import { page } from './layout';

export type DeletionForm = Partial<Record<'email' | 'code' | 'confirmation', string>>;

const fields = {
  email: { label: 'Email address', attributes: 'type="email" autocomplete="email"' },
  code: { label: 'Six-digit code', attributes: 'inputmode="numeric" autocomplete="one-time-code"' },
  confirmation: {
    label: 'Type DELETE to confirm',
    attributes: 'autocapitalize="characters" autocomplete="off"',
  },
};

function field(name: keyof DeletionForm, typed: DeletionForm, problems: DeletionForm) {
  const { label, attributes } = fields[name];
  const problem = problems[name];
  const state = problem && `aria-invalid="true" aria-describedby="${name}-problem" autofocus`;
  return html`
    <div class="field">
      <label for="${name}">${label}</label>
      <input id="${name}" name="${name}" value="${typed[name]}" required !${attributes} !${state} />
      !${problem && html`<p class="problem" id="${name}-problem" role="alert">${problem}</p>`}
    </div>
  `;
}

const cancelInStore = 'A subscription is not cancelled by this. Cancel it in the App Store or Google Play.';

export const addressStep = (typed: DeletionForm = {}, problems: DeletionForm = {}) =>
  page(
    'Delete your account',
    "You don't need the app for this. We'll email you a code to check that it's you.",
    html`
      <section>
        <h2>Before you go on</h2>
        <ul>
          <li>Your diary, practices, safety plan, settings and email address are deleted for good.</li>
          <li>If you'd like to keep anything, copy or export it in the app first.</li>
          <li>${cancelInStore}</li>
        </ul>
      </section>
      <form method="post" action="delete-account">
        !${field('email', typed, problems)}
        <button>Email me a code</button>
      </form>
    `,
  );

export const confirmStep = (typed: DeletionForm, problems: DeletionForm = {}) =>
  page(
    'Check your email',
    `We sent a code to ${typed.email}. Deleting your account can't be undone.`,
    html`
      <form method="post" action="delete-account">
        <input type="hidden" name="email" value="${typed.email}" />
        !${field('code', typed, problems)} !${field('confirmation', typed, problems)}
        <button class="danger">Delete my account</button>
      </form>
      <p><a href="delete-account">Ask for a new code, or use another address</a></p>
    `,
  );

export const deletedPage = page(
  'Your account is deleted',
  'Take good care. You are welcome back at any time.',
  html`
    <section>
      <h2>What happens now</h2>
      <ul>
        <li>Each of your phones wipes its copy the next time that the app is opened with a connection.</li>
        <li>${cancelInStore}</li>
      </ul>
    </section>
  `,
);

export const noAccountPage = page(
  'Nothing to delete',
  'No Middlewater account uses that address.',
  html`<div><a href="delete-account">Try another address</a></div>`,
);
