import '@expo/metro-runtime';
import './preview/browserSupport';

import { registerRootComponent } from 'expo';

import { createPreview } from './preview/createPreview';
import { PreviewPage } from './preview/PreviewPage';

const preview = createPreview(new URLSearchParams(window.location.search));

// Browser tests run at phone width, where the controls are hidden, so they use this object.
window.keepupPreview = preview;

function Root() {
  return <PreviewPage preview={preview} />;
}

registerRootComponent(Root);
