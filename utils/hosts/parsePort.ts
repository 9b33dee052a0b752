export const MAX_PORT = 65_535;
export const INVALID_PORT_MESSAGE = `The port must be a number from 1 to ${MAX_PORT}.`;

/** Returns null unless `text` is a decimal TCP port number. */
export function parsePort(text: string): number | null {
  if (!/^\d+$/.test(text)) return null;
  const port = Number(text);
  return port >= 1 && port <= MAX_PORT ? port : null;
}
