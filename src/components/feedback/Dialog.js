import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardScrollView } from '@/components/ui/KeyboardScrollView';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';

export function Dialog({ title, message, onShow, onDismiss, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top + SPACING.gutter, paddingBottom: bottom + SPACING.gutter };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={onShow}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <KeyboardScrollView contentContainerStyle={[styles.content, insetStyle]}>
          <View aria-modal onAccessibilityEscape={onDismiss} style={styles.card}>
            <Text variant="section" align="center">
              {title}
            </Text>
            {message && (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            )}
            <View style={styles.body}>{children}</View>
          </View>
        </KeyboardScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.scrim },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.gutter },
  card: {
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    alignSelf: 'center',
    gap: SPACING.sm,
    padding: SPACING.gutter,
    paddingTop: SPACING.xl,
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  body: { gap: 10, marginTop: SPACING.md },
});
