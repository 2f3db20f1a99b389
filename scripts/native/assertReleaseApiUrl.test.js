const assertReleaseApiUrl = require('./assertReleaseApiUrl');

test('an HTTPS origin is accepted', () => {
  expect(() =>
    assertReleaseApiUrl('https://podeir.escola.example'),
  ).not.toThrow();
});

test.each([
  undefined,
  'podeir.example',
  'http://podeir.example',
  'https://localhost',
  'https://podeir.example:8443',
  'https://podeir.example/',
  'https://podeir.example/api',
])('%s is refused', apiUrl => {
  expect(() => assertReleaseApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});
