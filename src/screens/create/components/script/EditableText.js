import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, MAX_FONT_SCALE, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import limits from '@/services/api/limits.json';
import { countCharacters, isNearLimit, normalizeText } from '@/utils/text';

import { useScriptCheck } from '../../hooks/useScriptCheck';
import { PAPER_COLORS, paperStyles } from './paper-styles';

const PENCIL_SIZE = 14;

function FieldStatus({ error, counter }) {
  useAnnouncement(error);

  return (
    <View style={styles.status}>
      <Text role={error ? 'alert' : undefined} variant="caption" style={styles.error}>
        {error}
      </Text>
      <Text variant="caption" style={paperStyles.secondaryText}>
        {counter}
      </Text>
    </View>
  );
}

/**
 * Lettering that becomes a text field when it is tapped, so that scrolling never opens the
 * keyboard. `fieldName` is its name in limits.json, and `style` draws its box.
 */
export function EditableText({
  label,
  fieldName,
  value,
  emptyText,
  variant = 'comicCaption',
  isLocked,
  style,
  onChange,
}) {
  const { t } = useTranslation('create');
  const [isEditing, setIsEditing] = useState(false);
  const getFieldError = useScriptCheck();
  const error = getFieldError(value, fieldName);
  const characterCount = countCharacters(value);
  const { maxLength } = limits[fieldName];
  const hasCounter = isEditing && isNearLimit(characterCount, maxLength);
  const normalizedText = normalizeText(value);
  const boxStyle = [styles.box, style, Boolean(error) && styles.invalid];

  return (
    <View style={styles.field}>
      {isEditing && !isLocked ? (
        <View style={[boxStyle, !error && styles.focused]}>
          <View style={styles.text}>
            {/* Keeps the box at the size that it has for reading, so that nothing moves. */}
            <Text aria-hidden variant={variant} style={styles.sizer}>
              {value || emptyText}
            </Text>
            <TextInput
              aria-label={label}
              autoFocus
              multiline
              returnKeyType="done"
              submitBehavior="blurAndSubmit"
              keyboardAppearance="dark"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              placeholder={emptyText}
              placeholderTextColor={PAPER_COLORS.secondary}
              value={value}
              onChangeText={onChange}
              onBlur={() => setIsEditing(false)}
              style={[TYPOGRAPHY[variant], styles.input]}
            />
          </View>
        </View>
      ) : (
        <Touchable
          aria-label={`${label}: ${normalizedText || emptyText}`}
          accessibilityHint={t('script.editHint')}
          disabled={isLocked}
          pressedScale={0.98}
          onPress={() => setIsEditing(true)}
          style={boxStyle}
        >
          <Text
            variant={normalizedText ? variant : 'caption'}
            color="ink"
            style={[styles.text, !normalizedText && paperStyles.secondaryText]}
          >
            {normalizedText || emptyText}
          </Text>
          <Icon name="pencil" size={PENCIL_SIZE} color="ink" style={styles.pencil} />
        </Touchable>
      )}
      {(hasCounter || Boolean(error)) && (
        <FieldStatus error={error} counter={`${characterCount}/${maxLength}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
  box: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: COLORS.ink,
  },
  focused: { borderColor: COLORS.primary },
  invalid: { borderColor: PAPER_COLORS.danger },
  text: { flexGrow: 1, flexShrink: 1 },
  sizer: { marginRight: PENCIL_SIZE + SPACING.sm, opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    color: COLORS.ink,
    textAlignVertical: 'top',
  },
  pencil: { opacity: 0.5 },
  status: { flexDirection: 'row', gap: SPACING.sm },
  error: { flex: 1, color: PAPER_COLORS.danger },
});
