const FILE_URI_PREFIX = 'file://';

export function convertPathToFileUri(path: string): string {
  // encodeURI would leave `#` and `?` unescaped, and either one ends the path of a URI.
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

export function convertFileUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_URI_PREFIX.length));
}
