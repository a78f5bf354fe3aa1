import Row from '../../../components/layout/Row.js';
import { useOrderActions } from '../../../components/records/orders/useOrderActions.js';
import Button from '../../../components/ui/Button.js';

/** Those of the actions `names` that the member may take on `order`. */
export default function ActionPills({ order, names }) {
  const actions = useOrderActions(order).filter(({ name }) =>
    names.includes(name),
  );
  return (
    actions.length > 0 && (
      <Row wraps>
        {actions.map(({ name, ...button }) => (
          <Button key={name} grow variant="pill" {...button} />
        ))}
      </Row>
    )
  );
}
