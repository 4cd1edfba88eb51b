import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import limits from '@/services/api/limits.json';

import { ViewfinderCorners } from './ViewfinderCorners';

const EXAMPLE_PHOTO = require('@/assets/tour/photo.webp');

/** `children` come between the heading and the illustration. */
export function PhotoIntro({ children }) {
  const { t } = useTranslation('photo');

  return (
    <>
      <View style={styles.texts}>
        <Text variant="title">{t('step.heading')}</Text>
        <Text color="textSecondary">
          {t('step.intro', { maxSubjectCount: limits.photo.maxSubjectCount })}
        </Text>
      </View>
      {children}
      <LinearGradient
        aria-hidden
        colors={[COLORS.backgroundGlow, COLORS.surface]}
        style={styles.stage}
      >
        <View style={styles.printArea}>
          <View style={styles.print}>
            <Image source={EXAMPLE_PHOTO} accessible={false} style={styles.image} />
          </View>
        </View>
        <ViewfinderCorners />
      </LinearGradient>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
  stage: { flexGrow: 1, minHeight: 120, borderRadius: RADII.xl },
  printArea: {
    position: 'absolute',
    top: '14%',
    bottom: '14%',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  print: {
    height: '100%',
    maxHeight: 260,
    aspectRatio: 0.92,
    padding: 7,
    paddingBottom: 20,
    borderRadius: 6,
    backgroundColor: COLORS.paper,
    boxShadow: `0 12px 28px ${COLORS.scrim}`,
    transform: [{ rotate: '-4deg' }],
  },
  image: { flex: 1, borderRadius: 2 },
});
