import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/ui/ApiImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { filterPanels } from '@/utils/comic-status';
import { getPanelImageUrl } from '@/utils/panels';

const OPTION_SIZE = 68;
const OPTION_INTERVAL = OPTION_SIZE + SPACING.xs;

/** Selects a finished panel by its index. With `pageLabel`, the whole page is an option too: null. */
export const PanelPicker = memo(function PanelPicker(props) {
  const { comic, label, pageLabel, value, onChange, isDisabled } = props;
  const { t } = useTranslation('viewer');
  const scrollRef = useRef(null);
  const panelOptions = filterPanels(comic, 'done').map((panel) => ({
    panelIndex: panel.index,
    url: getPanelImageUrl(panel),
    name: t('panelLabel', { number: panel.index + 1 }),
    tag: panel.index + 1,
  }));
  const pageOption = { panelIndex: null, url: comic.previewImageUrl, name: pageLabel };
  const options = pageLabel ? [pageOption, ...panelOptions] : panelOptions;

  function scrollToSelection() {
    const selectedIndex = options.findIndex(({ panelIndex }) => panelIndex === value);
    const x = Math.max(selectedIndex - 2, 0) * OPTION_INTERVAL;
    scrollRef.current.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToSelection}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(({ panelIndex, url, name, tag = name }) => {
        const isSelected = panelIndex === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(panelIndex)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <ApiImage url={url} style={styles.art} />
            <View style={[styles.tag, isSelected && styles.selectedTag]}>
              <Text
                variant="badge"
                color={isSelected ? 'textOnColor' : 'text'}
                maxFontSizeMultiplier={1}
              >
                {tag}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter },
  option: {
    width: OPTION_SIZE,
    height: OPTION_SIZE,
    padding: 2,
    borderRadius: RADII.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedOption: { borderColor: COLORS.accent },
  art: { flex: 1, borderRadius: RADII.sm, backgroundColor: COLORS.surface },
  tag: {
    position: 'absolute',
    left: 2,
    bottom: 2,
    paddingHorizontal: 5,
    borderTopRightRadius: RADII.sm,
    borderBottomLeftRadius: RADII.sm,
    backgroundColor: COLORS.scrim,
  },
  selectedTag: { backgroundColor: COLORS.accent },
});
