import type { NetworkInterfaceInfo } from 'node:os';

type InterfaceAddress = Pick<NetworkInterfaceInfo, 'address' | 'family' | 'internal'>;

/** Containers, virtual machines and VPNs, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|tap|wg|tailscale)/i;

/** The IPv4 address at which a phone on the same network reaches this computer, if it has one. */
export function findLanAddress(interfaces: NodeJS.Dict<InterfaceAddress[]>): string | null {
  const candidates = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return candidates.find((address) => !address.startsWith('169.254.')) ?? null;
}
