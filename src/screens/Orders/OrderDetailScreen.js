import OrderDetail from './components/OrderDetail.js';

export default function OrderDetailScreen({ route }) {
  return <OrderDetail id={route.params.id} />;
}
