import { test } from '~/test/e2e/support/fixtures';
import { defineTourScenarios } from '~/test/e2e/support/tour-scenarios';

test.use({ deviceScaleFactor: 2 });

defineTourScenarios(async (page, scenarioName, screenName) => {
  await page.screenshot({ path: `.cache/screenshots/${scenarioName}/${screenName}.png` });
});
