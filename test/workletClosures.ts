// Jest and the browser have one thread, so they run a worklet that would crash a phone.
// The Babel plugin records what each worklet captures, which these functions check instead.

import { isObservable } from '@legendapp/state';

interface Worklet {
  __workletHash: number;
  __closure: Record<string, unknown>;
  __initData: { code: string };
}

/** Their exports work on the UI thread of a phone, although Jest loads other implementations. */
const UI_THREAD_LIBRARIES = [
  '@shopify/react-native-skia',
  'react-native-reanimated',
  'react-native-worklets',
];

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__workletHash' in value;
}

/** Shared values and Skia objects cross threads by reference. */
function isHostObject(value: object): boolean {
  return '_isReanimatedSharedValue' in value || '__typename__' in value;
}

function isCalled(name: string, code: string): boolean {
  return new RegExp(`\\b${name}\\(`).test(code);
}

function isUsedDirectly(name: string, code: string): boolean {
  const isScheduled = new RegExp(`scheduleOnRN\\((\\w+\\.)?${name}\\b`).test(code);
  return isCalled(name, code) || (code.includes(name) && !isScheduled);
}

/** Returns the captured values that are not containers, by path, and the worklets' source code. */
function walkClosures(roots: object): { leaves: Map<string, unknown>; code: string } {
  const visited = new Set(UI_THREAD_LIBRARIES.flatMap((name) => Object.values(require(name))));
  const leaves = new Map<string, unknown>();
  let code = '';

  function visitChildren(parent: object, parentPath: string): void {
    for (const [key, value] of Object.entries(parent)) {
      const path = `${parentPath}${key}`;
      if (value !== undefined && visited.has(value)) {
        continue;
      }
      visited.add(value);
      if (isObservable(value)) {
        leaves.set(path, value);
      } else if (isWorklet(value)) {
        code += value.__initData.code;
        visitChildren(value.__closure, `${path}.`);
      } else if (typeof value === 'object' && value !== null && !isHostObject(value)) {
        visitChildren(value, `${path}.`);
      } else {
        leaves.set(path, value);
      }
    }
  }

  visitChildren(roots, '');
  return { leaves, code };
}

/**
 * Describes everything reachable from the worklets in `roots` that fails on the UI thread.
 * A plain function is allowed only as the target of `scheduleOnRN`.
 */
export function findWorkletErrors(roots: object): string[] {
  const { leaves, code } = walkClosures(roots);
  return [...leaves].flatMap(([path, value]) => {
    const name = path.slice(path.lastIndexOf('.') + 1);
    if (isObservable(value)) {
      return [`${path} is an observable`];
    }
    if (typeof value === 'function' && (path in roots || isUsedDirectly(name, code))) {
      return [`${path} is not a worklet`];
    }
    return value === undefined && isCalled(name, code)
      ? [`${path} is captured before its declaration`]
      : [];
  });
}
