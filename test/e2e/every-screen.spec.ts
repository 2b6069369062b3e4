import { source as axeSource } from 'axe-core';

import { expect } from '~/test/e2e/support/fixtures';
import { defineTourScenarios } from '~/test/e2e/support/tour-scenarios';

function findAccessibilityFaults() {
  return window.axe
    .run({ resultTypes: ['violations'] })
    .then(({ violations }) =>
      violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`)),
    );
}

/** Lists text that crosses a side of the screen, except in a horizontal list. */
function findClippedText() {
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[role="radio"]:has(img)'))
    .filter(
      (element) =>
        element.getBoundingClientRect().left < 0 || element.getBoundingClientRect().right > window.innerWidth,
    )
    .map((element) => element.textContent);
}

defineTourScenarios(async (page, _scenarioName, screenName) => {
  await page.evaluate(`window.axe || (() => {${axeSource}})(); undefined`);
  // Polled, because a toast or modal that is still fading in has low contrast.
  const softExpect = expect.configure({ soft: true });
  await softExpect
    .poll(() => page.evaluate(findAccessibilityFaults), `accessibility faults on ${screenName}`)
    .toEqual([]);
  await softExpect.poll(() => page.evaluate(findClippedText), `clipped text on ${screenName}`).toEqual([]);
});
