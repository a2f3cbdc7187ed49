import { registerRootComponent } from 'expo';
import BrowserApp from './BrowserApp';
import { preparePlatform } from './preparePlatform';
import DevShell from './shell/DevShell';
import { acquireTabLock } from './tabLock';

// Narrower windows, tablets included, show the app alone.
const MIN_SHELL_WIDTH_PX = 900;

// The shell loads this same page in an iframe, where dialogs and window sizes match the phone's.
const isFramed = window.parent !== window;
document.documentElement.classList.toggle('framed', isFramed);

// `?data=` is read once and removed, so that a reload keeps the data.
const query = window.location.search;
window.history.replaceState(null, '', window.location.pathname);

async function startApp() {
  await acquireTabLock();
  const platform = await preparePlatform(new URLSearchParams(query).get('data'));
  registerRootComponent(() => <BrowserApp platform={platform} />);
}

if (!isFramed && window.innerWidth >= MIN_SHELL_WIDTH_PX) {
  registerRootComponent(() => <DevShell initialQuery={query} />);
} else {
  startApp();
}
