import UnitLink from './UnitLink.js';

export default function OrderUnitLink({ order }) {
  return <UnitLink unitId={order.unitId} />;
}
