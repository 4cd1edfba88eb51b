import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ComicLoader } from '@/components/comic/ComicLoader';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import { ImagePreview } from './components/ImagePreview';
import { PanelPicker } from './components/PanelPicker';
import { getSocialImageUrl } from './export-urls';
import { useFileExport } from './hooks/useFileExport';

const FORMAT_ASPECT_RATIOS = { portrait: 4 / 5, story: 9 / 16 };

function SocialImageForm({ comic }) {
  const { t } = useTranslation('export');
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const { shareImage } = useFileExport(comic.id);
  const [format, setFormat] = useState('portrait');
  const [panelIndex, setPanelIndex] = useState(null);
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const aspectRatio = FORMAT_ASPECT_RATIOS[format];

  const getUrl = (currentComic) => getSocialImageUrl(currentComic, { format, panelIndex });
  const shareMutation = useMutation({
    mutationFn: () => shareImage(getUrl, t(`fileQualifiers.${format}`)),
  });
  const handleShare = useSingleFlight(() => shareMutation.mutateAsync().catch(showError));

  const shareButton = (
    <Button
      label={t('social.share')}
      icon="share-outline"
      isLoading={shareMutation.isPending}
      isDisabled={!isOnline}
      onPress={handleShare}
    />
  );

  return (
    <Screen
      header={<Header title={t('actions.socialImage')} />}
      footer={shareButton}
      isScrollable={false}
      contentStyle={styles.content}
    >
      <SegmentedControl
        options={Object.keys(FORMAT_ASPECT_RATIOS).map((value) => ({
          value,
          label: t(`social.formats.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <View style={styles.stage} onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
        <ImagePreview
          url={getUrl(comic)}
          label={t('social.previewLabel')}
          height={Math.min(stageSize.height, stageSize.width / aspectRatio)}
          aspectRatio={aspectRatio}
        />
      </View>
      <PanelPicker
        comic={comic}
        label={t('social.picture')}
        pageLabel={t('social.page')}
        value={panelIndex}
        onChange={setPanelIndex}
      />
    </Screen>
  );
}

export function SocialImageScreen({ route }) {
  const renderComic = (comic) => <SocialImageForm comic={comic} />;

  return <ComicLoader comicId={route.params.comicId} renderComic={renderComic} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
