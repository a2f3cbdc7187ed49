import { registerRootComponent } from 'expo';
import App from './src/App';
import { createPlatform } from './src/platform';

const platform = createPlatform();

function PhoneApp() {
  return <App platform={platform} />;
}

registerRootComponent(PhoneApp);
