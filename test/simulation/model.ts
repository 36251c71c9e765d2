// What the person has been promised. It knows only the texts that they wrote and saw, and nothing of sync.
export function createModel() {
  const owed = new Set<string>();
  const deleted = new Set<string>();
  const editedFrom = new Map<string, string[]>();

  function markDeleted(texts: string[]) {
    for (const text of texts.filter((one) => !deleted.has(one))) {
      owed.delete(text);
      deleted.add(text);
      markDeleted(editedFrom.get(text) ?? []);
    }
  }

  const release = (texts: string[]) => texts.forEach((text) => owed.delete(text));

  return {
    /** These may go or stay. */
    release,

    saved(text: string, over: string[]) {
      release(over);
      owed.add(text);
      editedFrom.set(text, over);
    },

    /** The earlier wordings of a deleted text go with it. */
    deleted: markDeleted,

    /** `texts` is all that one phone shows in the end, as entries or in their history. */
    check(texts: string[]) {
      const lost = [...owed].filter((text) => !texts.includes(text));
      if (lost.length > 0) throw new Error(`Lost: ${lost.join(', ')}`);
      const back = texts.filter((text) => deleted.has(text));
      if (back.length > 0) throw new Error(`Back from deletion: ${back.join(', ')}`);
    },
  };
}

export type Model = ReturnType<typeof createModel>;
