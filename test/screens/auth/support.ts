import { enterText, pressButton, renderApp } from '../../renderApp';

export const EMAIL_LABEL = 'Your e-mail address';
export const CODE_LABEL = 'Six-digit code';

export async function submitEmail(text = 'cook@example.com') {
  await enterText(EMAIL_LABEL, text);
  await pressButton('Send me a code');
}

export async function openCodeScreen() {
  const services = await renderApp();
  await submitEmail();
  return services;
}
