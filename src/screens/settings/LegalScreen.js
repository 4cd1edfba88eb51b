import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useLegalDocumentQuery } from '@/queries/legal';

const SKELETON_HEIGHTS = [150, 190, 130];

function DocumentSkeleton() {
  return (
    <View style={styles.content}>
      {SKELETON_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} radius={RADII.lg} />
      ))}
    </View>
  );
}

function LegalDocument({ updatedAt, sections }) {
  const { t } = useTranslation('settings');

  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t('updatedOn', { date: dayjs(updatedAt).format('LL') })}
      </Text>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="heading" color="accent">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </>
  );
}

function LegalScreen({ documentName }) {
  const { t } = useTranslation('settings');
  const query = useLegalDocumentQuery(documentName);

  return (
    <Screen header={<Header title={t(`${documentName}.title`)} />} contentStyle={styles.content}>
      {query.data ? (
        <LegalDocument {...query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<DocumentSkeleton />} />
      )}
    </Screen>
  );
}

export const PrivacyScreen = () => <LegalScreen documentName="privacy" />;

export const TermsScreen = () => <LegalScreen documentName="terms" />;

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  section: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
});
