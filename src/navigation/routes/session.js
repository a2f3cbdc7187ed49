// Route name: () => require('../../screens/NameScreen').default
export const sessionRoutes = {};
