import './standIns.css';

import App from '../src/App';
import NotificationToast from './NotificationToast';

export default function BrowserApp({ platform }) {
  return (
    <>
      <App platform={platform} />
      <NotificationToast notifier={platform.notifier} />
    </>
  );
}
