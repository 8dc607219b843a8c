export type UnitSystem = 'metric' | 'imperial';

const INCH_MM = 25.4;
const FOOT_MM = 12 * INCH_MM;
const METRE_MM = 1000;
const IMPERIAL_REGIONS = ['US', 'LR', 'MM'];

/** A metric number with no unit is in metres below this value, and in millimetres from it. */
const MIN_UNITLESS_MILLIMETRES = 100;

const NUMBER = String.raw`\d+(?:\.\d+)?|\.\d+`;
const METRIC_PATTERN = new RegExp(`^(${NUMBER}) ?(mm|cm|m)$`);
const UNITLESS_PATTERN = new RegExp(`^(?:${NUMBER})$`);
const IMPERIAL_PATTERN = new RegExp(
  String.raw`^(?:(${NUMBER}) ?'[ -]*)?(?:(${NUMBER})(?![\d/])[ -]*)?(?:(\d+)/(\d+) ?)?"?$`,
);

export function getDefaultUnitSystem(region: string): UnitSystem {
  return IMPERIAL_REGIONS.includes(region) ? 'imperial' : 'metric';
}

/** `850 mm`, `3.91 m` or, to the nearest quarter inch, `12' 6 1/2"`. */
export function formatLength(lengthMm: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'imperial') {
    return formatFeetAndInches(lengthMm);
  }
  return Math.round(lengthMm) < METRE_MM
    ? `${Math.round(lengthMm)} mm`
    : `${(lengthMm / METRE_MM).toFixed(2)} m`;
}

function formatFeetAndInches(lengthMm: number): string {
  const quarterCount = Math.round((lengthMm / INCH_MM) * 4);
  const feet = Math.floor(quarterCount / 48);
  const inches = Math.floor(quarterCount / 4) % 12;
  const fraction = ['', ' 1/4', ' 1/2', ' 3/4'][quarterCount % 4];
  return feet > 0
    ? `${feet}' ${inches}${fraction}"`
    : `${inches}${fraction}"`.replace(/^0 /, '');
}

/**
 * Returns the millimetres in `text`, or null unless it is a positive length. A unit in `text`
 * overrides `unitSystem`, which only decides what plain numbers mean.
 */
export function parseLength(
  text: string,
  unitSystem: UnitSystem,
): number | null {
  const normalizedText = normalizeLength(text);
  const lengthMm =
    parseMetric(normalizedText) ??
    parseImperial(normalizedText) ??
    parseUnitless(normalizedText, unitSystem);
  return lengthMm && Number.isFinite(lengthMm) ? lengthMm : null;
}

/** Reduces units to `mm`, `cm`, `m`, `'` and `"`, and numbers to digits with a decimal point. */
function normalizeLength(text: string): string {
  return text
    .toLowerCase()
    .replace(/[‘’′]|f(?:ee|oo)?t\.?/g, "'")
    .replace(/[“”″]|''|in(?:ch(?:es)?)?\.?/g, '"')
    .replace(/[¼½¾⅛⅜⅝⅞]/g, fraction => ` ${fraction.normalize('NFKD')}`)
    .replace(/\u2044/g, '/')
    .replace(/[–—]/g, '-')
    .replace('milli', 'm')
    .replace('centi', 'c')
    .replace(/met(?:re|er)s?/, 'm')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^([1-9]\d{0,2})[ ,](\d{3})(?!\d| ?m$)/, '$1$2')
    .replace(',', '.');
}

function parseMetric(text: string): number | null {
  const [, value, unit] = METRIC_PATTERN.exec(text) ?? [];
  switch (unit) {
    case 'mm':
      return Number(value);
    case 'cm':
      return Number(value) * 10;
    case 'm':
      return Number(value) * METRE_MM;
    default:
      return null;
  }
}

function parseImperial(text: string): number | null {
  const match = IMPERIAL_PATTERN.exec(text);
  if (!match || !/['"]/.test(text)) {
    return null;
  }
  const [, feet = 0, inches = 0, numerator = 0, denominator = 1] = match;
  const fraction = Number(numerator) / Number(denominator);
  return Number(feet) * FOOT_MM + (Number(inches) + fraction) * INCH_MM;
}

function parseUnitless(text: string, unitSystem: UnitSystem): number | null {
  if (unitSystem === 'imperial') {
    // The first number is the feet, as in `12` and `12-6`.
    return parseImperial(text.replace(/^[\d.]+/, feet => `${feet}'`));
  }
  if (!UNITLESS_PATTERN.test(text)) {
    return null;
  }
  const value = Number(text);
  return value < MIN_UNITLESS_MILLIMETRES ? value * METRE_MM : value;
}
