// App links are verified only on the default HTTPS port.
const HTTPS_ORIGIN_PATTERN = /^https:\/\/[a-z0-9-]+(\.[a-z0-9-]+)+$/;

/** Throws unless `apiUrl` can be the server address of a release build. */
module.exports = function assertReleaseApiUrl(apiUrl = '') {
  if (!HTTPS_ORIGIN_PATTERN.test(apiUrl)) {
    throw new Error(
      'A release bundle needs EXPO_PUBLIC_API_URL: a lower-case HTTPS origin ' +
        `with no port or path, such as https://podeir.example. Got "${apiUrl}".`,
    );
  }
};
