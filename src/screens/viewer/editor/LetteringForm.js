import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Input } from '@/components/ui/Input';
import { KeyboardScrollView } from '@/components/ui/KeyboardScrollView';
import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useInsets';
import limits from '@/services/api/limits.json';
import { countSubjects } from '@/utils/panels';

import { BalloonCard } from './BalloonCard';
import { changeBalloon, createBalloon } from './lettering';

/** `getTextError(text, textLimits)` gives a field's message, or undefined. */
export function LetteringForm(props) {
  const { comic, panel, lettering, previewBoxes, getTextError, isLocked, onChange } = props;
  const { t } = useTranslation('editor');
  const paddingBottom = useBottomInset();
  const [addedKey, setAddedKey] = useState(null);
  const { balloons } = lettering;

  const getInputProps = (value, textLimits) => ({
    value,
    error: getTextError(value, textLimits),
    characterLimit: textLimits.maxLength,
    editable: !isLocked,
    multiline: true,
    isCompact: true,
    returnKeyType: 'done',
    submitBehavior: 'blurAndSubmit',
  });

  function addBalloon() {
    const balloon = createBalloon(lettering, countSubjects(comic));
    setAddedKey(balloon.key);
    onChange({ ...lettering, balloons: [...balloons, balloon] });
  }

  const renderTextField = (name) => (
    <Input
      label={t(`${name}.label`)}
      placeholder={t(`${name}.placeholder`)}
      onChangeText={(text) => onChange({ ...lettering, [name]: text })}
      {...getInputProps(lettering[name], limits[name])}
    />
  );

  function renderBalloon(balloon, index) {
    const { key, text } = balloon;
    const applyChanges = (changes) => onChange(changeBalloon(lettering, key, changes));
    const otherBalloons = balloons.filter((other) => other !== balloon);
    return (
      <BalloonCard
        key={key}
        comic={comic}
        panel={panel}
        balloon={balloon}
        number={index + 1}
        previewBox={previewBoxes.get(key)}
        inputProps={{
          ...getInputProps(text, limits.balloonText),
          autoFocus: key === addedKey,
          onChangeText: (nextText) => applyChanges({ text: nextText }),
        }}
        onChange={applyChanges}
        onRemove={() => onChange({ ...lettering, balloons: otherBalloons })}
      />
    );
  }

  return (
    <KeyboardScrollView
      style={styles.form}
      contentContainerStyle={[styles.content, { paddingBottom }]}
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
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  hint: { justifyContent: 'center' },
});
