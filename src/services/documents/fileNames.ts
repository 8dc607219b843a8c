import { i18n } from '../../i18n';
import { limits } from '../api/limits.generated';

const EXTENSION_PATTERN = /\.[a-z][a-z\d]{1,3}$/i;
/** A trailing `Rev C`, `revP2`, `(Revision 3)` or `[C]`. */
const REVISION_PATTERN =
  /[\s-]+(?:[([]?rev(?:ision)?[\s.-]*([a-z]?\d{1,2}|[a-z])[)\]]?|\[([a-z]\d{0,2})\])$/i;

/** `A-101_Ground_floor_plan_RevC.pdf` gives the title `A-101 Ground floor plan` and the label `C`. */
export function parseFileName(fileName: string): {
  title: string;
  revisionLabel: string | null;
} {
  const baseName = fileName
    .normalize('NFC')
    .replace(EXTENSION_PATTERN, '')
    .replace(/(?:%20|[\s_])+/g, ' ')
    .trim();
  const [, namedLabel, bracketedLabel] = REVISION_PATTERN.exec(baseName) ?? [];
  const characters = [...baseName.replace(REVISION_PATTERN, '')];
  return {
    title:
      characters.slice(0, limits.titleLength).join('') ||
      i18n.t('documents.untitled'),
    revisionLabel: (namedLabel ?? bracketedLabel)?.toUpperCase() ?? null,
  };
}
