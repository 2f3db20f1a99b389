import {expect} from '@playwright/test';

/** Gives `page` the organizer's session and opens `path` on the server. */
export async function openPlatform(page, {server, organizer, path}) {
  await page
    .context()
    .addCookies([
      {name: 'podeir_session', value: organizer.token, url: server.url},
    ]);
  return page.goto(server.url + path);
}

/** Submits the form that has the field `name`, filled with `text`. */
export async function submitField(page, name, text) {
  const field = page.locator(`[name="${name}"]:visible`);
  await field.fill(text);
  await page.locator('form').filter({has: field}).locator('.button').click();
}

/** Signs in through the home page, with the code that the server mails. */
export async function signInOnWeb(page, server, email) {
  const readMails = async () =>
    (await server.send('GET', '/dev/mail')).messages;
  const mailCount = (await readMails()).length;
  await page.goto(server.url);
  await submitField(page, 'email', email);
  await expect.poll(readMails).toHaveLength(mailCount + 1);
  await submitField(page, 'code', await server.readSignInCode(email));
}
