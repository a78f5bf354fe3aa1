import { isRound } from '@estatecrew/domain/checks/rounds/progress.js';
import RoundCard from '../../../components/records/checks/RoundCard.js';
import TaskCard from '../../../components/records/checks/TaskCard.js';

/** The card of an entry of `groupByRound`. */
export default function CheckCard({ item }) {
  return isRound(item) ? <RoundCard item={item} /> : <TaskCard item={item} />;
}
