import './pageAssets.js';

const phoneSized = window.matchMedia('(max-width: 480px)');
phoneSized.addEventListener('change', () => window.location.reload());

if (phoneSized.matches) {
  await import('./app.js');
} else {
  const {showWorkbench} = await import('./workbench.js');
  showWorkbench();
}
