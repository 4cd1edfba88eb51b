import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/ui/ApiImage';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';

import { Section } from './Section';

const PANEL_WIDTH_RATIO = 0.54;

/** The sample panels of the template or style called `name`, as a strip printed on paper. */
export function SampleStrip({ name, urls }) {
  const { t } = useTranslation('catalog');
  const size = Math.round(useContentSize().width * PANEL_WIDTH_RATIO);

  return (
    <Section title={t('detail.samples')} entryIndex={1}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
        <View style={styles.paper}>
          {urls.map((url, index) => (
            <View key={url} style={styles.panel}>
              <ApiImage
                url={url}
                label={t('detail.sampleLabel', { name, number: index + 1 })}
                style={{ width: size, height: size }}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.gutter },
  paper: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginHorizontal: SPACING.gutter,
    padding: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: COLORS.paper,
  },
  panel: { borderWidth: 2, borderColor: COLORS.ink },
});
