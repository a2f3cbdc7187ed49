export const sessionRoutes = {
  Session: () => require('../../screens/SessionScreen').default,
};
