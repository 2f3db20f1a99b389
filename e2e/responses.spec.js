import {findSeriousViolations} from './support/browser';
import {expect, test} from './support/fixtures';

function getRow(page, text) {
  return page.getByRole('button').filter({hasText: text}).last();
}

test('the response screens have no serious accessibility violation', async ({
  page,
  server,
  organizer,
  openApp,
}) => {
  const event = await organizer.publishEvent();
  await organizer.request('PUT', `/events/${event.id}/roster`, {
    entries: [{participantName: 'Ana Souza'}, {participantName: 'João Lima'}],
  });
  await server.signForm(event);
  await server.signForm(event, {authorized: false});
  await openApp({organizer});
  await getRow(page, event.title).click();
  for (const [control, loadedText] of [
    [getRow(page, 'See all'), 'Tap the pencil'],
    [page.getByRole('tab', {name: 'Answered'}), 'Updated just now'],
    [getRow(page, 'João Lima'), 'Terms as signed'],
    [getRow(page, 'Compare the responses'), 'Check with the family'],
  ]) {
    await control.click();
    await page.getByText(loadedText).waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);
  }
});

test('a search in a scrolled list of 2,000 names shows its first match', async ({
  page,
  organizer,
  openApp,
}) => {
  const event = await organizer.publishEvent();
  const entries = Array.from({length: 2000}, (_, index) => ({
    participantName: `Aluno ${1000 + index}`,
  }));
  await organizer.request('PUT', `/events/${event.id}/roster`, {entries});
  await openApp({organizer});
  await getRow(page, event.title).click();
  await getRow(page, 'See all').click();
  const firstName = page.getByText('Aluno 1000', {exact: true});
  await firstName.hover();
  await page.mouse.wheel(0, 20000);
  await expect(firstName).toHaveCount(0);
  await page.getByLabel('Name or class').fill('aluno 2');
  await expect(page.getByText('Aluno 1002', {exact: true})).toBeInViewport();
});
