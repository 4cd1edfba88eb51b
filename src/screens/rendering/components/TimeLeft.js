import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

const TICK_MS = 1000;
const MAX_SECONDS_SHOWN = 90;

/** Counts down from the server's estimate. Mount it again, with a `key`, for each new estimate. */
export function TimeLeft({ estimatedSeconds, pendingCount }) {
  const { t } = useTranslation('create', { keyPrefix: 'rendering' });
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setElapsedSeconds((count) => count + 1), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  // A slow panel pauses the countdown, so that the next estimate does not jump back up.
  const panelSeconds = estimatedSeconds / pendingCount;
  const seconds = Math.round(estimatedSeconds - Math.min(elapsedSeconds, panelSeconds));

  function getText() {
    if (seconds === 0) return t('almostDone');
    if (seconds <= MAX_SECONDS_SHOWN) return t('secondsLeft', { seconds });
    return t('minutesLeft', { minutes: Math.round(seconds / 60) });
  }

  return (
    <Text variant="caption" color="textSecondary">
      {getText()}
    </Text>
  );
}
