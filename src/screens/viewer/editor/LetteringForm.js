import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Input } from '@/components/ui/Input';
import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useInsets';
import limits from '@/services/api/limits.json';

import { BalloonCard } from './BalloonCard';
import { changeBalloon, createBalloon } from './lettering';
import { useFieldScroll } from './useFieldScroll';

/** `getTextError(text, textLimits)` gives a field's message, or undefined. */
export function LetteringForm(props) {
  const { comic, panel, lettering, previewBoxes, getTextError, isLocked, onChange } = props;
  const { t } = useTranslation('editor');
  const paddingBottom = useBottomInset();
  const { scrollProps, storeOffset, getFocusProps } = useFieldScroll();
  const [addedKey, setAddedKey] = useState(null);
  const { balloons } = lettering;

  const getInputProps = (name, value, textLimits) => ({
    value,
    error: getTextError(value, textLimits),
    characterLimit: textLimits.maxLength,
    editable: !isLocked,
    multiline: true,
    isCompact: true,
    returnKeyType: 'done',
    submitBehavior: 'blurAndSubmit',
    ...getFocusProps(name),
  });

  function addBalloon() {
    const balloon = createBalloon(lettering, (comic.subjects ?? comic.subjectNames).length);
    setAddedKey(balloon.key);
    onChange({ ...lettering, balloons: [...balloons, balloon] });
  }

  const renderTextField = (name) => (
    <View onLayout={(event) => storeOffset(name, event)}>
      <Input
        label={t(`${name}.label`)}
        placeholder={t(`${name}.placeholder`)}
        onChangeText={(text) => onChange({ ...lettering, [name]: text })}
        {...getInputProps(name, lettering[name], limits[name])}
      />
    </View>
  );

  function renderBalloon(balloon, index) {
    const { key, text } = balloon;
    const applyChanges = (changes) => onChange(changeBalloon(lettering, key, changes));
    const otherBalloons = balloons.filter((other) => other !== balloon);
    return (
      <View key={key} onLayout={(event) => storeOffset(key, event)}>
        <BalloonCard
          comic={comic}
          panel={panel}
          balloon={balloon}
          number={index + 1}
          previewBox={previewBoxes.get(key)}
          inputProps={{
            ...getInputProps(key, text, limits.balloonText),
            autoFocus: key === addedKey,
            onChangeText: (nextText) => applyChanges({ text: nextText }),
          }}
          onChange={applyChanges}
          onRemove={() => onChange({ ...lettering, balloons: otherBalloons })}
        />
      </View>
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      style={styles.form}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...scrollProps}
    >
      {balloons.length > 0 && <Footnote icon="move" text={t('move.hint')} style={styles.hint} />}
      {renderTextField('captionText')}
      {balloons.map(renderBalloon)}
      {balloons.length < limits.maxBalloonCount && (
        <Button
          label={t('balloon.add')}
          icon="add"
          variant="outline"
          isCompact
          onPress={addBalloon}
        />
      )}
      {renderTextField('soundEffect')}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  hint: { justifyContent: 'center' },
});
