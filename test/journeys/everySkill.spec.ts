import { moduleIds } from '@middlewater/core/modules';

import { modules } from '@/content/modules';
import { skills, skillsIn } from '@/content/skills';
import { cautions } from '@/content/skills/cautions';

import { expect, test } from './support/fixtures';
import { openTab, see, tap } from './support/gestures';

/** Runs in the page, since 1,500 taps sent one at a time would take minutes. It starts and ends on a module's list. */
async function practiseEach({ list, cautions }) {
  async function find(selector, words = '') {
    for (let tries = 0; tries < 3000; tries++) {
      const screen = [...document.querySelectorAll('[role=main]')].findLast((main) => main.checkVisibility());
      const found = [...(screen?.querySelectorAll(selector) ?? [])].find(({ textContent }) =>
        textContent.includes(words),
      );
      if (found) return found;
      await new Promise((resolve) => setTimeout(resolve, 5));
    }
    throw new Error(`No ${selector} with "${words}" at ${location.pathname}`);
  }
  const press = async (words) => (await find('[role=button]', words)).click();

  for (const skill of list) {
    await press(skill.summary);
    await press('Start practice');
    await find('[role=heading]', 'Before you begin');
    for (const caution of skill.cautions) await find('[dir]', cautions[caution]);
    await press('Begin');
    for (const step of skill.steps) {
      await find('[dir]', step.text);
      if (step.kind === 'write') {
        (await find('textarea')).focus();
        document.execCommand('insertText', false, step.sample);
      } else if (step.kind === 'choose') {
        (await find('[aria-checked]', step.options[0])).click();
      } else if (step.kind !== 'read') {
        await press('Start');
        await find('[role=button]', 'Pause');
      }
      await press('Next');
    }
    if (skill.steps.some(({ sample, options }) => sample || options)) {
      await find('[role=heading]', skill.answersAreScript ? 'Your script' : 'Your answers');
      await press('Next');
    }
    (await find('[role=slider]')).dispatchEvent(new KeyboardEvent('keydown', { key: '3', bubbles: true }));
    await press('Save practice');
    await find('[dir]', 'Mastery: Learning');
    (await find('[aria-label="Go back"]')).click();
  }
}

test('every skill runs through the player to a saved practice', async ({ page, newPerson }) => {
  test.slow();
  const person = await newPerson({ premium: true });
  await person.signInOn(page);
  await openTab(page, 'Skills');
  for (const id of moduleIds) {
    const list = skillsIn(id);
    await tap(page, new RegExp(`^${modules[id].title},`));
    await page.evaluate(practiseEach, { list, cautions });
    await see(page, `${list.length} of ${list.length} tried`);
    await tap(page, 'Go back');
  }

  await expect.poll(() => person.stored('practices'), { timeout: 60_000 }).toHaveLength(86);
  const saved = await person.stored('practices');
  for (const { id, steps } of skills) {
    const answers = steps.map(({ title, sample, options }) => ({
      prompt: title,
      text: sample ?? options?.[0],
    }));
    expect(
      saved.find(({ skillId }) => skillId === id),
      id,
    ).toMatchObject({ helpfulness: 3, answers: answers.filter(({ text }) => text) });
  }
});
