import { ServiceError } from '@/services/ServiceError';
import type { Services } from '@/services/Services';

export const FAULT_KINDS = [
  /** The write has no effect and rejects. */
  'rejected',
  /** The write takes effect and rejects all the same. */
  'unacknowledged',
  /** This write and every later one reject. */
  'persistent',
  /** The process ends: this write and every later one have no effect and never settle. */
  'interrupted',
] as const;

export interface WriteFault {
  kind: (typeof FAULT_KINDS)[number];
  writeIndex: number;
}

type Write = (...args: never[]) => Promise<void>;

/**
 * Runs `runFlow` with `fault` injected into the storage, file and library writes of `services`,
 * until the flow settles or is interrupted. Resolves with the number of writes attempted.
 */
export async function runWithWriteFault<T extends Services>(
  services: T,
  fault: WriteFault | null,
  runFlow: (faultyServices: T) => Promise<void>
): Promise<number> {
  let writeCount = 0;
  let interruptFlow: () => void;
  const interruption = new Promise<void>((resolve) => {
    interruptFlow = resolve;
  });

  async function runWrite(write: () => Promise<void>): Promise<void> {
    const writeIndex = writeCount;
    writeCount += 1;
    if (!fault || writeIndex < fault.writeIndex) {
      return write();
    }
    if (fault.kind === 'interrupted') {
      interruptFlow();
      return new Promise(() => {});
    }
    if (writeIndex > fault.writeIndex && fault.kind !== 'persistent') {
      return write();
    }
    if (fault.kind === 'unacknowledged') {
      await write();
    }
    throw new ServiceError('storage-full', `injected fault at writeIndex ${writeIndex}`);
  }

  function wrapWrites<Name extends string, Service extends Record<Name, Write>>(
    service: Service,
    methodNames: Name[]
  ): Service {
    const methods = methodNames.map((name): [Name, Write] => [
      name,
      (...args) => runWrite(() => service[name](...args)),
    ]);
    return { ...service, ...Object.fromEntries(methods) };
  }

  const flow = runFlow({
    ...services,
    fileStorage: wrapWrites(services.fileStorage, [
      'writeFile',
      'importFile',
      'downloadFile',
      'deleteFile',
    ]),
    keyValueStorage: wrapWrites(services.keyValueStorage, ['setItem', 'removeItem']),
    photoLibrary: wrapWrites(services.photoLibrary, ['savePhoto']),
    shareReceiver: wrapWrites(services.shareReceiver, ['clearSharedFiles']),
  });
  await Promise.race([interruption, fault ? Promise.allSettled([flow]) : flow]);
  return writeCount;
}
