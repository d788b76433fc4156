import { Duration } from 'luxon';

import { formatDuration } from '../durationText';

it('uses Latin digits in a locale that has its own', () => {
  const duration = Duration.fromObject({ minutes: 98 }, { locale: 'ar-EG' });

  expect(formatDuration(duration, 'hh:mm')).toBe('01:38');
});
