import moment from 'moment-timezone';

/** The IANA names of the zones that countries use, with those of `region` first. */
export function listTimeZones(region: string): string[] {
  const listZonesOfCountry = (country: string) =>
    moment.tz.zonesForCountry(country) ?? [];
  const allZones = moment.tz.countries().flatMap(listZonesOfCountry).sort();
  return [...new Set([...listZonesOfCountry(region), ...allZones])];
}

/** `America/Los_Angeles` gives `Los Angeles`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** `America/Los_Angeles` gives `America`. */
export function getTimeZoneArea(timeZone: string): string {
  return timeZone.slice(0, timeZone.indexOf('/'));
}
