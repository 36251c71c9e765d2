// The safety plan as one page to print, in black and white, on A4 or Letter.
import type { Day } from '@middlewater/core/days';
import type { SafetyPlan } from '@middlewater/core/records/safetyPlan';
import { itemsOf, planParts, type PlanItem } from '@middlewater/core/safetyPlan';
import { html } from 'ghtml';

import { howToUsePlan, planWords } from '@/content/safetyPlan';
import { textLineLabel, type HelpNumbers } from '@/services/crisis/numbers';
import { printedPage } from '@/services/printedPage';
import { formatDay } from '@/services/wording';
import type { SharedDocument } from '@/types/documents';

import { fitToPage } from './fitToPage';

const styles = `
  header { display: flex; align-items: baseline; justify-content: space-between; }
  h1 { margin: 0; font-size: 20pt; }
  p { margin: 2pt 0; }
  aside { display: flex; gap: 12pt; justify-content: space-between; margin: 8pt 0 12pt; padding: 5pt 10pt; border: 1.5pt solid; border-radius: 6pt; }
  aside b { display: block; font-size: 13pt; }
  main { column-gap: 18pt; }
  section { padding-bottom: 1.2em; }
  h2 { margin: 0 0 0.3em; padding-bottom: 0.2em; border-bottom: 0.5pt solid; font-size: 1em; break-after: avoid; }
  ul { margin: 0; padding-left: 1.2em; min-height: 1.25em; }
  li { break-inside: avoid; }
`;

const listItem = ({ name, phone }: PlanItem) =>
  html`<li><bdi>${name}</bdi>!${phone && html`: <b dir="ltr">${phone}</b>`}</li>`;

export function planDocument(plan: SafetyPlan, numbers: HelpNumbers, today: Day): SharedDocument {
  // An empty step keeps its heading and a line to fill in by hand.
  const parts = planParts.filter((part) => part !== 'reasons' || plan.reasons.length > 0);
  const { points, columns, lineHeight } = fitToPage(
    parts.map((part) => itemsOf(plan, part).map(({ name, phone = '' }) => `${name} ${phone}`)),
  );
  const sections = parts.map(
    (part, index) =>
      html`<section>
        <h2>${part === 'reasons' ? '' : `${index + 1}. `}${planWords[part].title}</h2>
        <ul>
          !${itemsOf(plan, part).map(listItem)}
        </ul>
      </section>`,
  );
  const body = html`<header>
      <h1>My safety plan</h1>
      ${formatDay(today, 'full')}
    </header>
    <p>${howToUsePlan}</p>
    <aside>
      <p>${numbers.lineName} <b>${numbers.crisisLine}</b></p>
      !${numbers.textLine && html`<p>Text line <b>${textLineLabel(numbers.textLine)}</b></p>`}
      <p>${numbers.emergencyName} <b>${numbers.emergencyNumber}</b></p>
    </aside>
    <main style="font-size: ${points}pt; line-height: ${lineHeight}; column-count: ${columns}">
      !${sections}
    </main>`;
  return { name: `Middlewater-page-${today}`, type: 'pdf', content: printedPage(styles, body) };
}
