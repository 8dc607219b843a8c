import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components';

/** An `EmptyState` that scrolls, because the viewer's screen does not and can be in landscape. */
export function StatusMessage(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
