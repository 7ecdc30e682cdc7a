import { ServiceError } from "./ServiceError";

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
/** Private IPv4 ranges, mDNS names and names without a domain, which can have no certificate. */
const LOCAL_HOST_PATTERN =
  /^((10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|.+\.local|[\w-]+)$/;

/** Returns the base URL for an address as typed. Without a scheme, only a local host gets HTTP. */
export function normalizeServerUrl(text: string): string {
  const address = text.trim().replace(/^(https?)(:\/*|\/\/)/i, "$1://");
  const url = parseUrl(SCHEME_PATTERN.test(address) ? address : addScheme(address));
  if (!["http:", "https:"].includes(url.protocol) || url.username) {
    throw new ServiceError("invalid_server_url", "server URL must be HTTP(S) without credentials");
  }
  return url.origin + url.pathname.replace(/(\/health)?\/*$/, "");
}

function addScheme(address: string): string {
  const { hostname } = parseUrl(`https://${address}`);
  return `${LOCAL_HOST_PATTERN.test(hostname) ? "http" : "https"}://${address}`;
}

function parseUrl(address: string): URL {
  try {
    return new URL(address);
  } catch (cause) {
    throw new ServiceError("invalid_server_url", `server URL is malformed: ${address}`, { cause });
  }
}
