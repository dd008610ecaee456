const HTTP_SCHEME_PATTERN = /^https?:\/\//i;
/** A dotted host name, then an optional port and path. */
const ADDRESS_PATTERN = /^[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d{1,5})?([/?#]\S*)?$/u;

/** Returns `text` as an absolute http(s) URL, with https by default, or undefined if it is not one. */
export function parseLinkAddress(text: string): string | undefined {
  const trimmedText = text.trim();
  const scheme = HTTP_SCHEME_PATTERN.exec(trimmedText)?.[0].toLowerCase() ?? 'https://';
  const address = trimmedText.replace(HTTP_SCHEME_PATTERN, '');
  return ADDRESS_PATTERN.test(address) ? `${scheme}${address}` : undefined;
}
