import { useNow } from '../../hooks/useNow.js';
import { useProject } from '../../store/context.js';
import { formatRecentTime } from '../../utils/dates.js';
import AppText from './AppText.js';

/** A caption with `instant` in its shortest unambiguous form, which changes as days pass. */
export default function RecentTime({ instant }) {
  return (
    <AppText variant="caption">
      {formatRecentTime(instant, useProject().timeZone, useNow(60_000))}
    </AppText>
  );
}
