import moment from 'moment-timezone';

/** The IANA zones that countries use: `localZone`, then the others of its area, then the rest. */
export function listTimeZones(localZone: string): string[] {
  const zones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country))
    .sort();
  const localArea = getTimeZoneArea(localZone);
  const nearbyZones = zones.filter(zone => getTimeZoneArea(zone) === localArea);
  return [...new Set([localZone, ...nearbyZones, ...zones])];
}

/** `America/Los_Angeles` gives `Los Angeles`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** `America/Los_Angeles` gives `America`. */
export function getTimeZoneArea(timeZone: string): string {
  return timeZone.replace(/\/.*/, '');
}
