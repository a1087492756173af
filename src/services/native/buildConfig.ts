import Config from 'react-native-config';

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/;

/** Returns the build's `API_URL` without a trailing slash. */
export function readApiUrl(): string {
  const apiUrl = Config.API_URL?.trim() ?? '';
  if (!HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(`API_URL ("${apiUrl}") in .env must be an https:// URL`);
  }
  return apiUrl.replace(/\/+$/, '');
}

export function hasMapsApiKey(): boolean {
  return Boolean(Config.GOOGLE_MAPS_API_KEY?.trim());
}
