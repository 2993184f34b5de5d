import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { loadCanvasKit } from './loadCanvasKit';

// Skia reads the CanvasKit global when it is imported, so the app is imported afterwards.
async function startPreview() {
  await loadCanvasKit();
  const { PreviewApp } = await import('./PreviewApp');
  registerRootComponent(PreviewApp);
}

void startPreview();
