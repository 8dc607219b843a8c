import { i18n } from '../i18n';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

/** Counts code points, as the server does. `String.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** `Mia Tran` gives `MT`, and `Lot 4 Build` gives `L4`. */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Whether each word of `query` occurs in one of `texts`, ignoring case and accents. */
export function matchesSearch(query: string, ...texts: string[]): boolean {
  const searchedText = foldText(texts.join(' '));
  return foldText(query)
    .split(/\s+/)
    .every(word => searchedText.includes(word));
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Replaces the characters that Windows, Android or iOS refuse in a file name. */
export function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[/\\:*?"<>|\p{Cc}]/gu, '-');
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= GIGABYTE) {
    return i18n.t('common.fileSize.gigabytes', {
      size: (sizeBytes / GIGABYTE).toFixed(1),
    });
  }
  if (sizeBytes >= MEGABYTE) {
    return i18n.t('common.fileSize.megabytes', {
      size: (sizeBytes / MEGABYTE).toFixed(1),
    });
  }
  return i18n.t('common.fileSize.kilobytes', {
    size: Math.ceil(sizeBytes / KILOBYTE),
  });
}
