import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { useProject } from '../store/context.js';
import { useNow } from './useNow.js';

/** Today's date (YYYY-MM-DD) in the project's time zone. */
export const useToday = () => toLocalDate(useNow(), useProject().timeZone);
