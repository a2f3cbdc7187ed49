export const APP_NAME = 'Jarful';
