import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { LightSweep } from '@/components/ui/LightSweep';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useComicUpdate } from '@/state/comic-updates';

const SWEEP_COLORS = [`${COLORS.primary}00`, `${COLORS.primary}88`, `${COLORS.primary}00`];

/** An overlay for a panel that is being redrawn, or whose redraw has the status `ready`. */
export function RedrawMark({ comicId, panel, style }) {
  const { t } = useTranslation('editor');
  const update = useComicUpdate({ comicId, kind: 'redraw', index: panel.index });
  if (!panel.isRedrawing && update?.status !== 'ready') return null;

  return (
    <View aria-hidden style={[styles.mark, panel.isRedrawing && styles.redrawing, style]}>
      {panel.isRedrawing ? (
        <>
          <LightSweep colors={SWEEP_COLORS} />
          <View style={styles.brush}>
            <Icon name="brush" size={16} color="textOnColor" />
          </View>
        </>
      ) : (
        <Badge icon="sparkles" label={t('versions.new')} style={styles.badge} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderWidth: 3,
    borderColor: COLORS.accent,
    pointerEvents: 'none',
  },
  redrawing: { borderColor: COLORS.primary },
  brush: {
    margin: SPACING.xs,
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
  },
  badge: { alignSelf: 'flex-end', margin: SPACING.xs },
});
