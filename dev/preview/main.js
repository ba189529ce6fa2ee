import { isDesktopWindow, isSimulatedPhone, showPhoneFrame, showSystemBars } from './phoneFrame';

if (isDesktopWindow()) {
  showPhoneFrame();
} else {
  if (isSimulatedPhone()) {
    showSystemBars();
  }
  const { startApp } = await import('./startApp');
  await startApp();
}
