const SESSION_KEY = 'estatecrew.session';

export const tokenStore = {
  read: async () => JSON.parse(localStorage.getItem(SESSION_KEY)),
  write: async session =>
    localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(SESSION_KEY),
};
