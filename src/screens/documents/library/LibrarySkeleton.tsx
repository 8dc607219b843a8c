import { useTranslation } from 'react-i18next';
import { Column, Row, SkeletonBlock, SkeletonList } from '../../../components';
import { radii, sizes } from '../../../themes';

const CARD_HEIGHT = 180;

export function LibrarySkeleton({ isGrid }: { isGrid: boolean }) {
  const { t } = useTranslation();
  const card = (
    <Column fills>
      <SkeletonBlock height={CARD_HEIGHT} />
    </Column>
  );
  const cardRow = (
    <Row gap="md">
      {card}
      {card}
    </Row>
  );
  return (
    <>
      <SkeletonBlock height={sizes.input} radius={radii.input} />
      <SkeletonBlock height={sizes.touchTarget} radius={radii.full} />
      {isGrid ? (
        <Column
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          gap="md"
        >
          {cardRow}
          {cardRow}
        </Column>
      ) : (
        <SkeletonList />
      )}
    </>
  );
}
