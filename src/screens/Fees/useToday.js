import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { useNow } from '../../hooks/useNow.js';
import { useProject } from '../../store/context.js';

/** Today's date (YYYY-MM-DD) in the project's time zone. */
export const useToday = () => toLocalDate(useNow(), useProject().timeZone);
