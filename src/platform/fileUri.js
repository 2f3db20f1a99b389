const FILE_SCHEME = 'file://';

/** Returns the form that the share sheet and the PDF viewer take. */
export function convertToFileUri(path) {
  return path.startsWith(FILE_SCHEME)
    ? path
    : FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns the form that react-native-blob-util takes. */
export function convertToPath(uri) {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}
