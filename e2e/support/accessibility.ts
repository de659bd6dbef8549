import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TARGET_PX = 48;
const SMALL_PHONE = { width: 320, height: 568 };
const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. Names each target that is too small, each text that is cut off and each squeezed scroll area. */
function findLayoutFaults(minTarget: number): string[] {
  const roles = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider', 'menuitem'];
  const targets = ['button', 'a[href]', 'input', 'select', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true], [inert]');
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 50);
  const faults = [];

  for (const target of [...document.querySelectorAll(targets)].filter(isShown)) {
    // A tap on a label or an enclosing control counts as one on the control inside it.
    const { width, height } = (target.parentElement.closest(`label, ${targets}`) ?? target).getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < minTarget) {
      faults.push(`"${nameOf(target)}" is only ${Math.round(width)}×${Math.round(height)} px`);
    }
  }

  /** Whether the box sticks out of an ancestor that hides the rest, with none between them that scrolls to it. */
  const isClipped = (box, element, [overflow, start, end], slack) => {
    for (let parent = element; parent; parent = parent.parentElement) {
      const mode = getComputedStyle(parent)[overflow];
      if (mode === 'auto' || mode === 'scroll') return false;
      const frame = parent.getBoundingClientRect();
      if (mode !== 'visible' && (box[start] < frame[start] - slack || box[end] > frame[end] + slack)) return true;
    }
    return false;
  };

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const element = texts.currentNode.parentElement;
    if (!texts.currentNode.textContent.trim() || !isShown(element) || element.closest('textarea, select')) continue;
    const range = document.createRange();
    range.selectNodeContents(texts.currentNode);
    const box = range.getBoundingClientRect();
    // A line's box is a little taller than its ink.
    const lineSlack = parseFloat(getComputedStyle(element).fontSize) / 4;
    if (
      isClipped(box, element, ['overflowX', 'left', 'right'], 1) ||
      isClipped(box, element, ['overflowY', 'top', 'bottom'], lineSlack)
    ) {
      faults.push(`"${nameOf(element)}" is cut off`);
    }
  }

  for (const area of [...document.querySelectorAll('div')].filter(isShown)) {
    const scrolls = /auto|scroll/.test(getComputedStyle(area).overflowY) && area.scrollHeight > area.clientHeight + 1;
    if (scrolls && area.clientHeight < 2 * minTarget) {
      faults.push(`the pinned parts leave only ${area.clientHeight} px to scroll "${nameOf(area)}" in`);
    }
  }

  if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');
  return faults;
}

/** Runs in the page. Scales text as a phone's setting does, and leaves icons and boxes as they are. */
function scaleText(factor: number): () => void {
  const isIcon = (element) => /^[\uE000-\uF8FF]$/.test(element.textContent);
  const holdsText = (element) =>
    element.matches('input, textarea, select') || [...element.childNodes].some((node) => node instanceof Text);
  const originals = [...document.body.querySelectorAll<HTMLElement>('*')]
    .filter((element) => element instanceof HTMLElement && holdsText(element) && !isIcon(element))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const inline = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
      return { element, inline, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
  for (const { element, fontSize, lineHeight } of originals) {
    // Text that caps its own growth on a phone says so with `dataSet={{ maxFontScale }}`.
    const cap = Number(element.closest<HTMLElement>('[data-max-font-scale]')?.dataset.maxFontScale ?? factor);
    element.style.fontSize = `${fontSize * Math.min(factor, cap)}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * Math.min(factor, cap)}px`;
  }
  return () => originals.forEach(({ element, inline }) => Object.assign(element.style, inline));
}

/** Looks again after a fault, so that a sheet which is still fading in or a layout which is still settling can finish. */
async function expectNone(page: Page, findFaults: () => Promise<string[]>, message: string): Promise<void> {
  let faults = await findFaults();
  for (let retry = 0; retry < 4 && faults.length > 0; retry++) faults = await page.waitForTimeout(400).then(findFaults);
  expect(faults, message).toEqual([]);
}

function expectSoundLayout(page: Page, condition: string): Promise<void> {
  return expectNone(page, () => page.evaluate(findLayoutFaults, MIN_TARGET_PX), `Layout ${condition}`);
}

async function findViolations(page: Page): Promise<string[]> {
  // Loading axe takes longer than running it, so a page that has it gets an empty script.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_AA)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
}

/** No target is under 48 px and no text is cut off: as it is, at 200% text, and on a phone 320 px wide. */
export async function expectSoundLayoutAtAllSizes(page: Page): Promise<void> {
  await expectSoundLayout(page, 'at the normal size');

  const restoreText = await page.evaluateHandle(scaleText, 2);
  await expectSoundLayout(page, 'at 200% text');
  await restoreText.evaluate((restore) => restore());

  const viewport = page.viewportSize();
  await page.setViewportSize(SMALL_PHONE);
  await expectSoundLayout(page, 'at 320 px wide');
  await page.setViewportSize(viewport);
}

/** The screen has no axe violation, no target under 48 px and no text cut off. */
export async function expectAccessible(page: Page): Promise<void> {
  await expectSoundLayout(page, 'at the normal size');
  await expectNone(page, () => findViolations(page), 'axe');
}

/** Both of the above. For a screen's second language, the layout check alone is enough and far quicker. */
export async function expectAccessibleAtAllSizes(page: Page): Promise<void> {
  await expectSoundLayoutAtAllSizes(page);
  await expectNone(page, () => findViolations(page), 'axe');
}
