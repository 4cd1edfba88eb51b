import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GridGlyph } from '@/components/comic/GridGlyph';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { editScriptPanel } from '@/state/script-preview';
import { normalizeText } from '@/utils/text';

import { useSubjectLabel } from '../../hooks/useSubjectLabel';
import { SubjectAvatar } from '../SubjectAvatar';
import { EditableWords } from './EditableWords';
import { PAPER_COLORS, paperStyles } from './paper';

const AVATAR_SIZE = 44;

/** `subject` is undefined for a speaker who is not in the photo. */
function SpokenLine({ balloon, subject, name, panelNumber, onLayout, ...props }) {
  const { t } = useTranslation('create', { keyPrefix: 'script' });
  const speaker = t(`speaker.${balloon.kind}`, { name });

  return (
    <View onLayout={onLayout} style={styles.line}>
      {subject ? (
        <SubjectAvatar subject={subject} size={AVATAR_SIZE} style={paperStyles.avatar} />
      ) : (
        <View style={styles.otherSpeaker}>
          <Icon name="person" color="ink" />
        </View>
      )}
      <View style={styles.lineTexts}>
        <Text aria-hidden variant="badge" style={paperStyles.secondaryText}>
          {speaker}
        </Text>
        <EditableWords
          label={t('balloonLabel', { number: panelNumber, speaker })}
          fieldName="balloonText"
          value={balloon.text}
          emptyText={t('noBalloon')}
          style={[styles.balloon, styles[balloon.kind]]}
          {...props}
        />
      </View>
    </View>
  );
}

// Memoized, because each keystroke changes the script, which has up to 16 panels.
export const ScriptPanel = memo(function ScriptPanel({
  scriptId,
  panel,
  index,
  panelCount,
  subjects,
  isLocked,
  getFieldProps,
}) {
  const { t } = useTranslation('create', { keyPrefix: 'script' });
  const getSubjectLabel = useSubjectLabel(subjects);
  const { summary, captionText, balloons, soundEffect } = panel;
  const number = index + 1;
  const editPanel = (changes) => editScriptPanel(scriptId, index, changes);
  const panelName = `panel${index}`;
  const getWordsProps = (name) => ({
    isLocked,
    ...getFieldProps(`${panelName}.${name}`, panelName),
  });

  const editBalloon = (editedBalloon, text) =>
    editPanel({
      balloons: balloons.map((balloon) =>
        balloon === editedBalloon ? { ...balloon, text } : balloon,
      ),
    });

  const getSpeakerName = (subject) =>
    subject ? normalizeText(subject.name) || getSubjectLabel(subject) : t('otherSpeaker');

  return (
    <View onLayout={getFieldProps(panelName).onLayout} style={paperStyles.sheet}>
      <View style={styles.scene}>
        <View style={styles.sceneTexts}>
          <Text role="heading" variant="comicTitle" color="ink" style={styles.number}>
            {t('panel', { number })}
          </Text>
          <Text variant="label" style={paperStyles.secondaryText}>
            {summary}
          </Text>
        </View>
        <GridGlyph
          cellColors={Array.from({ length: panelCount }, (_, cell) =>
            cell === index ? 'primary' : 'textSecondary',
          )}
        />
      </View>
      <EditableWords
        label={t('captionLabel', { number })}
        fieldName="captionText"
        value={captionText}
        emptyText={t('noCaption')}
        onChange={(text) => editPanel({ captionText: text })}
        style={styles.caption}
        {...getWordsProps('caption')}
      />
      {balloons.map((balloon, balloonIndex) => (
        <SpokenLine
          key={balloonIndex}
          balloon={balloon}
          subject={subjects[balloon.speakerIndex]}
          name={getSpeakerName(subjects[balloon.speakerIndex])}
          panelNumber={number}
          onChange={(text) => editBalloon(balloon, text)}
          {...getWordsProps(balloonIndex)}
        />
      ))}
      {soundEffect !== null && (
        <EditableWords
          label={t('soundLabel', { number })}
          fieldName="soundEffect"
          variant="comicTitle"
          value={soundEffect}
          emptyText={t('noSound')}
          onChange={(text) => editPanel({ soundEffect: text })}
          style={styles.sound}
          {...getWordsProps('sound')}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { flexDirection: 'row', gap: SPACING.md },
  sceneTexts: { flex: 1, gap: 2 },
  number: { fontSize: 20, lineHeight: 26 },
  caption: { backgroundColor: COLORS.captionFill },
  line: { flexDirection: 'row', gap: SPACING.sm },
  otherSpeaker: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: PAPER_COLORS.rule,
  },
  lineTexts: { flex: 1, gap: 2 },
  balloon: { borderRadius: 20, borderTopLeftRadius: 4, backgroundColor: COLORS.text },
  thought: { borderStyle: 'dashed', borderTopLeftRadius: 20 },
  shout: { borderWidth: 3.5, borderRadius: 4 },
  sound: {
    alignSelf: 'flex-end',
    paddingVertical: 0,
    borderRadius: RADII.sm,
    borderColor: 'transparent',
    backgroundColor: COLORS.warning,
  },
});
