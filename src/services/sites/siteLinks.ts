const SITE_LINK_PATTERN =
  /^(?:tallygate:\/\/site|https?:\/\/[^?#]+\/s)\/([a-z0-9]{6})\/?(?:[?#]|$)/i;

/** The address of the server's page that opens the app at `code`. */
export function buildSiteLink(apiUrl: string, code: string): string {
  return `${apiUrl}/s/${code}`;
}

/** Returns the code of `tallygate://site/<code>` or `<server>/s/<code>`, and null for any other URL. */
export function parseSiteLink(url: string): string | null {
  return SITE_LINK_PATTERN.exec(url)?.[1]?.toUpperCase() ?? null;
}
