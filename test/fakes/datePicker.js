import { useEffect } from 'react';

export function createFakeDatePicker() {
  const mountedProps = new Set();

  function DatePickerView(props) {
    useEffect(() => {
      mountedProps.add(props);
      return () => {
        mountedProps.delete(props);
      };
    }, [props]);
    return null;
  }

  /** Returns the props of the mounted picker, or null while none is mounted. */
  const getProps = () => [...mountedProps].pop() ?? null;

  return {
    DatePickerView,

    getProps,
    pickDate: (date) => getProps().onChange(date),
    dismiss: () => getProps().onDismiss(),
  };
}
