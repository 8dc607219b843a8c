import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { spacing } from '../../themes';

/** One line of chips, which scrolls out to the edges of its screen or sheet. */
export function ChipScrollView(props: Pick<ViewProps, 'role' | 'children'>) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
