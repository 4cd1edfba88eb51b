import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ComicLoader } from '@/components/comic/ComicLoader';
import { Notice } from '@/components/feedback/Notice';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Input } from '@/components/ui/Input';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsOnline } from '@/hooks/useIsOnline';
import limits from '@/services/api/limits.json';

import { ImagePreview } from './components/ImagePreview';
import { PanelPicker } from './components/PanelPicker';
import { getCoverUrl } from './export-urls';
import { useBookForm } from './hooks/useBookForm';
import { getDevicePaperSize, PAPER_ASPECT_RATIOS } from './paper-size';

const LAYOUTS = ['book', 'series'];
const COVER_TO_WINDOW_HEIGHT = 0.38;

function Field({ label, children }) {
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

function BookFooter({ form, pdfOptions }) {
  const { t } = useTranslation('export');
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { hasChanges, saveError, isSaving, isExporting } = form;
  const isDisabled = !isOnline || Boolean(form.dedicationError);
  const progressLabel = (isSaving && t('book.saving')) || (isExporting && t('book.preparing'));

  function handleSubmit(options) {
    Keyboard.dismiss();
    form.submitBook(options);
  }

  return (
    <>
      {saveError && <Notice message={saveError} />}
      <Button
        label={progressLabel || t('book.savePdf')}
        icon="download-outline"
        isLoading={Boolean(progressLabel)}
        isDisabled={isDisabled}
        onPress={() => handleSubmit(pdfOptions)}
      />
      {/* On a small phone, the field needs this space above the keyboard. */}
      {hasChanges && !isKeyboardVisible && (
        <Button
          label={t('book.saveChanges')}
          variant="plain"
          isCompact
          isDisabled={isDisabled || isSaving}
          onPress={() => handleSubmit()}
        />
      )}
    </>
  );
}

function BookForm({ comic }) {
  const { t } = useTranslation('export');
  const form = useBookForm(comic);
  const [layout, setLayout] = useState('book');
  const [paperSize, setPaperSize] = useState(getDevicePaperSize);
  const coverHeight = Math.round(useContentSize().height * COVER_TO_WINDOW_HEIGHT);
  const { values, setValue } = form;
  const { dedication, coverPanelIndex } = values;
  const selectCover = useCallback((index) => setValue('coverPanelIndex', index), [setValue]);
  const isBusy = form.isSaving || form.isExporting;

  const createOptions = (optionValues, keyPrefix) =>
    optionValues.map((value) => ({ value, label: t(`${keyPrefix}.${value}`) }));

  return (
    <Screen
      header={<Header title={t('book.title')} />}
      footer={<BookFooter form={form} pdfOptions={{ layout, paperSize }} />}
      contentStyle={styles.content}
    >
      {comic.episodeCount > 1 && (
        <View style={styles.field}>
          <SegmentedControl
            options={createOptions(LAYOUTS, 'book.layouts')}
            value={layout}
            onChange={setLayout}
          />
          {layout === 'series' && <Footnote icon="albums-outline" text={t('book.seriesHint')} />}
        </View>
      )}
      <ImagePreview
        url={getCoverUrl(comic, { layout, paperSize, panelIndex: coverPanelIndex })}
        label={t('book.coverLabel')}
        height={coverHeight}
        aspectRatio={PAPER_ASPECT_RATIOS[paperSize]}
      />
      <Field label={t('book.cover')}>
        <PanelPicker
          comic={comic}
          label={t('book.cover')}
          value={coverPanelIndex}
          isDisabled={isBusy}
          onChange={selectCover}
        />
      </Field>

      <Input
        label={t('book.dedication')}
        placeholder={t('book.dedicationPlaceholder')}
        hint={t('book.dedicationHint')}
        error={form.dedicationError}
        characterLimit={limits.dedication.maxLength}
        multiline
        readOnly={isBusy}
        value={dedication}
        onChangeText={(text) => setValue('dedication', text)}
      />
      <Field label={t('book.paper')}>
        <SegmentedControl
          options={createOptions(Object.keys(PAPER_ASPECT_RATIOS), 'paperSizes')}
          value={paperSize}
          onChange={setPaperSize}
        />
      </Field>
    </Screen>
  );
}

export function BookScreen({ route }) {
  const renderComic = (comic) => <BookForm comic={comic} />;

  return <ComicLoader comicId={route.params.comicId} renderComic={renderComic} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  field: { gap: 6 },
});
