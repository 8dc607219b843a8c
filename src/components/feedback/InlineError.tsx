import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout/Flex';
import { Typography } from '../text/Typography';

/** A refusal, shown beside what caused it. Renders nothing without a `message`. */
export function InlineError({ message }: { message?: string | null }) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert" gap="sm" align="flex-start">
      <View style={styles.icon}>
        <Icon icon={TriangleAlert} size={16} color="danger" />
      </View>
      <Typography variant="secondaryStrong" color="danger">
        {message}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: 2 },
});
