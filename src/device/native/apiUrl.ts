/** Validates the build's `API_URL` setting, and removes any trailing slash. */
export function parseApiUrl(setting = ''): string {
  if (!/^https?:\/\/[^\s/]\S*$/.test(setting)) {
    throw new Error(
      `API_URL must be an http or https URL, but is "${setting}". Set it in .env (see .env.example) and rebuild the app.`,
    );
  }
  return setting.replace(/\/+$/, '');
}
