import { findAnswer } from '@estatecrew/domain/checks/answers.js';
import Card from '../../../components/ui/Card.js';
import AnswerDetails from './AnswerDetails.js';
import ItemOrder from './ItemOrder.js';

export default function AnswerCard({ task, item, number }) {
  const answer = findAnswer(task, item.id);
  const label = `${number}. ${item.label}`;
  return (
    <Card role="group" aria-label={label}>
      <AnswerDetails label={label} item={item} answer={answer} />
      <ItemOrder
        task={task}
        item={item}
        failedAnswer={answer?.pass === false && answer}
      />
    </Card>
  );
}
