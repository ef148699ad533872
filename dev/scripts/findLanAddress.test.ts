import { findLanAddress } from './findLanAddress';

function buildAddress(address: string, internal = false) {
  return { address, family: address.includes(':') ? 'IPv6' : 'IPv4', internal } as const;
}

describe('findLanAddress', () => {
  it('returns the IPv4 address of a physical interface', () => {
    const en0 = [buildAddress('fe80::1'), buildAddress('192.168.1.20')];

    expect(findLanAddress({ en0 })).toBe('192.168.1.20');
  });

  it('skips a container bridge', () => {
    const interfaces = { docker0: [buildAddress('172.17.0.1')], wlan0: [buildAddress('10.0.0.5')] };

    expect(findLanAddress(interfaces)).toBe('10.0.0.5');
  });

  it('skips a link-local address', () => {
    expect(findLanAddress({ en1: [buildAddress('169.254.3.4')] })).toBeNull();
  });

  it('returns null when only loopback is up', () => {
    expect(findLanAddress({ lo: [buildAddress('127.0.0.1', true)] })).toBeNull();
  });
});
