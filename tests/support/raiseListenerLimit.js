const { setMaxListeners } = require('node:events');

// Node reports a leak above 10 listeners, but the probes of a profile's 16 targets share one signal.
setMaxListeners(16);
