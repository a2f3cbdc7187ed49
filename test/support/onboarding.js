import { press, renderApp } from './renderApp';

/** Starts a fresh install and goes through onboarding as far as its altitude page. */
export async function renderOnboardingAltitude(options) {
  const app = await renderApp({ ...options, settings: null });
  await press('Get started');
  await press(/I understand/, 'checkbox');
  await press('Continue');
  return app;
}
