export async function saveProfile(store, data) {
  const { getApi, setUser } = store.getState();
  const response = await getApi().request({
    method: 'patch',
    url: '/me',
    data,
  });
  await setUser(response.data);
}
