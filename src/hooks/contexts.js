import { createContext } from 'react';

export const PlatformContext = createContext(null);
export const ServiceContext = createContext(null);
export const SettingsContext = createContext(null);
export const FormattersContext = createContext(null);
export const ReducedMotionContext = createContext(false);
