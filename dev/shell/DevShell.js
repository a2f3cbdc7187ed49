import './shell.css';

import { useEffect, useRef, useState } from 'react';
import { getOptions } from '../options';
import PhoneFrame from './PhoneFrame';
import Toolbar from './Toolbar';

export default function DevShell({ initialQuery }) {
  const frameRef = useRef(null);
  const [options, setOptions] = useState(getOptions);
  const [systemNowMs, setSystemNowMs] = useState(Date.now);

  useEffect(() => {
    // The framed app owns the options. Its writes to localStorage raise this event here.
    const handleStorage = () => setOptions(getOptions());
    window.addEventListener('storage', handleStorage);
    const intervalId = setInterval(() => setSystemNowMs(Date.now()), 1000);
    return () => {
      window.removeEventListener('storage', handleStorage);
      clearInterval(intervalId);
    };
  }, []);

  function handleOptionsChange(changes) {
    frameRef.current.contentWindow.jarfulDev?.setOptions(changes);
    setOptions(getOptions());
  }

  function handleRestart(query = '') {
    frameRef.current.contentWindow.location.replace(`/${query}`);
  }

  const phoneDate = new Date(systemNowMs + options.clockOffsetMs);

  return (
    <main className="shell">
      <PhoneFrame frameRef={frameRef} url={`/${initialQuery}`} phoneDate={phoneDate} />
      <Toolbar
        options={options}
        phoneDate={phoneDate}
        onOptionsChange={handleOptionsChange}
        onRestart={handleRestart}
      />
    </main>
  );
}
