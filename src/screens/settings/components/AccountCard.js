import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { useAccountQuery } from '@/queries/account';
import { getErrorMessage } from '@/services/api/errors';

const AVATAR_SIZE = 52;

function ProfileCard({ title, description, children }) {
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <LinearGradient
          colors={[COLORS.primary, COLORS.accent]}
          start={[0, 0]}
          end={[1, 1]}
          style={styles.avatar}
        >
          <Icon name="person" size={24} color="textOnColor" />
        </LinearGradient>
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2} ellipsizeMode="middle">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

/** The full-size offline and error states would push the settings out of view. */
function AccountFallback({ query }) {
  const { t } = useTranslation();

  if (query.isPaused)
    return <ProfileCard title={t('offline.title')} description={t('offline.message')} />;
  if (query.isError && !query.isFetching) {
    return (
      <ProfileCard title={t('errorTitle')} description={getErrorMessage(query.error)}>
        <Button
          variant="secondary"
          isCompact
          icon="refresh"
          label={t('retry')}
          onPress={() => query.refetch()}
        />
      </ProfileCard>
    );
  }
  const skeleton = <Skeleton height={AVATAR_SIZE + 2 * SPACING.lg} radius={RADII.lg} />;
  return <QueryFallback query={query} skeleton={skeleton} />;
}

export function AccountCard() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const accountQuery = useAccountQuery();
  const user = accountQuery.data;

  if (!isSignedIn) {
    return (
      <ProfileCard title={t('guest.title')} description={t('guest.message')}>
        <Button label={t('common:signIn')} onPress={() => navigation.navigate('SignIn')} />
      </ProfileCard>
    );
  }
  if (!user) return <AccountFallback query={accountQuery} />;
  return (
    <ProfileCard
      title={user.email ?? t('account.untitled')}
      description={t('account.joined', { date: dayjs(user.createdAt).format('ll') })}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  texts: { flex: 1 },
});
