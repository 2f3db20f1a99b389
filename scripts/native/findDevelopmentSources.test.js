const findDevelopmentSources = require('./findDevelopmentSources');

test.each([
  '/dev/platform/files.js',
  '/src/testing/setup.js',
  '/src/utils/phone.test.js',
])('%s is found', source => {
  expect(findDevelopmentSources(['/App.jsx', source])).toEqual([source]);
});

test("a package's own dev directory is not found", () => {
  expect(
    findDevelopmentSources(['/App.jsx', '/node_modules/library/dev/index.js']),
  ).toEqual([]);
});

test('an unknown path format fails instead of finding nothing', () => {
  expect(() => findDevelopmentSources(['/home/app/dev/index.js'])).toThrow(
    'path format',
  );
});
