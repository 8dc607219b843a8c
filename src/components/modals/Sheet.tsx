import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  radii,
  spacing,
} from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { Column, Row } from '../layout/Flex';
import { MAX_FONT_SCALE, MaxFontScaleContext } from '../text/FontScaleLimit';
import { Typography } from '../text/Typography';

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Called when the sheet has gone. iOS cannot present another modal or a picker before then. */
  onClosed?(): void;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  footer?: ReactNode;
  /** Pass false when `children` scrolls by itself; the sheet then takes its full height. */
  isScrollable?: boolean;
}

export function Sheet({
  isOpen,
  onClose,
  onClosed,
  title,
  subtitle,
  children,
  footer,
  isScrollable = true,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // react-native-modal treats a duration of 0 as its default.
  const duration = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  // On iOS, onModalHide comes before the native dismissal has finished. Only iOS sends onDismiss.
  const closedCallbackProps =
    Platform.OS === 'ios' ? { onDismiss: onClosed } : { onModalHide: onClosed };
  return (
    <Modal
      aria-label={title}
      isVisible={isOpen}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...closedCallbackProps}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.55}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      style={[styles.modal, { paddingTop: insets.top + spacing.xxl }]}
    >
      {/* A sheet has room for large text, even when the control that opens it has not. */}
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <KeyboardAvoidingView
          behavior="padding"
          // A Screen behind the sheet must not scroll to an input that is in the sheet.
          onFocus={event => event.stopPropagation()}
          style={[styles.sheet, !isScrollable && styles.fill]}
        >
          <Row gap="md" style={styles.header}>
            <Column fills>
              <Typography role="heading" variant="title" style={styles.title}>
                {title}
              </Typography>
              {subtitle ? (
                <Typography color="textSecondary" numberOfLines={3}>
                  {subtitle}
                </Typography>
              ) : null}
            </Column>
            <View style={styles.closeButton}>
              <IconButton
                icon={X}
                accessibilityLabel={t('common.close')}
                onPress={onClose}
              />
            </View>
          </Row>
          {isScrollable ? (
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          <View
            style={[
              styles.footer,
              {
                paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.lg),
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardAvoidingView>
      </MaxFontScaleContext>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  modal: { margin: 0, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  title: { fontSize: 24, lineHeight: 30 },
  closeButton: { alignSelf: 'flex-start' },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
}));
