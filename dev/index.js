import '@expo/metro-runtime';
import './preview/browserSupport';

import { registerRootComponent } from 'expo';

import { createPreview } from './preview/createPreview';
import { overrideFontScale } from './preview/overrideFontScale';
import { PreviewPage } from './preview/PreviewPage';

const searchParams = new URLSearchParams(window.location.search);
const preview = createPreview(searchParams);

if (searchParams.has('fontScale')) {
  overrideFontScale(Number(searchParams.get('fontScale')));
}

// Browser tests run at phone width, where the controls are hidden, so they use this object.
window.keepupPreview = preview;

function Root() {
  return <PreviewPage preview={preview} />;
}

registerRootComponent(Root);
