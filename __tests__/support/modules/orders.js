export const ORDER_FIELDS = {
  type: 'repair',
  title: 'Leak',
  priority: 'normal',
};

export const postOrder = (client, fields) =>
  client.post('/orders', { ...ORDER_FIELDS, ...fields });

export const patchOrder = (client, { id, version }, fields) =>
  client.patch(`/orders/${id}`, { version, ...fields });

export const listReminderKinds = async client =>
  (await client.get('/reminders')).map(({ kind }) => kind).sort();

/** Resolves to the response to an event on the version of `order`, whether or not it is rejected. */
export const requestEvent = (client, order, kind, fields) =>
  client.request('POST', `/orders/${order.id}/events`, {
    kind,
    version: order.version,
    ...fields,
  });

export const postEvent = (client, order, kind, fields) =>
  client.post(`/orders/${order.id}/events`, {
    kind,
    version: order.version,
    ...fields,
  });

export const completeOrder = async (client, order, fields) =>
  postEvent(client, order, 'complete', {
    text: 'Fixed',
    photoKeys: [await client.uploadPhoto()],
    ...fields,
  });

/** Has the clerk create an order, and the technician and the manager bring it to `status`. */
export async function createOrderInStatus(
  { manager, clerk, technician },
  status,
  fields,
) {
  const steps = {
    New: async () =>
      status === 'Cancelled'
        ? [manager, 'cancel', { text: 'Duplicate' }]
        : [manager, 'assign', { assigneeId: technician.id }],
    Assigned: async () => [technician, 'accept'],
    Accepted: async () => [technician, 'start'],
    InProgress: async () => [
      technician,
      'complete',
      { text: 'Fixed', photoKeys: [await technician.uploadPhoto()] },
    ],
    Completed: async () => [manager, 'verify'],
  };
  let order = await postOrder(clerk, fields);
  while (order.status !== status) {
    const [client, kind, content] = await steps[order.status]();
    order = await postEvent(client, order, kind, {
      ...content,
      occurredAt: fields?.occurredAt,
    });
  }
  return order;
}
