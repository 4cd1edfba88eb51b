import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { getErrorMessage } from '@/services/api/errors';
import limits from '@/services/api/limits.json';
import { getRotatedSize } from '@/services/photo-preparation';
import { useDraft } from '@/state/draft';
import { replaceWithEditedPhoto } from '@/state/draft-subjects';
import { areBoxesEqual, getSquareSize, rotateBox } from '@/utils/boxes';
import { NO_EDIT } from '@/utils/photo-edits';
import { findPhoto } from '@/utils/photo-subjects';

import { BoxEditor } from './components/BoxEditor';
import { DraftPhoto } from './components/DraftPhoto';
import { MissingPhotoRedirect } from './components/MissingPhotoRedirect';

const areEditsEqual = (first, second) =>
  first.degrees === second.degrees && areBoxesEqual(first.cropBox, second.cropBox);

const rotateEdit = ({ degrees, cropBox }) => ({
  degrees: (degrees + 90) % 360,
  cropBox: rotateBox(cropBox),
});

/** Fills `size` with `photo` rotated clockwise by `degrees`. */
function RotatedPhoto({ photo, degrees, size }) {
  const rotationStyle = {
    ...getRotatedSize(size, degrees),
    transform: [{ rotate: `${degrees}deg` }],
  };

  return (
    <View style={[size, styles.centered]}>
      <DraftPhoto photo={photo} style={[styles.photo, rotationStyle]} />
    </View>
  );
}

function PhotoEditor({ photo, onClose }) {
  const { t } = useTranslation('photo');
  const { photoSource } = useServices();
  // Every edit starts from the original, so that a crop can be widened again.
  const original = photo.original ?? photo;
  const savedEdit = photo.edit ?? NO_EDIT;
  const [edit, setEdit] = useState(savedEdit);
  const mutation = useMutation({ mutationFn: () => photoSource.editPhoto(original, edit) });
  const rotatedSize = getRotatedSize(original, edit.degrees);

  function saveEdit() {
    if (areEditsEqual(edit, savedEdit)) {
      onClose();
      return;
    }
    // This callback does not run once the user has canceled the editor.
    mutation.mutate(undefined, {
      onSuccess(editedPhoto) {
        onClose();
        replaceWithEditedPhoto(photo.fileName, { ...editedPhoto, edit });
      },
    });
  }

  const header = (
    <Header
      title={t('crop.title')}
      backIcon="close"
      backLabel={t('common:cancel')}
      right={
        <IconButton
          icon="arrow-undo-outline"
          label={t('box.reset')}
          isDisabled={areEditsEqual(edit, NO_EDIT)}
          onPress={() => setEdit(NO_EDIT)}
        />
      }
    />
  );

  const footer = (
    <>
      {mutation.error ? (
        <Notice message={getErrorMessage(mutation.error)} />
      ) : (
        <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
          {t('crop.hint', { maxSubjectCount: limits.photo.maxSubjectCount })}
        </Text>
      )}
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="refresh"
          label={t('crop.rotate')}
          isDisabled={mutation.isPending}
          onPress={() => setEdit(rotateEdit(edit))}
          style={styles.button}
        />
        <Button
          label={t('done')}
          isLoading={mutation.isPending}
          onPress={saveEdit}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <BoxEditor
        imageSize={rotatedSize}
        renderImage={(size) => <RotatedPhoto photo={original} degrees={edit.degrees} size={size} />}
        box={edit.cropBox}
        minSize={getSquareSize(rotatedSize, limits.photo.minShortSide)}
        onChange={(cropBox) => setEdit({ ...edit, cropBox })}
      />
    </Screen>
  );
}

/** Rotates and crops the photo `photoKey`. Detection then runs on the result. */
export function PhotoEditorScreen({ navigation, route }) {
  const { photos } = useDraft();
  // The replaced photo stays on screen while the editor closes.
  const [photo] = useState(() => findPhoto(photos, route.params.photoKey));

  if (!photo || photos.length === 0) return <MissingPhotoRedirect />;
  return <PhotoEditor photo={photo} onClose={() => navigation.popTo('CreatePhoto')} />;
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  photo: { position: 'absolute' },
  hint: { marginVertical: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
