import {test as baseTest, expect} from './fixtures';
import {WebForm} from './webForm';

export const SUBMISSION_ROUTE = '**/public/events/*/responses';

export const test = baseTest.extend({
  /** Set with `test.use({eventOverrides})` to change the published event. */
  eventOverrides: [{}, {option: true}],

  event: async ({organizer, eventOverrides}, use) =>
    use(await organizer.publishEvent(eventOverrides)),

  /** The open event's page. A script error or a CSP violation fails the test. */
  form: async ({page, event}, use) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        errors.push(message.text());
      }
    });
    await page.goto(event.publicUrl);
    await use(new WebForm(page));
    expect(errors).toEqual([]);
  },
});

/** Submits; the server stores the response, but its reply never arrives. */
export async function submitWithLostReply(form) {
  await form.page.route(
    SUBMISSION_ROUTE,
    async route => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    {times: 1},
  );
  await form.pressMainButton();
  await form.view.getByRole('alert').waitFor();
}

/** Submits while the server does not reply, and moves the clock 15 s ahead. */
export async function submitWithTimeout(form, server) {
  await form.page.clock.install();
  await server.setFault('timeout');
  const request = form.page.waitForRequest('**/media');
  await form.pressMainButton();
  await request;
  await form.page.clock.fastForward(15000);
  await form.view.getByRole('alert').waitFor();
  await server.setFault('none');
}

export async function submitWithRateLimit(form) {
  await form.page.route(
    SUBMISSION_ROUTE,
    route =>
      route.fulfill({
        status: 429,
        headers: {'Retry-After': '170'},
        json: {code: 'rate_limited', message: '', fieldErrors: {}},
      }),
    {times: 1},
  );
  await form.pressMainButton();
  await form.view.getByRole('alert').waitFor();
}

export {expect};
