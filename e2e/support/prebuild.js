import {previewBuild} from './build.js';

// Runs ahead of the test files, which would otherwise each build at once.
await previewBuild();
