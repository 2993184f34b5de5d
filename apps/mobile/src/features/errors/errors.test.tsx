import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';

import { advanceTime, renderApp } from '../../../test/renderApp';
import { updateSettings } from '../../services/storage/settingsStore';
import { AppErrorBoundary } from './components/AppErrorBoundary';

jest.mock('expo-splash-screen');

describe('the error screen', () => {
  const error = new Error('Render failed');

  /** Renders the boundary with no provider above it, around a child that throws. */
  function renderCrash() {
    const failure = { isActive: true };
    const onError = jest.fn();
    function Child() {
      if (failure.isActive) throw error;
      return <Text>Recovered</Text>;
    }
    render(
      <AppErrorBoundary onError={onError}>
        <Child />
      </AppErrorBoundary>,
    );
    // The screen's own safe-area provider waits for the native measurement.
    const insets = { top: 47, right: 0, bottom: 34, left: 0 };
    fireEvent(screen.root, 'insetsChange', { nativeEvent: { insets } });
    return { failure, onError };
  }

  beforeEach(() => {
    updateSettings({ language: 'en' });
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('renders in the language of the app without any provider', () => {
    updateSettings({ language: 'de' });
    renderCrash();
    expect(screen.getByText('Etwas ist schiefgelaufen')).toBeOnTheScreen();
  });

  it('reports the error', () => {
    expect(renderCrash().onError).toHaveBeenCalledWith(error);
  });

  it('hides the splash screen', () => {
    const hideSplash = jest.mocked(SplashScreen.hideAsync).mockClear();
    renderCrash();
    expect(hideSplash).toHaveBeenCalled();
  });

  it('mounts the app again on retry', () => {
    renderCrash().failure.isActive = false;
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});

describe('the not-found screen', () => {
  it('leads from an unknown link to Home', async () => {
    const app = await renderApp({ url: '/unknown/path' });
    fireEvent.press(screen.getByRole('button', { name: 'Go to Home' }));
    await advanceTime();
    expect(app.getPathname()).toBe('/');
  });
});
