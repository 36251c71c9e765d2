// Past records, newest first, a page at a time.
import { useState, type ReactElement } from 'react';

import { useHistoryLoaded } from '@/components/data/useHistoryLoaded';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';

const firstPage = 3;
const laterPages = 10;

interface Props<Item> {
  /** Oldest first, as the store gives them. */
  items: readonly Item[];
  children: (item: Item) => ReactElement;
}

export function NewestFirst<Item>({ items, children }: Props<Item>) {
  const [count, setCount] = useState(firstPage);
  const loaded = useHistoryLoaded();
  return (
    <>
      {items.slice(-count).reverse().map(children)}
      {items.length > count ? (
        <Button
          label="Show earlier ones"
          look="soft"
          accent="muted"
          onPress={() => setCount(count + laterPages)}
        />
      ) : (
        !loaded && <Loading label="Opening your history…" />
      )}
    </>
  );
}
