import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { LetteredPanel } from '@/components/comic/LetteredPanel';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';
import { getPanelAspectRatio } from '@/utils/aspect-ratios';

import { useStaleImageRefresh } from '../hooks/useStaleImageRefresh';
import { fitInFrame } from '../reader-geometry';
import { RedrawMark } from './RedrawMark';

function MissingArt({ isPending }) {
  const { t } = useTranslation('viewer');

  return (
    <View style={styles.missingArt}>
      {isPending ? (
        <ActivityIndicator size="large" color={COLORS.primary} />
      ) : (
        <Icon name="brush-outline" size={44} color="warning" />
      )}
      <Text variant="label" align="center">
        {t(isPending ? 'redo.panelPending' : 'redo.panelFailed')}
      </Text>
    </View>
  );
}

/** A panel, as large as fits in `frame`. */
export function PanelSlide({ comic, panel, frame }) {
  useStaleImageRefresh(comic.id, panel.letteredImageUrl);

  return (
    <View testID="panel-card" style={[styles.card, fitInFrame(frame, getPanelAspectRatio(comic))]}>
      {panel.status === 'done' ? (
        <LetteredPanel
          panel={panel}
          subjectNames={comic.subjectNames}
          captionLang={comic.captionLang}
          isLarge
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <MissingArt isPending={panel.status === 'pending'} />
      )}
      <RedrawMark comicId={comic.id} panel={panel} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', backgroundColor: COLORS.paper },
  missingArt: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    backgroundColor: COLORS.surface,
  },
});
