export const GAUGES = ['dial', 'weighted'];
