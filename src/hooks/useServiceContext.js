import { useContext } from 'react';
import { ServiceContext } from './contexts';

/** Returns `{ database, platform }`, the first argument of every service. */
export default function useServiceContext() {
  return useContext(ServiceContext);
}
