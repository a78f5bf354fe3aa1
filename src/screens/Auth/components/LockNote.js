import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Note from '../../../components/ui/Note.js';
import { formatDuration } from '../../../utils/dates.js';

/** Counts down to `endsAt`, in device milliseconds, and then calls `onEnd`. */
export default function LockNote({ endsAt, onEnd }) {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  const handleTick = useEffectEvent(() =>
    Date.now() < endsAt ? setNow(Date.now()) : onEnd(),
  );
  useEffect(() => {
    const timer = setInterval(() => handleTick(), 1000);
    return () => clearInterval(timer);
  }, []);
  const remainingMs = endsAt - now;
  const time =
    moment.duration(remainingMs).asHours() < 1
      ? moment.utc(remainingMs).format('m:ss')
      : formatDuration(remainingMs);
  return <Note role="timer" tone="red" text={t('signIn.locked', { time })} />;
}
