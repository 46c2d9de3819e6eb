import { observablePrimitive } from '@legendapp/state';
import { findWorkletErrors } from '@test/workletClosures';

describe('findWorkletErrors', () => {
  it('reports a function without the directive, however deeply it is called', () => {
    const getLimit = (): number => 1;
    const getRange = (): number[] => {
      'worklet';
      return [0, getLimit()];
    };
    const onUpdate = (): void => {
      'worklet';
      getRange();
    };

    expect(findWorkletErrors({ onUpdate })).toEqual([
      'onUpdate.getRange.getLimit is not a worklet',
    ]);
  });

  it('reports a worklet that is declared after its caller', () => {
    function onUpdate(): void {
      'worklet';
      getLimit();
    }
    function getLimit(): number {
      'worklet';
      return 1;
    }

    expect(findWorkletErrors({ onUpdate })).toEqual([
      'onUpdate.getLimit is captured before its declaration',
    ]);
  });

  it('reports a captured observable', () => {
    const store = { count$: observablePrimitive(0) };
    const onUpdate = (): void => {
      'worklet';
      store.count$.set(1);
    };

    expect(findWorkletErrors({ onUpdate })).toEqual(['onUpdate.store.count$ is an observable']);
  });
});
