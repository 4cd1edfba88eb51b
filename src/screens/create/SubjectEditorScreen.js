import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useDraft } from '@/state/draft';
import {
  addPhotoSubject,
  listKeptNames,
  removeDraftSubject,
  swapSubjectName,
  updateDraftSubject,
} from '@/state/draft-subjects';
import { areBoxesEqual, getIntersectionArea, getSquareSize } from '@/utils/boxes';
import {
  createMarkedFields,
  findDuplicateSubject,
  findPhoto,
  getCropBox,
  listRemovedSubjects,
} from '@/utils/photo-subjects';

import { BoxEditor } from './components/BoxEditor';
import { CropPreview } from './components/CropPreview';
import { HorizontalList } from './components/HorizontalList';
import { MissingPhotoRedirect } from './components/MissingPhotoRedirect';
import { PhotoRegion } from './components/PhotoRegion';
import { useSubjectName } from './hooks/useSubjectLabel';

const KINDS = ['person', 'pet'];

// In pixels of the photo. A smaller crop shows too little to draw anyone from.
const MIN_BOX_SIDE = 64;

function NameChips({ names, value, onChange }) {
  const { t } = useTranslation('photo');

  return (
    <HorizontalList role="radiogroup" aria-label={t('editor.name')}>
      {names.map((name) => (
        <Chip
          key={name}
          role="radio"
          aria-checked={name === value}
          label={name}
          isSelected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </HorizontalList>
  );
}

/** A subject without a `key` is not in the draft yet. */
function SubjectEditor({ photo, initialSubject, onClose }) {
  const { t } = useTranslation('photo');
  const draft = useDraft();
  const getSubjectName = useSubjectName(draft.subjects);
  const [subject, setSubject] = useState(initialSubject);
  const { key, kind, name, boundingBox, detectedBox } = subject;
  const changeSubject = (changes) => setSubject({ ...subject, ...changes });

  const cropBox = getCropBox(subject, photo);
  const previewSubjects = [...draft.subjects.filter((other) => other.key !== key), subject];
  const keptNames = listKeptNames(draft, photo);
  const isDuplicate = Boolean(findDuplicateSubject(subject, draft.subjects));
  const canReset = Boolean(detectedBox) && !areBoxesEqual(boundingBox, detectedBox);
  const hasBlur = listRemovedSubjects(photo, draft.subjects).some(
    ({ blurBox }) => getIntersectionArea(blurBox, cropBox) > 0,
  );
  const subjectName = key && getSubjectName({ ...subject, name: initialSubject.name });

  function saveSubject() {
    onClose();
    if (!key) {
      addPhotoSubject(subject);
      return;
    }
    swapSubjectName(key, name);
    updateDraftSubject(key, { kind, boundingBox });
  }

  function removeSubject() {
    onClose();
    removeDraftSubject(key);
  }

  const header = (
    <Header
      title={subjectName || t(`mark.${kind}`)}
      backIcon="close"
      backLabel={t('common:cancel')}
      right={
        key && (
          <IconButton
            icon="trash-outline"
            label={t('subject.remove', { subject: subjectName })}
            onPress={removeSubject}
          />
        )
      }
    />
  );

  const footer = (
    <>
      <View style={[styles.row, styles.previewRow]}>
        <CropPreview
          photo={photo}
          subjects={previewSubjects}
          box={cropBox}
          label={t('editor.preview')}
        />
        <View style={styles.fields}>
          <SegmentedControl
            options={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
            value={kind}
            onChange={(value) => changeSubject({ kind: value })}
          />
          <Text variant="caption" color={hasBlur ? 'warning' : 'textSecondary'}>
            {t(hasBlur ? 'editor.blurHint' : 'editor.hint')}
          </Text>
        </View>
      </View>
      {key && keptNames.length > 0 && (
        <NameChips
          names={keptNames}
          value={name}
          onChange={(value) => changeSubject({ name: value })}
        />
      )}
      {isDuplicate && <Notice tone="warning" message={t('editor.duplicate')} />}
      <View style={styles.row}>
        {canReset && (
          <IconButton
            icon="arrow-undo-outline"
            label={t('box.reset')}
            onPress={() => changeSubject({ boundingBox: detectedBox })}
          />
        )}
        <Button
          label={t('done')}
          isDisabled={isDuplicate}
          onPress={saveSubject}
          style={styles.done}
        />
      </View>
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <BoxEditor
        imageSize={photo}
        renderImage={(size) => (
          <PhotoRegion photo={photo} subjects={previewSubjects} style={size} />
        )}
        box={cropBox}
        minSize={getSquareSize(photo, MIN_BOX_SIDE)}
        onChange={(box) => changeSubject({ boundingBox: box })}
      />
    </Screen>
  );
}

/** Edits the subject `subjectKey` of the photo `photoKey`, or marks a new `kind` at `point`. */
export function SubjectEditorScreen({ navigation, route }) {
  const { photoKey, subjectKey, kind, point } = route.params;
  const { photos, subjects } = useDraft();
  const photo = findPhoto(photos, photoKey);
  // A removed subject stays on screen while the editor closes.
  const [initialSubject] = useState(() =>
    subjectKey
      ? subjects.find(({ key }) => key === subjectKey)
      : photo && createMarkedFields(photo, kind, point),
  );

  if (!photo || !initialSubject) return <MissingPhotoRedirect />;
  return (
    <SubjectEditor
      photo={photo}
      initialSubject={initialSubject}
      onClose={() => navigation.popTo('CreatePhoto')}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  previewRow: { alignItems: 'flex-start', marginVertical: SPACING.xs },
  fields: { flex: 1, gap: SPACING.xs },
  done: { flex: 1 },
});
