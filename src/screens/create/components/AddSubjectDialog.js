import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/feedback/Dialog';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII } from '@/constants/theme';

import { DraftPhoto } from './DraftPhoto';

// The centre of each cell, in fractions of the photo.
const ROWS = { top: 1 / 6, middle: 1 / 2, bottom: 5 / 6 };
const COLUMNS = { left: 1 / 6, center: 1 / 2, right: 5 / 6 };

// These keep every cell a full touch target, and the buttons on screen.
const MAX_GRID_HEIGHT = 210;
const MIN_ASPECT_RATIO = 0.65;
const MAX_ASPECT_RATIO = 1.8;

/** Adds a subject by one of nine named positions, for people who cannot aim at the photo. */
export function AddSubjectDialog({ photo, onAdd, onClose }) {
  const { t } = useTranslation('create');
  const [point, setPoint] = useState({ x: COLUMNS.center, y: ROWS.middle });
  const aspectRatio = Math.min(
    Math.max(photo.width / photo.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );

  function confirmKind(kind) {
    onClose();
    onAdd(kind, point);
  }

  return (
    <Dialog title={t('add.title')} message={t('add.message')} onDismiss={onClose}>
      <View
        role="radiogroup"
        style={[styles.grid, { aspectRatio, maxWidth: MAX_GRID_HEIGHT * aspectRatio }]}
      >
        <DraftPhoto photo={photo} contentFit="fill" style={StyleSheet.absoluteFill} />
        {Object.entries(ROWS).map(([row, y]) => (
          <View key={row} style={styles.row}>
            {Object.entries(COLUMNS).map(([column, x]) => {
              const isSelected = point.x === x && point.y === y;
              return (
                <Touchable
                  key={column}
                  role="radio"
                  aria-checked={isSelected}
                  aria-label={t('add.position', {
                    row: t(`add.rows.${row}`),
                    column: t(`add.columns.${column}`),
                  })}
                  onPress={() => setPoint({ x, y })}
                  style={[styles.cell, isSelected && styles.selectedCell]}
                >
                  {isSelected && <Icon name="add-circle" size={26} color="accent" />}
                </Touchable>
              );
            })}
          </View>
        ))}
      </View>
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={t('add.person')}
        onPress={() => confirmKind('person')}
      />
      <Button
        variant="secondary"
        icon="paw-outline"
        label={t('add.pet')}
        onPress={() => confirmKind('pet')}
      />
      <Button variant="plain" isCompact label={t('common:cancel')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: {
    maxHeight: MAX_GRID_HEIGHT,
    width: '100%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.sm,
  },
  row: { flex: 1, flexDirection: 'row' },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: COLORS.borderStrong,
    backgroundColor: `${COLORS.background}55`,
  },
  selectedCell: {
    borderWidth: 2,
    borderRadius: RADII.sm,
    borderColor: COLORS.accent,
    backgroundColor: 'transparent',
  },
});
