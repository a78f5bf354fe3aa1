import OrderCard from '../../../components/records/orders/OrderCard.js';

export default function WaitingOrderCard({ item }) {
  return <OrderCard order={item} isSupervised />;
}
