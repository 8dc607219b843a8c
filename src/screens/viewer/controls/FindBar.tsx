import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  Column,
  IconButton,
  LinkButton,
  Row,
  SearchField,
  Typography,
} from '../../../components';
import {
  describeSearchResult,
  useDocumentSearch,
} from '../../../services/viewer/useDocumentSearch';
import type { ViewerPage } from '../../../services/viewer/useViewerPage';
import { spacing } from '../../../themes';

interface FindBarProps {
  page: ViewerPage;
  onClose(): void;
}

export function FindBar({ page, onClose }: FindBarProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = text.trim();
  const result = useDocumentSearch(page, query);

  function stepMatch(step: 1 | -1) {
    Keyboard.dismiss();
    page.sendCommand({ type: 'stepMatch', step });
  }

  return (
    <Row wraps style={styles.bar}>
      <Row gap="md" style={styles.group}>
        <Column fills>
          <SearchField
            autoFocus
            label={t('viewer.find.label')}
            value={text}
            onChangeText={setText}
          />
        </Column>
        <LinkButton label={t('common.done')} onPress={onClose} />
      </Row>
      <Row gap="sm" style={styles.group}>
        <Column fills aria-live="polite">
          <Typography
            variant="secondaryStrong"
            color={result ? 'text' : 'textSecondary'}
          >
            {query ? describeSearchResult(result) : t('viewer.find.hint')}
          </Typography>
        </Column>
        <IconButton
          icon={ChevronUp}
          accessibilityLabel={t('viewer.find.previous')}
          isDisabled={!result?.matchCount}
          onPress={() => stepMatch(-1)}
        />
        <IconButton
          icon={ChevronDown}
          accessibilityLabel={t('viewer.find.next')}
          isDisabled={!result?.matchCount}
          onPress={() => stepMatch(1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    rowGap: spacing.sm,
    columnGap: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  // The two groups share one line in landscape.
  group: { flexGrow: 1, flexBasis: 280 },
});
