import { registerRootComponent } from 'expo';
import BrowserApp from './BrowserApp';
import { preparePlatform } from './preparePlatform';
import DevShell from './shell/DevShell';

// Narrower windows, tablets included, show the app alone.
const MIN_SHELL_WIDTH_PX = 900;

// The shell loads this same page in an iframe, where dialogs and window sizes match the phone's.
const isFramed = window.parent !== window;
document.documentElement.classList.toggle('framed', isFramed);

if (!isFramed && window.innerWidth >= MIN_SHELL_WIDTH_PX) {
  registerRootComponent(DevShell);
} else {
  preparePlatform().then((platform) => {
    registerRootComponent(() => <BrowserApp platform={platform} />);
  });
}
