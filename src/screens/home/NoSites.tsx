import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, EmptyState } from '../../components';
import { spacing } from '../../themes';
import { useHomeActions } from './useHomeActions';

export function NoSites() {
  const { t } = useTranslation();
  const { enterSiteCode, createSite } = useHomeActions();
  return (
    <EmptyState title={t('home.empty.title')} message={t('home.empty.message')}>
      <Column gap="md" style={styles.actions}>
        <Button {...enterSiteCode} />
        <Button variant="secondary" {...createSite} />
      </Column>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch', marginTop: spacing.md },
});
