#!/usr/bin/env node
// The installed command: search/main.js as `npm run bundle` last packed it. `npm run search` runs the source instead.
import '../bundle/main.js';
