// The fake store's controls, on a page of their own beside the running app.
import { useEffect, useState } from 'react';

import type { FakeBilling } from '../billing.fake';

export function FakeStorePage({ store: { controls, read } }: { store: FakeBilling }) {
  const [state, setState] = useState({});
  useEffect(() => void read().then(setState), [read]);
  return (
    <main style={{ padding: 20, fontFamily: 'sans-serif' }}>
      <h1>Fake store</h1>
      <p>The app picks up a change when you go back to its tab.</p>
      {Object.entries(controls).map(([label, run]) => (
        <button
          key={label}
          style={{ margin: 4, padding: 12 }}
          onClick={() => run().then(read).then(setState)}
        >
          {label}
        </button>
      ))}
      <pre>{JSON.stringify(state, null, 2)}</pre>
    </main>
  );
}
