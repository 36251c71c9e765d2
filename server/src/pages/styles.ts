// The pages' one stylesheet, in the app's colours.
export const styles = `
  :root {
    color-scheme: light dark;
    --page: #f5f0eb; --card: #ffffff; --inset: #e8e0d5; --text: #2c2825; --muted: #6b5d4d;
    --green: #46683f; --clay: #94492f; --red: #a33636;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #1c1a18; --card: #2c2825; --inset: #3d3835; --text: #f5f0eb; --muted: #bdb1a3;
      --green: #a5c4a0; --clay: #e0a48c; --red: #f09090;
    }
  }
  * { box-sizing: border-box; }
  body {
    max-width: 42rem; margin: 0 auto; padding: 24px 20px 40px; background: var(--page); color: var(--text);
    font: 1.0625rem/1.55 ui-rounded, system-ui, sans-serif; overflow-wrap: anywhere;
  }
  header { display: flex; gap: 10px; align-items: center; font-weight: 700; color: var(--green); }
  h1 { margin: 24px 0 4px; font-size: 2rem; line-height: 1.2; }
  h1 + p { margin: 0 0 24px; color: var(--muted); }
  h2 { margin: 0; font-size: 1.2rem; }
  section, form {
    margin: 16px 0; padding: 20px; border-radius: 16px; background: var(--card); box-shadow: 0 2px 8px #0000000f;
  }
  h1 + p + * { border-top: 4px solid var(--green); }
  section p, ul { margin: 10px 0 0; }
  ul { padding-left: 1.2em; }
  li + li { margin-top: 6px; }
  a { color: var(--green); }
  :focus-visible { outline: 3px solid var(--green); outline-offset: 2px; }
  label { display: block; margin-bottom: 6px; font-weight: 700; }
  input, button { width: 100%; min-height: 48px; padding: 10px 14px; border-radius: 12px; font: inherit; }
  input { border: 1px solid var(--muted); background: var(--page); color: inherit; }
  input[aria-invalid='true'] { border: 2px solid var(--clay); }
  button { border: 0; background: var(--green); color: var(--card); font-weight: 700; cursor: pointer; }
  button:active { opacity: 0.8; }
  .danger { background: var(--red); }
  .field { margin-bottom: 20px; }
  .problem { margin: 6px 0 0; color: var(--clay); font-weight: 700; }
  footer { margin-top: 28px; color: var(--muted); font-size: 0.95rem; }
  nav { display: flex; flex-wrap: wrap; gap: 0 20px; }
  nav a { min-width: 44px; padding: 11px 0; }
`;
