// The package's main file is CommonJS in a module package, so only its ES module build loads.
declare module 'coolshapes-react/dist/esm/coolshapes.js' {
  import type { ComponentType } from 'react';

  export const shapes: Record<string, ComponentType<{ size: number; noise: boolean }>[]>;
}
