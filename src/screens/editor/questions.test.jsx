import {fireEvent, screen} from '@testing-library/react-native';
import {openNewEvent, saveEvent} from '../../testing/editor';
import {fill, press, pressInModal} from '../../testing/renderApp';

let organizer;

beforeEach(async () => {
  ({organizer} = await openNewEvent());
});

async function addQuestions(...labels) {
  for (const [index, label] of labels.entries()) {
    await press('Add a question');
    await fill(`Question ${index + 1}`, label);
  }
}

async function saveQuestionLabels() {
  return (await saveEvent(organizer)).questions.map(({label}) => label);
}

test('a required choice is saved with its options', async () => {
  await addQuestions('Lunch?');
  await press('Choice', 'radio');
  await fill('Options', 'Yes, from home');
  fireEvent(screen.getByLabelText('Options'), 'submitEditing');
  await fill('Options', 'No');
  fireEvent(screen.getByRole('switch'), 'valueChange', true);

  expect((await saveEvent(organizer)).questions).toMatchObject([
    {
      label: 'Lunch?',
      type: 'choice',
      options: ['Yes, from home', 'No'],
      required: true,
    },
  ]);
});

test('a choice with one option is refused beside its options', async () => {
  await addQuestions('Lunch?');
  await press('Choice', 'radio');
  await fill('Options', 'From home');
  await press('Save');
  expect(await screen.findByText('Add at least two options')).toBeOnTheScreen();
});

test('a question can be moved', async () => {
  await addQuestions('Allergies?', 'Lunch?');
  await press('Move question 2 up');
  expect(await saveQuestionLabels()).toEqual(['Lunch?', 'Allergies?']);
});

test('a written question is removed after a confirmation', async () => {
  await addQuestions('Allergies?', 'Lunch?');
  await press('Remove question 1');
  await pressInModal('Remove');
  expect(await saveQuestionLabels()).toEqual(['Lunch?']);
});

describe('templates', () => {
  test('the day trip sets terms, transport and only the chosen questions', async () => {
    await fill('Title', 'Museum');
    await press('Start from a template');
    await pressInModal('Emergency contact', 'checkbox');
    await pressInModal('Use template');

    expect(await saveEvent(organizer)).toMatchObject({
      kind: 'permission',
      title: 'Museum',
      description: expect.stringContaining('I authorize them to join'),
      transportOptions: ['School bus', 'Own transport'],
      questions: [{label: 'Name and phone of another emergency contact'}],
    });
  });

  test('the sports waiver sets the kind', async () => {
    await press('Start from a template');
    await pressInModal(/Sports waiver/, 'radio');
    await pressInModal('Use template');
    expect((await saveEvent(organizer)).kind).toBe('waiver');
  });

  test('typed terms are not replaced without a warning', async () => {
    await fill('Terms', 'My own terms');
    await press('Start from a template');
    expect(
      await screen.findByText('The template replaces the current terms.'),
    ).toBeOnTheScreen();
  });
});
