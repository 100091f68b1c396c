import ipaddr from "ipaddr.js";

export const LOOPBACK_RANGES = ["127.0.0.0/8", "::1"];

export const isLoopback = (host: string): boolean =>
  host === "localhost" || (ipaddr.isValid(host) && ipaddr.process(host).range() === "loopback");

/** What a caller's tries are counted under. One IPv6 customer has a whole /64 of addresses to choose from. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return String(address.kind() === "ipv6" ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`) : address);
}
