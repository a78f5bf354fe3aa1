export async function saveProfile(store, data) {
  const { getApi, setUser } = store.getState();
  const reply = await getApi().request({ method: 'patch', url: '/me', data });
  await setUser(reply.data);
}
