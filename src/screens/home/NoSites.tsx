import HardHat from 'lucide-react-native/icons/hard-hat';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, EmptyState } from '../../components';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useHomeActions } from './useHomeActions';

export function NoSites() {
  const { t } = useTranslation();
  const { enterSiteCode, createSite } = useHomeActions();
  // On a small phone, the crane would push the second button out of view.
  const isCompact = useIsCompactLayout();
  const buttonSize = isCompact ? 'medium' : 'large';
  return (
    <EmptyState
      icon={isCompact ? HardHat : undefined}
      title={t('home.empty.title')}
      message={t('home.empty.message')}
    >
      <Column gap="sm" style={styles.actions}>
        <Button size={buttonSize} {...enterSiteCode} />
        <Button size={buttonSize} variant="secondary" {...createSite} />
      </Column>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch' },
});
