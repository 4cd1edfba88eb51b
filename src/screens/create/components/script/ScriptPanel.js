import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GridGlyph } from '@/components/comic/GridGlyph';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsPanelOverflowing } from '@/queries/scripts';
import { useDraftValue } from '@/state/draft';
import { editScriptPanel, findScript } from '@/state/script-preview';

import { useSubjectName } from '../../hooks/useSubjectLabel';
import { SubjectAvatar } from '../SubjectAvatar';
import { EditableText } from './EditableText';
import { PAPER_COLORS, paperStyles } from './paper-styles';

const AVATAR_SIZE = 44;

/** `subject` is undefined for a speaker who is not in the photo. */
function BalloonField({ balloon, subject, name, panelNumber, ...props }) {
  const { t } = useTranslation('create', { keyPrefix: 'script' });
  const speaker = t(`speaker.${balloon.kind}`, { name });

  return (
    <View style={styles.line}>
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
        <EditableText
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

function OverflowError({ panelNumber }) {
  const { t } = useTranslation('create');
  const message = t('script.overflow', { number: panelNumber });
  useAnnouncement(message);

  return (
    <Text role="alert" variant="caption" style={styles.error}>
      {message}
    </Text>
  );
}

/** `savedPanel` changes only at a pause in typing, which debounces the check of its fit. */
export const ScriptPanel = memo(function ScriptPanel({
  scriptId,
  savedPanel,
  index,
  panelCount,
  subjects,
  isLocked,
}) {
  const { t } = useTranslation('create', { keyPrefix: 'script' });
  const getSubjectName = useSubjectName(subjects);
  const panel = useDraftValue((draft) => findScript(draft, scriptId)?.panels[index] ?? savedPanel);
  const isOverflowing = useIsPanelOverflowing({ scriptId, panel: savedPanel, index });
  const { summary, captionText, balloons, soundEffect } = panel;
  const number = index + 1;
  const editPanel = (changes) => editScriptPanel(scriptId, index, changes);

  const editBalloon = (editedBalloon, text) =>
    editPanel({
      balloons: balloons.map((balloon) =>
        balloon === editedBalloon ? { ...balloon, text } : balloon,
      ),
    });

  const getSpeakerName = (subject) => (subject ? getSubjectName(subject) : t('otherSpeaker'));

  return (
    <View style={paperStyles.sheet}>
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
          cellColors={Array.from({ length: panelCount }, (_value, cellIndex) =>
            cellIndex === index ? 'primary' : 'textSecondary',
          )}
        />
      </View>
      <EditableText
        label={t('captionLabel', { number })}
        fieldName="captionText"
        value={captionText}
        emptyText={t('noCaption')}
        onChange={(text) => editPanel({ captionText: text })}
        style={styles.caption}
        isLocked={isLocked}
      />
      {balloons.map((balloon, balloonIndex) => (
        <BalloonField
          key={balloonIndex}
          balloon={balloon}
          subject={subjects[balloon.speakerIndex]}
          name={getSpeakerName(subjects[balloon.speakerIndex])}
          panelNumber={number}
          onChange={(text) => editBalloon(balloon, text)}
          isLocked={isLocked}
        />
      ))}
      {soundEffect !== null && (
        <EditableText
          label={t('soundLabel', { number })}
          fieldName="soundEffect"
          variant="comicTitle"
          value={soundEffect}
          emptyText={t('noSound')}
          onChange={(text) => editPanel({ soundEffect: text })}
          style={styles.sound}
          isLocked={isLocked}
        />
      )}
      {isOverflowing && <OverflowError panelNumber={number} />}
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { flexDirection: 'row', gap: SPACING.md },
  sceneTexts: { flex: 1, gap: 2 },
  number: { fontSize: 20, lineHeight: 26 },
  error: { color: PAPER_COLORS.danger },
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
