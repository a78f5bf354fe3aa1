import UnitLink from '../../../components/records/units/UnitLink.js';

export default function OrderUnitLink({ order }) {
  return <UnitLink unitId={order.unitId} />;
}
