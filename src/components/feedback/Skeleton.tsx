import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { radii, sizes, spacing, useColors } from '../../themes';
import { Column, Row } from '../layout/Flex';
import { ListCard } from '../lists/ListCard';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({
  height,
  width = '100%',
  radius = radii.card,
}: SkeletonBlockProps) {
  const colors = useColors();
  return (
    <View
      style={{
        height,
        width,
        borderRadius: radius,
        backgroundColor: colors.surfaceMuted,
      }}
    />
  );
}

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <SkeletonBlock
              height={sizes.tile}
              width={sizes.tile}
              radius={radii.input}
            />
            <Column fills gap="sm">
              <SkeletonBlock height={14} width="65%" />
              <SkeletonBlock height={12} width="40%" />
            </Column>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
