import {fireEvent, screen} from '@testing-library/react-native';
import {openNewEvent, saveEvent} from '../../testing/editor';
import {fillField, pressControl, pressInModal} from '../../testing/renderApp';

let organizer;

beforeEach(async () => {
  ({organizer} = await openNewEvent());
});

async function addQuestions(...labels) {
  for (const [index, label] of labels.entries()) {
    await pressControl('Add a question');
    await fillField(`Question ${index + 1}`, label);
  }
}

async function saveQuestionLabels() {
  return (await saveEvent(organizer)).questions.map(({label}) => label);
}

test('a required choice is saved with its options', async () => {
  await addQuestions('Lunch?');
  await pressControl('Choice', 'radio');
  await fillField('Options', 'Yes, from home');
  fireEvent(screen.getByLabelText('Options'), 'submitEditing');
  await fillField('Options', 'No');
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
  await pressControl('Choice', 'radio');
  await fillField('Options', 'From home');
  await pressControl('Save');
  expect(await screen.findByText('Add at least two options')).toBeOnTheScreen();
});

test('a question can be moved', async () => {
  await addQuestions('Allergies?', 'Lunch?');
  await pressControl('Move question 2 up');
  expect(await saveQuestionLabels()).toEqual(['Lunch?', 'Allergies?']);
});

test('a written question is removed after a confirmation', async () => {
  await addQuestions('Allergies?', 'Lunch?');
  await pressControl('Remove question 1');
  await pressInModal('Remove');
  expect(await saveQuestionLabels()).toEqual(['Lunch?']);
});

describe('templates', () => {
  test('the day trip sets terms, transport and only the chosen questions', async () => {
    await fillField('Title', 'Museum');
    await pressControl('Start from a template');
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
    await pressControl('Start from a template');
    await pressInModal(/Sports waiver/, 'radio');
    await pressInModal('Use template');
    expect((await saveEvent(organizer)).kind).toBe('waiver');
  });

  test('typed terms are not replaced without a warning', async () => {
    await fillField('Terms', 'My own terms');
    await pressControl('Start from a template');
    expect(
      await screen.findByText('The template replaces the current terms.'),
    ).toBeOnTheScreen();
  });
});
