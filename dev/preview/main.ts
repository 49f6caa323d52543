import '@fontsource-variable/roboto/index.css';
import '@fontsource-variable/roboto-condensed/index.css';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

/** The workbench frames this same page at phone width, where it shows the app alone. */
async function loadRootComponent() {
  if (window.matchMedia('(min-width: 820px)').matches) {
    const { Workbench } = await import('./panel/Workbench');
    return Workbench;
  }
  const { createPreviewApp } = await import('./createPreviewApp');
  return createPreviewApp();
}

createRoot(document.querySelector('#root') ?? document.body).render(
  createElement(await loadRootComponent()),
);
