/** Returns the API address of a release build, which must not send health data without TLS. */
export function getReleaseApiUrl(configuredUrl: string | undefined): string {
  const url = configuredUrl?.trim() ?? '';
  if (!/^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/i.test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, got "${url}"`);
  }
  return url;
}
