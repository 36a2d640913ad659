/** Metro's port, which SNUG_PORT sets. The stand-in server listens on the next one. */
const METRO_PORT = Number(process.env.SNUG_PORT ?? 8081);
const STAND_IN_PORT = METRO_PORT + 1;

module.exports = { METRO_PORT, STAND_IN_PORT };
