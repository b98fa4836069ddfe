import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

const VIRTUAL_INTERFACE_PATTERN = /^(br|docker|tailscale|tap|tun|utun|vbox|veth|virbr|vmnet|wg)/i;

/** Binds and releases `port`, and resolves with its number. Port 0 binds any free port. */
function probePort(port: number): Promise<number> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.on('error', () =>
      reject(new Error(`Port ${port} is in use: stop the program that listens on it.`)),
    );
    server.listen(port, '0.0.0.0', () => {
      const address = server.address() as AddressInfo;
      server.close(() => resolve(address.port));
    });
  });
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export async function assertPortIsFree(port: number): Promise<void> {
  await probePort(port);
}

/** Returns the address at which other devices on the local network reach this computer. */
export function findLanHost(): string {
  const lanAddress = Object.entries(networkInterfaces())
    .filter(([interfaceName]) => !VIRTUAL_INTERFACE_PATTERN.test(interfaceName))
    .flatMap(([, addresses]) => addresses ?? [])
    .find((address) => address.family === 'IPv4' && !address.internal);
  return lanAddress?.address ?? 'localhost';
}
