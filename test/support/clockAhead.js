// Preloaded into a built server, so that an outage of minutes takes none.
const { now } = Date;
const ahead = Number(process.env.CLOCK_AHEAD_MS);
Date.now = () => now() + ahead;
