import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentBar } from '@/components/comic/SegmentBar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';
import { getPanelAspectRatio } from '@/utils/aspect-ratios';

import { Filmstrip } from './Filmstrip';

// The height of both control bars with a filmstrip, and of the safe areas.
const CONTROLS_HEIGHT = 400;

function getSegmentColor(panel, isCurrent) {
  if (isCurrent) return 'accent';
  return panel.status === 'failed' ? 'warning' : 'borderStrong';
}

function PanelPosition({ panels, panelCount, slideIndex, onSelect }) {
  const { t } = useTranslation('viewer');

  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-back"
        label={t('previousPanel')}
        isDisabled={slideIndex === 0}
        onPress={() => onSelect(slideIndex - 1)}
      />
      <View style={styles.position}>
        <Text variant="label" align="center">
          {t('panelPosition', { number: panels[slideIndex].index + 1, total: panelCount })}
        </Text>
        <SegmentBar
          colors={panels.map((panel, index) => getSegmentColor(panel, index === slideIndex))}
        />
      </View>
      <IconButton
        icon="arrow-forward"
        label={t('nextPanel')}
        isDisabled={slideIndex === panels.length - 1}
        onPress={() => onSelect(slideIndex + 1)}
      />
    </View>
  );
}

/**
 * The position in the comic, between the previous and next buttons. A filmstrip takes the
 * height that a full-width panel leaves free.
 */
export function PanelControls({ comic, ...slideProps }) {
  const { width, height } = useContentSize();
  const aspectRatio = getPanelAspectRatio(comic);
  const hasSpareHeight = height - width / aspectRatio >= CONTROLS_HEIGHT;

  return (
    <>
      {hasSpareHeight && <Filmstrip aspectRatio={aspectRatio} {...slideProps} />}
      <PanelPosition panelCount={comic.panelCount} {...slideProps} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  position: { flex: 1, gap: SPACING.sm },
});
