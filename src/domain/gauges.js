export const GAUGES = ['dial', 'weighted'];

/** USDA's dial table ends here. The pressure above it is from the jar maker Bernardin. */
export const MAX_USDA_DIAL_ALTITUDE_FT = 8000;
