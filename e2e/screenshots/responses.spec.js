import {getFutureDate} from '../../src/testing/apiClient';
import {setOffline} from '../support/browser';
import {test} from '../support/fixtures';

const LONG_NAME =
  'Maria Eduarda Conceição Albuquerque de Vasconcelos Figueiredo Nascimento dos Santos Oliveira Pereira';

const PASTED_LIST = `Nº\tNome\tTurma
1\tAna Clara de Souza\t4º A
2\tBeatriz Campos\t4º A
3\tJoão Lima\t5º B
4\tCecília Araújo\t5º B
5\tEnzo Ferreira\t5º B
6\tGabriela Nogueira\t5º B
7\tIsadora Pires\t5º B
8\tLorenzo Teixeira\t5º B
9\tMiguel Barros\t6º C
10\tJoão Lima\t5º B`;

function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).last().click();
}

function pressRow(page, text) {
  return page.getByRole('button').filter({hasText: text}).last().click();
}

function scrollToText(page, text) {
  return page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({block: 'center'}));
}

async function openResponses(page, event, t) {
  await pressRow(page, event.title);
  await pressButton(page, t('events:detail.responses'));
}

test('list states', async ({page, server, openApp, organizer, capture, t}) => {
  const event = await organizer.publishEvent();
  await openApp({organizer});
  await pressRow(page, event.title);
  await scrollToText(page, t('responses:roster.invitation'));
  await capture('responses-no-roster');
  await server.setFault('refusal');
  await pressButton(page, t('events:detail.responses'));
  await page.getByText(t('loadFailed')).waitFor();
  await capture('responses-failed');
  await server.setFault('none');
  await pressButton(page, t('retry'));
  await page.getByText(t('responses:empty.title')).waitFor();
  await capture('responses-empty');
  await pressButton(page, t('menu'));
  await capture('responses-menu');
});

test('long names', async ({page, server, openApp, organizer, capture, t}) => {
  const event = await organizer.publishEvent({kind: 'waiver'});
  await server.signForm(event, {participantName: LONG_NAME, authorized: false});
  await organizer.recordPaperAnswer(event, {
    participantName: 'Davi Gonçalves',
    guardianName: LONG_NAME,
    className: '4A',
  });
  await organizer.request('PUT', `/events/${event.id}/roster`, {
    entries: [
      {participantName: LONG_NAME, className: '5B'},
      {participantName: 'Davi Gonçalves', className: '4A'},
      {participantName: 'Theo Dias', className: '4A'},
    ],
  });
  await organizer.updateEvent(event, {date: getFutureDate(37)});
  await openApp({organizer});
  await openResponses(page, event, t);
  await page.getByRole('tab', {name: t('responses:tabs.outdated')}).waitFor();
  await capture('responses-long-names');
  await page.getByRole('tab', {name: t('responses:tabs.outdated')}).click();
  await capture('responses-sign-again');
  await page.getByRole('tab', {name: t('responses:tabs.answered')}).click();
  await pressRow(page, 'Davi Gonçalves');
  await page.getByText(t('responses:detail.changedTitle')).waitFor();
  await capture('responses-detail-paper');
});

test('roster', async ({page, server, openApp, organizer, capture, t}) => {
  const event = await organizer.publishEvent({classes: ['4º A', '5º B']});
  await server.signForm(event);
  await server.signForm(event, {
    participantName: 'Ciça',
    guardianName: 'Renata',
  });
  await server.signForm(event, {
    participantName: 'Ana Souza',
    className: '4º A',
  });
  await openApp({organizer});
  await pressRow(page, event.title);
  await pressButton(page, t('responses:roster.invitation'));
  await capture('responses-roster-paste');
  await page.getByLabel(t('responses:import.label')).fill(PASTED_LIST);
  await pressButton(page, t('continue'));
  await page.getByText('Beatriz Campos', {exact: true}).waitFor();
  await capture('responses-roster-preview');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 2000);
  await capture('responses-roster-preview-end');
  await pressButton(page, t('responses:import.save'));
  await scrollToText(page, t('responses:waiting.review'));
  await capture('responses-waiting-card');
  await pressButton(page, t('responses:waiting.seeAll'));
  await page.getByText(t('responses:waiting.suggestions')).waitFor();
  await capture('responses-waiting');
  await page.getByLabel(t('responses:searchNames')).fill('cica');
  await pressRow(page, 'Ciça');
  await capture('responses-participant-unlisted');
  await pressRow(page, t('responses:link.choose'));
  await capture('responses-roster-link');
  await pressRow(page, 'Cecília Araújo');
  await pressButton(page, t('responses:link.unlink'));
  await pressButton(page, t('back'));
  await pressButton(page, t('menu'));
  await pressRow(page, t('responses:roster.title'));
  await page.getByText(t('responses:roster.addNames')).waitFor();
  await capture('responses-roster');
  await pressButton(page, t('responses:roster.addNames'));
  await page.getByLabel(t('responses:import.label')).fill('Theo Dias');
  await pressButton(page, t('continue'));
  await page.getByRole('radiogroup').waitFor();
  await capture('responses-roster-add');
});

test.describe('sample account', () => {
  test.use({isSeeded: true});

  test.beforeEach(async ({page, openApp, organizer, t}) => {
    const {events} = await organizer.request('GET', '/events');
    const event = events.find(({code}) => code === 'K7P2QX');
    await openApp({organizer});
    await openResponses(page, event, t);
    await page.getByText(t('responses:updatedJustNow')).waitFor();
  });

  test('list and detail', async ({page, capture, t}) => {
    const search = page.getByLabel(t('responses:search'));
    await capture('responses-list');
    await pressButton(page, t('responses:filters.transport'));
    await capture('responses-filter');
    await page.getByRole('radio', {name: 'Ônibus da escola'}).click();
    await search.fill('zeca');
    await capture('responses-no-match');
    await pressButton(page, t('responses:noMatch.clear'));
    await search.fill('joao');
    await pressRow(page, 'João Lima');
    await page.getByRole('img').last().waitFor();
    await capture('responses-detail');
    await scrollToText(page, t('responses:detail.receipt'));
    await capture('responses-detail-signature');
    await pressRow(page, t('responses:voiding.action'));
    await capture('responses-void');
    await pressButton(page, t('cancel'));
    await capture('responses-detail-end');
    await pressButton(page, t('back'));
    await search.fill('heitor');
    await pressRow(page, 'Heitor Rocha');
    await capture('responses-detail-void');
    await pressRow(page, t('responses:erasure.action'));
    await capture('responses-erase');
    await pressButton(page, t('cancel'));
    await pressButton(page, t('back'));
    await search.fill('r');
    await setOffline(page, true);
    await capture('responses-offline');
  });

  test('participant', async ({page, capture, t}) => {
    await page.getByLabel(t('responses:search')).fill('cecilia');
    await pressRow(page, 'Cecília Araújo');
    await pressButton(page, t('responses:duplicates.compare'));
    await capture('responses-conflict');
    await pressButton(page, t('responses:participant.select'));
    await scrollToText(page, t('responses:participant.selectedTitle'));
    await capture('responses-conflict-resolved');
    await pressRow(page, t('responses:merge.action'));
    await capture('responses-merge-picker');
    await pressRow(page, 'Ana Souza');
    await capture('responses-merge');
  });
});
