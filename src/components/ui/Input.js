import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { COLORS, FONTS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { countCharacters, isNearLimit } from '@/utils/text';

import { Icon } from './Icon';
import { Text } from './Text';

function CharacterCounter({ text, limit, isCompact }) {
  const count = countCharacters(text);
  if (isCompact && !isNearLimit(count, limit)) return null;
  return (
    <Text
      variant="caption"
      color={count > limit ? 'danger' : 'textSecondary'}
      style={styles.counter}
    >
      {`${count}/${limit}`}
    </Text>
  );
}

/**
 * `characterLimit` shows a counter and never cuts the text. With `isCompact`, a multiline field
 * starts at one line and the counter shows only near the limit. Other props go to the TextInput.
 */
export function Input({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  hint,
  error,
  characterLimit,
  isCompact = false,
  style,
  onFocus,
  onBlur,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  const multilineStyle = isCompact ? styles.compactMultiline : styles.multiline;
  useAnnouncement(error);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <View style={styles.row}>
          {icon && (
            <Icon name={icon} color={isFocused ? 'primary' : 'textSecondary'} style={styles.icon} />
          )}
          <TextInput
            aria-label={label}
            placeholderTextColor={COLORS.textSecondary}
            cursorColor={COLORS.primary}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onFocus={handleFocus}
            onBlur={handleBlur}
            style={[styles.input, props.multiline && multilineStyle]}
            {...props}
          />
          {trailing}
        </View>
        {characterLimit && (
          <CharacterCounter text={props.value} limit={characterLimit} isCompact={isCompact} />
        )}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.inputFill,
  },
  focused: { borderColor: COLORS.primary },
  invalid: { borderColor: COLORS.danger },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { marginLeft: SPACING.lg, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.input - 2,
    paddingHorizontal: SPACING.lg,
    color: COLORS.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 104, paddingTop: 14, textAlignVertical: 'top' },
  compactMultiline: { paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end', marginRight: SPACING.md, marginBottom: SPACING.sm },
});
