import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const RAW_TEXT_PATTERNS = {
  id: /[\da-f]{8}-[\da-f]{4}-/,
  'locale key':
    /(?<![\w@/.-])[a-z][a-zA-Z]+(\.[a-zA-Z][\w-]+)+(?![\w@.-])(?<!\.csv|\.xlsx)/,
  'enum value':
    /\b(InProgress|[a-z]+[A-Z][a-z]+|[a-z]+_[a-z]+)\b|^[a-z]+(-[a-z]+)+$/,
  'ISO string': /\d{4}-\d\d-\d\d/,
  'missing value': /\{\{|\[object |\b(undefined|null|NaN|Invalid date)\b/,
};

/** Runs in the page. Returns each visible text, and whether it leaves the viewport with no way to scroll to it. */
function readVisibleTexts() {
  const canScrollHorizontally = element =>
    element !== null &&
    (['auto', 'scroll'].includes(window.getComputedStyle(element).overflowX) ||
      canScrollHorizontally(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(element => element.checkVisibility({ visibilityProperty: true }))
    .map(element => ({
      text: element.textContent,
      overflows:
        element.getBoundingClientRect().right > window.innerWidth + 1 &&
        !canScrollHorizontally(element),
    }));
}

/** Runs in the page. Returns each Latin word or amount that spans two lines. An address may break anywhere. */
function findBrokenWords() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const brokenWords = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (
      !/@|:\/\//.test(node.data) &&
      node.parentElement.checkVisibility({ visibilityProperty: true })
    ) {
      for (const { 0: word, index } of node.data.matchAll(
        /[\p{Script=Latin}\p{Sc}\d.,%]{2,}/gu,
      )) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const tops = [...range.getClientRects()]
          .filter(({ width }) => width > 0)
          .map(({ top }) => Math.round(top));
        if (new Set(tops).size > 1) {
          brokenWords.push(`"${word}" in "${node.data}"`);
        }
      }
    }
  }
  return brokenWords;
}

/** An empty script if each frame has axe from an earlier audit. Loading it costs more than an audit. */
async function getAxeSource(page) {
  const results = await Promise.all(
    page.frames().map(frame => frame.evaluate(() => 'axe' in window)),
  );
  return results.every(Boolean) ? ';' : undefined;
}

/** Waits until `page` has loaded, then checks accessibility, overflow, broken words and raw values. `name` labels a failure. */
export async function expectFinishedScreen(page, name) {
  await expect(
    page.getByLabel('Loading', { exact: true }).filter({ visible: true }),
  ).toHaveCount(0);
  const axeSource = await getAxeSource(page);
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const texts = await page.evaluate(readVisibleTexts);
  const brokenWords = await page.evaluate(findBrokenWords);
  const problems = [
    ...brokenWords.map(text => `broken word: ${text}`),
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `axe ${id}: ${html}`),
    ),
    ...texts
      .filter(({ overflows }) => overflows)
      .map(({ text }) => `horizontal overflow: ${text}`),
    ...Object.entries(RAW_TEXT_PATTERNS).flatMap(([kind, pattern]) =>
      texts
        .filter(({ text }) => pattern.test(text))
        .map(({ text }) => `${kind}: ${text}`),
    ),
  ];
  expect(texts.length, name).toBeGreaterThan(0);
  expect.soft(problems, name).toEqual([]);
}
