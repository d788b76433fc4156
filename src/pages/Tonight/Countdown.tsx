import { useFocusEffect } from '@react-navigation/native';
import { Duration } from 'luxon';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { selectNextSetTimeMs } from '@/store/clock/slice';
import { spacing } from '@/styles/theme';
import { formatDuration, formatMinutes } from '@/utils/durationText';

const TICK_INTERVAL_MS = 1_000;

/** Ticks in local state, so that only the calling component renders each second. */
function useTimeUntilNextSet(): Duration {
  const nextSetTimeMs = useAppSelector(selectNextSetTimeMs);
  const [nowMs, setNowMs] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      setNowMs(Date.now());
      const interval = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
      return () => clearInterval(interval);
    }, []),
  );

  return Duration.fromMillis(Math.max(0, nextSetTimeMs - nowMs));
}

/** Renders a bare string such as "4h 12m", for use inside `Text`. */
export function InlineCountdown() {
  return formatMinutes(Math.ceil(useTimeUntilNextSet().as('minutes')));
}

export function CountdownCard() {
  const remainingTime = useTimeUntilNextSet();
  const isCompact = useIsCompactScreen();
  return (
    <Card
      accessible
      role="timer"
      aria-label={formatDuration(remainingTime, "'Your next four arrive in' h 'hours' m 'minutes'")}
      style={styles.card}
    >
      <Text variant="detail" color="secondaryText">
        Your next four arrive in
      </Text>
      <Text variant={isCompact ? 'screenTitle' : 'hero'}>
        {formatDuration(remainingTime, 'hh:mm:ss')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.md },
});
