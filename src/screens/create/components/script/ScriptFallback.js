import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { STEP_ACTIONS } from '../../render-problem';
import { AvatarRow } from '../AvatarRow';

const SKELETON_BALLOON_WIDTHS = ['70%', '52%'];

function WritingState({ subjects }) {
  const { t } = useTranslation('create', { keyPrefix: 'script' });
  useAnnouncement(t('writing'));

  return (
    <View style={styles.writing}>
      <View style={styles.status}>
        <AvatarRow subjects={subjects} size={48} />
        <Text variant="section" align="center">
          {t('writing')}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('free')}
        </Text>
      </View>
      {SKELETON_BALLOON_WIDTHS.map((width) => (
        <View key={width} style={styles.panel}>
          <Skeleton width="90%" height={14} />
          <Skeleton width="60%" height={40} radius={2} />
          <View style={styles.line}>
            <Skeleton width={44} height={44} radius={RADII.pill} />
            <Skeleton width={width} height={44} radius={RADII.xl} />
          </View>
        </View>
      ))}
    </View>
  );
}

/** Shown until there is a script to read. `writing` comes from useScriptWriting. */
export function ScriptFallback({ subjects, writing }) {
  const { t } = useTranslation('create');
  const navigation = useNavigation();
  const { isWriting, isPaused, problem, writeScript } = writing;
  if (isPaused) return <QueryFallback query={{ isPaused }} />;
  if (isWriting) return <WritingState subjects={subjects} />;

  function getAction() {
    if (problem?.step) {
      const { labelKey, routeName } = STEP_ACTIONS[problem.step];
      return { label: t(labelKey), onPress: () => navigation.popTo(routeName) };
    }
    return problem && !problem.isFinal
      ? { label: t('common:retry'), icon: 'refresh', onPress: writeScript }
      : { label: t('script.backToOptions'), onPress: () => navigation.goBack() };
  }

  return (
    <EmptyState
      icon="document-text-outline"
      tone="warning"
      title={t('script.failedTitle')}
      message={problem?.message}
      action={getAction()}
    />
  );
}

const styles = StyleSheet.create({
  writing: { gap: SPACING.md },
  status: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
  panel: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  line: { flexDirection: 'row', gap: SPACING.sm },
});
