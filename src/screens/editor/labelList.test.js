import {createLabelList, LIST_RULES, setPendingText} from './labelList';

function typeClasses(text, labels) {
  return setPendingText(createLabelList(labels), text, LIST_RULES.classes);
}

test.each(['4A, 4B, 5A', '4A;4B;5A;', '4A\r\n4B\r\n\r\n5A\r\n', ' 4A\t4B\t5A'])(
  'pasting %j gives three classes',
  text => {
    expect(typeClasses(text)).toEqual(createLabelList(['4A', '4B', '5A']));
  },
);

test('text without a separator stays in the input', () => {
  expect(typeClasses('5º B')).toEqual({labels: [], pendingText: '5º B'});
});

test('another spelling of a listed class is not added', () => {
  expect(typeClasses('5b, 4A', ['5º B']).labels).toEqual(['5º B', '4A']);
});

test('a label over the length limit stays in the input', () => {
  const longLabel = 'x'.repeat(41);
  expect(typeClasses(`4A, ${longLabel}`)).toEqual({
    labels: ['4A'],
    pendingText: longLabel,
  });
});

test('labels over the count limit stay in the input', () => {
  const labels = Array.from({length: 52}, (_, index) => `Class ${index + 1}`);
  expect(typeClasses(labels.join(','))).toEqual({
    labels: labels.slice(0, 50),
    pendingText: 'Class 51; Class 52',
  });
});
