import { buildTimeline } from '@middlewater/core/meditationTimeline';
import { expect, it } from 'vitest';

import { findMeditation } from '@/content/meditations';

import { captionAt } from './captions';

const breathing = findMeditation('quick-breathing');

it('captions the guidance, and leaves the counting to the orb', () => {
  const timeline = buildTimeline(breathing, 20);
  const captions = timeline.cues.map(({ at }) => captionAt(timeline, at));
  expect(captions[0]).toBe(breathing.script.opening[0]);
  expect(captions.filter((words) => words?.length < 15)).toEqual([]);
  expect(captions).toContain(undefined);
});
