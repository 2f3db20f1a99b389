import {findSeriousViolations} from './support/browser';
import {expect, test} from './support/fixtures';
import {WEB_FORM_JOURNEYS} from './support/webFormStates';

for (const [name, runJourney] of Object.entries(WEB_FORM_JOURNEYS)) {
  test(`axe-core finds nothing serious in either theme: ${name}`, async ({
    page,
    organizer,
    server,
  }) => {
    await runJourney({page, organizer, server}, async state => {
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({colorScheme});
        expect
          .soft(await findSeriousViolations(page), `${state}, ${colorScheme}`)
          .toEqual([]);
      }
    });
  });

  test.describe('at 320 px in Portuguese', () => {
    test.use({locale: 'pt-BR', viewport: {width: 320, height: 640}});

    test(`text at 200% needs no horizontal scrolling: ${name}`, async ({
      page,
      organizer,
      server,
    }) => {
      await runJourney({page, organizer, server}, async state => {
        const scrollWidth = await page.evaluate(() => {
          const root = document.documentElement;
          root.style.fontSize = '200%';
          const width = root.scrollWidth;
          root.style.fontSize = '';
          return width;
        });
        expect.soft(scrollWidth, state).toBe(320);
      });
    });
  });
}
